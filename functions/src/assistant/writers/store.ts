import type { Task } from '@overto/domain/tasks/task';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { activeTasksSeenBy, closedTasksSeenBy } from '../store';

export function activeTasksInGroup(db: Firestore, userId: string, groupId: string): Query<Task> {
  return activeTasksSeenBy(db, userId).where('groupId', '==', groupId);
}

export function closedTasksInGroup(
  db: Firestore,
  userId: string,
  groupId: string,
  from: number,
  to: number,
): Query<Task> {
  return closedTasksSeenBy(db, userId, from, to).where('groupId', '==', groupId);
}
