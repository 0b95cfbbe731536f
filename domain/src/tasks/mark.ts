import { isMine, type Task } from './task';

/** One user's private state for one task. It counts in revisions, because events arrive late. */
export interface Mark {
  taskId: string;
  readRev?: number;
  snooze?: { rev: number; hiddenUntil: number } | null;
}

export function readMark({ id, lastEvent, lastChat }: Task): Mark {
  return { taskId: id, readRev: Math.max(lastEvent.rev, lastChat?.rev ?? 0) };
}

function newsTo(userId: string, mark: Mark | undefined): (rev?: number, by?: string) => boolean {
  return (rev = 0, by) => by !== userId && rev > (mark?.readRev ?? 0);
}

export function isUnread(
  { lastEvent, lastChat }: Task,
  mark: Mark | undefined,
  userId: string,
): boolean {
  const isNews = newsTo(userId, mark);
  return isNews(lastEvent.rev, lastEvent.actorId) || isNews(lastChat?.rev, lastChat?.authorId);
}

/** Whether the chat is what to read next. An unread note comes first. */
export function hasNewChat(
  { recentNotes, lastChat }: Task,
  mark: Mark | undefined,
  userId: string,
): boolean {
  const isNews = newsTo(userId, mark);
  return (
    isNews(lastChat?.rev, lastChat?.authorId) &&
    !recentNotes.some(note => isNews(note.rev, note.actorId))
  );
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
