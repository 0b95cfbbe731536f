import type { Mark } from '@overto/domain/tasks/mark';
import { ACTIVE_STATUSES, type Task } from '@overto/domain/tasks/task';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { collectionGroupOf, collectionOf } from '../platform/collection';
import { tasks } from '../tasks/store';

/** What waits for one user's morning. It exists only until then. */
export interface Digest {
  userId: string;
  taskIds: string[];
  /** These tasks went quiet after this. */
  openedAt: number;
  sendAt: number;
}

interface Progress {
  /** All that had gone quiet by then has been put in a digest. */
  checkedAt: number;
  /** When the latest run began. */
  startedAt: number;
}

/** Keyed by the user's id. */
export function digests(db: Firestore): CollectionReference<Digest> {
  return collectionOf(db, 'digests');
}

export function progress(db: Firestore): DocumentReference<Progress> {
  return collectionOf<Progress>(db, 'schedules').doc('checkGoneQuiet');
}

export function digestsDue(db: Firestore, now: number): Query<Digest> {
  return digests(db).where('sendAt', '<=', new Date(now));
}

function activeBetween(db: Firestore, field: keyof Task, from: number, to: number): Query<Task> {
  return tasks(db)
    .where('status', 'in', ACTIVE_STATUSES)
    .where(field, '>=', new Date(from))
    .where(field, '<', new Date(to));
}

export function tasksDueBetween(db: Firestore, from: number, to: number): Query<Task> {
  return activeBetween(db, 'dueAt', from, to);
}

export function tasksLastHeardBetween(db: Firestore, from: number, to: number): Query<Task> {
  return activeBetween(db, 'lastEventAt', from, to);
}

export function snoozesEndedBetween(db: Firestore, from: number, to: number): Query<Mark> {
  return collectionGroupOf<Mark>(db, 'marks')
    .where('snooze.hiddenUntil', '>', new Date(from))
    .where('snooze.hiddenUntil', '<=', new Date(to));
}
