import { MINUTE } from '@overto/domain/time/durations';
import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { pagesOf } from '../platform/collection';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { collectQuiet } from './collectQuiet';
import { sendDigest } from './sendDigest';
import { digestsDue, progress, type Digest } from './store';

/** The longest that a scheduled function may run. */
export const CHECK_LENGTH = 30 * MINUTE;

/** The scheduler may fire twice. One run learns when the last check was, and the other gets null. */
function claim(server: Server, now: number): Promise<number | null> {
  return transact(server, async work => {
    const { checkedAt = 0, startedAt = 0 } = (await work.get(progress(server.db))) ?? {};
    if (now < startedAt + CHECK_LENGTH) return null;
    work.set(progress(server.db), { checkedAt, startedAt: now });
    return checkedAt;
  });
}

async function* everyDigestDue(db: Firestore, now: number): AsyncGenerator<Digest> {
  for await (const page of pagesOf(digestsDue(db, now))) yield* page;
}

/** The hourly check. One user's failure holds up nobody else, and is thrown at the end. */
export async function checkGoneQuiet(server: Server): Promise<void> {
  const { db } = server;
  const now = server.now();
  const since = await claim(server, now);
  if (since === null) return;
  await collectQuiet(db, since, now);
  await progress(db).set({ checkedAt: now, startedAt: now });
  await pMap(everyDigestDue(db, now), digest => sendDigest(server, digest, now), {
    concurrency: 20,
    stopOnError: false,
  });
}
