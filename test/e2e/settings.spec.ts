import { readFile } from 'node:fs/promises';
import { manageStops } from '@overto/domain/delivery/manageStops';
import { DAY } from '@overto/domain/time/durations';
import { field, openSetting, signInByPassword, storedText } from './support/account';
import { expect, test } from './support/fixtures';
import { checkScreen, expectAccessible } from './support/screens';
import { button, sheet } from './support/tasks';

test('preferences are saved, and a new name reaches the tasks that others hold', async ({
  world,
}) => {
  const maya = await world.account('Maya Chen', { proUntil: Date.now() + 3 * DAY });
  const task = await world.handOff(maya, await world.contact(maya));
  const page = await world.open(maya, '/settings');
  await expect(page.getByRole('heading', { name: 'Pro ends in 3 days' })).toBeVisible();
  await checkScreen(page, 'settings');

  await openSetting(page, 'Name');
  await field(page, 'Your name').fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await checkScreen(page, 'settings-name');
  await field(page, 'Your name').fill(' Maya  Chen-Ortiz ');
  await page.keyboard.press('Enter');

  await openSetting(page, 'Company values');
  await field(page, 'What your team stands for').fill('🌱'.repeat(5_001));
  await button(page, 'Save').click();
  await expect(page.getByText('Keep it to 5,000 characters.')).toBeVisible();
  await field(page, 'What your team stands for').fill('Say it plainly');
  await button(page, 'Back').click();
  await openSetting(page, 'Company values');
  await checkScreen(page, 'settings-values');
  await button(page, 'Save').click();

  await openSetting(page, 'Notices');
  await page.getByRole('switch', { name: 'Someone starts a task' }).press('Space');
  await page.getByText('A morning list of what has gone quiet').tap();
  await checkScreen(page, 'settings-notices');
  await button(page, 'Back').click();

  await openSetting(page, 'Appearance');
  await checkScreen(page, 'settings-appearance');
  await button(page, 'Dark').click();
  await button(page, 'Plum').click();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await openSetting(page, 'Language');
  await button(page, 'Español').click();
  await expect(page.getByRole('heading', { name: 'Idioma' })).toBeVisible();
  await checkScreen(page, 'settings-language');

  await expect
    .poll(async () => (await world.db.doc(`users/${maya.id}`).get()).data())
    .toMatchObject({
      companyValues: 'Say it plainly',
      language: 'es',
      notices: { deviceStarted: false, emailDigest: false, emailTasks: true },
    });
  await expect.poll(async () => (await world.task(task.id)).creatorName).toBe('Maya Chen-Ortiz');
  await page.goto('/settings');
  await expect(page.getByText('Oscuro · Ciruela')).toBeVisible();
});

test('a user downloads their data, and allows a stopped sender again', async ({ world }) => {
  const [maya, ben] = await Promise.all([
    world.account('Maya Chen', { proUntil: 0 }),
    world.account('Ben Ortiz'),
  ]);
  const task = await world.handOff(ben, await world.contact(ben, 'Maya', { email: maya.email }));
  await world.call(manageStops, maya, { action: 'stop', taskId: task.id });
  const page = await world.open(maya, '/settings');
  await expect(page.getByRole('heading', { name: 'Pro has ended' })).toBeVisible();

  await openSetting(page, 'Privacy');
  await expect(page.getByRole('heading', { name: 'No ads, no tracking' })).toBeVisible();
  await checkScreen(page, 'settings-privacy');
  await page.goBack();

  await openSetting(page, 'Download my data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^overto-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    users: [{ email: maya.email }],
    tasks: [{ title: task.title, events: [{ type: 'created' }] }],
  });
  await expect(page.getByText('Your file is ready.')).toBeVisible();
  await checkScreen(page, 'settings-export');
  await page.goBack();

  await openSetting(page, 'Stopped senders');
  await expect(button(page, 'Allow Ben Ortiz')).toBeVisible();
  await checkScreen(page, 'settings-stopped');
  await button(page, 'Allow Ben Ortiz').click();
  await expect(page.getByText('You haven’t stopped anyone')).toBeVisible();
});

test('a forgotten password is replaced after a code, and signing out asks about unsent changes', async ({
  world,
  inbox,
}) => {
  const maya = await world.account('Maya Chen');
  const page = await world.open(maya, '/settings');
  // The Auth emulator never finds a sign-in too old, as the real service does after five minutes.
  const tooOld = { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } };
  await page.route(/accounts:update/, route => route.fulfill({ status: 400, json: tooOld }), {
    times: 1,
  });

  await openSetting(page, 'Password');
  await field(page, 'New password').fill('battery staple');
  await button(page, 'Save').click();
  await expect(field(page, 'Current password')).toBeVisible();
  await checkScreen(page, 'settings-password');
  await button(page, 'Email me a code').click();
  await field(page, 'Six-digit code').fill((await inbox.waitFor(maya.email)).subject);
  await expect(page.getByText('Your new password is saved.')).toBeVisible();

  await openSetting(page, 'Name');
  await page.context().setOffline(true);
  await field(page, 'Your name').fill('Never sent');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 change hasn’t been sent yet.');
  await checkScreen(page, 'settings-sign-out');
  expect(await storedText(page)).toContain(maya.id);
  await button(page, 'Discard it and sign out').click();
  await expect.poll(() => storedText(page)).not.toContain(maya.id);

  await page.context().setOffline(false);
  await signInByPassword(page, { email: maya.email, password: 'battery staple' });
  await page.getByText('Settings', { exact: true }).click();
  await expect(page.getByText('Maya Chen')).toBeVisible();
});
