import type { Kid } from '@overto/domain/kids/kid';
import type { Stamp } from '@overto/domain/kids/stamp';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export interface PairingCode {
  /** The keyed hash of its digits. */
  id: string;
  kidId: string;
  /** Used, or replaced by a newer code. */
  isSpent: boolean;
  expiresAt: number;
}

export function kids(db: Firestore): CollectionReference<Kid> {
  return collectionOf(db, 'kids');
}

export function stamps(db: Firestore): CollectionReference<Stamp> {
  return collectionOf(db, 'stamps');
}

export function pairingCodes(db: Firestore): CollectionReference<PairingCode> {
  return collectionOf(db, 'pairingCodes');
}

export function kidsOf(db: Firestore, parentId: string): Query<Kid> {
  return kids(db).where('parentId', '==', parentId);
}

export function stampsOf(db: Firestore, kidId: string): Query<Stamp> {
  return stamps(db).where('kidId', '==', kidId);
}

export function stampsOfParent(db: Firestore, parentId: string): Query<Stamp> {
  return stamps(db).where('parentId', '==', parentId);
}

export function pairingCodesOf(db: Firestore, kidId: string): Query<PairingCode> {
  return pairingCodes(db).where('kidId', '==', kidId);
}
