import { holdUpOf } from './arrival';
import type { TaskEvent } from './event';
import { isSnoozed, type Mark } from './mark';
import { byUrgency, hasGoneQuiet } from './quiet';
import { isActive, isByAssignee, isHandedOff, isMine, type Task } from './task';

/** Why a task needs the user, the most pressing kind first. A task gets the first that fits. */
const REASONS = [
  'request',
  'undelivered',
  'unsent',
  'abandoned',
  'handedBack',
  'note',
  'mine',
  'quiet',
] as const;

export type Reason = (typeof REASONS)[number];

export interface Need {
  task: Task;
  reason: Reason;
}

export type Needs = Record<'waiting' | 'quiet' | 'snoozed', Need[]>;

/** The assignee's latest words, if the creator has neither read them nor acted since. */
export function unreadNote(task: Task, mark: Mark | undefined): TaskEvent | undefined {
  const seen = Math.max(mark?.readRev ?? 0, task.creatorRev);
  return task.recentNotes.findLast(
    note => note.rev > seen && note.type !== 'time_requested' && isByAssignee(task, note),
  );
}

function reasonFor(task: Task, mark: Mark | undefined, userId: string, now: number): Reason | null {
  if (isMine(task, userId) && task.lastEvent.type === 'handed_back') return 'handedBack';
  if (isMine(task, userId)) return isActive(task) ? 'mine' : null;
  if (!isHandedOff(task, userId) || task.status === 'Cancelled') return null;
  if (task.request) return 'request';
  if (isActive(task)) {
    if (holdUpOf(task) === 'failed') return 'undelivered';
    if (holdUpOf(task) === 'unsent') return 'unsent';
    if (task.assigneeName === null) return 'abandoned';
  }
  if (unreadNote(task, mark)) return 'note';
  return hasGoneQuiet(task, userId, now) ? 'quiet' : null;
}

/** Sorts nothing, because the banner needs only the counts: see `byPressure`. */
export function needsOf(
  tasks: ReadonlyMap<string, Task>,
  marks: ReadonlyMap<string, Mark>,
  userId: string,
  now: number,
): Needs {
  const needs: Needs = { waiting: [], quiet: [], snoozed: [] };
  for (const task of tasks.values()) {
    const mark = marks.get(task.id);
    const reason = reasonFor(task, mark, userId, now);
    const section = reason === 'quiet' ? 'quiet' : 'waiting';
    if (reason)
      needs[isSnoozed(task, mark, userId, now) ? 'snoozed' : section].push({ task, reason });
  }
  return needs;
}

export function byPressure(a: Need, b: Need): number {
  return REASONS.indexOf(a.reason) - REASONS.indexOf(b.reason) || byUrgency(a.task, b.task);
}
