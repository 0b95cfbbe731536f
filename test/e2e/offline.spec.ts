import { newAddress } from '../support/makers';
import { expect, test } from './support/fixtures';
import { untilSavedForOffline } from './support/savedForOffline';
import { checkScreen, expectAccessible } from './support/screens';
import { button, history, row, sheet } from './support/tasks';

async function aTaskForMaya(world) {
  const [ana, maya] = await Promise.all([world.account('Ana Weber'), world.account('Maya Chen')]);
  const task = await world.handOff(ana, await world.contact(ana, 'Maya', { email: maya.email }));
  return { ana, maya, task };
}

test('acceptance 10: an offline Done is pending, outlasts a reload, and syncs on reconnecting', async ({
  world,
  inbox,
}) => {
  const { maya, task } = await aTaskForMaya(world);
  const page = await world.open(maya, '/', { serviceWorkers: 'allow' });
  await expect(row(page, task.title)).toBeVisible();
  await untilSavedForOffline(page);
  await page.context().setOffline(true);

  await button(page, `Actions for ${task.title}`).click();
  await button(sheet(page), 'Done').click();
  await button(page, 'New task').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Fix the sink');
  await button(page, 'More').click();
  const address = newAddress('Luis');
  await sheet(page).getByRole('textbox').fill(address);
  await sheet(page).getByRole('button', { name: 'Someone new' }).click();
  await sheet(page).getByRole('textbox', { name: 'Name' }).fill('Luis Ramos');
  await button(page, 'Add person').click();
  await button(page, 'Hand off to Luis').click();
  await expect(row(page, 'Fix the sink')).toContainText('Pending');
  await expectAccessible(page);

  await page.goto('/tasks/finished-long-ago');
  await expect(page.getByText('Not on this device')).toBeVisible();
  await checkScreen(page, 'task-unreachable');
  await page.goto('/');
  await expect(page.getByRole('status')).toHaveText('You’re offline. 3 changes are waiting.');
  await button(page, 'Done 1').click();
  await expect(row(page, task.title)).toContainText('Pending');
  await checkScreen(page, 'offline');
  expect((await world.task(task.id)).status).toBe('Open');

  await page.context().setOffline(false);
  await expect(row(page, task.title)).toContainText('You finished it');
  await expect(page.getByRole('status')).toHaveCount(0);
  expect((await world.task(task.id)).status).toBe('Done');
  await inbox.waitFor(address, 'Fix the sink');
});

test('a change to a task deleted meanwhile rolls back, says why, and keeps the typed text', async ({
  world,
}) => {
  const { ana, maya, task } = await aTaskForMaya(world);
  const page = await world.open(maya, `/tasks/${task.id}`, { serviceWorkers: 'allow' });
  await expect(history(page)).toBeVisible();
  await untilSavedForOffline(page);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Add a note' }).fill('The figures are attached');
  await button(page, 'Send').click();
  await expect(history(page)).toContainText('Pending');

  await world.submit(ana, { type: 'delete', taskId: task.id });
  await page.context().setOffline(false);
  await expect(page.getByText('Task not found')).toBeVisible();
  await expect(page.getByText(/The task was deleted.*What you wrote is kept/)).toBeVisible();
  await page.getByRole('button', { name: '1 change didn’t go through' }).click();
  await expect(page.getByText('The figures are attached')).toBeVisible();
  await checkScreen(page, 'unsent');
  await button(page, 'Discard').click();
  await expect(page.getByText('Nothing is held up')).toBeVisible();
});

test('a check-in opened offline can be written by hand, and is drafted on reconnecting', async ({
  world,
}) => {
  const { ana, task } = await aTaskForMaya(world);
  const page = await world.open(ana, `/tasks/${task.id}`, { serviceWorkers: 'allow' });
  await expect(history(page)).toBeVisible();
  await untilSavedForOffline(page);
  await page.context().setOffline(true);
  await button(page, 'Draft check-in').click();
  await expect(page.getByText('You can write your own now.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByRole('textbox', { name: 'Your message' })).toHaveValue(/^Hi Maya/);
});

test('a tab sends what another tab queued and left behind', async ({ world }) => {
  const { maya, task } = await aTaskForMaya(world);
  const first = await world.open(maya, `/tasks/${task.id}`);
  const second = await first.context().newPage();
  await second.goto(`/tasks/${task.id}`);
  for (const tab of [first, second]) await expect(history(tab)).toBeVisible();
  await first.context().setOffline(true);
  for (const [tab, text] of [
    [first, 'From one tab'],
    [second, 'From the other'],
  ]) {
    await tab.getByRole('textbox', { name: 'Add a note' }).fill(text);
    await button(tab, 'Send').click();
  }
  await first.close();
  await second.context().setOffline(false);
  await expect(history(second)).toContainText(/From one tab.*From the other/);
  await expect
    .poll(async () => (await world.task(task.id)).recentNotes.map(({ text }) => text))
    .toEqual(['From one tab', 'From the other']);
});

test('when only the database is out of reach, the SDK’s empty results remove nothing', async ({
  world,
}) => {
  const { maya, task } = await aTaskForMaya(world);
  const page = await world.open(maya, `/tasks/${task.id}`);
  await world.act(maya, task, { type: 'start' });
  await expect(history(page)).toContainText(/Ana handed it to you.*You started/);

  await page.route('**/google.firestore.v1.Firestore/**', route =>
    route.abort('internetdisconnected'),
  );
  for (const start of ['from the copy', 'from what that start left on disk']) {
    const gaveUp = page.waitForEvent('console', message =>
      message.text().includes('Could not reach Cloud Firestore'),
    );
    await page.reload();
    await gaveUp;
    await expect(history(page), start).toContainText(/Ana handed it to you.*You started/);
  }
});

test('a first visit that loses its connection says so, and goes on when it is back', async ({
  world,
}) => {
  const { maya, task } = await aTaskForMaya(world);
  const context = await world.newContext(maya);
  const page = await context.newPage();
  world.allowErrors(/dynamically imported module/);
  const drop = (url: RegExp) => page.route(url, route => route.abort('internetdisconnected'));
  const database = /\/Listen\//;
  await Promise.all([drop(database), drop(/assets\/NeedsYouScreen-/)]);
  await Promise.all([page.waitForRequest(database), page.goto(`/tasks/${task.id}`)]);
  await checkScreen(page, 'first-load');
  await context.setOffline(true);
  await expect(page.getByText('Overto needs a connection once')).toBeVisible();
  await checkScreen(page, 'first-load-offline');
  await page.unroute(database);
  await context.setOffline(false);
  await expect(history(page)).toContainText('Ana handed it to you');

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Needs you/ }).click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await checkScreen(page, 'not-loaded');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(row(page, task.title), 'Start')).toBeVisible();
});
