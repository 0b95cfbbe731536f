import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { toDocument } from '@overto/domain/storage/documents';
import { mapValues } from 'es-toolkit';
import { doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { inProject } from '../../../dev/project';

export const ACCOUNTS = ['creator', 'assignee', 'member', 'removed', 'stranger'];

const SIGN_INS = {
  ...Object.fromEntries(ACCOUNTS.map(id => [id, [id]])),
  // Made through the SDK, with an address that it never proved.
  unverified: ['unverified', { email: 'creator@example.com' }],
  // Still named on tasks and a group, as between a deletion and the end of its erasure.
  deleted: ['deleted'],
  kid: ['kid', { deviceId: 'tablet' }],
  sibling: ['sibling', { deviceId: 'phone' }],
  replacedDevice: ['kid', { deviceId: 'oldTablet' }],
  unpairedDevice: ['unpaired', { deviceId: 'tablet' }],
  // A device that linked a password to its Auth user, and signed in with that.
  kidWithNoDevice: ['unpaired'],
  signedOut: null,
};

const inGroup = ['creator', 'assignee', 'member', 'deleted'];

const user = id => ({
  id,
  email: `${id}@example.com`,
  displayName: id,
  language: 'en',
  timeZone: 'UTC',
  companyValues: '',
  notices: DEFAULT_NOTICES,
  proUntil: 1,
  createdAt: 1,
});

export const SERVER_ONLY = [
  'counters',
  'deletions',
  'digests',
  'envelopes',
  'groupJobs',
  'linkTokens',
  'pairingCodes',
  'provenCallers',
  'receipts',
  'schedules',
  'signInCodes',
  'stops',
  'tombstones',
  'translations',
];

const creatorsInEveryWay = { ownerId: 'creator', creatorId: 'creator', participantIds: inGroup };

export const DOCUMENTS = {
  ...Object.fromEntries(ACCOUNTS.map(id => [`users/${id}`, user(id)])),
  'users/creator/marks/private': { taskId: 'private', readRev: 1 },
  'users/creator/removals/gone': { taskId: 'gone' },
  'users/kid/removals/gone': { taskId: 'gone' },
  'persons/c-sam': { ownerId: 'creator', userId: 'assignee' },
  'tasks/private': { creatorId: 'creator', participantIds: ['creator', 'assignee'] },
  'tasks/private/events/1': { actorId: 'creator' },
  'tasks/shared': { creatorId: 'creator', participantIds: inGroup },
  'tasks/shared/events/1': { actorId: 'removed' },
  'tasks/shared/messages/hello': { authorId: 'member' },
  // As between a member's removal and the job that takes them off the group's tasks.
  'tasks/lagging': {
    creatorId: 'creator',
    assigneeUserId: 'stranger',
    groupId: 'team',
    participantIds: [...inGroup, 'removed', 'stranger'],
  },
  'tasks/lagging/events/1': { actorId: 'member' },
  'tasks/lagging/messages/hello': { authorId: 'member' },
  'tasks/chore': { creatorId: 'creator', participantIds: ['creator', 'kid'] },
  'tasks/chore/events/1': { actorId: 'kid' },
  'tasks/waitingChore': { creatorId: 'creator', participantIds: ['creator', 'unpaired'] },
  'groups/team': { leaderIds: ['creator'], participantIds: inGroup },
  'kids/kid': { parentId: 'creator', deviceId: 'tablet' },
  'kids/sibling': { parentId: 'creator', deviceId: 'phone' },
  'kids/unpaired': { parentId: 'creator', deviceId: null },
  'stamps/chore': { parentId: 'creator', kidId: 'kid' },
  'deliveries/toContact': { creatorId: 'creator', recipientId: 'assignee' },
  'deliveries/toMember': { creatorId: null, senderId: 'creator', recipientId: 'member' },
  'aiRuns/run': { userId: 'creator' },
  ...Object.fromEntries(SERVER_ONLY.map(name => [`${name}/creator`, creatorsInEveryWay])),
};

/** Writes as the app does. */
export function merge(db, path, fields, stamps = {}) {
  const document = { ...toDocument(fields), updatedAt: serverTimestamp(), ...stamps };
  return setDoc(doc(db, path), document, { merge: true });
}

export function isAllowed(attempt: Promise<unknown>) {
  return attempt.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** A database under the real rules, and a connection to it for each kind of caller. */
export async function assembleCast(name: string) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${name}`,
    firestore: { rules: await readFile(inProject('firestore.rules'), 'utf8') },
  });
  afterAll(() => environment.cleanup());
  await environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [path, fields] of Object.entries(DOCUMENTS))
      batch.set(doc(db, path), toDocument(fields));
    await batch.commit();
  });

  const cast = mapValues(SIGN_INS, signIn => ({
    id: signIn?.[0] ?? 'nobody',
    db: (signIn
      ? environment.authenticatedContext(...signIn)
      : environment.unauthenticatedContext()
    ).firestore(),
  }));

  /** Has everyone try something, and names those who were let through. */
  async function whoCan(attempt) {
    const verdicts = await Promise.all(
      Object.values(cast).map(({ db, id }) => isAllowed(attempt(db, id))),
    );
    return Object.keys(cast).filter((_, index) => verdicts[index]);
  }

  return { cast, whoCan };
}
