import { groupBy, sortBy } from 'es-toolkit';
import { fold } from '../text/fold';
import { addDays, startOfWeek, type Day } from '../time/days';
import { isOverdue } from './quiet';
import { counterpartOf, isActive, STATUSES, type Task } from './task';

export const STATUS_FILTERS = ['Active', ...STATUSES] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export function passes(task: Task, filter: StatusFilter): boolean {
  return filter === 'Active' ? isActive(task) : task.status === filter;
}

const searchTexts = new WeakMap<Task, string>();

function searchTextOf(task: Task): string {
  let text = searchTexts.get(task);
  if (text === undefined) {
    const { title, details, assigneeName, groupName, creatorName, recentNotes } = task;
    text = fold(
      [
        title,
        details,
        assigneeName,
        creatorName,
        groupName,
        ...recentNotes.map(note => note.text),
      ].join(' '),
    );
    searchTexts.set(task, text);
  }
  return text;
}

/** The tasks that hold every typed word, in their text, names or latest notes. */
export function search(tasks: Task[], typed: string): Task[] {
  const words = fold(typed).match(/\S+/g);
  return words
    ? tasks.filter(task => words.every(word => searchTextOf(task).includes(word)))
    : tasks;
}

const LAST = Number.MAX_SAFE_INTEGER;

/** Active tasks by due date, then finished ones, latest first. An event never moves a row. */
export function inListOrder(a: Task, b: Task): number {
  return (
    (b.closedAt ?? LAST) - (a.closedAt ?? LAST) ||
    (a.dueAt ?? LAST) - (b.dueAt ?? LAST) ||
    b.createdAt - a.createdAt ||
    (a.id < b.id ? -1 : 1)
  );
}

const DUE_GROUPS = [
  'overdue',
  'today',
  'tomorrow',
  'thisWeek',
  'nextWeek',
  'later',
  'undated',
  'finished',
] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

export function groupByDue(
  tasks: Task[],
  now: number,
  today: Day,
): { key: DueGroup; tasks: Task[] }[] {
  const lastDays: [DueGroup, Day][] = [
    ['today', today],
    ['tomorrow', addDays(today, 1)],
    ['thisWeek', addDays(startOfWeek(today), 6)],
    ['nextWeek', addDays(startOfWeek(today), 13)],
  ];
  const groups = groupBy(tasks, (task): DueGroup => {
    const { due } = task;
    if (!isActive(task)) return 'finished';
    if (!due) return 'undated';
    return isOverdue(task, now)
      ? 'overdue'
      : (lastDays.find(([, last]) => due.day <= last)?.[0] ?? 'later');
  });
  return DUE_GROUPS.filter(key => key in groups).map(key => ({ key, tasks: groups[key] }));
}

export interface PersonGroup {
  id: string;
  name: string | null;
  tasks: Task[];
  open: number;
  late: number;
}

/** Whoever has the most late tasks comes first. */
export function groupByPerson(tasks: Task[], userId: string, now: number): PersonGroup[] {
  const groups = new Map<string, PersonGroup>();
  for (const task of tasks) {
    const person = counterpartOf(task, userId);
    const group = groups.get(person.id) ?? { ...person, tasks: [], open: 0, late: 0 };
    groups.set(person.id, group);
    group.tasks.push(task);
    group.open += Number(isActive(task));
    group.late += Number(isOverdue(task, now));
  }
  return sortBy([...groups.values()], [({ late }) => -late, ({ name }) => fold(name ?? '')]);
}
