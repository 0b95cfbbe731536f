import type { Group } from '@overto/domain/groups/group';
import { audienceOf } from '@overto/domain/tasks/rules/placement';
import { chunk, isEqual, xor } from 'es-toolkit';
import pMap from 'p-map';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { amendTask } from '../tasks/saveTask';
import { tasks } from '../tasks/store';
import { groupJobs, groups, tasksOfGroup } from './store';

const MOST_TASKS_PER_TRANSACTION = 200;
/** Each person who gains or loses a task adds index entries, and perhaps a removal record. */
const MOST_ACCESS_CHANGES_PER_TRANSACTION = 2_000;
const TRANSACTIONS_AT_ONCE = 5;

/** Gives each of the group's tasks that the transaction holds the group's name and members. */
function shareTasks(work: Work, groupId: string, group: Group | null): void {
  for (const task of work.known(tasks(work.server.db))) {
    if (task.groupId !== groupId) continue;
    const audience = audienceOf(task, group);
    const isInStep =
      task.groupName === audience.groupName &&
      xor(task.participantIds, audience.participantIds).length === 0;
    if (!isInStep) amendTask(work, task, audience);
  }
}

/**
 * Saves a change to a group; a null `after` deletes it. Its tasks follow in the same
 * transaction or, if they are too many, through a job that is retried until it is done.
 */
export async function saveGroup(work: Work, before: Group, after: Group | null): Promise<void> {
  const { db } = work.server;
  const groupId = before.id;
  if (isEqual(before, after)) return;
  work.set(groups(db).doc(groupId), after);

  const movers = xor(before.participantIds, after?.participantIds ?? []).length;
  if (movers === 0 && before.name === after?.name) return;
  const tasksPerTransaction = Math.min(
    MOST_TASKS_PER_TRANSACTION,
    Math.ceil(MOST_ACCESS_CHANGES_PER_TRANSACTION / movers),
  );
  const { count } = (await tasksOfGroup(db, groupId).count().get()).data();
  if (count > tasksPerTransaction) {
    work.set(groupJobs(db).doc(), { groupId, tasksPerTransaction });
  } else {
    await work.find(tasksOfGroup(db, groupId));
    shareTasks(work, groupId, after);
  }
}

/** Each step reads the group as it stands, so jobs can overlap, repeat or run out of order. */
export async function finishGroupJob(server: Server, jobId: string): Promise<void> {
  const { db } = server;
  const jobRef = groupJobs(db).doc(jobId);
  const job = (await jobRef.get()).data();
  if (!job) return;
  const groupRef = groups(db).doc(job.groupId);
  const { docs } = await tasksOfGroup(db, job.groupId).select().get();
  const taskRefs = docs.map(({ id }) => tasks(db).doc(id));

  await pMap(
    chunk(taskRefs, job.tasksPerTransaction),
    refs =>
      transact(server, async work => {
        await work.load([groupRef, ...refs]);
        shareTasks(work, job.groupId, await work.get(groupRef));
      }),
    { concurrency: TRANSACTIONS_AT_ONCE, stopOnError: false },
  );
  await jobRef.delete();
}
