import { field, signInByPassword, storedText } from './support/account';
import { expect, test } from './support/fixtures';
import { checkScreen } from './support/screens';
import { button, history, row } from './support/tasks';

async function confirmAndDelete(page, { password }) {
  await field(page, 'Current password').fill(password);
  await button(page, 'Confirm').click();
  await expect(button(page, 'Delete my account')).toBeInViewport();
  await checkScreen(page, 'delete-account-confirmed');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test("acceptance 11: after deletion, sign-in fails, the user's tasks are gone and others' show Former member", async ({
  world,
}) => {
  const [maya, ben] = await Promise.all([world.account('Maya Chen'), world.account('Ben Ortiz')]);
  const asContact = await world.contact(ben, 'Maya', { email: maya.email });
  const bens = await world.handOff(ben, asContact, { title: 'Book the venue' });
  await world.act(maya, bens, { type: 'note', text: 'I asked two places' });
  await world.handOff(maya, ben, { title: 'Send the deck' });
  const [page, other] = await Promise.all([world.open(maya, '/settings/delete'), world.open(ben)]);
  await expect(row(other, 'Send the deck')).toBeVisible();

  await expect(page.getByText('1 task you made')).toBeVisible();
  await field(page, 'Current password').fill('a wrong guess');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('That isn’t your password.');
  await expect(button(page, 'Delete my account')).toHaveCount(0);
  await checkScreen(page, 'delete-account');
  await confirmAndDelete(page, maya);

  await signInByPassword(page, maya);
  await expect(page.getByText('That email and password don’t match')).toBeVisible();
  await expect(row(other, 'Send the deck')).toHaveCount(0);
  await other.getByText('Handed off', { exact: true }).click();
  await row(other, 'Book the venue').getByText('Former member').first().click();
  await expect(history(other)).toContainText('I asked two places');
  await expect(history(other)).not.toContainText('Maya');
  await expect(button(other, 'Reassign')).toBeVisible();
  await checkScreen(other, 'former-member');
});

test('a device that queued a task while the account was deleted elsewhere is refused and signed out', async ({
  world,
}) => {
  const maya = await world.account('Maya Chen');
  const [page, away] = await Promise.all([
    world.open(maya, '/settings/delete'),
    world.open(maya, `/new?personId=${maya.id}`),
  ]);
  await away.getByRole('textbox', { name: 'What needs doing?' }).fill('Water the plants');
  await away.context().setOffline(true);
  await button(away, 'Add to my list').click();
  await expect(row(away, 'Water the plants')).toContainText('Pending');

  await confirmAndDelete(page, maya);
  await away.context().setOffline(false);

  await expect(away.getByRole('heading', { name: 'Over to you.' })).toBeVisible();
  await expect.poll(() => storedText(away)).not.toContain(maya.id);
  expect((await world.db.doc(`users/${maya.id}`).get()).exists).toBe(false);
  expect((await world.db.collection('tasks').where('creatorId', '==', maya.id).get()).size).toBe(0);
});
