import { defineConfig } from 'vite';

export default defineConfig({
  base: '/link/',
  json: { namedExports: false },
  build: {
    outDir: '../app/dist/link',
    emptyOutDir: true,
    modulePreload: false,
    assetsInlineLimit: 0,
  },
  plugins: [
    {
      name: 'drop-indentation',
      transformIndexHtml: html => html.replace(/\s+/g, ' ').replaceAll('> <', '><'),
    },
  ],
});
