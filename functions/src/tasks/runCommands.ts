import { randomUUID } from 'node:crypto';
import { LIMITS } from '@overto/domain/limits';
import type { Command, CommandResult } from '@overto/domain/sync/submitCommands';
import type { Actor } from '@overto/domain/tasks/decision';
import { DAY } from '@overto/domain/time/durations';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { savePerson } from '../people/savePerson';
import { persons } from '../people/store';
import { countOf } from '../platform/collection';
import type { Work } from '../platform/work';
import { applyCommand } from './applyCommand';
import type { Batch } from './change';
import { activeTasksMadeBy, receipts, tasks, tombstones, type Receipt } from './store';

const RECEIPT_LIFETIME = 365 * DAY;

function receiptRef(db: Firestore, actorId: string, { id }: Command): DocumentReference<Receipt> {
  return receipts(db).doc(`${actorId}_${id}`);
}

/** The documents that commands are sure to need, so that one round trip can fetch them all. */
export function documentsFor(
  db: Firestore,
  actorId: string,
  commands: Command[],
): DocumentReference<unknown>[] {
  return commands.flatMap(command => [
    receiptRef(db, actorId, command),
    command.type === 'savePerson'
      ? persons(db).doc(command.personId)
      : tasks(db).doc(command.taskId),
    ...(command.type === 'create' ? [tombstones(db).doc(command.taskId)] : []),
  ]);
}

async function roomForTasks({ work, actor }: Batch): Promise<number> {
  return LIMITS.activeTasks - (await countOf(activeTasksMadeBy(work.server.db, actor.id)));
}

/** Runs commands in order, each at most once: a replay gets the answer on its receipt. */
export async function runCommands(
  work: Work,
  actor: Actor,
  commands: Command[],
): Promise<CommandResult[]> {
  const { db } = work.server;
  const batch: Batch = { id: randomUUID(), work, actor };
  await work.load(documentsFor(db, actor.id, commands));
  let room = commands.some(({ type }) => type === 'create') ? await roomForTasks(batch) : 0;

  async function run(command: Command): Promise<CommandResult> {
    if (command.type === 'savePerson') return savePerson(batch, command);
    if (command.type !== 'create') return applyCommand(batch, command);
    if (room <= 0) return { id: command.id, status: 'refused', reason: 'tooManyTasks' };
    const result = await applyCommand(batch, command);
    if (result.status === 'applied') room -= 1;
    return result;
  }

  const results: CommandResult[] = [];
  for (const command of commands) {
    const ref = receiptRef(db, actor.id, command);
    const earlier = (await work.get(ref))?.result;
    if (earlier) {
      results.push(earlier.status === 'applied' ? { ...earlier, status: 'duplicate' } : earlier);
      continue;
    }
    const result = await run(command);
    work.set(ref, { actorId: actor.id, result, expiresAt: work.server.now() + RECEIPT_LIFETIME });
    results.push(result);
  }
  return results;
}
