import { defineConfig } from 'vite';
import { singlePage } from './singlePage.js';

export default defineConfig({
  base: '/link/',
  json: { namedExports: false },
  build: {
    outDir: '../app/dist/link',
    emptyOutDir: true,
    modulePreload: false,
    assetsInlineLimit: 0,
  },
  plugins: [singlePage()],
});
