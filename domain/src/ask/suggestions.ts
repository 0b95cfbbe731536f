import { compact, countBy, maxBy } from 'es-toolkit';
import { hasGoneQuiet, isOverdue } from '../tasks/quiet';
import { isActive, isHandedOff, type Task } from '../tasks/task';
import { lengthOf } from '../text/length';
import { firstName } from '../text/names';
import { addDays, startOfWeek, type Day } from '../time/days';

export interface Suggestion {
  key: 'late' | 'quiet' | 'week' | 'person' | 'topic' | 'done' | 'most' | 'mine';
  name?: string;
  title?: string;
}

/** A longer one wouldn't fit on a chip. */
const LONGEST_TITLE = 28;

/** Questions that the user's own tasks have an answer to, the most pressing first. */
export function suggestQuestions(
  tasks: Task[],
  userId: string,
  now: number,
  today: Day,
): Suggestion[] {
  const active = tasks.filter(isActive);
  const handedOff = active.filter(task => isHandedOff(task, userId));
  const loads = countBy(
    handedOff.flatMap(task => task.assigneeName ?? []),
    name => name,
  );
  const names = Object.keys(loads);
  const busiest = maxBy(names, name => loads[name] ?? 0);
  const isShared = names.some(
    name => name !== busiest && firstName(name) === firstName(busiest ?? ''),
  );
  const latest = maxBy(
    handedOff.filter(({ title }) => lengthOf(title) <= LONGEST_TITLE),
    task => task.lastEventAt,
  );
  const monday = startOfWeek(today);
  const sunday = addDays(monday, 6);

  return compact<Suggestion | false | undefined>([
    active.some(task => isOverdue(task, now)) && { key: 'late' },
    handedOff.some(task => hasGoneQuiet(task, userId, now)) && { key: 'quiet' },
    active.some(({ due }) => due && due.day >= monday && due.day <= sunday) && { key: 'week' },
    busiest !== undefined && { key: 'person', name: isShared ? busiest : firstName(busiest) },
    latest && { key: 'topic', title: latest.title },
    tasks.some(({ status }) => status === 'Done') && { key: 'done' },
    names.length > 1 && { key: 'most' },
    { key: 'mine' },
  ]);
}
