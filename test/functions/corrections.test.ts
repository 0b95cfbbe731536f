import { expect, test } from 'vitest';
import { users } from '../../functions/src/accounts/store';
import { newAddress } from '../support/makers';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';
import { groupMakers } from './groupMakers';

const world = await createWorld();
const { account, contact, handOff, act, submit, task, fire, db } = world;
const { subjects, latestToken, view, tap } = postOffice(world);
const { found, change } = groupMakers(world);

const correction = (person, details) => ({
  type: 'savePerson',
  personId: person.id,
  details: { ...person, ...details },
});

async function finishedByLink() {
  const ana = await account('Ana');
  const sam = await contact(ana, 'Sam');
  const job = await handOff(ana, sam, { title: 'Paint' });
  await tap(await latestToken(sam.email), { type: 'done' });
  return { ana, sam, job };
}

/** Ben hands a task to Sam, who is in their group as Ana's contact. */
async function borrowedContact() {
  const [ana, ben] = [await account('Ana'), await account('Ben')];
  const sam = await contact(ana, 'Sam');
  const group = await found(ana, await contact(ana, 'Ben', { email: ben.email }), sam);
  const job = await handOff(ben, sam, { title: 'Paint', groupId: group.id });
  return { ana, ben, sam, group, job, token: await latestToken(sam.email) };
}

test('a correction leaves alone a finished task that the same batch gave to someone else', async () => {
  const { ana, sam, job } = await finishedByLink();
  const ben = await contact(ana, 'Ben');
  await submit(
    ana,
    { type: 'reassign', taskId: job.id, assignee: ben },
    correction(sam, { email: newAddress() }),
  );
  expect(await subjects(ben.email)).toEqual(['Ana asks you: Paint']);
});

test('a task finished through the wrong link is new to the right person when reopened', async () => {
  const { ana, sam, job } = await finishedByLink();
  await submit(ana, correction(sam, { email: null, phone: '+12025550101' }));
  expect(await act(ana, job, { type: 'reopen' })).toMatchObject({
    openedAt: null,
    delivery: { kind: 'handOff', state: 'unsent' },
  });
});

test('someone who left a group can’t redirect its tasks through their contact', async () => {
  const { ana, ben, sam, group, job, token } = await borrowedContact();
  const finished = await handOff(ben, sam, { groupId: group.id });
  await tap(await latestToken(sam.email), { type: 'done' });
  await change(ana, group, { type: 'leave' });
  await submit(ana, correction(sam, { email: ana.email }));

  const abandoned = { participantIds: [ben.id], assigneeName: null };
  expect(await task(job.id)).toMatchObject(abandoned);
  expect(await act(ben, finished, { type: 'reopen' })).toMatchObject(abandoned);
  expect(await subjects(ana.email)).toEqual([]);
  expect((await view(token)).task).toBeNull();
});

test('a message to a contact that went with its owner’s account reads as not delivered', async () => {
  const { ana, ben, job, token } = await borrowedContact();
  await users(db).doc(ana.id).delete();
  await fire('eraseAccount', { params: { userId: ana.id } });

  const chased = await act(ben, job, { type: 'checkIn', text: 'Any news?' });
  expect(chased.delivery).toMatchObject({ kind: 'checkIn', state: 'failed' });
  expect((await tap(token, { type: 'done' })).isSaved).toBe(true);
});
