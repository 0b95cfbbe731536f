import { groupMakers } from '../functions/groupMakers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, inDays, row } from './support/tasks';

test('a leader makes a group, its members share a board and a chat, and one is removed', async ({
  world,
}) => {
  const [ana, ben] = await Promise.all([world.account('Ana Weber'), world.account('Ben Ortiz')]);
  await world.contact(ana, 'Sam Okafor');
  const [leader, member] = await Promise.all([
    world.open(ana, '/groups'),
    world.open(ben, '/groups'),
  ]);
  await expect(leader.getByText('Work on things together')).toBeVisible();
  await checkScreen(leader, 'groups-empty');

  await button(leader, 'New group').click();
  await button(leader, 'Create group').click();
  await expect(leader.getByRole('alert')).toHaveText('This can’t be empty.');
  await leader.getByLabel('Group name').fill('Spring launch');
  await button(leader, 'Add someone').click();
  await leader.getByRole('button', { name: /^Sam Okafor/ }).click();
  await button(leader, 'Add someone').click();
  await leader.getByRole('button', { name: /^Someone new/ }).click();
  await leader.getByLabel('Name', { exact: true }).fill('Benny');
  // Closing the sheet keeps what was typed in it.
  await leader.keyboard.press('Escape');
  await button(leader, 'Add someone').click();
  await leader.getByRole('button', { name: /^Someone new/ }).click();
  await expect(leader.getByLabel('Name', { exact: true })).toHaveValue('Benny');
  await leader.getByLabel(/^Email/).fill(ben.email);
  await leader.getByLabel(/^Email/).press('Enter');
  await expect(button(leader, 'Leave out Benny')).toBeVisible();
  await checkScreen(leader, 'group-form');
  await button(leader, 'Create group').click();

  await expect(button(leader, 'Summarize')).toBeVisible();
  await checkScreen(leader, 'board-empty');
  await button(leader, 'New task').click();
  await leader.getByLabel('What needs doing?').fill('Book the venue');
  await button(leader, 'Add to my list').click();
  await member.getByRole('button', { name: /Spring launch.*1 to do/ }).click();
  await expect(row(member, 'Book the venue')).toBeVisible();
  await expect(button(member, 'Summarize')).toHaveCount(0);

  await row(member, 'Book the venue').click();
  await button(member, 'Chat').click();
  await member.context().setOffline(true);
  await member.getByLabel('Message the group').fill('The loft is free');
  await button(member, 'Send').click();
  await expect(member.getByText('1 change is waiting')).toBeVisible();
  await member.context().setOffline(false);
  await row(leader, 'Book the venue').getByText('New in the chat').click();
  await expect(leader.getByText('The loft is free')).toBeVisible();
  await checkScreen(leader, 'chat');

  await button(member, 'Back').click();
  await button(leader, 'Start').click();
  await button(member, '1 Working').click();
  await expect(row(member, 'Book the venue')).toBeVisible();

  await button(leader, 'Back').click();
  await button(leader, '1 Working').click();
  await expect(row(leader, 'Book the venue')).not.toContainText('New in the chat');
  await button(leader, '3 people').click();
  await expect(leader.getByText('Gets links to their own tasks', { exact: true })).toBeVisible();
  await checkScreen(leader, 'members');
  await leader.getByRole('button', { name: /^Ben Ortiz/ }).click();
  await checkScreen(leader, 'member');
  await button(leader, 'Remove from group').click();
  await expect(leader.getByText('Remove Ben Ortiz?')).toBeVisible();
  await button(leader, 'Remove from group').click();
  await expect(member.getByText('This group isn’t here')).toBeVisible();
  await checkScreen(member, 'group-gone');
});

test('a wide board shows three columns, and a leader who leaves is succeeded', async ({
  world,
}) => {
  const { ana, ben, cy, group } = await groupMakers(world).team();
  const give = (from, to, title, due = null) =>
    world.handOff(from, to, { title, due, groupId: group.id });
  await give(ana, ben, 'Renew the lease', inDays(-2));
  await world.act(cy, await give(ben, ana, 'Approve the hiring plan'), {
    type: 'chat',
    text: 'Any news?',
  });
  await world.act(cy, await give(ben, cy, 'Send the Q2 deck'), { type: 'start' });
  await world.act(cy, await give(ana, cy, 'Order the banners'), { type: 'done' });

  const page = await world.open(ana, '/groups', { viewport: { width: 1280, height: 800 } });
  const card = page.getByRole('button', { name: /Launch.*New in the chat.*3 to do.*1 late/ });
  await expect(card).toBeVisible();
  await checkScreen(page, 'groups');
  await card.click();
  const rowsIn = name => page.getByRole('group', { name, exact: true }).getByTestId('task-row');
  await expect(rowsIn('Open')).toContainText(['Renew the lease', 'Approve the hiring plan']);
  await expect(rowsIn('Done')).toContainText(['Order the banners']);
  await checkScreen(page, 'board');

  await rowsIn('Working').click();
  await expect(page.getByRole('heading', { name: 'Send the Q2 deck' })).toBeVisible();
  await expect(row(page, 'Send the Q2 deck')).toBeVisible();
  const taskPath = `/tasks/${new URL(page.url()).searchParams.get('task')}`;

  await button(page, 'Actions for Launch').click();
  await button(page, 'Edit group').click();
  await page.getByLabel('Group name').fill('Offsite');
  await button(page, 'Save').click();
  await button(page, 'Actions for Offsite').click();
  await button(page, 'Leave group').click();
  await expect(page.getByText('Ben will lead the group.')).toBeVisible();
  await button(page, 'Leave group').click();
  await expect(page.getByText('Work on things together')).toBeVisible();

  await page.goto(taskPath);
  await expect(page.getByRole('heading', { name: 'Task not found' })).toBeVisible();
});
