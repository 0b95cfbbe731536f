import { MINUTE } from '@overto/domain/time/durations';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { envelopes, type Envelope } from './store';

/** Longer than translating and sending can take, so a claim never lapses under a live handler. */
export const CLAIM_LENGTH = 2 * MINUTE;

/** Of any handlers that want an envelope at once, one gets it and the others get null. */
export function claim(server: Server, id: string): Promise<Envelope | null> {
  return transact(server, async work => {
    const ref = envelopes(server.db).doc(id);
    const envelope = await work.get(ref);
    const now = server.now();
    if (!envelope || (envelope.attempts > 0 && envelope.retryAt > now)) return null;
    const claimed = { ...envelope, attempts: envelope.attempts + 1, retryAt: now + CLAIM_LENGTH };
    work.set(ref, claimed);
    return claimed;
  });
}
