import type { Kid } from '@overto/domain/kids/kid';
import { without } from 'es-toolkit';
import { deleteAuthUser } from '../accounts/authUsers';
import { receiptsOf } from '../accounts/store';
import { all } from '../platform/collection';
import { deleteAll, refsOf } from '../platform/inBatches';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { deleteTask } from '../tasks/saveTask';
import { removals, tasksOfPerson } from '../tasks/store';
import { spendCodesOf } from './pairingCodes';
import { kids, kidsOf, pairingCodesOf, stampsOf } from './store';

const CHORES_PER_TRANSACTION = 200;

/** Shuts out the paired device, and any that holds a code. */
export async function unpair(work: Work, kid: Kid): Promise<void> {
  await spendCodesOf(work, kid.id);
  const unpaired = { ...kid, deviceId: null, pairedAt: null, codeExpiresAt: null };
  work.set(kids(work.server.db).doc(kid.id), unpaired);
}

async function deleteRecords({ db, auth }: Server, kidId: string): Promise<void> {
  const queries = [stampsOf, pairingCodesOf, receiptsOf].map(query => query(db, kidId));
  const refs = await refsOf<object>(...queries);
  await Promise.all([
    deleteAll(db, refs),
    db.recursiveDelete(removals(db, kidId)),
    deleteAuthUser(auth, kidId),
  ]);
}

/** The kid goes with the last of the chores, so that none can be given in between. */
async function deleteChoresThenKid(server: Server, kidId: string): Promise<void> {
  const isDone = await transact(server, async work => {
    const chores = await work.find(tasksOfPerson(server.db, kidId).limit(CHORES_PER_TRANSACTION));
    for (const chore of chores) {
      // The kid has no device left that would read a removal record.
      deleteTask(work, { ...chore, participantIds: without(chore.participantIds, kidId) });
    }
    const isLast = chores.length < CHORES_PER_TRANSACTION;
    if (isLast) work.delete(kids(server.db).doc(kidId));
    return isLast;
  });
  if (!isDone) await deleteChoresThenKid(server, kidId);
}

/** The kid's own document goes last, so a removal that was cut short can be asked for again. */
export async function removeKid(server: Server, kidId: string): Promise<void> {
  await transact(server, async work => {
    const kid = await work.get(kids(server.db).doc(kidId));
    if (kid) await unpair(work, kid);
  });
  await deleteRecords(server, kidId);
  await deleteChoresThenKid(server, kidId);
}

export async function removeKidsOf(server: Server, parentId: string): Promise<void> {
  for (const { id } of await all(kidsOf(server.db, parentId))) await removeKid(server, id);
}
