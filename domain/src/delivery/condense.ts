import { compact, minBy, sortBy } from 'es-toolkit';
import { isByAssignee, type Task } from '../tasks/task';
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

/** Whether a message is the first that its reader hears of a task. */
export function isFirstWord({ kind, isRepeat }: Message): boolean {
  return kind === 'handOff' && !isRepeat;
}

function isGivenBack({ kind }: Message, task: Task | null, readerId: string): boolean {
  if (kind !== 'takenOff' || !task || task.status === 'Cancelled') return false;
  return isByAssignee(task, { actorId: readerId });
}

/**
 * Boils down one person's waiting messages about a task, given the task as it is now. Null when
 * nothing is left to say, as when a task was handed over and cancelled before either went out.
 */
export function condense(messages: Message[], task: Task | null, readerId: string): Gist | null {
  const inOrder = sortBy(messages, ['rev']);
  const [first, last] = [inOrder[0], inOrder.at(-1)];
  if (first && last && isFinal(last.kind))
    return isFirstWord(first) || isGivenBack(last, task, readerId) ? null : gistOf(last, []);

  const holding = inOrder.filter(message => !isFinal(message.kind) && stillHolds(message, task));
  const lead = minBy(holding.toReversed(), ({ kind }) => WEIGHTIEST_FIRST.indexOf(kind));
  return lead ? gistOf(lead, compact(holding.map(({ note }) => note))) : null;
}

function gistOf(lead: Message, notes: Gist['notes']): Gist {
  const { kind, taskId, rev, title, sourceLang, requestedDue } = lead;
  return { kind, taskId, rev, title, sourceLang, requestedDue, notes };
}
