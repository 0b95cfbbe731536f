import type { DocumentReference } from 'firebase-admin/firestore';
import { collectionOf } from './collection';
import { keyedHash } from './hash';
import type { Work } from './work';

/** At most `limit` uses by `subject` in a window that opens at the first one. */
export interface Quota {
  name: string;
  subject: string;
  limit: number;
  window: number;
}

interface Counter {
  used: number;
  expiresAt: number;
}

function counterRef({ server }: Work, { name, subject }: Quota): DocumentReference<Counter> {
  return collectionOf<Counter>(server.db, 'counters').doc(keyedHash(server, name, subject));
}

async function counterOf(work: Work, quota: Quota): Promise<Counter> {
  const now = work.server.now();
  const counter = await work.get(counterRef(work, quota));
  return counter && counter.expiresAt > now ? counter : { used: 0, expiresAt: now + quota.window };
}

export async function isSpent(work: Work, quota: Quota): Promise<boolean> {
  return (await counterOf(work, quota)).used >= quota.limit;
}

/** Takes one use from each quota, or from none: then it returns the first that has run out. */
export async function spend<Q extends Quota>(work: Work, ...quotas: Q[]): Promise<Q | null> {
  await work.load(quotas.map(quota => counterRef(work, quota)));
  for (const quota of quotas) {
    if (await isSpent(work, quota)) return quota;
  }
  for (const quota of quotas) {
    const counter = await counterOf(work, quota);
    work.set(counterRef(work, quota), { ...counter, used: counter.used + 1 });
  }
  return null;
}
