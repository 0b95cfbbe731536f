import {
  recreditEvent,
  recreditExcerpts,
  recreditMessage,
  type Credit,
  type Recredit,
} from '@overto/domain/accounts/credit';
import type { Task } from '@overto/domain/tasks/task';
import { isEqual } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { inBatches, refsOf } from '../platform/inBatches';
import type { Server } from '../platform/server';
import type { Work } from '../platform/work';
import { amendTask } from '../tasks/saveTask';
import { tasks, tasksOfPerson, tasksSeenBy } from '../tasks/store';
import { eventsBy, eventsHandingTo, messagesBy } from './store';

export interface Rewrite {
  /** Every id under which the person appears. */
  ids: string[];
  /** How they appear from now on. Null leaves everything as it is. */
  credit(work: Work): Promise<Credit | null> | Credit;
  /** What changes in a task's own fields. */
  patch(task: Task, credit: Credit): Partial<Task>;
}

function taskIdOf({ parent }: DocumentReference<unknown>): string {
  return parent.parent?.id ?? '';
}

/**
 * Changes how a person appears in tasks, events and chat. Events go last because they are how the
 * tasks that someone has left are found, so a rewrite that was cut short can be run again.
 */
export async function rewriteHistory(server: Server, rewrite: Rewrite): Promise<void> {
  const { db } = server;
  const { ids } = rewrite;
  const [present, events, messages] = await Promise.all([
    refsOf(...ids.flatMap(id => [tasksSeenBy(db, id), tasksOfPerson(db, id)])),
    refsOf(...ids.flatMap(id => [eventsBy(db, id), eventsHandingTo(db, id)])),
    refsOf(...ids.map(id => messagesBy(db, id))),
  ]);
  const past = events.map(ref => tasks(db).doc(taskIdOf(ref)));

  function shownAs(credit: Credit | null): Recredit {
    return id => (ids.includes(id) ? credit : null);
  }

  // What hangs on a deleted task is about to be cleared away, and needs no rewriting.
  const surviving = new Set<string>();
  const survives = (ref: DocumentReference<unknown>): boolean => surviving.has(taskIdOf(ref));

  await inBatches(server, [...present, ...past], async (work, task) => {
    surviving.add(task.id);
    const credit = await rewrite.credit(work);
    if (!credit) return;
    const patch = { ...recreditExcerpts(task, shownAs(credit)), ...rewrite.patch(task, credit) };
    if (!isEqual(task, { ...task, ...patch })) amendTask(work, task, patch);
  });
  await inBatches(server, messages.filter(survives), async (work, message, ref) =>
    work.set(ref, recreditMessage(message, shownAs(await rewrite.credit(work)))),
  );
  await inBatches(server, events.filter(survives), async (work, event, ref) =>
    work.set(ref, recreditEvent(event, shownAs(await rewrite.credit(work)))),
  );
}
