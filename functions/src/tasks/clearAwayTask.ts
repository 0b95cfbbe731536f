import type { Server } from '../platform/server';
import { leftoversOf, tasks } from './store';

/** Deletes all that hung on a deleted task. Safe to run twice. */
export async function clearAwayTask({ db }: Server, taskId: string): Promise<void> {
  const writer = db.bulkWriter();
  const found = await Promise.all(
    ['linkTokens', 'translations', 'marks'].map(name => leftoversOf(db, name, taskId).get()),
  );
  const deletions = found.flatMap(({ docs }) => docs.map(({ ref }) => writer.delete(ref)));
  await Promise.all([...deletions, writer.close(), db.recursiveDelete(tasks(db).doc(taskId))]);
}
