import type { Person } from '@overto/domain/people/person';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export function persons(db: Firestore): CollectionReference<Person> {
  return collectionOf(db, 'persons');
}
