import type { User } from '@overto/domain/accounts/user';
import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import type { Mark } from '@overto/domain/tasks/mark';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { aiRuns, type AiRun } from '../assistant/store';
import { deliveries, stops, type StoredDelivery } from '../delivery/store';
import { linkTokens } from '../links/store';
import { collectionGroupOf, collectionOf } from '../platform/collection';
import { receipts } from '../tasks/store';

export interface SignInCode {
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

export interface ProvenCaller {
  expiresAt: number;
}

export function users(db: Firestore): CollectionReference<User> {
  return collectionOf(db, 'users');
}

export function marks(db: Firestore, userId: string): CollectionReference<Mark> {
  return collectionOf(db, `users/${userId}/marks`);
}

/** Keyed by the hash of the address. */
export function signInCodes(db: Firestore): CollectionReference<SignInCode> {
  return collectionOf(db, 'signInCodes');
}

/** Keyed by one hash of an email address and the network address that gave a right code for it. */
export function provenCallers(db: Firestore): CollectionReference<ProvenCaller> {
  return collectionOf(db, 'provenCallers');
}

/** One empty document for each deleted account whose records are still being erased. */
export function deletions(db: Firestore): CollectionReference<object> {
  return collectionOf(db, 'deletions');
}

export function userWithEmail(db: Firestore, email: string): Query<User> {
  return users(db).where('email', '==', email).limit(1);
}

export function eventsBy(db: Firestore, actorId: string): Query<TaskEvent> {
  return collectionGroupOf<TaskEvent>(db, 'events').where('actorId', '==', actorId);
}

export function eventsHandingTo(db: Firestore, personId: string): Query<TaskEvent> {
  return collectionGroupOf<TaskEvent>(db, 'events').where('to.id', '==', personId);
}

export function messagesBy(db: Firestore, authorId: string): Query<ChatMessage> {
  return collectionGroupOf<ChatMessage>(db, 'messages').where('authorId', '==', authorId);
}

export function messagesOn(db: Firestore, ...taskIds: string[]): Query<ChatMessage> {
  return collectionGroupOf<ChatMessage>(db, 'messages').where('taskId', 'in', taskIds);
}

export function aiRunsOf(db: Firestore, userId: string): Query<AiRun> {
  return aiRuns(db).where('userId', '==', userId);
}

export function receiptsOf(db: Firestore, actorId: string): Query {
  return receipts(db).where('actorId', '==', actorId);
}

export function translationsOf(db: Firestore, ownerId: string): Query {
  return db.collection('translations').where('ownerId', '==', ownerId);
}

export function linksFrom(db: Firestore, senderId: string): Query {
  return linkTokens(db).where('senderId', '==', senderId);
}

export function linksTo(db: Firestore, personId: string): Query {
  return linkTokens(db).where('personId', '==', personId);
}

export function deliveriesOwnedBy(db: Firestore, creatorId: string): Query<StoredDelivery> {
  return deliveries(db).where('creatorId', '==', creatorId);
}

export function deliveriesFrom(db: Firestore, senderId: string): Query {
  return deliveries(db).where('senderId', '==', senderId);
}

export function deliveriesTo(db: Firestore, recipientId: string): Query {
  return deliveries(db).where('recipientId', '==', recipientId);
}

export function stopsAgainst(db: Firestore, senderId: string): Query {
  return stops(db).where('senderId', '==', senderId);
}
