import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { chunks } from './chunks.mjs';
import { reactNativeWeb } from './reactNativeWeb.mjs';

export default defineConfig({
  root: import.meta.dirname,
  // The phones read the same `.env`.
  envDir: '..',
  envPrefix: 'OVERTO_',
  build: { outDir: '../dist', emptyOutDir: true, ...chunks },
  plugins: [
    reactNativeWeb(),
    VitePWA({
      injectRegister: false,
      manifest: false,
      workbox: {
        globPatterns: ['index.html', 'manifest.json', 'icon-512.png', 'assets/**'],
        navigateFallbackDenylist: [/^\/(t|api|link|__|\.well-known)([/?]|$)/],
        // The page that first saves the app can then open its other screens offline.
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
});
