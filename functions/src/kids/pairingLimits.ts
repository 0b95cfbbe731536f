import type { FailureReason } from '@overto/domain/api/failure';
import { PAIRING_CODE_LIFETIME, PAIRING_LOCKOUT } from '@overto/domain/kids/pairKid';
import { LIMITS } from '@overto/domain/limits';
import { isSpent, spend, type Quota } from '../platform/quota';
import type { Work } from '../platform/work';

export interface Guesser {
  installId: string;
  address: string;
}

function quotasOf({
  installId,
  address,
}: Guesser): Record<'tries' | 'lockout' | 'caller' | 'overall', Quota> {
  const onDevice = { subject: installId, window: PAIRING_LOCKOUT };
  // A device can lie about its id, so these bound the guesses at any one code.
  const perCode = { name: 'wrongPairings', window: PAIRING_CODE_LIFETIME };
  return {
    tries: { ...onDevice, name: 'pairingTries', limit: LIMITS.triesPerCode },
    // A quota of its own, so that it runs from the last wrong try and not from the first.
    lockout: { ...onDevice, name: 'pairingLockout', limit: 1 },
    caller: { ...perCode, subject: `from ${address}`, limit: LIMITS.wrongPairingsPerCaller },
    overall: { ...perCode, subject: 'overall', limit: LIMITS.wrongPairingsOverall },
  };
}

/** Why no code is even looked at for now, if that is so. */
export async function pairingBar(work: Work, guesser: Guesser): Promise<FailureReason | null> {
  const { lockout, caller, overall } = quotasOf(guesser);
  const [isLockedOut, ...others] = await Promise.all(
    [lockout, caller, overall].map(quota => isSpent(work, quota)),
  );
  if (isLockedOut) return 'pairingLocked';
  return others.includes(true) ? 'tooManyTries' : null;
}

export async function countWrongTry(
  work: Work,
  guesser: Guesser,
): Promise<{ isLockedOut: boolean }> {
  const { tries, lockout, caller, overall } = quotasOf(guesser);
  await spend(work, tries, caller, overall);
  const isLockedOut = await isSpent(work, tries);
  if (isLockedOut) await spend(work, lockout);
  return { isLockedOut };
}
