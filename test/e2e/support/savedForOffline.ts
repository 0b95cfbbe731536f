import { expect, type Page } from '@playwright/test';

/** Waits until the app would load offline. The page needs `serviceWorkers: 'allow'`. */
export async function untilSavedForOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
