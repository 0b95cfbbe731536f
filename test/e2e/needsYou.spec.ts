import { DAY } from '@overto/domain/time/durations';
import { expect, test } from './support/fixtures';
import { checkScreen, expectAccessible } from './support/screens';
import { banner, button, history, inDays, row, sheet } from './support/tasks';

test('acceptance 5: a task with no event for four days has gone quiet, and is chased in two taps', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const sam = await world.contact(ana, 'Sam Kerr');
  await world.ago(4 * DAY, () => world.handOff(ana, sam, { title: 'Order the banners' }));
  await world.handOff(ana, sam, { title: 'Book the venue' });
  const page = await world.open(ana, '/');
  await expect(banner(page)).toHaveText('1Needs you1 gone quiet');

  await banner(page).click();
  await expect(page.getByRole('heading', { name: 'Gone quiet · 1' })).toBeVisible();
  await expect(row(page, 'Order the banners')).toContainText(
    /Sam hasn’t opened the link.*Quiet 4 days/,
  );

  await button(page, 'Draft check-in').click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(
    /Sam.*Order the banners/s,
  );
  await checkScreen(page, 'check-in');
  await button(page, 'Send to Sam').click();
  await expect(page.getByText('Nothing needs you')).toBeVisible();
  const { links } = await inbox.waitFor(sam.email, /check/i);
  await expect(
    (await world.open(null, links[0])).getByRole('heading', { name: 'Order the banners' }),
  ).toBeVisible();
});

test('the banner moves with the clock alone', async ({ world }) => {
  const ana = await world.account('Ana Weber');
  await world.handOff(ana, await world.contact(ana), { title: 'Order the banners' });
  const page = await world.open(ana, '/handed-off');
  await page.clock.install();
  await page.reload();
  await expect(row(page, 'Order the banners')).toBeVisible();
  await expect(banner(page)).toContainText('Nothing right now');
  await page.context().setOffline(true);
  await page.clock.fastForward(3 * DAY + 60_000);
  await expect(banner(page)).toContainText('1 gone quiet');
});

test('a long list narrows to one person, and a double tap finishes one task', async ({ world }) => {
  const ana = await world.account('Ana Weber');
  const ben = await world.contact(ana, 'Ben Ortiz');
  for (const n of [1, 2, 3, 4, 5, 6, 7, 8, 9]) await world.handOff(ana, ana, { title: `Own ${n}` });
  await world.handOff(ana, ben, { title: 'Renew the lease', due: inDays(-1) });
  const page = await world.open(ana, '/needs-you');

  await button(row(page, 'Own 1'), 'Done').dblclick({ delay: 50 });
  await expect(page.getByRole('alert')).toContainText('Done: Own 1');
  await expect(page.getByRole('heading', { name: 'Waiting on you · 8' })).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Waiting on you · 9' })).toBeVisible();

  await button(page, 'Ben 1 · 1 late').click();
  await expect(row(page, '')).toHaveText([/Renew the lease/]);
});

async function aMorning(world) {
  const [ana, maya] = await Promise.all([world.account('Ana Weber'), world.account('Maya Chen')]);
  const toMaya = await world.contact(ana, 'Maya', { email: maya.email });
  const ben = await world.contact(ana, 'Ben Ortiz');
  await world.ago(5 * DAY, async () => {
    await world.handOff(ana, ben, { title: 'Renew the lease', due: inDays(-2) });
    await world.handOff(ana, ben, { title: 'Order the banners', due: inDays(9) });
  });
  const deck = await world.handOff(ana, toMaya, { title: 'Send the Q2 deck', due: inDays(1) });
  await world.act(maya, deck, { type: 'start' });
  await world.act(maya, deck, { type: 'askTime', due: inDays(4), text: 'Finance closes late' });
  const budget = await world.handOff(ana, toMaya, { title: 'Check the café budget' });
  await world.act(maya, budget, { type: 'note', text: 'Does this include the refit?' });
  await world.handOff(maya, ana, { title: 'Approve the hiring plan', due: inDays(0) });
  return ana;
}

test('Needs you is cleared without opening a task', async ({ world }) => {
  const page = await world.open(await aMorning(world), '/needs-you');
  await expect(row(page, '').first()).toContainText('Finance closes late');
  await expect(page.getByRole('heading', { name: 'Waiting on you · 3' })).toBeVisible();
  await checkScreen(page, 'needs-you');

  await button(page, 'Keep tomorrow').click();
  await button(row(page, 'Does this include the refit?'), 'Add note').click();
  await sheet(page).getByRole('textbox').fill('Yes, it does');
  await button(sheet(page), 'Send').click();
  await button(row(page, 'Approve the hiring plan'), 'Done').click();
  await expect(row(page, '')).toHaveCount(2);

  await button(row(page, 'Renew the lease'), 'Draft check-in').click();
  await button(page, 'All 2 at once').click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(
    /Renew the lease.*Order the banners/s,
  );
  await button(page, 'Send to Ben').click();
  await expect(row(page, '')).toHaveText(/Renew the lease.*2 days late.*Chased just now/);

  await button(page, 'Snooze').click();
  await checkScreen(page, 'snooze');
  await button(page, 'Snooze until tomorrow').click();
  await expect(page.getByText('Nothing needs you')).toBeVisible();
  await checkScreen(page, 'needs-nothing');
  await button(page, 'Show 1 snoozed').click();
  await button(page, 'Unsnooze').click();
  await expect(page.getByRole('heading', { name: 'Gone quiet · 1' })).toBeVisible();
});

test('the list is searched, filtered and grouped, and a person’s tasks move at once', async ({
  world,
}) => {
  const page = await world.open(await aMorning(world), '/handed-off');
  await expect(row(page, '')).toHaveCount(4);
  await expect(page.getByRole('heading', { name: 'Overdue · 1' })).toBeVisible();
  await checkScreen(page, 'handed-off');

  await button(page, 'Working 1').click();
  await expect(row(page, '')).toHaveText(/Send the Q2 deck/);
  await button(page, 'Active 4').click();
  await button(page, 'Search tasks').click();
  await page.keyboard.type('CAFE refit');
  await expect(row(page, '')).toHaveText(/Check the café budget/);
  await button(page, 'End search').click();

  await button(page, 'Group by person').click();
  await checkScreen(page, 'by-person');
  await button(page, 'Ben Ortiz 1 late 2 open').click();
  await expect(page.getByRole('heading', { name: 'Waiting on Ben · 1' })).toBeVisible();
  await checkScreen(page, 'person');
  await button(page, 'Edit details').click();
  await checkScreen(page, 'edit-person');
  await button(sheet(page), 'Close').click();
  await button(page, 'Reassign all').click();
  await sheet(page).getByRole('button', { name: 'Maya Chen' }).click();
  await checkScreen(page, 'move-all');
  await button(page, 'Move 2 tasks to Maya').click();
  await expect(page.getByText('Nothing open between you')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Maya Chen 1 late 4 open')).toBeVisible();
});

test('a wide window has a rail and two panes, works by keyboard, and keeps its place when narrowed', async ({
  world,
}) => {
  const page = await world.open(await aMorning(world), '/', {
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  });
  await page.getByRole('tab', { name: 'Handed off' }).press('Enter');
  await expect(page).toHaveTitle('Handed off · Overto');
  const opener = row(page, 'Send the Q2 deck').getByRole('button').first();
  await opener.press('Enter');
  await button(page, 'Close').press('Enter');
  await expect(opener).toBeFocused();
  await opener.press('Enter');
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Half a thought');
  await expect(row(page, '')).toHaveCount(4);
  await expectAccessible(page);

  await page.reload();
  await expect(history(page)).toContainText('Maya started');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page).toHaveTitle('Send the Q2 deck · Overto');
  await expect(page.getByRole('textbox', { name: 'Add a note' })).toHaveValue('Half a thought');
  await button(page, 'Back').click();
  await expect(row(page, '')).toHaveCount(4);
});
