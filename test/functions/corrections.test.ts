import { expect, test } from 'vitest';
import { users } from '../../functions/src/accounts/store';
import { newAddress } from '../support/makers';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';
import { groupMakers } from './groupMakers';

const world = await createWorld();
const { account, contact, handOff, act, submit, task, fire, db } = world;
const { subjects, latestToken, view, tap } = postOffice(world);
const { found, change, groupOf } = groupMakers(world);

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

test('someone who left a group renames their contact for themselves alone', async () => {
  const { ana, ben, sam, group, job } = await borrowedContact();
  const own = await handOff(ana, sam);
  await change(ana, group, { type: 'leave' });
  await submit(ana, correction(sam, { name: 'Sam (never pays)' }));

  expect((await task(job.id)).assigneeName).toBe('Sam');
  expect((await act(ben, job, { type: 'resend' })).assigneeName).toBe('Sam');
  expect((await task(own.id)).assigneeName).toBe('Sam (never pays)');
});

test('a person whom two devices added is corrected as one', async () => {
  const [ana, eve, stranger] = await Promise.all([account('Ana'), account('Eve'), account('X')]);
  const added = owner => contact(owner, 'Sam', { email: stranger.email });
  const [sam, twin, evesOwn] = [await added(ana), await added(ana), await added(eve)];
  const jobs = [await handOff(ana, sam), await handOff(ana, twin)];
  const unrelated = await handOff(eve, evesOwn);
  const group = await found(ana, twin);

  const email = newAddress();
  await submit(ana, correction(sam, { email: eve.email }), correction(sam, { email }));
  for (const { id } of jobs) expect((await task(id)).participantIds).toEqual([ana.id]);
  expect((await groupOf(group.id)).participantIds).toEqual([ana.id]);
  expect(await task(unrelated.id)).toEqual(unrelated);
});

test('an address that was mistyped and mended offline takes nothing from whoever has it', async () => {
  const ana = await account('Ana');
  const ben = await contact(ana, 'Ben');
  const job = await handOff(ana, ben);

  const sam = { ...ben, id: `${ben.id}2`, name: 'Sam' };
  await submit(ana, correction(sam, {}), correction(sam, { email: newAddress() }));
  expect(await task(job.id)).toEqual(job);
});
