import { HOUR } from '../time/durations';
import { isActive, isHandedOff, type Task } from './task';

export const QUIET_AFTER = 72 * HOUR;

export function isOverdue(task: Task, now: number): boolean {
  return isActive(task) && task.dueAt !== null && task.dueAt < now;
}

export function isSilent(task: Task, now: number): boolean {
  return isActive(task) && now - task.lastEventAt > QUIET_AFTER;
}

/** The one meaning of "gone quiet", for the banner, Needs you, the digest and Ask. */
export function hasGoneQuiet(task: Task, userId: string, now: number): boolean {
  return isHandedOff(task, userId) && (isOverdue(task, now) || isSilent(task, now));
}

/** Most overdue first, then soonest due, then longest silent. */
export function byUrgency(a: Task, b: Task): number {
  const undated = Number.MAX_SAFE_INTEGER;
  return (a.dueAt ?? undated) - (b.dueAt ?? undated) || a.lastEventAt - b.lastEventAt;
}
