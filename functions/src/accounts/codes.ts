import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFETIME } from '@overto/domain/accounts/signIn';
import { Failure, type FailureReason } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import type { DocumentReference } from 'firebase-admin/firestore';
import { keyedHash } from '../platform/hash';
import { isSpent, spend } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { quotasFor, rememberCaller, type Attempt } from './codeLimits';
import { signInCodes, type SignInCode } from './store';

function codeRef(server: Server, email: string): DocumentReference<SignInCode> {
  return signInCodes(server.db).doc(keyedHash(server, 'signInCode', email));
}

/** Makes a code for an address, in place of any earlier one. */
export async function issueCode(server: Server, email: string, caller: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await transact(server, async work => {
    const { sent, asked, wrong } = await quotasFor(work, { email, caller });
    if (await isSpent(work, wrong)) throw new Failure('tooManyWrongCodes');
    if (await spend(work, sent, asked)) throw new Failure('tooManyCodes');
    work.set(codeRef(server, email), {
      codeHash: keyedHash(server, email, code),
      triesLeft: LIMITS.triesPerCode,
      expiresAt: server.now() + CODE_LIFETIME,
    });
  });
  return code;
}

async function objection(
  work: Work,
  attempt: Attempt,
  code: string,
): Promise<FailureReason | null> {
  const { server } = work;
  const { email } = attempt;
  const ref = codeRef(server, email);
  const { wrong } = await quotasFor(work, attempt);
  if (await isSpent(work, wrong)) return 'tooManyWrongCodes';
  const issued = await work.get(ref);
  if (!issued || issued.expiresAt <= server.now()) return 'expiredCode';
  if (issued.codeHash === keyedHash(server, email, code)) {
    work.delete(ref);
    rememberCaller(work, attempt);
    return null;
  }
  await spend(work, wrong);
  const triesLeft = issued.triesLeft - 1;
  work.set(ref, triesLeft > 0 ? { ...issued, triesLeft } : null);
  return triesLeft > 0 ? 'wrongCode' : 'expiredCode';
}

/** Uses up a right code. It throws only after the commit, so that a wrong try is counted. */
export async function redeemCode(server: Server, attempt: Attempt, code: string): Promise<void> {
  const reason = await transact(server, work => objection(work, attempt, code));
  if (reason) throw new Failure(reason);
}
