import type { Person } from '@overto/domain/people/person';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export function persons(db: Firestore): CollectionReference<Person> {
  return collectionOf(db, 'persons');
}

export function contactsOf(db: Firestore, ownerId: string): Query<Person> {
  return persons(db).where('ownerId', '==', ownerId);
}

export function contactsMatchedTo(db: Firestore, userId: string): Query<Person> {
  return persons(db).where('userId', '==', userId);
}

export function contactsWithEmail(db: Firestore, email: string): Query<Person> {
  return persons(db).where('email', '==', email);
}

export function contactsAt(db: Firestore, ownerId: string, address: string): Query<Person> {
  return contactsOf(db, ownerId).where(address.includes('@') ? 'email' : 'phone', '==', address);
}
