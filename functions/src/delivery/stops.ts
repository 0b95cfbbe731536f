import { Failure } from '@overto/domain/api/failure';
import type { LinkToken } from '@overto/domain/links/linkToken';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { keyedHash } from '../platform/hash';
import type { Server } from '../platform/server';
import type { Work } from '../platform/work';
import { stops, type Stop } from './store';

type Pair = Pick<Stop, 'senderId' | 'addressKey'>;

/** A stop belongs to an address, so it holds when the sender adds the same person again. */
export function addressKeyOf(server: Server, address: string): string {
  return keyedHash(server, 'address', address);
}

export function stopRef(db: Firestore, { senderId, addressKey }: Pair): DocumentReference<Stop> {
  return stops(db).doc(`${senderId}_${addressKey}`);
}

/** Whether whoever has this address or number has asked to hear no more from a sender. */
export async function isStopped(work: Work, senderId: string, address: string): Promise<boolean> {
  const addressKey = addressKeyOf(work.server, address);
  return (await work.get(stopRef(work.server.db, { senderId, addressKey }))) !== null;
}

/** A sender can get a link to text by hand. It must not lift a stop that was made without them. */
export function canUndo(stop: Stop, link: LinkToken): boolean {
  return !link.isShared || stop.bySharedLink;
}

export async function setStopByLink(work: Work, link: LinkToken, stopped: boolean): Promise<void> {
  const { senderId, addressKey, isShared } = link;
  const ref = stopRef(work.server.db, link);
  const stop = await work.get(ref);
  if (stop && !canUndo(stop, link)) {
    if (stopped) return;
    throw new Failure('notAllowed');
  }
  const at = work.server.now();
  work.set(ref, stopped ? { senderId, addressKey, bySharedLink: isShared, at } : null);
}
