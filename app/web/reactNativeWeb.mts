import react from '@vitejs/plugin-react';
import { transformWithOxc, type PluginOption } from 'vite';

// Libraries ship their browser code in `.web.js` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Lets Vite build what Metro builds. */
export function reactNativeWeb(): PluginOption {
  return [
    {
      name: 'react-native-web',
      enforce: 'pre',
      config: (_, { command }) => ({
        define: { __DEV__: command === 'serve', global: 'globalThis' },
        resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
        optimizeDeps: {
          rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
        },
      }),
      transform: {
        // This library publishes JSX in `.js` files.
        filter: { id: /node_modules\/react-native-toast-message\/.*\.js$/ },
        handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
      },
    },
    react(),
  ];
}
