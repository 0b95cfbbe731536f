import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { execa } from 'execa';
import { PROJECT_ID } from '../../dev/addresses';
import logins from '../../dev/logins.json' with { type: 'json' };
import { inProject } from '../../dev/project';
import { expect, test } from './support/fixtures';
import { button, row } from './support/tasks';

async function scriptsIn(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter(name => name.endsWith('.js'));
  return (await Promise.all(names.map(name => readFile(join(folder, name), 'utf8')))).join('\n');
}

test('the production entry points hand off a task from outside the checkout', async ({
  world,
  inbox,
}) => {
  for (const folder of Object.values(world.builds))
    expect(relative(inProject(), folder)).toMatch(/^\.\./);
  const ana = await world.account('Ana Weber');
  const sam = await world.contact(ana, 'Sam Kowalski');

  const page = await world.open(ana, `/new?text=Order the banners&personId=${sam.id}`);
  await button(page, 'Hand off to Sam').click();
  const { links } = await inbox.waitFor(sam.email, 'Order the banners');
  await button(await world.open(null, links[0]), 'Working').click();

  await expect(row(page, 'Order the banners')).toContainText('Working');
});

test('a release holds no stand-in and no demo login', async ({ world: { builds } }) => {
  const shipped =
    (await scriptsIn(builds.hosting)) +
    (await readFile(join(builds.functions, 'index.js'), 'utf8'));
  const devOnly = ['fakePurchase', 'fake-push-token', 'demoTranslator', logins[0].password];

  expect(['submitCommands', ...devOnly].filter(text => shipped.includes(text))).toEqual([
    'submitCommands',
  ]);
});

test('the app starts without the Firebase SDK', async ({ world: { builds } }) => {
  const read = (path: string) => readFile(join(builds.hosting, path), 'utf8');
  const first = await Promise.all((await read('index.html')).match(/assets\/[^"]+\.js/g).map(read));

  expect((await scriptsIn(builds.hosting)).includes('@firebase/app')).toBe(true);
  expect(first.some(script => script.includes('@firebase/app'))).toBe(false);
});

test('a function names its missing settings as it starts', async ({
  world: { builds, server },
}) => {
  const env = {
    ...server.settings,
    FUNCTION_TARGET: 'getLink',
    SMTP_URL: '',
    MAIL_FROM: undefined,
  };
  const { exitCode, stderr } = await execa({
    cwd: builds.functions,
    env,
    reject: false,
  })`node index.js`;

  expect(exitCode).toBe(1);
  expect(stderr.match(/(?<=→ at )\w+/g)).toEqual(['SMTP_URL', 'MAIL_FROM']);
});

test('the web app names its missing settings as it starts', async ({ world, page }) => {
  world.allowErrors(/settings are incomplete/);
  await page.route('**/assets/*.js', async route => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll(PROJECT_ID, ''),
    });
  });
  await page.goto('/');

  await expect(page.getByText('OVERTO_FIREBASE_PROJECT_ID is missing')).toBeVisible();
});
