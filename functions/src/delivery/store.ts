import type { Delivery } from '@overto/domain/delivery/delivery';
import type { Message } from '@overto/domain/delivery/messagesFor';
import type { Language } from '@overto/domain/text/language';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export interface StoredDelivery extends Delivery, Message {
  senderId: string;
  senderName: string;
  recipientId: string;
  hasAccount: boolean;
  language: Language;
  expiresAt: number;
}

/** Deliveries that go out as one email or text. It exists only until they are sent or given up. */
export interface Envelope {
  id: string;
  deliveryIds: string[];
  attempts: number;
  /** Until then it belongs to the handler that claimed it, or to the trigger that is about to. */
  retryAt: number;
}

export interface Stop {
  senderId: string;
  /** A keyed hash of the address or number that wants no more messages. */
  addressKey: string;
  /** Made through a link that the sender holds too. */
  bySharedLink: boolean;
  at: number;
}

const SWEEP_SIZE = 200;

export function deliveries(db: Firestore): CollectionReference<StoredDelivery> {
  return collectionOf(db, 'deliveries');
}

export function envelopes(db: Firestore): CollectionReference<Envelope> {
  return collectionOf(db, 'envelopes');
}

export function stops(db: Firestore): CollectionReference<Stop> {
  return collectionOf(db, 'stops');
}

export function deliveriesAbout(
  db: Firestore,
  taskId: string,
  senderId: string,
  recipientId: string,
): Query<StoredDelivery> {
  return deliveries(db)
    .where('taskId', '==', taskId)
    .where('senderId', '==', senderId)
    .where('recipientId', '==', recipientId);
}

export function stuckEnvelopes(db: Firestore, now: number): Query<Envelope> {
  return envelopes(db).where('retryAt', '<=', new Date(now)).orderBy('retryAt').limit(SWEEP_SIZE);
}

export function stopsMadeBy(db: Firestore, addressKey: string): Query<Stop> {
  return stops(db).where('addressKey', '==', addressKey);
}
