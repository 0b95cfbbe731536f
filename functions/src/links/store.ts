import type { LinkToken } from '@overto/domain/links/linkToken';
import type { TaskEvent } from '@overto/domain/tasks/event';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';
import { events } from '../tasks/store';

const LONGEST_THREAD = 200;

/** Keyed by the token's hash. */
export function linkTokens(db: Firestore): CollectionReference<LinkToken> {
  return collectionOf(db, 'linkTokens');
}

export function unrevokedLinksTo(db: Firestore, taskId: string): Query<LinkToken> {
  return linkTokens(db).where('taskId', '==', taskId).where('revoked', '==', false);
}

export function linksListing(db: Firestore, taskId: string): Query<LinkToken> {
  return linkTokens(db).where('listedIds', 'array-contains', taskId);
}

export function latestEventsAfter(db: Firestore, taskId: string, rev: number): Query<TaskEvent> {
  return events(db, taskId).where('rev', '>', rev).orderBy('rev', 'desc').limit(LONGEST_THREAD);
}
