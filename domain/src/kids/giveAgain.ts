import { uniqBy } from 'es-toolkit';
import type { TaskFields } from '../tasks/commands';
import type { DueDate } from '../tasks/due';
import { isActive, type Task } from '../tasks/task';
import { fold } from '../text/fold';
import { deviceCalendar } from '../time/calendar';
import { addDays, daysBetween, localDay } from '../time/days';

const CHORES_OFFERED = 6;

/** The chores most lately finished, each once, without those that the kid already has to do. */
export function choresToGiveAgain(chores: Task[]): Task[] {
  const toDo = new Set(chores.filter(isActive).map(({ title }) => fold(title)));
  const finished = chores
    .filter(({ status, title }) => status === 'Done' && !toDo.has(fold(title)))
    .sort((a, b) => (b.closedAt ?? 0) - (a.closedAt ?? 0));
  return uniqBy(finished, ({ title }) => fold(title)).slice(0, CHORES_OFFERED);
}

/** Allows as many days as last time, and never a deadline that has already passed. */
function dueAgain({ due, assignedAt }: Task, now: number): DueDate | null {
  if (!due) return null;
  const daysAllowed = Math.max(0, daysBetween(localDay(assignedAt), due.day));
  const day = addDays(localDay(now), daysAllowed);
  const hasPassed = deviceCalendar.instantOf(day, due.time, due.zone) < now;
  return { day: hasPassed ? addDays(day, 1) : day, time: due.time };
}

export function fieldsToGiveAgain(chore: Task, now: number): TaskFields {
  const { title, details, sourceLang } = chore;
  return { title, details, sourceLang, due: dueAgain(chore, now), groupId: null };
}
