import type { Kid } from '@overto/domain/kids/kid';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export function kids(db: Firestore): CollectionReference<Kid> {
  return collectionOf(db, 'kids');
}
