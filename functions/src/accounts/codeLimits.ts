import { LIMITS } from '@overto/domain/limits';
import { DAY, HOUR } from '@overto/domain/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';
import { keyedHash } from '../platform/hash';
import type { Quota } from '../platform/quota';
import type { Work } from '../platform/work';
import { provenCallers, type ProvenCaller } from './store';

const PROVEN_FOR = 90 * DAY;

/** Who is signing in, and from which network address. */
export interface Attempt {
  email: string;
  caller: string;
}

function provenRef({ server }: Work, { email, caller }: Attempt): DocumentReference<ProvenCaller> {
  return provenCallers(server.db).doc(keyedHash(server, 'provenCaller', email, caller));
}

export function rememberCaller(work: Work, attempt: Attempt): void {
  work.set(provenRef(work, attempt), { expiresAt: work.server.now() + PROVEN_FOR });
}

/**
 * Callers who have given a right code for an address count apart from all others, so a stranger
 * who uses up its codes can't shut its owner out at home or at work.
 */
export async function quotasFor(
  work: Work,
  attempt: Attempt,
): Promise<Record<'sent' | 'asked' | 'wrong', Quota>> {
  const { email, caller } = attempt;
  const proof = await work.get(provenRef(work, attempt));
  const subject = proof && proof.expiresAt > work.server.now() ? `${email} proven` : email;
  return {
    sent: { name: 'codesTo', subject, limit: LIMITS.codesPerAddressPerHour, window: HOUR },
    asked: {
      name: 'codesFrom',
      subject: caller,
      limit: LIMITS.codesPerCallerPerHour,
      window: HOUR,
    },
    wrong: { name: 'wrongCodes', subject, limit: LIMITS.wrongCodesPerDay, window: DAY },
  };
}
