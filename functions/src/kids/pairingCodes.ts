import { randomInt } from 'node:crypto';
import type { Pairing } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import { PAIRING_CODE_LENGTH, PAIRING_CODE_LIFETIME } from '@overto/domain/kids/pairKid';
import type { DocumentReference } from 'firebase-admin/firestore';
import { keyedHash } from '../platform/hash';
import type { Server } from '../platform/server';
import type { Work } from '../platform/work';
import { kids, pairingCodes, pairingCodesOf, type PairingCode } from './store';

export function codeRef(server: Server, code: string): DocumentReference<PairingCode> {
  return pairingCodes(server.db).doc(keyedHash(server, 'pairingCode', code));
}

export async function spendCodesOf(work: Work, kidId: string): Promise<void> {
  const { db } = work.server;
  for (const code of await work.find(pairingCodesOf(db, kidId))) {
    if (!code.isSpent) work.set(pairingCodes(db).doc(code.id), { ...code, isSpent: true });
  }
}

/** Old codes are passed over too: a child who is slow to type one mustn't join another family. */
async function unusedCode(work: Work): Promise<string> {
  const code = String(randomInt(10 ** PAIRING_CODE_LENGTH)).padStart(PAIRING_CODE_LENGTH, '0');
  return (await work.get(codeRef(work.server, code))) ? unusedCode(work) : code;
}

/** Replaces the kid's code. A device that is already paired stays so until the code is used. */
export async function issueCode(work: Work, kid: Kid): Promise<Pairing> {
  const { server } = work;
  await spendCodesOf(work, kid.id);
  const code = await unusedCode(work);
  const ref = codeRef(server, code);
  const expiresAt = server.now() + PAIRING_CODE_LIFETIME;
  work.set(ref, { id: ref.id, kidId: kid.id, isSpent: false, expiresAt });
  work.set(kids(server.db).doc(kid.id), { ...kid, codeExpiresAt: expiresAt });
  return { code, expiresAt };
}
