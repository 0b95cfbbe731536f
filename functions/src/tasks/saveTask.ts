import { REMOVAL_LIFETIME } from '@overto/domain/sync/removal';
import type { Task } from '@overto/domain/tasks/task';
import { difference } from 'es-toolkit';
import type { Work } from '../platform/work';
import { removals, tasks, tombstones } from './store';

/** The only way a task is written. Whoever loses sight of it gets a removal record. */
export function saveTask(work: Work, before: Task | null, after: Task): void {
  work.set(tasks(work.server.db).doc(after.id), after);
  if (before) recordRemovals(work, before, difference(before.participantIds, after.participantIds));
}

/** For what the server changes on its own: delivery state, membership, names. It adds no event. */
export function amendTask(work: Work, task: Task, patch: Partial<Task>): Task {
  const amended = { ...task, ...patch, rev: task.rev + 1 };
  saveTask(work, task, amended);
  return amended;
}

/** The tombstone's trigger clears away what hung on the task. */
export function deleteTask(work: Work, task: Task): void {
  work.delete(tasks(work.server.db).doc(task.id));
  work.set(tombstones(work.server.db).doc(task.id), {});
  recordRemovals(work, task, task.participantIds);
}

function recordRemovals(work: Work, lastSeen: Task, userIds: string[]): void {
  const removal = {
    taskId: lastSeen.id,
    rev: lastSeen.rev + 1,
    expiresAt: work.server.now() + REMOVAL_LIFETIME,
  };
  for (const userId of userIds)
    work.set(removals(work.server.db, userId).doc(lastSeen.id), removal);
}
