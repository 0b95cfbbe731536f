import { ACTIVE_STATUSES, type Task } from '@overto/domain/tasks/task';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';
import { tasksSeenBy } from '../tasks/store';

export type AssistantFeature =
  'ask' | 'notes' | 'checkIn' | 'review' | 'oneOnOne' | 'week' | 'summary' | 'plan' | 'translate';

/** That the assistant was used, and never what was said to it. */
export interface AiRun {
  id: string;
  userId: string;
  feature: AssistantFeature;
  at: number;
  ok: boolean;
}

export function aiRuns(db: Firestore): CollectionReference<AiRun> {
  return collectionOf(db, 'aiRuns');
}

export function activeTasksSeenBy(db: Firestore, userId: string): Query<Task> {
  return tasksSeenBy(db, userId).where('status', 'in', ACTIVE_STATUSES);
}

/** Done or cancelled between two instants, both included. Newest first. */
export function closedTasksSeenBy(
  db: Firestore,
  userId: string,
  from: number,
  to: number,
): Query<Task> {
  return tasksSeenBy(db, userId)
    .where('closedAt', '>=', new Date(from))
    .where('closedAt', '<=', new Date(to))
    .orderBy('closedAt', 'desc');
}
