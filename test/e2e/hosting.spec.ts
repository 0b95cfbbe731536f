import { expect, test } from './support/fixtures';

test('pages are checked on every visit, and files with a hash are kept for a year', async ({
  context,
}) => {
  for (const path of ['/', '/tasks/abc', '/t']) {
    expect((await context.request.get(path)).headers()).toMatchObject({
      'cache-control': 'no-cache',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  }
  const app = await context.request.get('/tasks/abc');
  expect(app.headers()['content-security-policy']).toMatch(
    /^default-src 'none'; script-src 'self';/,
  );
  const [, script] = (await app.text()).match(/<script[^>]* src="([^"]+)"/);
  expect((await context.request.get(script)).headers()).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-type': expect.stringContaining('javascript'),
  });
  expect((await context.request.get('/sw.js')).headers()['cache-control']).toBe('no-cache');
});

test('the link page runs only its own script, talks only to its own host, and is kept out of search', async ({
  world,
}) => {
  world.allowErrors(/Content Security Policy|TrustedScript/);
  const page = await (await world.newContext(null)).newPage();
  expect((await page.goto('/t')).headers()['x-robots-tag']).toBe('noindex');
  await expect(page.getByRole('heading')).toBeVisible();
  await expect(page.locator('head meta[http-equiv="Content-Security-Policy"]')).toHaveAttribute(
    'content',
    /^default-src 'none'; script-src 'sha256-[^']+'; style-src 'sha256-[^']+'; connect-src 'self';/,
  );
  await expect(page.addScriptTag({ content: 'document.title = "Taken"' })).rejects.toThrow();
});

test('a missing file is not answered with the app', async ({ context }) => {
  for (const path of ['/assets/gone.js', '/link/assets/gone.js', '/api/gone']) {
    expect((await context.request.get(path)).status()).toBe(404);
  }
});
