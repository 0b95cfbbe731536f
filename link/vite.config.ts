import { defineConfig } from 'vite';

export default defineConfig({
  base: '/link/',
  build: { outDir: '../app/dist/link', emptyOutDir: true, modulePreload: false },
});
