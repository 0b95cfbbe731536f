import { uniq } from 'es-toolkit';
import type { BuildEnvironmentOptions } from 'vite';

/** A first visit needs three files, in this order: the app, the sign-in and the database. */
export const chunks: BuildEnvironmentOptions = {
  chunkSizeWarningLimit: 1_200,
  // The navigator's header has pictures that the app never shows.
  assetsInlineLimit: 0,
  rolldownOptions: {
    output: {
      codeSplitting: {
        groups: [
          { name: 'app', tags: ['$initial'] },
          { name: 'auth', test: /device[\\/]web[\\/]auth\.ts$/ },
          { name: 'database', test: /(device[\\/]web[\\/]backend|services[\\/]online)\.ts$/ },
        ],
      },
    },
  },
  // A preload starts at once, where an import waits for the running script to end.
  modulePreload: {
    resolveDependencies: (file, others, { hostType }) =>
      hostType === 'js' ? uniq([file, ...others]) : others,
  },
};
