import { randomInt } from 'node:crypto';
import { newAddress } from '../support/makers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, choose, history, row, sheet } from './support/tasks';

const TITLE = 'Fix the sink';

async function handToSomeoneNew(page, address: string, language = 'English') {
  await button(page, 'Hand off a task').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill(TITLE);
  await button(page, 'Someone').click();
  await sheet(page).getByRole('button', { name: 'Someone new' }).click();
  await sheet(page).getByRole('textbox', { name: 'Name' }).fill('Luis Ramos');
  await sheet(page).getByRole('textbox', { name: 'Email or mobile number' }).fill(address);
  await sheet(page).getByText(language).click();
  await button(page, 'Add person').click();
  await button(page, 'Hand off to Luis').click();
}

test('acceptance 3: someone with no account finishes a task from a text message', async ({
  world,
  inbox,
}) => {
  const page = await world.open(await world.account('Ana Weber'));
  const line = randomInt(1_000, 10_000);
  await handToSomeoneNew(page, `(415) 555-${line}`);
  await row(page, TITLE).click();

  const { text, links } = await inbox.waitFor(`1415555${line}@sms.example.com`);
  expect(text).toContain(`Ana Weber asks you: ${TITLE}`);
  const luis = await world.open(null, links[0]);
  await button(luis, 'Done').tap();

  await expect(luis.getByText('Ana can see that it’s done.')).toBeVisible();
  expect(await luis.context().storageState({ indexedDB: true })).toEqual({
    cookies: [],
    origins: [],
  });
  await expect(history(page)).toContainText('Luis finished it');
  await button(page, 'Back').click();
  await button(page, 'Done 1').click();
  await expect(row(page, TITLE)).toContainText('Done');
});

test('acceptance 4: reassigning a task ends its old link', async ({ world, inbox }) => {
  const ana = await world.account('Ana Weber');
  const [luis, ben] = [
    await world.contact(ana, 'Luis Ramos'),
    await world.contact(ana, 'Ben Ortiz'),
  ];
  const task = await world.handOff(ana, luis, { title: TITLE });
  const recipient = await world.open(null, (await inbox.waitFor(luis.email)).links[0]);
  await expect(recipient.getByRole('heading', { name: TITLE })).toBeVisible();

  const page = await world.open(ana, `/tasks/${task.id}`);
  await choose(page, 'Reassign');
  await sheet(page).getByRole('button', { name: 'Ben Ortiz' }).click();
  const [newLink] = (await inbox.waitFor(ben.email, TITLE)).links;

  await recipient.reload();
  await expect(recipient.getByText('This link is no longer active.')).toBeVisible();
  await expect(recipient.locator('html')).not.toContainText(TITLE);
  await recipient.goto(newLink);
  await expect(recipient.getByRole('heading', { name: TITLE })).toBeVisible();
  await recipient.goto((await inbox.waitFor(luis.email, 'took this off your list')).links[0]);
  await expect(recipient.getByRole('dialog', { name: 'Stop messages from Ana' })).toBeVisible();
});

test('acceptance 12: a recipient who reads Spanish gets an English task in Spanish', async ({
  world,
  inbox,
}) => {
  const page = await world.open(await world.account('Ana Weber'));
  const address = newAddress('Luis');
  await handToSomeoneNew(page, address, 'Español');
  const [link] = (await inbox.waitFor(address, 'Ana Weber te pide')).links;
  const model = await world.useModel();
  model.reply({ translation: 'Arreglar el fregadero' });

  const luis = await world.open(null, link);
  const heading = luis.getByRole('heading', { level: 1 });
  await expect(heading).toHaveText('Arreglar el fregadero');
  await expect(button(luis, 'Hecho')).toBeVisible();
  expect(model.requests.map(({ body }) => body.messages.map(({ content }) => content))).toEqual([
    [expect.stringContaining('Spanish'), TITLE],
  ]);
  await checkScreen(luis, 'link-translated');

  await button(luis, 'Ver original').tap();
  await expect(heading).toHaveText(TITLE);
  await expect(heading).toHaveAttribute('lang', 'en');
  await button(luis, 'Ver traducción').tap();
  await expect(heading).toHaveText('Arreglar el fregadero');
});
