import { createHash } from 'node:crypto';
import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import type { Language } from '@overto/domain/text/language';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';
import { events, messages } from '../tasks/store';

/** How far back a task's history and its chat are each translated. */
const LATEST = 100;

export interface CachedTranslation {
  /** It goes when this task does. */
  taskId: string;
  /** The account whose Pro paid for it. */
  ownerId: string;
  text: string;
}

export function cachedTranslation(
  db: Firestore,
  taskId: string,
  original: string,
  language: Language,
): DocumentReference<CachedTranslation> {
  const hash = createHash('sha256').update(original).digest('hex');
  return collectionOf<CachedTranslation>(db, 'translations').doc(`${taskId}_${hash}_${language}`);
}

export function latestEvents(db: Firestore, taskId: string): Query<TaskEvent> {
  return events(db, taskId).orderBy('rev', 'desc').limit(LATEST);
}

export function latestMessages(db: Firestore, taskId: string): Query<ChatMessage> {
  return messages(db, taskId).orderBy('at', 'desc').limit(LATEST);
}
