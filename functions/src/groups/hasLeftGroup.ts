import type { Actor } from '@overto/domain/tasks/decision';
import type { Task } from '@overto/domain/tasks/task';
import type { Work } from '../platform/work';
import { groups } from './store';

/** A large group's task goes on listing a former member until the job comes to it. */
export async function hasLeftGroup(work: Work, actor: Actor, task: Task | null): Promise<boolean> {
  if (!task?.groupId || actor.kind !== 'user') return false;
  if (actor.id === task.creatorId || actor.id === task.assigneeUserId) return false;
  const group = await work.get(groups(work.server.db).doc(task.groupId));
  return !group?.participantIds.includes(actor.id);
}
