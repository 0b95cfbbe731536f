import { newAddress } from '../support/makers';
import { field } from './support/account';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button } from './support/tasks';

test('a newcomer signs up with a code from the inbox, and finds the task that was waiting', async ({
  world,
  inbox,
}) => {
  const maya = await world.account('Maya Chen');
  const sam = await world.contact(maya, 'Sam');
  await world.handOff(maya, sam, { title: 'Fix the sink' });
  const page = await world.open(null, '/');
  await expect(page.getByRole('heading', { name: 'Over to you.' })).toBeVisible();
  await checkScreen(page, 'sign-in');

  await field(page, 'Email').fill('sam@example');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('That doesn’t look like an email address.');
  await field(page, 'Email').fill(` Sam <${sam.email.toUpperCase()}>`);
  await button(page, 'Email me a code').click();

  const code = (await inbox.waitFor(sam.email, 'Overto code')).subject.slice(0, 6);
  const wrongCode = code === '111111' ? '222222' : '111111';
  await field(page, 'Six-digit code').fill(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expect(field(page, 'Six-digit code')).toHaveValue(wrongCode);
  await checkScreen(page, 'sign-in-code');
  await field(page, 'Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await field(page, 'Password (optional)').fill('short');
  await button(page, 'Create my account').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be empty.',
    'Use at least 8 characters.',
  ]);
  await field(page, 'Your name').fill('Sam Okafor');
  await field(page, 'Password (optional)').fill('copper pipes');
  await checkScreen(page, 'sign-up');
  await button(page, 'Create my account').click();

  await expect(page.getByText('Fix the sink')).toBeVisible();
  const secondDevice = await world.open({ email: sam.email, password: 'copper pipes' }, '/');
  await expect(secondDevice.getByText('Fix the sink')).toBeVisible();
});

test('a password opens the address that was asked for, and each mishap keeps what was typed', async ({
  world,
}) => {
  const ben = await world.account('Ben Ortiz');
  const task = await world.handOff(ben, ben, { title: 'Renew the lease' });
  const page = await world.open(null, `/tasks/${task.id}`);
  await button(page, 'Use my password').click();
  await field(page, 'Password').fill('not my password');

  for (const email of [newAddress(), ben.email]) {
    await field(page, 'Email').fill(email);
    await Promise.all([
      page.waitForResponse(/signInWithPassword/),
      button(page, 'Sign in').click(),
    ]);
    await expect(page.getByRole('alert')).toContainText('That email and password don’t match');
  }
  await checkScreen(page, 'sign-in-password');

  await field(page, 'Password').fill(ben.password);
  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Overto');
  await page.context().setOffline(false);
  await field(page, 'Password').press('Enter');

  await expect(page.getByRole('heading', { name: 'Renew the lease' })).toBeVisible();
});

test('someone who switches to Spanish gets their code in Spanish, and can ask for another', async ({
  world,
  inbox,
}) => {
  const luis = await world.account('Luis Ramos', { language: 'es' });
  const page = await world.open(null, '/settings');
  await button(page, 'Español').click();
  await field(page, 'Correo electrónico').fill(luis.email);
  await checkScreen(page, 'sign-in-es');
  await button(page, 'Enviarme un código').click();
  await button(page, 'Enviar otro código').click();
  await expect(page.getByText('Va un código nuevo en camino.')).toBeVisible();

  const { subject } = await inbox.waitFor(luis.email, 'es tu código');
  await field(page, 'Código de seis dígitos').fill(subject);
  await expect(page.getByText('Pro · quedan 60 días')).toBeVisible();
  await checkScreen(page, 'settings-es');
});

test('signing out before the sign-in has been restored still signs out', async ({ world }) => {
  const page = await world.open(await world.account(), '/settings');
  const signOut = page.getByRole('button', { name: 'Sign out' });
  await expect(signOut).toBeVisible();
  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route('**/accounts:lookup*', route => held.then(() => route.continue()));
  await page.reload();
  await signOut.click();
  release();

  const signIn = page.getByRole('button', { name: 'Use my password' });
  await expect(signIn).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
