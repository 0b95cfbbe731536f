import { kidMakers } from '../functions/kidMakers';
import { expect, test } from './support/fixtures';
import { untilSavedForOffline } from './support/savedForOffline';
import { checkScreen } from './support/screens';
import { button, inDays } from './support/tasks';

test('acceptance 8: a kid pairs with a code and earns a stamp, and the code works only once', async ({
  world,
}) => {
  const parent = await world.open(await world.account('Ana Weber'), '/kids');
  await expect(parent.getByText('Chores, with a stamp card')).toBeVisible();
  await checkScreen(parent, 'kids-empty');
  await button(parent, 'Add kid').click();
  await parent.getByLabel('Kid’s name').fill('Leo');
  await button(parent, 'Add and get a code').click();
  const code = await parent.getByTestId('pairing-code').innerText();
  await checkScreen(parent, 'kid-code');

  const kid = await world.open(null, '/');
  await kid.getByRole('button', { name: /kid/ }).click();
  await kid.getByLabel('Your code').fill(code);
  await expect(kid.getByText('No chores right now')).toBeVisible();
  await checkScreen(kid, 'chores-empty');
  await checkScreen(parent, 'kid-paired');

  await button(parent, 'See chores').click();
  await checkScreen(parent, 'kid-new');
  await button(parent, 'New chore').click();
  await parent.getByLabel('What needs doing?').fill('Feed the cat');
  await button(parent, 'Tomorrow').click();
  await button(parent, 'Hand off to Leo').click();
  await button(kid, 'Done: Feed the cat').click();
  await expect(kid.getByText('You got a stamp!')).toBeVisible();
  await expect(parent.getByText('1 of 10 stamps').filter({ visible: true })).toBeVisible();
  await expect(kid.getByText('1 of 10 stamps')).toBeVisible();

  const sibling = await world.open(null, '/kid');
  await sibling.getByLabel('Your code').fill(code);
  await expect(sibling.getByRole('alert')).toContainText('Ask your grown-up for a new one');
  await checkScreen(sibling, 'kid-entry');

  await button(parent, 'Give again: Feed the cat').click();
  await expect(button(kid, 'Done: Feed the cat')).toBeVisible();

  await button(parent, 'Actions for Leo').click();
  await checkScreen(parent, 'kid-menu');
  await button(parent, /^Pair another device/).click();
  await checkScreen(parent, 'kid-new-device');
  await button(parent, 'Get a code').click();
  await expect(parent.getByTestId('pairing-code')).toHaveText(/^\d{3} \d{3}$/);
  await button(parent, 'Do this later').click();

  await button(parent, 'Actions for Leo').click();
  await button(parent, 'Unpair device').click();
  await expect(parent.getByText('It will stop showing chores')).toBeVisible();
  await button(parent, 'Unpair device').click();
  await expect(kid.getByText('This device is no longer paired')).toBeVisible();
  await expect(kid.getByText('Feed the cat')).toHaveCount(0);

  await button(parent, /^No device yet/).click();
  await button(parent, 'Get a code').click();
  await sibling.getByLabel('Your code').fill(await parent.getByTestId('pairing-code').innerText());
  await button(parent, 'See chores').click();

  await button(parent, 'Actions for Leo').click();
  await button(parent, 'Remove kid').click();
  await expect(parent.getByText('This can’t be undone')).toBeVisible();
  await button(parent, 'Remove kid').click();
  await expect(parent.getByText('Chores, with a stamp card')).toBeVisible();
});

test('a paired device restarts offline, fills a card there and reaches nothing else', async ({
  world,
}) => {
  const { addKid, giveChore, kidOf } = kidMakers(world);
  const ana = await world.account('Ana Weber');
  const { kid: leo, code } = await addKid(ana, 'Leo');
  await addKid(ana, 'Mia');
  await world.db.doc(`kids/${leo.id}`).update({ onTimeStamps: 19 });
  await giveChore(ana, leo, { title: 'Water the plants', due: inDays(-2) });
  await giveChore(ana, leo, {
    title: 'Feed the cat',
    due: inDays(1),
    details: 'Half a cup, and fresh water.',
  });
  await giveChore(ana, leo, { title: 'Tidy your room' });

  const kid = await world.open(null, '/kid', { serviceWorkers: 'allow' });
  await kid.getByLabel('Your code').fill(code);
  await expect(kid.getByText('You have 3 chores to do')).toBeVisible();
  await checkScreen(kid, 'chores');
  await untilSavedForOffline(kid);

  await kid.context().setOffline(true);
  await kid.goto('/settings');
  await expect(kid.getByRole('button')).toHaveText(['Done', 'Done', 'Done']);
  await button(kid, 'Done: Water the plants').dblclick();
  await expect(kid.getByText('You have 2 chores to do')).toBeVisible();
  await expect(kid.getByText('9 of 10 stamps')).toBeVisible();
  await button(kid, 'Done: Feed the cat').click();
  await expect(kid.getByText('Full card! Show your grown-up.')).toBeVisible();
  await checkScreen(kid, 'chores-full');
  expect((await kidOf(leo)).onTimeStamps).toBe(19);

  await kid.context().setOffline(false);
  const parent = await world.open(ana, '/kids');
  await expect(parent.getByText('10 of 10 stamps')).toBeVisible();
  await checkScreen(parent, 'kids');
  await parent.getByRole('button', { name: /^Leo/ }).click();
  await expect(parent.getByText('2 full cards')).toBeVisible();
  await checkScreen(parent, 'kid');

  await button(parent, 'Actions for Leo').click();
  await button(parent, 'Change name').click();
  await parent.getByLabel('Kid’s name').fill('mia');
  await button(parent, 'Save').click();
  await expect(parent.getByRole('alert')).toContainText('You already have a kid with that name.');
  await checkScreen(parent, 'kid-name');
  await parent.getByLabel('Kid’s name').fill('Leon');
  await expect(parent.getByRole('alert')).toHaveCount(0);
  await button(parent, 'Save').click();
  await expect(kid.getByText('Hi, Leon!')).toBeVisible();

  await button(parent, 'Actions for Feed the cat').click();
  await button(parent, 'Reopen').click();
  await expect(kid.getByText('9 of 10 stamps')).toBeVisible();
  await expect(button(kid, 'Done: Feed the cat')).toBeVisible();
});
