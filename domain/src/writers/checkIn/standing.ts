import { hasArrived } from '../../tasks/arrival';
import type { TaskEvent } from '../../tasks/event';
import { isByAssignee, type Task } from '../../tasks/task';

/** Where a hand-off stands, as far as it changes what a considerate person would write. */
export type Standing =
  | 'askedForTime'
  | 'undelivered'
  | 'chased'
  | 'noted'
  | 'started'
  | 'reopened'
  | 'opened'
  | 'unopened';

/** The present assignee's latest words, unless they have done something since. */
function latestWords(task: Task): TaskEvent | undefined {
  return task.recentNotes.find(
    note => note.rev === task.assigneeRev && note.rev > task.assignedRev && isUpdate(note),
  );
}

function isUpdate({ type }: TaskEvent): boolean {
  return type === 'note' || type === 'checkin_sent';
}

/** Whether the creator's latest check-in has had no answer. */
export function isAwaitingAnswer(task: Task): boolean {
  const checkIn = task.recentNotes.findLast(
    note => note.type === 'checkin_sent' && !isByAssignee(task, note),
  );
  return checkIn !== undefined && checkIn.rev > Math.max(task.assigneeRev, task.assignedRev);
}

export function standingOf(task: Task): Standing {
  if (task.request?.kind === 'time') return 'askedForTime';
  if (!hasArrived(task)) return 'undelivered';
  if (task.lastEvent.type === 'reopened') return 'reopened';
  if (isAwaitingAnswer(task)) return 'chased';
  if (latestWords(task)) return 'noted';
  if (task.status === 'Working') return 'started';
  return task.openedAt === null ? 'unopened' : 'opened';
}

/** When the task came to stand as it does. */
export function standingSince(task: Task): number {
  const moments: Partial<Record<Standing, number | null>> = {
    chased: task.chasedAt,
    noted: latestWords(task)?.at,
    started: task.startedAt,
    reopened: task.lastEvent.at,
  };
  return moments[standingOf(task)] ?? task.assignedAt;
}
