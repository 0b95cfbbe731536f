import { createServer } from 'node:http';
import type { Page } from '@playwright/test';
import { urlAt } from '../../dev/addresses';
import { listen } from '../../dev/network';
import { expect, test } from './support/fixtures';
import { untilSavedForOffline } from './support/savedForOffline';

/** Hosting behind an address of this test's own, where it can publish a second version. */
async function privateHosting(appUrl: string) {
  let version = 1;
  const server = createServer(async (request, response) => {
    const served = await fetch(appUrl + request.url);
    const body = (await served.text())
      .replace('<body>', `<body data-version="${version}">`)
      .replace(/(?<=url:"index.html",revision:")/, String(version));
    response
      .writeHead(served.status, { 'content-type': served.headers.get('content-type') })
      .end(body);
  });
  return { url: urlAt(await listen(server.unref())), publish: () => (version += 1) };
}

const email = (page: Page) => page.getByRole('textbox', { name: 'Email' });

const expectVersion = (page: Page, version: number, options = {}) =>
  expect(page.locator('body')).toHaveAttribute('data-version', String(version), options);

async function untilNewVersionWaits(page: Page) {
  const check = async () => {
    const saved = await navigator.serviceWorker.ready;
    await saved.update();
    return saved.waiting?.state;
  };
  await expect.poll(() => page.evaluate(check)).toBe('installed');
}

test('a new version waits while another tab is open, and takes over at a lone start', async ({
  world,
}) => {
  const hosting = await privateHosting(world.appUrl);
  const page = await world.open(null, hosting.url, { serviceWorkers: 'allow' });
  await untilSavedForOffline(page);
  await email(page).fill('half an addr');

  hosting.publish();
  await untilNewVersionWaits(page);
  const second = await page.context().newPage();
  await second.goto(hosting.url);
  await expect(email(second)).toBeVisible();
  await untilNewVersionWaits(second);
  await expectVersion(second, 1);
  await expect(email(page)).toHaveValue('half an addr');

  await second.close();
  // Chromium puts a takeover off while the old worker is busy, so it can take a second start.
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('ServiceWorker.enable');
  await expect(async () => {
    await devtools.send('ServiceWorker.stopAllWorkers');
    await page.reload({ waitUntil: 'commit' });
    await expectVersion(page, 2, { timeout: 5_000 });
  }).toPass();
  await untilSavedForOffline(page);

  for (const path of ['/t', '/t?stop', '/api/gone']) {
    expect((await page.goto(hosting.url + path)).fromServiceWorker()).toBe(false);
  }

  await page.context().setOffline(true);
  await page.goto(`${hosting.url}/tasks/any`);
  await expect(email(page)).toBeVisible();
  await expectVersion(page, 2);
});
