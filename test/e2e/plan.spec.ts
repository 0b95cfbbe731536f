import { groupMakers } from '../functions/groupMakers';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';

const NEXT_JUNE = `${new Date().getFullYear() + 1}-06-10`;

test('a plan is edited, outlasts a reload, and becomes a group with its tasks', async ({
  world,
  inbox,
}) => {
  const ana = await world.account('Ana Weber');
  const sam = await world.contact(ana, 'Sam Okafor');
  const kim = await world.contact(ana, 'Kim Park');
  await groupMakers(world).stop(ana, kim.email);
  const saved = async name =>
    (
      await world.db.collection(name).where('participantIds', 'array-contains', ana.id).get()
    ).docs.map(document => document.data());
  const page = await world.open(ana, '/plan');

  await page.getByLabel('What’s the event?').fill('Leo’s birthday in the park, about 12 kids');
  await page.getByLabel('When is it?').fill(NEXT_JUNE);
  await page.getByLabel('Where is it?').fill('chicago');
  await checkScreen(page, 'plan-form');
  await page.getByRole('button', { name: 'Make a plan' }).click();

  await expect(page.getByText('Typical for June in Chicago')).toBeVisible();
  await expect(page.getByText('Highs of 81°F')).toBeVisible();
  await checkScreen(page, 'plan-proposal');

  const draft = title => page.getByTestId('task-draft').filter({ hasText: title });
  await draft('Make the guest list').getByRole('checkbox').click();
  await draft('Choose and book the place').getByRole('button', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Sam Okafor' }).click();
  await draft('Send the invitations').getByRole('button', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Kim Park' }).click();
  await expect(page.getByText('With you: Sam Okafor, Kim Park')).toBeVisible();
  expect(await saved('groups')).toEqual([]);

  await page.reload();
  await page.getByRole('button', { name: 'Create group and 12 tasks' }).click();
  await expect(page).toHaveURL(/\/groups\/\w+/);
  await expect(page.getByText('Kim Park has asked not to hear from you')).toBeVisible();
  await inbox.waitFor(sam.email, 'Choose and book the place');
  await checkScreen(page, 'plan-created');
  const [group] = await saved('groups');
  expect(group).toMatchObject({
    name: 'Leo’s birthday',
    kind: 'event',
    memberPersonIds: [ana.id, sam.id],
  });
  expect((await saved('tasks')).map(task => task.groupId)).toEqual(Array(12).fill(group.id));
});

test('what was typed outlasts being offline, and the device can say where', async ({ world }) => {
  const page = await world.open(await world.account('Ana Weber'), '/plan', {
    locale: 'en-GB',
    permissions: ['geolocation'],
    geolocation: { latitude: 52.52, longitude: 13.41 },
  });
  const description = page.getByLabel('What’s the event?');
  const makePlan = page.getByRole('button', { name: 'Make a plan' });
  await makePlan.click();
  await expect(page.getByText('This can’t be empty.')).toBeVisible();

  await description.fill('Team offsite');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Where I am now')).toBeVisible();
  await page.context().setOffline(true);
  await makePlan.click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await checkScreen(page, 'plan-offline');

  await page.context().setOffline(false);
  await page.reload();
  await makePlan.click();
  await expect(page.getByText(/Typical for \w+ in Berlin/)).toBeVisible();
  await expect(page.getByText('°C')).toBeVisible();

  await page.getByRole('button', { name: 'Start over' }).click();
  await page.getByRole('button', { name: 'Discard the draft' }).click();
  await expect(description).toHaveValue('Team offsite');
});
