import { changeGroup } from '@overto/domain/groups/changeGroup';
import { DAY } from '@overto/domain/time/durations';
import { newId } from '../support/makers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { inDays } from './support/tasks';

const WITH_CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function launchTeam({ account, contact, call, handOff, act, ago }, profile = {}) {
  const ana = await account('Ana Weber', {
    companyValues: 'Own it\nCustomers first\nFrugality',
    ...profile,
  });
  const ben = await account('Ben Ortiz');
  const groupId = newId();
  const members = [await contact(ana, 'Ben', { email: ben.email })];
  await call(changeGroup, ana, { type: 'create', groupId, name: 'Launch', kind: 'team', members });

  await ago(5 * DAY, () => handOff(ana, ben, { title: 'Interview five customers', groupId }));
  await handOff(ana, ana, { title: 'Approve the hiring plan', due: inDays(-2), groupId });
  await act(ben, await handOff(ben, ben, { title: 'Book the hall', due: inDays(2), groupId }), {
    type: 'done',
  });
  await act(ana, await handOff(ana, ana, { title: 'Sign off the budget', due: inDays(2) }), {
    type: 'done',
  });
  return { ana, groupId };
}

test('My week leads to a task, and shows the change on the way back', async ({ world }) => {
  const { ana } = await launchTeam(world);
  const page = await world.open(ana, '/week');
  await expect(page.getByText('1 late, 1 gone quiet, and 1 done.')).toBeVisible();
  await checkScreen(page, 'week');

  await page.getByRole('button', { name: 'Approve the hiring plan' }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('1 gone quiet and 2 done.')).toBeVisible();
});

test('a leader gets a summary, and talking points tied to tasks and values', async ({ world }) => {
  const { ana, groupId } = await launchTeam(world);
  const page = await world.open(ana, `/groups/${groupId}/summary`, WITH_CLIPBOARD);
  await expect(page.getByText('Launch: one task was finished in the last 7 days.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Interview five customers.*no news/ }),
  ).toBeVisible();
  await checkScreen(page, 'group-summary');
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('• Book the hall (Done today)');

  await page.goto('/one-on-one');
  const ben = page.getByRole('button', { name: 'Ben Ortiz' });
  await expect(ben).toBeVisible();
  await checkScreen(page, 'one-on-one-people');
  await ben.click();
  await expect(page.getByText('Own it: Ben delivered by the agreed date')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book the hall' })).toHaveCount(2);
  await checkScreen(page, 'one-on-one');
});

test('a review is drafted for a period, edited, kept and copied', async ({ world }) => {
  const { ana } = await launchTeam(world);
  const page = await world.open(ana, '/review', WITH_CLIPBOARD);
  const write = page.getByRole('button', { name: 'Write the draft' });

  await page.getByRole('button', { name: 'Pick dates' }).click();
  await page.getByLabel('To', { exact: true }).fill(inDays(-10).day);
  await write.click();
  await expect(page.getByText('Nothing was finished between')).toBeVisible();
  await checkScreen(page, 'review-period');

  await page.getByRole('button', { name: 'Last 30 days' }).click();
  await write.click();
  const draft = page.getByLabel('Your draft');
  await expect(draft).toHaveValue(/I finished one task.*Sign off the budget/s);
  await checkScreen(page, 'review-draft');

  await draft.fill('A good quarter.');
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A good quarter.');
  await page.reload();
  await expect(draft).toHaveValue('A good quarter.');

  await page.getByRole('button', { name: 'Start over' }).click();
  await page.getByRole('button', { name: 'Discard the draft' }).click();
  await expect(write).toBeVisible();
});

test('a report that fails says why, in the reader’s language, and can be tried again', async ({
  world,
}) => {
  const { ana } = await launchTeam(world, { language: 'es' });
  const model = await world.useModel();
  model.reply('¡Claro!');
  const page = await world.open(ana, '/week');
  await expect(page.getByRole('alert')).toContainText('No se ha podido leer, prueba otra vez');
  await checkScreen(page, 'week-failed');

  model.reply({ overview: 'Empieza por el plan de contratación.' });
  await page.getByRole('button', { name: 'Reintentar' }).click();
  await expect(page.getByText('Empieza por el plan de contratación.')).toBeVisible();
  await expect(page.getByText('Terminaste una tarea.')).toBeVisible();
  await checkScreen(page, 'week-spanish');
});

test('with Pro lapsed, the writers offer an upgrade', async ({ world }) => {
  const page = await world.open(await world.account('Tom Weber', { proUntil: 1 }), '/week');
  const offer = page.getByRole('heading', { name: 'This is part of Pro' });
  await expect(offer).toBeVisible();
  await checkScreen(page, 'week-lapsed');
  await page.goto('/review');
  await expect(offer).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write the draft' })).toBeHidden();
});
