import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions,app,link}/src/**/*.test.ts', '{dev,bench}/**/*.test.ts'],
        },
      },
    ],
  },
});
