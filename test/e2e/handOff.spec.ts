import { newAddress } from '../support/makers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, choose, history, inDays, row, sheet } from './support/tasks';

const titleField = page => page.getByRole('textbox', { name: 'What needs doing?' });

test('acceptance 1: a new task is in Handed off for its creator and in Mine for its assignee', async ({
  world,
}) => {
  const [ana, maya] = await Promise.all([world.account('Ana Weber'), world.account('Maya Chen')]);
  const [page, theirs] = await Promise.all([world.open(ana, '/'), world.open(maya, '/')]);
  await expect(page.getByText('Hand off your first task')).toBeVisible();
  await checkScreen(page, 'first-run');

  await button(page, 'Hand off a task').click();
  await titleField(page).fill('Maya send the Q2 deck');
  await button(page, 'Someone').click();
  await checkScreen(page, 'picker');
  await button(sheet(page), 'Close').click();
  await button(page, 'Send to Maya').click();
  const address = sheet(page).getByRole('textbox', { name: 'Email or mobile number' });
  await address.fill('maya@');
  await button(page, 'Add person').click();
  await expect(sheet(page).getByRole('alert')).toHaveText(
    'That doesn’t look like an email address.',
  );
  await checkScreen(page, 'new-person');
  await address.fill(` Maya <${maya.email.toUpperCase()}> `);
  await button(page, 'Add person').click();
  await expect(page.getByText('Saved as “Send the Q2 deck”')).toBeVisible();
  await expect(page.getByText('Maya gets an email, and needs no account')).toBeVisible();
  await button(page, 'Hand off to Maya').click();

  await expect(page.getByRole('heading', { name: 'Handed off' })).toBeVisible();
  await expect(row(page, 'Send the Q2 deck')).toContainText('Maya Chen');
  await expect(row(theirs, 'Send the Q2 deck')).toContainText('From Ana Weber');
});

test('acceptance 2: the assigner sees the task opened, started, noted and done', async ({
  world,
}) => {
  const [ana, maya] = await Promise.all([world.account('Ana Weber'), world.account('Maya Chen')]);
  const title = 'Send the <b>Q2</b> deck';
  await world.handOff(ana, await world.contact(ana, 'Maya', { email: maya.email }), {
    title,
    details: 'Use the new template.\nFinance has the numbers.',
    due: inDays(2),
  });
  const [page, theirs] = await Promise.all([world.open(ana, '/handed-off'), world.open(maya, '/')]);
  await expect(row(page, title)).toContainText('Sent just now');

  await row(theirs, title).click();
  await expect(row(page, title)).toContainText('Opened just now');
  await checkScreen(theirs, 'detail-assignee');
  await button(theirs, 'Start').click();
  await expect(row(page, title)).toContainText('Working');

  await theirs.getByRole('textbox', { name: 'Add a note' }).fill('Numbers are in');
  await theirs.keyboard.press('Enter');
  await expect(row(page, title)).toContainText('“Numbers are in”');
  await expect(row(page, title).getByRole('img', { name: 'Unread' })).toBeVisible();

  await row(page, title).click();
  await expect(history(page)).toContainText(/You handed it to Maya.*Maya started.*Numbers are in/);
  await button(theirs, 'Done').click();
  await expect(history(page)).toContainText('Maya finished it');
  await button(page, 'Back').click();
  await button(page, 'Done 1').click();
  await expect(row(page, title)).toContainText('Done');
  await expect(row(page, title).getByRole('img', { name: 'Unread' })).toBeHidden();
});

test('acceptance 9: someone else’s task is not found, just like one that doesn’t exist', async ({
  world,
}) => {
  const [ana, stranger] = await Promise.all([
    world.account('Ana Weber'),
    world.account('Eve Stone'),
  ]);
  const task = await world.handOff(ana, await world.contact(ana), { title: 'A private matter' });
  const page = await world.open(stranger, `/tasks/${task.id}`);
  await expect(page.getByText('Task not found')).toBeVisible();
  await expect(page.getByText(task.title)).toHaveCount(0);
  await page.goto('/tasks/nothingHere');
  await expect(page.getByText('Task not found')).toBeVisible();
});

test('one typed line hands off a dated task, and a half-written one survives a restart', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const maya = await world.contact(ana, 'Maya Chen');
  for (const name of ['Ben Ortiz', 'Ben Adler', '🌻 Luis']) await world.contact(ana, name);
  const page = await world.open(ana, '/new');

  await button(page, 'Add to my list').click();
  await expect(page.getByRole('alert')).toHaveText('Say what needs doing.');
  await titleField(page).fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('200 characters');

  await titleField(page).fill('Ben renew the lease');
  await button(page, 'Choose who it’s for').click();
  await expect(page.getByRole('alert')).toHaveText('Which one do you mean?');
  await button(page, 'Ben Ortiz').first().click();
  await button(page, 'Start over').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Hand off to Ben')).toBeVisible();
  await button(page, 'Start over').click();

  await titleField(page).fill('Maya send the Q2 deck tomorrow');
  await button(page, 'Put “tomorrow” back in the title').click();
  await expect(page.getByText('Saved as “Send the Q2 deck tomorrow”')).toBeVisible();
  await button(page, 'Start over').click();

  await titleField(page).fill('Maya send the Q2 deck tomorrow');
  await button(page, 'Details, language').click();
  await checkScreen(page, 'new-task');
  await page.reload();
  await expect(page.getByText('Saved as “Send the Q2 deck”')).toBeVisible();
  await button(page, 'Hand off to Maya').click();
  await expect(row(page, 'Send the Q2 deck')).toContainText('Maya Chen · Due tomorrow');
  await inbox.waitFor(maya.email, 'Send the Q2 deck');

  await button(page, 'New task').click();
  await expect(titleField(page)).toHaveValue('');
  const address = newAddress('Zed');
  await titleField(page).fill(`${address} pay the invoice`);
  await button(page, `Send to ${address}`).click();
  await sheet(page).getByRole('textbox', { name: 'Name' }).fill('Zed');
  await button(page, 'Add person').click();
  await button(page, 'Hand off to Zed').click();
  await inbox.waitFor(address, 'Pay the invoice');
});

test('a failed message says why, and a corrected address gets the task', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const luis = await world.contact(ana, 'Luis Ramos');
  await inbox.refuse(luis.email);
  await world.handOff(ana, luis, { title: 'Fix the sink' });
  const page = await world.open(ana, '/handed-off');
  await expect(row(page, 'Fix the sink')).toContainText('Not delivered – resend');

  await row(page, 'Fix the sink').click();
  await expect(page.getByText('That address or number doesn’t seem to exist.')).toBeVisible();
  await checkScreen(page, 'detail-undelivered');
  await button(page, 'Resend').click();
  await expect(button(page, 'Correct the address')).toBeVisible();
  await checkScreen(page, 'resend');
  await button(page, 'Correct the address').click();
  const corrected = newAddress('Luis');
  await page.getByRole('textbox', { name: 'Email or mobile number' }).fill(corrected);
  await button(page, 'Save').click();

  await inbox.waitFor(corrected, 'Fix the sink');
  await expect(page.getByText('Not delivered – resend').filter({ visible: true })).toHaveCount(0);
});

test('with no gateway, the text is handed to the assigner to send', async ({ world }) => {
  await world.configure({ SMS_GATEWAY: undefined });
  const ana = await world.account('Ana Weber');
  await world.contact(ana, 'Sam Kerr', { phone: '+12015550177' });
  const page = await world.open(ana, '/new?text=Sam order the banners', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByText('Next, you text Sam the link yourself')).toBeVisible();
  await button(page, 'Hand off to Sam').click();
  await expect(sheet(page)).toContainText('Order the banners');
  await checkScreen(page, 'own-text');

  await button(sheet(page), 'Close').click();
  await page.goto('/needs-you');
  await button(row(page, 'Your text isn’t sent yet'), 'Send').click();
  await button(page, 'Copy the text').click();
  await expect(page.getByText('Nothing needs you')).toBeVisible();
  const [link] = (await page.evaluate(() => navigator.clipboard.readText())).match(/http\S+/)!;
  await expect((await world.open(null, link)).getByText('Order the banners')).toBeVisible();
  await page.goto('/handed-off');
  await row(page, 'Shared from your phone').click();
  await choose(page, 'Change date');
  await button(sheet(page), 'Tomorrow').click();
  await checkScreen(page, 'change-date');
  await button(page, 'Move to tomorrow').click();
  await button(page, 'Text Sam').click();
  await expect(sheet(page)).toContainText('changed the date');
});
