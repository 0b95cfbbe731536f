import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { inProject } from '../../../dev/project';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const LOOKS = [
  [390, 844, 'dark'],
  [390, 844, 'light'],
  [320, 568, 'light'],
  [1280, 800, 'light'],
] as const;

const SETTLING = 400;

/** Fails on any violation that axe finds in what the page shows now. */
export async function expectAccessible(page: Page) {
  // Legacy mode differs only in not opening a page for frames, of which there are none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}

/** With SCREENSHOTS=1, saves the page in `.local/screenshots` at three widths, light and dark. */
export async function photograph(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  const original = page.viewportSize();
  for (const [width, height, colorScheme] of LOOKS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLING);
    const path = inProject('.local', 'screenshots', `${name}-${width}-${colorScheme}.png`);
    await page.screenshot({ path, caret: 'initial' });
  }
  if (original) await page.setViewportSize(original);
}

/** Waits until the app would load offline. The page needs `serviceWorkers: 'allow'`. */
export async function untilSavedForOffline(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
