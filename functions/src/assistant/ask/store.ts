import type { Task } from '@overto/domain/tasks/task';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { activeTasksSeenBy } from '../store';

export function activeTasksWithAccount(db: Firestore, userId: string, id: string): Query<Task> {
  return activeTasksSeenBy(db, userId).where('assigneeUserId', '==', id);
}

export function activeTasksWithContact(db: Firestore, userId: string, id: string): Query<Task> {
  return activeTasksSeenBy(db, userId).where('assigneePersonId', '==', id);
}

export function activeTasksFrom(db: Firestore, userId: string, creatorId: string): Query<Task> {
  return activeTasksSeenBy(db, userId).where('creatorId', '==', creatorId);
}

export function activeTasksInGroup(db: Firestore, userId: string, groupId: string): Query<Task> {
  return activeTasksSeenBy(db, userId).where('groupId', '==', groupId);
}

export function activeTasksDue(
  db: Firestore,
  userId: string,
  from: number,
  to: number,
): Query<Task> {
  return activeTasksSeenBy(db, userId)
    .where('dueAt', '>=', new Date(from))
    .where('dueAt', '<=', new Date(to));
}
