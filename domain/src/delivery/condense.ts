import { compact, minBy, sortBy } from 'es-toolkit';
import type { Task } from '../tasks/task';
import type { Passage } from '../translation/passage';
import { isAnswer, isFinal, type MessageKind } from './messageKind';
import type { Message } from './messagesFor';

/** All that one person is told about one task at one time. */
export interface Gist extends Omit<Message, 'note'> {
  notes: Required<Passage>[];
}

const WEIGHTIEST_FIRST: MessageKind[] = [
  'handOff',
  'handedBack',
  'done',
  'reopened',
  'timeRequested',
  'dueChanged',
  'dueKept',
  'checkIn',
  'update',
  'note',
];

function stillHolds({ kind, rev }: Message, task: Task | null): boolean {
  if (!task) return false;
  return isAnswer(kind) || (task.status !== 'Cancelled' && task.assignedRev <= rev);
}

/**
 * Boils down one person's waiting messages about a task, given the task as it is now. Null when
 * nothing is left to say, as when a task was handed over and cancelled before either went out.
 */
export function condense(messages: Message[], task: Task | null): Gist | null {
  const inOrder = sortBy(messages, ['rev']);
  const last = inOrder.at(-1);
  if (last && isFinal(last.kind)) return inOrder[0]?.kind === 'handOff' ? null : gistOf(last, []);

  const holding = inOrder.filter(message => !isFinal(message.kind) && stillHolds(message, task));
  const lead = minBy(holding.toReversed(), ({ kind }) => WEIGHTIEST_FIRST.indexOf(kind));
  return lead ? gistOf(lead, compact(holding.map(({ note }) => note))) : null;
}

function gistOf(lead: Message, notes: Gist['notes']): Gist {
  const { kind, taskId, rev, title, sourceLang, requestedDue } = lead;
  return { kind, taskId, rev, title, sourceLang, requestedDue, notes };
}
