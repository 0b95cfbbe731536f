import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { banner, button, choose, history, inDays, row, sheet } from './support/tasks';

async function twoPeopleOnATask(world, fields = {}) {
  const [ana, maya] = await Promise.all([world.account('Ana Weber'), world.account('Maya Chen')]);
  const task = await world.handOff(ana, await world.contact(ana, 'Maya', { email: maya.email }), {
    title: 'Send the Q2 deck',
    ...fields,
  });
  const [creator, assignee] = await Promise.all(
    [ana, maya].map(who => world.open(who, `/tasks/${task.id}`)),
  );
  return { ana, maya, task, creator, assignee };
}

test('a task is given more time, finished by mistake, reopened, edited and handed back', async ({
  world,
}) => {
  const { task, creator, assignee } = await twoPeopleOnATask(world, {
    due: inDays(0),
    details: 'Use the new template.\n'.repeat(40),
  });
  await expect(button(assignee, 'Start')).toBeInViewport();
  await button(assignee, 'Show all details').click();
  await button(assignee, 'Show less').click();

  await button(assignee, 'Ask for more time').click();
  await assignee.getByRole('textbox', { name: 'Reason (optional)' }).fill('Finance closes late');
  await checkScreen(assignee, 'ask-time');
  await button(assignee, 'Ask Ana').click();
  await expect(creator.getByText('Maya asks to move it to tomorrow')).toBeVisible();
  await checkScreen(creator, 'detail-request');
  await button(creator, 'Move it').click();
  await expect(assignee.getByText('Due tomorrow')).toBeVisible();

  await button(assignee, 'Done').click();
  await button(assignee, 'Marked by mistake?').click();
  await expect(creator.getByText('Maya marked it done by mistake')).toBeVisible();
  await button(creator, 'Reopen').click();
  await expect(history(assignee)).toContainText('Ana reopened it');

  await choose(creator, 'Edit');
  await creator
    .getByRole('textbox', { name: 'What needs doing?' })
    .fill('Send the Q2 deck by Friday');
  await button(creator, 'Pick a date and time').click();
  await button(creator, 'Add a time').click();
  await checkScreen(creator, 'edit-task');
  await button(creator, 'Save changes').click();
  await expect(assignee.getByRole('heading', { name: 'Send the Q2 deck by Friday' })).toBeVisible();
  await expect(assignee.getByText(/Due tomorrow at 5:00/)).toBeVisible();

  await button(creator, 'Back').click();
  await banner(creator).click();
  await button(assignee, 'Hand back').click();
  await assignee.getByRole('textbox', { name: 'Reason (optional)' }).fill('I’m away');
  await checkScreen(assignee, 'hand-back');
  await button(assignee, 'Hand back to Ana').click();
  await expect(assignee.getByRole('heading', { name: 'Mine' })).toBeVisible();
  await button(creator, /Maya handed it back.*I’m away/).click();
  await expect(history(creator)).toContainText(/^Show earlier.*Maya handed it back.*I’m away/);
  await button(creator, 'Show earlier').click();
  await checkScreen(creator, 'detail-own');
  await expect(history(creator)).toContainText(/^You handed it to Maya/);
  await expect(row(assignee, task.title)).toHaveCount(0);
  await expect(button(creator, 'Start')).toBeVisible();
});

test('a task is reassigned, taken back, cancelled and deleted', async ({ world, inbox }) => {
  const { ana, maya, task, creator, assignee } = await twoPeopleOnATask(world);
  const ben = await world.contact(ana, 'Ben Ortiz');

  await button(creator, 'More actions').click();
  await expect(button(sheet(creator), 'Reassign')).toBeVisible();
  await checkScreen(creator, 'menu');
  await button(sheet(creator), 'Reassign').click();
  await expect(sheet(creator)).toContainText('will see its history');
  await checkScreen(creator, 'reassign');
  await sheet(creator).getByRole('button', { name: 'Ben Ortiz' }).click();
  await inbox.waitFor(ben.email, task.title);
  // After refusing a listener, the emulator can leave the others' changes unconfirmed until the next.
  await world.contact(maya);
  await expect(assignee.getByText('Task not found')).toBeVisible();
  await checkScreen(assignee, 'task-missing');

  await choose(creator, 'Take back');
  await choose(creator, 'Cancel task');
  await button(sheet(creator), 'Cancel task').click();
  await expect(history(creator)).toContainText(
    /You passed it to Ben.*You took it back.*You cancelled it/,
  );

  await choose(creator, 'Delete task');
  await checkScreen(creator, 'delete-task');
  await button(sheet(creator), 'Delete task').click();
  await expect(creator.getByText('Hand off your first task')).toBeVisible();
});

test('an assignee stops a sender, whose later hand-offs are not delivered', async ({ world }) => {
  const { task, creator, assignee } = await twoPeopleOnATask(world);
  await choose(assignee, 'Stop this sender');
  await button(assignee, 'Stop Ana').click();
  await expect(assignee.getByText('You won’t get new tasks from Ana.')).toBeVisible();

  await creator.goto('/new?text=Maya book the venue');
  await button(creator, 'Hand off to Maya').click();
  await row(creator, 'Not delivered').click();
  await expect(creator.getByText('Maya has asked not to get messages from you.')).toBeVisible();
  await button(assignee, 'Back').click();
  await expect(row(assignee, '')).toHaveCount(1);

  await assignee.goto(`/tasks/${task.id}/edit`);
  await expect(assignee.getByText('This task can’t be edited')).toBeVisible();
  await checkScreen(assignee, 'edit-locked');
});
