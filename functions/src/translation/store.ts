import { createHash } from 'node:crypto';
import type { Language } from '@overto/domain/text/language';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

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
