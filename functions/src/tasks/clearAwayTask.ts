import { deleteAll, refsOf } from '../platform/inBatches';
import type { Server } from '../platform/server';
import { leftoversOf, tasks } from './store';

/** Deletes all that hung on a deleted task. Safe to run twice. */
export async function clearAwayTask({ db }: Server, taskId: string): Promise<void> {
  const leftovers = await refsOf(
    ...['linkTokens', 'translations', 'marks'].map(name => leftoversOf(db, name, taskId)),
  );
  await Promise.all([deleteAll(db, leftovers), db.recursiveDelete(tasks(db).doc(taskId))]);
}
