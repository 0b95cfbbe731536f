import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{domain,functions,app,link}/src/**/*.test.ts',
            '{dev,bench,test/fakes,test/sync}/**/*.test.ts',
          ],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'emulators',
          include: ['test/{rules,functions}/**/*.test.ts'],
          globalSetup: 'test/support/emulatorSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
