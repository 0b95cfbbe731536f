import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFETIME } from '@overto/domain/accounts/signIn';
import { Failure, type FailureReason } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { DAY, HOUR } from '@overto/domain/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';
import { keyedHash } from '../platform/hash';
import { isSpent, spend, type Quota } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { signInCodes, type SignInCode } from './store';

function codeRef(server: Server, email: string): DocumentReference<SignInCode> {
  return signInCodes(server.db).doc(keyedHash(server, 'signInCode', email));
}

function wrongCodes(email: string): Quota {
  return { name: 'wrongCodes', subject: email, limit: LIMITS.wrongCodesPerDay, window: DAY };
}

/** Makes a code for an address, in place of any earlier one. */
export async function issueCode(server: Server, email: string, caller: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await transact(server, async work => {
    const spent = await spend(
      work,
      { name: 'codesTo', subject: email, limit: LIMITS.codesPerAddressPerHour, window: HOUR },
      { name: 'codesFrom', subject: caller, limit: LIMITS.codesPerCallerPerHour, window: HOUR },
    );
    if (spent) throw new Failure('tooManyCodes');
    work.set(codeRef(server, email), {
      codeHash: keyedHash(server, email, code),
      triesLeft: LIMITS.triesPerCode,
      expiresAt: server.now() + CODE_LIFETIME,
    });
  });
  return code;
}

async function objection(work: Work, email: string, code: string): Promise<FailureReason | null> {
  const { server } = work;
  const ref = codeRef(server, email);
  if (await isSpent(work, wrongCodes(email))) return 'tooManyWrongCodes';
  const issued = await work.get(ref);
  if (!issued || issued.expiresAt <= server.now()) return 'expiredCode';
  if (issued.codeHash === keyedHash(server, email, code)) {
    work.delete(ref);
    return null;
  }
  await spend(work, wrongCodes(email));
  const triesLeft = issued.triesLeft - 1;
  work.set(ref, triesLeft > 0 ? { ...issued, triesLeft } : null);
  return triesLeft > 0 ? 'wrongCode' : 'expiredCode';
}

/** Uses up a right code. It throws only after the commit, so that a wrong try is counted. */
export async function redeemCode(server: Server, email: string, code: string): Promise<void> {
  const reason = await transact(server, work => objection(work, email, code));
  if (reason) throw new Failure(reason);
}
