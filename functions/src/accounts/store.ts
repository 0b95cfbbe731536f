import type { User } from '@overto/domain/accounts/user';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export function users(db: Firestore): CollectionReference<User> {
  return collectionOf(db, 'users');
}

export function userWithEmail(db: Firestore, email: string): Query<User> {
  return users(db).where('email', '==', email).limit(1);
}
