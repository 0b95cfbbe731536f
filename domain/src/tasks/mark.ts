import { isMine, type Task } from './task';

/** One user's private state for one task. It counts in revisions, because events arrive late. */
export interface Mark {
  taskId: string;
  readRev?: number;
  snooze?: { rev: number; hiddenUntil: number } | null;
}

export function isUnread(task: Task, mark: Mark | undefined, userId: string): boolean {
  return task.lastEvent.actorId !== userId && task.lastEvent.rev > (mark?.readRev ?? 0);
}

/** A snooze ends on its day, or with the other person's next event. */
export function isSnoozed(
  task: Task,
  mark: Mark | undefined,
  userId: string,
  now: number,
): boolean {
  if (!mark?.snooze) return false;
  const theirRev = isMine(task, userId) ? task.creatorRev : task.assigneeRev;
  return now < mark.snooze.hiddenUntil && Math.max(theirRev, task.assignedRev) <= mark.snooze.rev;
}
