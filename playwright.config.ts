import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_BROWSER } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  // A function's first call waits for the emulator to start its worker.
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_BROWSER,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    // Saving the whole app in every context is slow. A test that reloads offline allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx test/e2e/support/serve.ts',
    wait: { stdout: /Stack: (?<test_stack>\S+)/ },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
