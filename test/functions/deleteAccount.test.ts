import { inspect } from 'node:util';
import { deleteAccount, previewDeletion } from '@overto/domain/accounts/deletion';
import { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { MINUTE } from '@overto/domain/time/durations';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { fieldOverrides } from '../../firestore.indexes.json';
import { userWithEmail } from '../../functions/src/accounts/store';
import { groups } from '../../functions/src/groups/store';
import { all } from '../../functions/src/platform/collection';
import { events, messages, removals } from '../../functions/src/tasks/store';
import { creation } from '../support/creation';
import { livedInAccount } from '../support/livedInAccount';
import { postOffice } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld();
const interrupted = await createWorld();
const { db, clock, mail, call, fire, callAuth, act, submit, task } = world;

/** Every document in the database, also those under a parent that no longer exists. */
async function everyDocument(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map(each => each.listDocuments()))).flat();
  const found = await Promise.all(
    refs.map(async ref => [await ref.get(), ...(await everyDocument(ref))]),
  );
  return found.flat().filter(({ exists }) => exists);
}

/** The documents that mention Zelda or her kid, once the deleted tasks' triggers have run. */
async function tracesIn(place, { zelda, pip }) {
  for (const { id } of await place.db.collection('tombstones').listDocuments()) {
    await place.fire('clearAwayTask', { params: { taskId: id } });
  }
  const trace = new RegExp(['zelda', 'quimby', zelda.id, pip.id, '"Pip"'].join('|'), 'i');
  return (await everyDocument(place.db))
    .filter(document => trace.test(document.ref.path + JSON.stringify(document.data())))
    .map(({ ref }) => ref.path);
}

let life;
beforeAll(async () => {
  life = await livedInAccount(world);
});

describe('before an account is deleted', () => {
  test('each kind of record that expires has a policy that removes it', async () => {
    const expiring = (await everyDocument(db)).filter(document => document.get('expiresAt'));
    const policies = fieldOverrides.filter(({ ttl }) => ttl).map(each => each.collectionGroup);
    expect(expiring.length).toBeGreaterThan(0);
    expect(policies).toEqual(expect.arrayContaining(expiring.map(({ ref }) => ref.parent.id)));
  });

  test('its owner is told what will go', async () => {
    expect(await call(previewDeletion, life.zelda, {})).toEqual({
      tasks: 4,
      people: 2,
      kids: 1,
      groups: 1,
      tasksOfOthers: 2,
    });
  });

  test('only its owner can ask, within five minutes of proving who they are', async () => {
    const claims = { auth_time: Math.floor((clock.now() - 5 * MINUTE) / 1000) - 1 };
    await expect(call(deleteAccount, { ...life.zelda, claims }, {})).rejects.toThrow('staleSignIn');
    await expect(call(deleteAccount, life.pip, {})).rejects.toThrow('signedOut');
    await expect(call(deleteAccount, null, {})).rejects.toThrow('signedOut');
  });
});

describe('once an account is deleted', () => {
  beforeAll(async () => {
    await call(deleteAccount, life.zelda, {});
    await fire('eraseAccount', { params: { userId: life.zelda.id } });
  });

  test('no collection holds its name, address or id, outside a contact that someone else wrote', async () => {
    const contactPath = `persons/${life.asBensContact.id}`;
    expect(await tracesIn(world, life)).toEqual([contactPath]);
    expect((await db.doc(contactPath).get()).data()).toMatchObject({
      name: 'Zelda Quimby',
      userId: null,
    });
  });

  test('its password, its ID token and its links stop working', async () => {
    const { zelda, herLink, plumbersLink } = life;
    const self = { kind: 'account', id: zelda.id, name: 'Me' };
    expect((await callAuth('signInWithPassword', zelda)).error).toBeDefined();
    await expect(submit(zelda, creation(self, 'Queued'))).rejects.toThrow('signedOut');
    await expect(postOffice(world).view(herLink)).rejects.toThrow('linkInactive');
    await expect(postOffice(world).view(plumbersLink)).rejects.toThrow('linkInactive');
  });

  test("its tasks leave other people's devices, and its group keeps a leader", async () => {
    const { ben, luis, hers, groupId } = life;
    expect(await all(removals(db, ben.id))).toMatchObject([{ taskId: hers.id }]);
    expect((await groups(db).doc(groupId).get()).data()).toMatchObject({
      leaderIds: [ben.id],
      memberPersonIds: [ben.id, luis.id],
    });
  });

  test("other people's tasks keep what was said, with no name on it", async () => {
    const { viaLink, inGroup, takenOff } = life;
    expect(await task(inGroup.id)).toMatchObject({ status: 'Done', assigneeName: null });
    expect(await all(events(db, viaLink.id))).toMatchObject([
      { actorName: 'Ben Ortiz', to: { name: null } },
      { actorName: null, text: 'On it' },
    ]);
    expect(await all(messages(db, inGroup.id).orderBy('text'))).toMatchObject([
      { authorName: null, text: 'Blue or green?' },
      { authorName: 'Ben Ortiz', text: 'Green' },
    ]);
    expect(await task(takenOff.id)).toMatchObject({
      assigneeName: 'Luis Ramos',
      recentNotes: [{ actorName: null }, { actorName: 'Luis Ramos' }],
    });
  });

  test('a code offers only a new account, which gets no task back; the creator can reassign', async () => {
    const { zelda, ben, luis, luisAsBens, viaLink } = life;
    const { email } = zelda;
    await call(requestCode, null, { email, language: 'en' });
    const { ticket } = await call(verifyCode, null, { email, code: mail.to(email).at(-1).subject });
    await call(createAccount, null, { ...zelda, ticket });

    expect((await all(userWithEmail(db, email)))[0].id).not.toBe(zelda.id);
    expect(await task(viaLink.id)).toMatchObject({ assigneeName: null, participantIds: [ben.id] });
    const reassigned = await act(ben, viaLink, { type: 'reassign', assignee: luisAsBens });
    expect(reassigned.assigneeUserId).toBe(luis.id);
  });
});

test('a deletion that is cut short at each step in turn still finishes', async () => {
  const other = await livedInAccount(interrupted);
  await interrupted.call(deleteAccount, other.zelda, {});
  const runTransaction = interrupted.db.runTransaction.bind(interrupted.db);
  let transactionsLeft;
  vi.spyOn(interrupted.db, 'runTransaction').mockImplementation(job =>
    transactionsLeft-- > 0 ? runTransaction(job) : Promise.reject(new Error('cut short')),
  );

  let attempts = 0;
  while (!(await interrupted.db.collection('deletions').get()).empty) {
    transactionsLeft = Math.ceil(attempts / 3);
    attempts += 1;
    await interrupted
      .fire('resumeErasures')
      .catch(error => expect(inspect(error, { depth: null })).toContain('cut short'));
  }

  expect(attempts).toBeGreaterThan(5);
  expect(await tracesIn(interrupted, other)).toEqual([`persons/${other.asBensContact.id}`]);
});
