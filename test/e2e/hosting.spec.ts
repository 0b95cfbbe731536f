import { expect, test } from './support/fixtures';

test('pages are checked on every visit, and files with a hash are kept for a year', async ({
  context,
}) => {
  for (const path of ['/', '/tasks/abc', '/t']) {
    const page = await context.request.get(path);
    expect(page.headers()).toMatchObject({
      'cache-control': 'no-cache',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'self';/),
    });
    const [, script] = (await page.text()).match(/<script[^>]* src="([^"]+)"/);
    expect((await context.request.get(script)).headers()).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-type': expect.stringContaining('javascript'),
    });
  }
  expect((await context.request.get('/sw.js')).headers()['cache-control']).toBe('no-cache');
});

test('the link page may talk only to its own host, and is kept out of search', async ({
  context,
}) => {
  expect((await context.request.get('/t')).headers()).toMatchObject({
    'content-security-policy': expect.stringContaining("connect-src 'self';"),
    'x-robots-tag': 'noindex',
  });
});

test('a missing file is not answered with the app', async ({ context }) => {
  for (const path of ['/assets/gone.js', '/link/assets/gone.js', '/api/gone']) {
    expect((await context.request.get(path)).status()).toBe(404);
  }
});
