import { AxeBuilder } from '@axe-core/playwright';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import { inProject } from '../../../dev/project';
import { inLargeText } from './largeText';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const NARROW = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const WIDE = { width: 1280, height: 800 };

const SETTLING = 250;

/** For each signed-in browser, a way to set its account's language from outside. */
export const languageSetters = new WeakMap<
  BrowserContext,
  (language: string) => Promise<unknown>
>();

/** Fails on any violation that axe finds in what the page shows now. */
export async function expectAccessible(page: Page) {
  // Legacy mode differs only in not opening a page for frames, of which there are none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_AA).analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}

async function inSpanish(page: Page, job: () => Promise<void>) {
  const setLanguage = languageSetters.get(page.context());
  const html = page.locator('html');
  if (!setLanguage || (await html.getAttribute('lang')) !== 'en') return;
  await setLanguage('es');
  // A page that is offline or signed out doesn't hear of it.
  await page.waitForSelector('html[lang="es"]', { timeout: 3_000 }).then(job, () => undefined);
  await setLanguage('en');
  await expect(html).toHaveAttribute('lang', 'en');
}

async function photograph(page: Page, name: string) {
  const original = page.viewportSize() ?? PHONE;
  async function shoot(look: string, ...sizes: (typeof PHONE)[]) {
    for (const size of sizes) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLING);
      const path = inProject('.local', 'screenshots', `${name}-${size.width}-${look}.png`);
      await page.screenshot({ path, caret: 'initial' });
    }
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('dark', NARROW, WIDE, PHONE);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await shoot('light', NARROW, WIDE, PHONE);
  await inLargeText(page, () => shoot('large', PHONE));
  await inSpanish(page, () => shoot('spanish', NARROW));
  await page.setViewportSize(original);
}

/** Checks what the page shows with axe. With SCREENSHOTS=1, also saves pictures of it in every look. */
export async function checkScreen(page: Page, name: string) {
  await expectAccessible(page);
  if (process.env.SCREENSHOTS) await photograph(page, name);
}
