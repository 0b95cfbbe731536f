import type { User } from '@overto/domain/accounts/user';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import {
  FieldPath,
  type CollectionReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { marks, users } from '../accounts/store';
import { collectionOf } from '../platform/collection';
import { activeTasksMadeBy } from '../tasks/store';

/** How far one user's digests have got. */
export interface DigestProgress {
  /** What had gone quiet by then has been told. */
  checkedAt: number;
  /** Until then, a run is busy sending the next one. */
  heldUntil: number;
}

export const USERS_PER_PAGE = 200;

/** Keyed by the user's id. */
export function digests(db: Firestore): CollectionReference<DigestProgress> {
  return collectionOf(db, 'digests');
}

export function digestReaders(db: Firestore): Query<User> {
  return users(db)
    .where('notices.emailDigest', '==', true)
    .orderBy(FieldPath.documentId())
    .limit(USERS_PER_PAGE);
}

function between(query: Query<Task>, field: keyof Task, from: number, to: number): Query<Task> {
  return query.where(field, '>=', new Date(from)).where(field, '<', new Date(to));
}

export function tasksDueBetween(
  db: Firestore,
  userId: string,
  from: number,
  to: number,
): Query<Task> {
  return between(activeTasksMadeBy(db, userId), 'dueAt', from, to);
}

export function tasksLastHeardBetween(
  db: Firestore,
  userId: string,
  from: number,
  to: number,
): Query<Task> {
  return between(activeTasksMadeBy(db, userId), 'lastEventAt', from, to);
}

export function snoozesOutlasting(db: Firestore, userId: string, instant: number): Query<Mark> {
  return marks(db, userId).where('snooze.hiddenUntil', '>', new Date(instant));
}
