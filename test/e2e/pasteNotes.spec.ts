import { range } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, inDays } from './support/tasks';

const notesField = page => page.getByRole('textbox', { name: 'Meeting notes' });

async function findTasks(page, notes) {
  await notesField(page).fill(notes);
  await button(page, 'Find tasks').tap();
}

async function tasksMadeBy(world, user) {
  const { docs } = await world.db.collection('tasks').where('creatorId', '==', user.id).get();
  return docs
    .map(doc => doc.data())
    .map(task => [task.title, task.assigneeName, task.due?.day])
    .sort();
}

test('acceptance 6: pasted notes become tasks with their people and dates, in one email a person', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const maya = await world.contact(ana, 'Maya Chen');
  await Promise.all(
    ['Ben Ortiz', 'Sam Whitlow', 'Sam Iwasaki'].map(name => world.contact(ana, name)),
  );
  const [soon, later] = [9, 20].map(days => inDays(days).day);
  const page = await world.open(ana, '/paste-notes');
  await expect(button(page, 'Find tasks')).toBeDisabled();
  await checkScreen(page, 'notes-empty');

  await findTasks(
    page,
    [
      'The launch went well.',
      `Maya will send the deck by ${soon}. Ben agreed to book the venue by ${later}.`,
      'Action items',
      '- Sam to order the banners',
      '- Lennart to call the caterer',
      '- Lennart to print the menus',
    ].join('\n'),
  );
  await button(page, 'Create all 5 tasks').tap();
  await expect(page.getByRole('alert')).toContainText('Choose who “Order the banners” is for');
  await checkScreen(page, 'notes-drafts');
  expect(await tasksMadeBy(world, ana)).toEqual([]);

  await button(page, 'Sam Iwasaki').tap();
  await button(page, 'Choose').first().tap();
  await page.getByRole('button', { name: 'Someone new' }).tap();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Lennart');
  await page.keyboard.press('Escape');
  await button(page, 'Choose').first().tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Maya Chen' }).tap();
  await button(page, 'Create all 5 tasks').tap();

  await expect(page).toHaveURL(/handed-off/);
  await expect
    .poll(() => tasksMadeBy(world, ana))
    .toEqual([
      ['Book the venue', 'Ben Ortiz', later],
      ['Call the caterer', 'Maya Chen', undefined],
      ['Order the banners', 'Sam Iwasaki', undefined],
      ['Print the menus', 'Maya Chen', undefined],
      ['Send the deck', 'Maya Chen', soon],
    ]);
  const { text } = await inbox.waitFor(maya.email, 'Send the deck');
  expect(text).toContain('Call the caterer');
  expect(text).toContain('Print the menus');
});

test('of 40 drafts, only the one that was unticked and edited changes', async ({ world }) => {
  const ana = await world.account('Ana Weber');
  const page = await world.open(ana, '/paste-notes');
  const titles = range(40).map(n => `Pack box ${n + 1}`);
  const tick = title => page.getByRole('checkbox', { name: `Include “${title}”` });
  const scrollTo = (title, distance) =>
    expect(async () => {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, distance);
      await expect(tick(title)).toBeInViewport({ timeout: 500 });
    }).toPass();

  await findTasks(page, titles.map(title => `- [ ] ${title}`).join('\n'));
  await tick('Pack box 2').tap();
  await button(page, 'Edit “Pack box 2”').tap();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Recycle box 2');
  await button(page, 'Tomorrow').tap();
  await checkScreen(page, 'notes-edit');
  await button(page, 'Done').tap();

  await scrollTo('Pack box 40', 10_000);
  await expect(page.getByRole('checkbox', { name: 'Pack box', checked: false })).toHaveCount(0);
  await scrollTo('Recycle box 2', -10_000);
  await expect(tick('Recycle box 2')).not.toBeChecked();

  await page.reload();
  await button(page, 'Create 39 tasks').tap();
  await expect
    .poll(() => tasksMadeBy(world, ana))
    .toEqual(
      titles
        .toSpliced(1, 1)
        .map(title => [title, 'Ana Weber', undefined])
        .sort(),
    );
});

test('the notes are kept when they can’t be read', async ({ world }) => {
  const ana = await world.account('Ana Weber');
  const model = await world.useModel();
  const page = await world.open(ana, '/paste-notes');
  const notes = 'deck is on me';

  await notesField(page).fill('a'.repeat(20_001));
  await expect(page.getByRole('alert')).toContainText('20,000 characters');

  model.reply('Sure! Here are your tasks.');
  await findTasks(page, notes);
  await expect(page.getByRole('alert')).toHaveText("Couldn't read that, try again");
  await checkScreen(page, 'notes-unreadable');

  model.reply({ tasks: [] });
  await button(page, 'Find tasks').tap();
  await expect(page.getByText('No tasks found')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Find tasks').tap();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await page.context().setOffline(false);

  await world.db.doc(`users/${ana.id}`).update({ proUntil: new Date(0) });
  await page.reload();
  await expect(page.getByText('This is part of Pro')).toBeVisible();
  await expect(notesField(page)).toHaveValue(notes);
});
