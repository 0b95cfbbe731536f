import { DAY } from '@overto/domain/time/durations';
import type { Firestore } from 'firebase-admin/firestore';
import { userWithEmail } from './store';

/**
 * Adds days to whatever Pro an account has left, and gives its new end: null if the address has no
 * account. Only the operator's command calls it, so no client can reach it.
 */
export function extendPro(
  db: Firestore,
  email: string,
  days: number,
  now: number,
): Promise<number | null> {
  return db.runTransaction(async transaction => {
    const [found] = (await transaction.get(userWithEmail(db, email))).docs;
    if (!found) return null;
    const user = found.data();
    const proUntil = Math.max(user.proUntil ?? now, now) + days * DAY;
    transaction.set(found.ref, { ...user, proUntil });
    return proUntil;
  });
}
