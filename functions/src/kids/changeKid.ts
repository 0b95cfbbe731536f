import type { User } from '@overto/domain/accounts/user';
import type { ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import type { changeKid, KidChange, Pairing } from '@overto/domain/kids/changeKid';
import type { Kid } from '@overto/domain/kids/kid';
import { LIMITS } from '@overto/domain/limits';
import { fold } from '@overto/domain/text/fold';
import { keyedHash } from '../platform/hash';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { saveKidAndChores } from './chores';
import { issueCode } from './pairingCodes';
import { removeKid, unpair } from './removeKid';
import { kids, kidsOf } from './store';

const KID_ID_LENGTH = 32;

/** A name is all that tells two kids apart in a list or a picker. */
function checkNameIsFree(siblings: Kid[], id: string, name: string): void {
  if (siblings.some(kid => kid.id !== id && fold(kid.name) === fold(name)))
    throw new Failure('kidNameTaken');
}

async function renameKid(work: Work, kid: Kid, name: string): Promise<void> {
  checkNameIsFree(await work.find(kidsOf(work.server.db, kid.parentId)), kid.id, name);
  await saveKidAndChores(work, { ...kid, name });
}

async function addKid(work: Work, parent: User, id: string, name: string): Promise<Pairing> {
  const siblings = await work.find(kidsOf(work.server.db, parent.id));
  const earlier = siblings.find(kid => kid.id === id);
  if (earlier) return issueCode(work, earlier);
  if (siblings.length >= LIMITS.kids) throw new Failure('tooManyKids');
  checkNameIsFree(siblings, id, name);
  return issueCode(work, {
    id,
    name,
    parentId: parent.id,
    language: parent.language,
    timeZone: parent.timeZone,
    deviceId: null,
    pairedAt: null,
    codeExpiresAt: null,
    onTimeStamps: 0,
    createdAt: work.server.now(),
  });
}

async function ownKid(work: Work, parent: User, kidId: string): Promise<Kid> {
  const kid = await work.get(kids(work.server.db).doc(kidId));
  if (kid?.parentId !== parent.id) throw new Failure('notFound');
  return kid;
}

export async function handleChangeKid(
  server: Server,
  parent: User,
  change: KidChange,
): Promise<ResponseOf<typeof changeKid>> {
  const kidId =
    change.type === 'add'
      ? keyedHash(server, 'kid', parent.id, change.requestId).slice(0, KID_ID_LENGTH)
      : change.kidId;

  const pairing = await transact(server, async work => {
    if (change.type === 'add') return addKid(work, parent, kidId, change.name);
    const kid = await ownKid(work, parent, kidId);
    if (change.type === 'newCode') return issueCode(work, kid);
    if (change.type === 'rename') await renameKid(work, kid, change.name);
    if (change.type === 'unpair') await unpair(work, kid);
    return null;
  });
  if (change.type === 'remove') await removeKid(server, kidId);
  return { kidId, pairing };
}
