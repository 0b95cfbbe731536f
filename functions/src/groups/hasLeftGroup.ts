import type { Actor } from '@overto/domain/tasks/decision';
import type { Task } from '@overto/domain/tasks/task';
import { compact, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readByIds } from '../platform/collection';
import type { Work } from '../platform/work';
import { groups } from './store';

/** The group that a user must be in to see a task. Its creator and assignee need none. */
function groupNeeded(task: Task, userId: string): string | null {
  return userId === task.creatorId || userId === task.assigneeUserId ? null : task.groupId;
}

/** A large group's task goes on listing a former member until the job comes to it. */
export async function hasLeftGroup(work: Work, actor: Actor, task: Task | null): Promise<boolean> {
  const groupId = task && actor.kind === 'user' && groupNeeded(task, actor.id);
  if (!groupId) return false;
  const group = await work.get(groups(work.server.db).doc(groupId));
  return !group?.participantIds.includes(actor.id);
}

/** The tasks that list a user, less those of groups that they have left. */
export async function stillSeenBy(db: Firestore, userId: string, tasks: Task[]): Promise<Task[]> {
  const listing = tasks.filter(task => task.participantIds.includes(userId));
  const needed = uniq(compact(listing.map(task => groupNeeded(task, userId))));
  const found = await readByIds(groups(db), needed);
  const joined = found.filter(group => group.participantIds.includes(userId));
  return listing.filter(task => {
    const groupId = groupNeeded(task, userId);
    return !groupId || joined.some(({ id }) => id === groupId);
  });
}
