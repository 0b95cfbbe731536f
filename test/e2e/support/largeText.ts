import type { BrowserContext, Page } from '@playwright/test';

/** A browser tells React Native that the text scale is always 1. This lets a test say otherwise. */
export function allowLargeText(context: BrowserContext) {
  return context.route('**/assets/*.js', async route => {
    try {
      const response = await route.fetch();
      const script = await response.text();
      const body = script.replaceAll('fontScale:1', 'fontScale:window.fontScale??1');
      await route.fulfill({ response, body });
    } catch {
      // The page closed while the script was on its way.
    }
  });
}

function reportScale(fontScale: number) {
  Object.assign(window, { fontScale });
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Scales each text as far as its props let a phone. Gives a way to undo that. */
function scaleTexts(scale: number) {
  function limitOf(element: Element) {
    const key = Object.keys(element).find(name => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const changes = [...document.querySelectorAll<HTMLElement>('body, body *')].map(element => {
    const { style } = element;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const times = Math.min(scale, limitOf(element));
    return {
      style,
      before: { fontSize: style.fontSize, lineHeight: style.lineHeight },
      after: {
        fontSize: `calc(${times} * ${fontSize})`,
        lineHeight: `calc(${times} * ${lineHeight})`,
      },
    };
  });
  for (const { style, after } of changes) Object.assign(style, after);
  return () => changes.forEach(({ style, before }) => Object.assign(style, before));
}

/** Does to the page what a phone's 200% text setting does to the app, for as long as `job` runs. */
export async function inLargeText(page: Page, job: () => Promise<void>) {
  await page.evaluate(reportScale, 2);
  await page.waitForTimeout(250);
  const restore = await page.evaluateHandle(scaleTexts, 2);
  await job();
  await restore.evaluate(run => run());
  await page.evaluate(reportScale, 1);
}
