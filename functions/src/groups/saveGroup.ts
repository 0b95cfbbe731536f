import type { Group } from '@overto/domain/groups/group';
import { audienceOf } from '@overto/domain/tasks/rules/placement';
import type { Task } from '@overto/domain/tasks/task';
import { isEqual, xor } from 'es-toolkit';
import { countOf, read } from '../platform/collection';
import { inBatches, refsOf } from '../platform/inBatches';
import { resumeEach } from '../platform/resumeEach';
import type { Server } from '../platform/server';
import type { Work } from '../platform/work';
import { amendTask } from '../tasks/saveTask';
import { tasks } from '../tasks/store';
import { groupJobs, groups, tasksOfGroup } from './store';

const MOST_TASKS_AT_ONCE = 200;
/** Each person who gains or loses a task adds index entries, and perhaps a removal record. */
const MOST_ACCESS_CHANGES_AT_ONCE = 2_000;

function shareTask(work: Work, task: Task, group: Group | null): void {
  const audience = audienceOf(task, group);
  const isInStep =
    task.groupName === audience.groupName &&
    xor(task.participantIds, audience.participantIds).length === 0;
  if (!isInStep) amendTask(work, task, audience);
}

/**
 * Saves a change to a group; a null `after` deletes it. Its tasks follow in the same transaction
 * or, if they are too many, through a job that is retried until it is done.
 */
export async function saveGroup(work: Work, before: Group, after: Group | null): Promise<void> {
  const { db } = work.server;
  const groupId = before.id;
  if (isEqual(before, after)) return;
  work.set(groups(db).doc(groupId), after);

  const movers = xor(before.participantIds, after?.participantIds ?? []).length;
  if (movers === 0 && before.name === after?.name) return;
  const count = await countOf(tasksOfGroup(db, groupId));
  if (count > MOST_TASKS_AT_ONCE || count * movers > MOST_ACCESS_CHANGES_AT_ONCE) {
    work.set(groupJobs(db).doc(), { groupId });
    return;
  }
  await work.find(tasksOfGroup(db, groupId));
  // Tasks made earlier in this transaction count too.
  for (const task of work.known(tasks(db))) {
    if (task.groupId === groupId) shareTask(work, task, after);
  }
}

/** Each step reads the group as it stands, so jobs can overlap, repeat or run out of order. */
export async function finishGroupJob(server: Server, jobId: string): Promise<void> {
  const { db } = server;
  const jobRef = groupJobs(db).doc(jobId);
  const groupId = (await read(jobRef))?.groupId;
  if (!groupId) return;
  await inBatches(server, await refsOf(tasksOfGroup(db, groupId)), async (work, task) => {
    if (task.groupId === groupId) shareTask(work, task, await work.get(groups(db).doc(groupId)));
  });
  await jobRef.delete();
}

/** A trigger's retries run out, and a former member must not keep a task for good. */
export async function resumeGroupJobs(server: Server): Promise<void> {
  await resumeEach(await refsOf(groupJobs(server.db)), id => finishGroupJob(server, id));
}
