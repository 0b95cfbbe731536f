import { randomInt } from 'node:crypto';
import { creation } from '../support/creation';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, inDays, sheet } from './support/tasks';

const SINK = { title: 'Fix the sink', details: 'It drips underneath. The key is at reception.' };

/** Hands a task to someone with no account, and takes the link from their email. */
async function sendLink({ world, inbox }, fields = {}, person = {}, sender = 'Ana Weber') {
  const ana = await world.account(sender);
  const luis = await world.contact(ana, 'Luis the plumber', person);
  const task = await world.handOff(ana, luis, { ...SINK, due: inDays(3), ...fields });
  const [link] = (await inbox.waitFor(luis.email)).links;
  return { ana, luis, task, link };
}

test('scanners and previews leave a task unopened, and a touch opens it', async ({
  world,
  inbox,
  page,
}) => {
  const { task, link } = await sendLink({ world, inbox });
  const token = new URL(link).hash.slice(1);
  const seenByServers = [];
  page.on('request', request =>
    seenByServers.push(request.url().split('#')[0], request.headers().referer),
  );

  expect((await page.request.head(link)).ok()).toBe(true);
  expect(await (await page.request.get(link)).text()).not.toContain(SINK.title);
  await page.goto(link);
  await expect(page.getByRole('heading', { name: SINK.title })).toBeVisible();
  await page.evaluate(() => {
    scrollTo(0, 500);
    document.body.click();
  });
  await page.reload();
  await expect(page.getByText('Ana will see that you opened this.')).toBeVisible();
  expect(await world.task(task.id)).toMatchObject({ status: 'Open', openedAt: null, rev: 1 });

  await page.getByText(SINK.details).tap();
  await expect.poll(async () => (await world.task(task.id)).openedAt).not.toBeNull();
  expect((await world.task(task.id)).lastEventAt).toBe(task.lastEventAt);
  expect(seenByServers.join()).not.toContain(token);
});

test('a recipient starts, writes, asks for time, finishes and owns up to a slip', async ({
  world,
  inbox,
  page,
}) => {
  const { ana, task, link } = await sendLink({ world, inbox });
  const note = page.getByRole('textbox', { name: 'Add a note' });
  await page.goto(link);
  await expect(page.getByText('Ana Weber asks you')).toBeVisible();
  await checkScreen(page, 'link');

  await note.fill('Ordered the <b>washer</b>');
  await button(page, 'Working').tap();
  await expect(button(page, 'Working')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('listitem')).toHaveText([/^You.*Ordered the <b>washer<\/b>$/]);
  await expect(note).toBeEmpty();

  await button(page, 'I need more time').tap();
  await page.getByLabel('When can you have it done?').fill(task.due.day);
  await button(page, 'Send request').tap();
  await expect(page.getByRole('alert')).toHaveText('Choose a later date.');
  await page.getByLabel('When can you have it done?').fill(inDays(6).day);
  await page.getByRole('textbox', { name: 'Reason' }).fill('The part comes late');
  await expect(sheet(page)).toContainText(
    new Date(inDays(6).day).toLocaleDateString('en', {
      month: 'long',
      day: 'numeric',
      timeZone: 'UTC',
    }),
  );
  await checkScreen(page, 'link-more-time');
  await button(page, 'Send request').tap();
  await expect(page.getByText('Ana hasn’t answered yet.')).toBeFocused();

  await world.act(ana, task, { type: 'note', text: 'No rush, thank you!' });
  await page.reload();
  await expect(page.locator('#unanswered')).toHaveText(/^Ana Weber.*No rush/);
  await checkScreen(page, 'link-working');
  expect((await world.task(task.id)).request).toMatchObject({
    due: inDays(6),
    text: 'The part comes late',
  });

  await button(page, 'Done').tap();
  await expect(page.getByText('Ana can see that it’s done.')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await checkScreen(page, 'link-done');
  await button(page, 'Marked by mistake?').tap();
  await expect(page.getByText('You asked Ana to reopen it.')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('plumber');
});

test('markup and line breaks stay text, and a long task keeps its answers in reach', async ({
  world,
  inbox,
  page,
}) => {
  const sender = '<i>Ana</i> {date} $& <img src=x>';
  const title = '</title><h2>Fix</h2> the "sink" &amp; <script>alert(1)</script>';
  const details = `<a href="/x">One</a>\n\n  <br>Two${'\nAnd another line.'.repeat(60)}`;
  const { link } = await sendLink(
    { world, inbox },
    { title: title.replace(' the ', '\nthe\r\n'), details },
    { language: 'es' },
    sender,
  );
  await page.goto(link);

  await expect(page.getByText(`${sender} te pide`)).toBeVisible();
  await expect(button(page, 'No recibir más mensajes de <i>Ana</i>')).toBeVisible();
  expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(title);
  await expect(page).toHaveTitle(`${title} · Overto`);
  expect(await page.locator('#details').innerText()).toBe(details);
  await expect(page.locator('#title *, #details *, #asks b *, footer i')).toHaveCount(0);
  await expect(button(page, 'Hecho')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'link-long');

  await page.context().setOffline(true);
  await button(page, 'Hecho').tap();
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('a tap that fails keeps its note, and a retry saves it once', async ({
  world,
  inbox,
  page,
}) => {
  const { ana, task, link } = await sendLink({ world, inbox });
  const note = page.getByRole('textbox', { name: 'Add a note' });
  await page.route('**/api/getLink', route => route.abort('internetdisconnected'), { times: 1 });
  await page.goto(link);
  await expect(button(page, 'Try again')).toBeVisible();
  await checkScreen(page, 'link-unreachable');
  await button(page, 'Try again').tap();

  await note.fill('👍'.repeat(501));
  await button(page, 'Done').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'A note can have 500 characters. This one is 1 over.',
  );

  const loseReply = async route =>
    void (await route.fetch(), await route.abort('internetdisconnected'));
  await page.route('**/api/updateLink', loseReply, { times: 1 });
  await note.fill('All dry now');
  await button(page, 'Done').tap();
  await expect(page.getByRole('alert')).toContainText('That didn’t go through.');
  await expect(note).toHaveValue('All dry now');
  await checkScreen(page, 'link-failed');
  await button(page, 'Done').tap();
  await expect(page.getByText('Ana can see that it’s done.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(1);

  await world.act(ana, task, { type: 'cancel' });
  await note.fill('Invoice to follow');
  await button(page, 'Send note').tap();
  await expect(page.getByRole('heading', { name: 'This link is no longer active.' })).toBeFocused();
  await expect(page.getByText('Invoice to follow')).toBeVisible();
  await checkScreen(page, 'link-inactive');

  await page.goto(link.slice(0, -5));
  await expect(page.getByRole('heading', { name: 'This link is incomplete.' })).toBeVisible();
});

test('a recipient hands a task back and stops its sender, right to left too', async ({
  world,
  inbox,
  page,
}) => {
  const { ana, luis, task, link } = await sendLink({ world, inbox }, {}, { language: 'ar' });
  await world.act(ana, task, { type: 'note', text: 'Ring twice.' });
  await page.goto(`${link}).`);
  await expect(button(page, 'تمّت')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await checkScreen(page, 'link-arabic');
  await page.getByRole('combobox').selectOption('English');
  await expect(button(page, 'Done')).toBeVisible();
  await page.reload();

  await page.getByRole('textbox', { name: 'Add a note' }).fill('I’m away all month');
  await button(page, 'I can’t do it').tap();
  await checkScreen(page, 'link-hand-back');
  await button(page, 'Hand it back').tap();
  await expect(page.getByRole('heading', { name: 'It’s back with Ana.' })).toBeVisible();
  await checkScreen(page, 'link-handed-back');
  await inbox.waitFor(ana.email, 'I’m away all month');

  await button(page, 'Stop messages from Ana').tap();
  await checkScreen(page, 'link-stop');
  await button(page, 'Stop messages').tap();
  await expect(button(page, 'Allow them again')).toBeFocused();
  expect((await world.handOff(ana, luis)).delivery.state).toBe('failed');
  await button(page, 'Allow them again').tap();
  await expect(button(page, 'Stop messages from Ana')).toBeVisible();
  expect((await world.handOff(ana, luis)).delivery.state).toBe('dispatched');
});

test('one text lists several tasks, and each opens on its own', async ({ world, inbox }) => {
  const ana = await world.account('Ana Weber');
  const number = `1628555${randomInt(1_000, 10_000)}`;
  const luis = await world.contact(ana, 'Luis', { phone: `+${number}` });
  const roof = creation(luis, 'Clear the <b>gutters</b> before the rain comes');
  roof.fields.due = inDays(3);
  await world.submit(ana, creation(luis, SINK.title), roof);

  const list = await world.open(null, (await inbox.waitFor(`${number}@sms.example.com`)).links[0]);
  const opening = list.context().waitForEvent('page');
  await list.getByRole('link', { name: SINK.title }).tap();
  const page = await opening;
  await button(page, 'Done').tap();
  await expect(page.getByText('Ana can see that it’s done.')).toBeVisible();

  await list.reload();
  await expect(list.getByRole('link')).toHaveText([/sink.*Done/, /<b>gutters.*Not started/]);
  await checkScreen(list, 'link-list');
});

test('a day set in Tokyo and edited in Los Angeles is the same day in Madrid', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber', { timeZone: 'Asia/Tokyo' });
  const luis = await world.contact(ana, 'Luis');
  const day = `${new Date().getFullYear() + 1}-01-15`;
  const task = await world.handOff(ana, luis, { due: { day, time: null } });
  await world.db.doc(`users/${ana.id}`).update({ timeZone: 'America/Los_Angeles' });
  for (const title of ['One', 'Two', 'Three'])
    await world.act(ana, task, { type: 'edit', fields: { title } });

  const [link] = (await inbox.waitFor(luis.email, 'January 15')).links;
  for (const timezoneId of ['Europe/Madrid', 'America/Los_Angeles']) {
    const page = await world.open(null, link, { timezoneId });
    await expect(page.getByText(/^Due \w+, January 15, \d{4}$/)).toBeVisible();
  }
});

test('with a translator that never answers, the original shows and Done works', async ({
  world,
  inbox,
}) => {
  const { link } = await sendLink({ world, inbox }, {}, { language: 'de' });
  const model = await world.useModel();
  model.hang();
  const page = await world.open(null, link);

  await expect(page.getByRole('heading', { name: SINK.title })).toBeVisible();
  await expect.poll(() => model.requests.length).toBeGreaterThan(0);
  await button(page, 'Erledigt').tap();
  await expect(page.getByText('Ana sieht, dass es erledigt ist.')).toBeVisible();
});
