import { exportData } from '@overto/domain/accounts/exportData';
import { accountMember, withMembers } from '@overto/domain/groups/membership';
import { translateTask } from '@overto/domain/translation/translateTask';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { groups, jobsOfGroup, tasksOfGroup } from '../../functions/src/groups/store';
import { all } from '../../functions/src/platform/collection';
import { removals, tasks } from '../../functions/src/tasks/store';
import { newId } from '../support/makers';
import { createWorld } from '../support/world';
import { groupMakers, refOf } from './groupMakers';

const world = await createWorld();
const { account, act, call, contact, db, fire, handOff, task } = world;
const { change, team } = groupMakers(world);

const count = async query => (await query.count().get()).data().count;
const seenBy = ({ id }) => count(tasks(db).where('participantIds', 'array-contains', id));
const removalsOf = ({ id }) => all(removals(db, id));
const jobsOf = async ({ id }) => (await jobsOfGroup(db, id).get()).docs.map(job => job.id);
const finish = jobId => fire('finishGroupJob', { params: { jobId } });

async function copy(original, times) {
  for (const ids of chunk(Array.from({ length: times }, newId), 500)) {
    const batch = db.batch();
    for (const id of ids) batch.set(tasks(db).doc(id), { ...original, id });
    await batch.commit();
  }
}

test('joining gives the group’s tasks, and removal takes all but one’s own', async () => {
  const { ana, ben, group } = await team();
  const dee = await account('Dee');
  const theirs = await handOff(ana, ben, { groupId: group.id });
  await handOff(ana, ben);

  await change(ana, group, {
    type: 'add',
    members: [await contact(ana, 'D', { email: dee.email })],
  });
  await handOff(ana, dee, { groupId: group.id });
  await act(dee, theirs, { type: 'chat', text: 'Hello all' });
  expect(await seenBy(dee)).toBe(2);

  await change(ana, group, { type: 'remove', personId: dee.id });
  const [removal, ...others] = await removalsOf(dee);
  expect(await seenBy(dee)).toBe(1);
  expect([removal.taskId, ...others]).toEqual([theirs.id]);
  await expect(act(dee, theirs, { type: 'chat', text: 'Still here?' })).rejects.toThrow('notFound');

  await change(ana, group, { type: 'add', members: [refOf(dee)] });
  const regained = await task(theirs.id);
  expect(regained.rev).toBeGreaterThan(removal.rev);
  expect(regained.lastEvent).toEqual(theirs.lastEvent);
});

test('a new name reaches the tasks, and deleting leaves them to their own people', async () => {
  const { ana, ben, cy, group } = await team();
  const { id } = await handOff(ben, cy, { groupId: group.id });

  await change(ana, group, { type: 'edit', name: 'Offsite', kind: 'event' });
  expect((await task(id)).groupName).toBe('Offsite');

  expect(await change(ana, group, { type: 'delete' })).toBeUndefined();
  expect(await task(id)).toMatchObject({
    status: 'Open',
    groupId: null,
    groupName: null,
    participantIds: [ben.id, cy.id],
  });
  expect(await removalsOf(ana)).toMatchObject([{ taskId: id }]);
});

test('jobs that run late, twice or out of order leave what the group now says', async () => {
  const { ana, ben, cy, group } = await team();
  const shared = await handOff(ana, ana, { groupId: group.id });
  await copy(shared, 200);
  await handOff(ana, cy);

  await change(ana, group, { type: 'remove', personId: cy.id });
  const [removing] = await jobsOf(group);
  for (const type of ['chat', 'note'])
    await expect(act(cy, shared, { type, text: 'Still here?' })).rejects.toThrow('notFound');
  await act(ben, shared, { type: 'chat', text: 'Still here' });
  await change(ana, group, { type: 'add', members: [refOf(cy)] });
  await finish(removing);
  await finish(removing);
  expect(await seenBy(cy)).toBe(202);

  await change(ana, group, { type: 'delete' });
  const takeOver = { type: 'create', name: 'Mine now', kind: 'team', members: [] };
  await expect(change(ben, group, takeOver)).rejects.toThrow('notFound');
  for (const jobId of await jobsOf(group)) await finish(jobId);
  expect([await seenBy(ana), await seenBy(ben)]).toEqual([202, 0]);
});

test('while a job waits, a removed member can neither translate nor export the chat', async () => {
  const { ana, cy, group } = await team();
  const shared = await handOff(ana, ana, { groupId: group.id });
  await copy(shared, 200);
  await act(cy, shared, { type: 'chat', text: 'My own words' });
  await change(ana, group, { type: 'remove', personId: cy.id });
  await act(ana, shared, { type: 'chat', text: 'Now that Cy is gone' });

  await expect.soft(call(translateTask, cy, { taskId: shared.id })).rejects.toThrow('notFound');
  const wanted = ['tasks', 'messagesElsewhere'].map(section => ({ section, after: null }));
  const [seen, elsewhere] = (await call(exportData, cy, { wanted })).pages;
  expect(seen.records).toHaveLength(0);
  expect(elsewhere.records).toEqual([expect.stringContaining('My own words')]);
  await fire('resumeGroupJobs');
});

test('a removal from 100 people and 500 tasks finishes after an interruption', async () => {
  const { ana, ben, cy, group } = await team();
  const crowd = Array.from({ length: 97 }, () => accountMember({ id: newId(), displayName: 'X' }));
  await groups(db)
    .doc(group.id)
    .set(withMembers(group, [...group.members, ...crowd]));
  await copy(await handOff(ana, ben, { groupId: group.id }), 499);

  await change(ana, group, { type: 'remove', personId: cy.id });
  const [jobId] = await jobsOf(group);
  // Each removal record asks for the time, so this clock stops the job part of the way through.
  let readings = 0;
  world.server.now = () => {
    if (++readings > 400) throw new Error('The instance was shut down');
    return world.clock.now();
  };
  await expect(finish(jobId)).rejects.toThrow(AggregateError);
  world.server.now = world.clock.now;
  expect(await seenBy(cy)).toBeGreaterThan(0);

  await fire('resumeGroupJobs');
  expect(await seenBy(cy)).toBe(0);
  expect(await count(removals(db, cy.id))).toBe(500);
  expect(await count(tasksOfGroup(db, group.id).where('rev', '==', 2))).toBe(500);
  expect(await jobsOf(group)).toEqual([]);
});
