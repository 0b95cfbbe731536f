import { randomUUID } from 'node:crypto';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure, type FailureReason } from '@overto/domain/api/failure';
import type { Kid } from '@overto/domain/kids/kid';
import type { pairKid } from '@overto/domain/kids/pairKid';
import type { CallableRequest } from 'firebase-functions/https';
import { knownZone } from '../platform/calendar';
import { callerAddress } from '../platform/callable';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { saveKidAndChores } from './chores';
import { codeRef, spendCodesOf } from './pairingCodes';
import { countWrongTry, pairingBar, type Guesser } from './pairingLimits';
import { kids } from './store';

type Request = RequestOf<typeof pairKid>;
type Paired = ResponseOf<typeof pairKid>;

async function pair(work: Work, kid: Kid, { timeZone, language }: Request): Promise<Paired> {
  const { server } = work;
  const deviceId = randomUUID();
  await spendCodesOf(work, kid.id);
  await saveKidAndChores(work, {
    ...kid,
    deviceId,
    language,
    timeZone: knownZone(timeZone),
    pairedAt: server.now(),
    codeExpiresAt: null,
  });
  // Signed before the commit, so that a failure to sign leaves the code good.
  return { token: await server.auth.createCustomToken(kid.id, { deviceId }) };
}

async function tryCode(
  work: Work,
  guesser: Guesser,
  request: Request,
): Promise<Paired | FailureReason> {
  const { server } = work;
  const bar = await pairingBar(work, guesser);
  if (bar) return bar;

  const code = await work.get(codeRef(server, request.code));
  const isLive = code !== null && !code.isSpent && code.expiresAt > server.now();
  const kid = isLive && (await work.get(kids(server.db).doc(code.kidId)));
  if (kid) return pair(work, kid, request);

  const { isLockedOut } = await countWrongTry(work, guesser);
  if (isLockedOut) return 'pairingLocked';
  return code ? 'expiredPairingCode' : 'wrongPairingCode';
}

export async function handlePairKid(
  server: Server,
  call: CallableRequest<unknown>,
  request: Request,
): Promise<Paired> {
  const guesser = { installId: request.installId, address: callerAddress(call) };
  // Thrown outside the transaction, which must commit for a wrong try to count.
  const outcome = await transact(server, work => tryCode(work, guesser, request));
  if (typeof outcome === 'string') throw new Failure(outcome);
  return outcome;
}
