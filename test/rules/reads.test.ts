import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import * as account from '../../app/src/services/queries/account';
import * as tasks from '../../app/src/services/queries/tasks';
import { ACCOUNTS, assembleCast, SERVER_ONLY } from './support/cast';

const { whoCan } = await assembleCast('reads');
const whoCanList = build => whoCan((db, id) => getDocs(build(db, id, 0)));
const withField = (name, field) => (db, id) => query(collection(db, name), where(field, '==', id));

const GROUP = ['creator', 'assignee', 'member'];
const WITH_KIDS = [...ACCOUNTS, 'kid', 'sibling'];

test.each([
  ['users/creator', ['creator']],
  ['users/deleted', ['deleted']],
  ['users/creator/marks/private', ['creator']],
  ['users/creator/removals/gone', ['creator']],
  ['users/kid/removals/gone', ['kid']],
  ['persons/c-sam', ['creator']],
  ['tasks/private', ['creator', 'assignee']],
  ['tasks/private/events/1', ['creator', 'assignee']],
  ['tasks/shared', GROUP],
  ['tasks/shared/events/1', GROUP],
  ['tasks/shared/messages/hello', GROUP],
  ['tasks/lagging/events/1', [...GROUP, 'stranger']],
  ['tasks/lagging/messages/hello', [...GROUP, 'stranger']],
  ['tasks/chore', ['creator', 'kid']],
  ['tasks/chore/events/1', ['creator']],
  ['tasks/waitingChore', ['creator']],
  ['tasks/missing', []],
  ['groups/team', GROUP],
  ['kids/kid', ['creator', 'kid']],
  ['kids/unpaired', ['creator']],
  ['stamps/chore', ['creator', 'kid']],
  ['deliveries/toContact', ['creator']],
  ['deliveries/toMember', []],
  ['aiRuns/run', ['creator']],
  ...SERVER_ONLY.map(name => [`${name}/creator`, []]),
])('%s is read by %j alone', async (path, readers) => {
  expect(await whoCan(db => getDoc(doc(db, path)))).toEqual(readers);
});

describe.each([
  ['active tasks', tasks.activeTasks, WITH_KIDS],
  ['finished tasks', tasks.finishedTasks, WITH_KIDS],
  ['changed tasks', tasks.tasksChangedSince, WITH_KIDS],
  ['removals', tasks.removalsSince, WITH_KIDS],
  ['marks', account.marksChangedSince, ACCOUNTS],
  ['contacts', account.personsChangedSince, ACCOUNTS],
  ['groups', account.groupsOf, ACCOUNTS],
  ['kids', account.kidsOf, ACCOUNTS],
  ['deliveries', account.ownDelivery, ACCOUNTS],
  ["a parent's stamps", withField('stamps', 'parentId'), ACCOUNTS],
  ["a kid's stamps", withField('stamps', 'kidId'), ['kid', 'sibling']],
  ['assistant runs', withField('aiRuns', 'userId'), ACCOUNTS],
])('%s', (_, build, owners) => {
  test('are listed by their owner, while the account or the pairing lasts', async () => {
    expect(await whoCanList(build)).toEqual(owners);
  });

  test('are listed by nobody else', async () => {
    expect(await whoCanList(db => build(db, owners[0], 0))).toEqual([owners[0]]);
  });
});

test("a task's history and chat are listed by the accounts on it", async () => {
  expect(await whoCanList(db => tasks.historyOf(db, 'private'))).toEqual(['creator', 'assignee']);
  expect(await whoCanList(db => tasks.historyOf(db, 'chore'))).toEqual(['creator']);
  expect(await whoCanList(db => tasks.historyOf(db, 'missing'))).toEqual([]);
  expect(await whoCanList(db => tasks.chatOf(db, 'shared'))).toEqual(GROUP);
});

test.each(['users', 'persons', 'tasks', 'groups', 'kids', 'stamps', 'deliveries', 'aiRuns'])(
  'nobody lists all %s',
  async name => expect(await whoCanList(db => collection(db, name))).toEqual([]),
);

test.each(['events', 'messages', 'marks', 'removals'])(
  'nobody lists %s across their parents',
  async name => expect(await whoCanList(db => collectionGroup(db, name))).toEqual([]),
);

test('nobody finds out who has an address, or who has them as a contact', async () => {
  expect(await whoCanList(db => withField('users', 'email')(db, 'creator@example.com'))).toEqual(
    [],
  );
  expect(await whoCanList(withField('persons', 'userId'))).toEqual([]);
});
