import type { Removal } from '@overto/domain/sync/removal';
import type { CommandResult } from '@overto/domain/sync/submitCommands';
import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import { ACTIVE_STATUSES, type Task } from '@overto/domain/tasks/task';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export interface Receipt {
  actorId: string;
  result: CommandResult;
  expiresAt: number;
}

export function tasks(db: Firestore): CollectionReference<Task> {
  return collectionOf(db, 'tasks');
}

export function events(db: Firestore, taskId: string): CollectionReference<TaskEvent> {
  return collectionOf(db, `tasks/${taskId}/events`);
}

export function messages(db: Firestore, taskId: string): CollectionReference<ChatMessage> {
  return collectionOf(db, `tasks/${taskId}/messages`);
}

export function removals(db: Firestore, userId: string): CollectionReference<Removal> {
  return collectionOf(db, `users/${userId}/removals`);
}

/** One empty document for each deleted task, so that its id is never used again. */
export function tombstones(db: Firestore): CollectionReference<object> {
  return collectionOf(db, 'tombstones');
}

export function receipts(db: Firestore): CollectionReference<Receipt> {
  return collectionOf(db, 'receipts');
}

export function tasksMadeBy(db: Firestore, userId: string): Query<Task> {
  return tasks(db).where('creatorId', '==', userId);
}

export function tasksAssignedTo(db: Firestore, userId: string): Query<Task> {
  return tasks(db).where('assigneeUserId', '==', userId);
}

export function tasksOfPerson(db: Firestore, personId: string): Query<Task> {
  return tasks(db).where('assigneePersonId', '==', personId);
}

export function tasksSeenBy(db: Firestore, userId: string): Query<Task> {
  return tasks(db).where('participantIds', 'array-contains', userId);
}

export function activeTasksMadeBy(db: Firestore, userId: string): Query<Task> {
  return tasksMadeBy(db, userId).where('status', 'in', ACTIVE_STATUSES);
}

export function activeTasksOfPerson(db: Firestore, personId: string): Query<Task> {
  return tasksOfPerson(db, personId).where('status', 'in', ACTIVE_STATUSES);
}

export function tasksBetween(db: Firestore, creatorId: string, assigneeId: string): Query<Task> {
  return tasksMadeBy(db, creatorId).where('assigneeUserId', '==', assigneeId);
}

export function leftoversOf(db: Firestore, collectionId: string, taskId: string): Query {
  return db.collectionGroup(collectionId).where('taskId', '==', taskId);
}
