import { collectionOf } from '../platform/collection';
import { keyedHash } from '../platform/hash';
import type { Work } from '../platform/work';

/** Whether whoever has this address or number has asked to hear no more from a sender. */
export async function isStopped(work: Work, senderId: string, address: string): Promise<boolean> {
  const ref = collectionOf(work.server.db, 'stops').doc(keyedHash(work.server, senderId, address));
  return (await work.get(ref)) !== null;
}
