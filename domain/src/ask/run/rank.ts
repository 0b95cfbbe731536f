import { groupBy, orderBy } from 'es-toolkit';
import { assigneeIdOf, type Task } from '../../tasks/task';
import type { Rank } from '../query';
import { notesOf, type Field } from './conditions';

/** The tasks of one person or group. */
export interface Share {
  id: string;
  name: string | null;
  tasks: Task[];
}

const OWNERS = {
  assignee: (task: Task) => ({ id: assigneeIdOf(task), name: task.assigneeName }),
  creator: (task: Task) => ({ id: task.creatorId, name: task.creatorName }),
  group: (task: Task) => ({ id: task.groupId, name: task.groupName }),
};

export type Owner = keyof typeof OWNERS;

const INSTANTS: Record<Exclude<Rank['by'], Owner>, (task: Task, now: number) => number | null> = {
  due: task => task.dueAt,
  upcoming: ({ dueAt }, now) => (dueAt !== null && dueAt >= now ? dueAt : null),
  assigned: task => task.assignedAt,
  noted: task => notesOf(task).at(-1)?.at ?? null,
  updated: task => task.lastEventAt,
  closed: task => task.closedAt,
};

/** What a ranking reads beyond the fields that its scan has anyway. */
export const RANK_FIELDS: Partial<Record<Rank['by'], Field[]>> = {
  creator: ['creatorName'],
  group: ['groupId', 'groupName'],
  assigned: ['assignedAt'],
  noted: ['recentNotes'],
  updated: ['lastEventAt'],
  closed: ['closedAt'],
};

export function isOwner(by: Rank['by']): by is Owner {
  return by in OWNERS;
}

/** Largest first. */
export function sharesOf(tasks: Task[], by: Owner): Share[] {
  const shares = Object.values(groupBy(tasks, task => String(OWNERS[by](task).id))).flatMap(own => {
    const owner = own[0] && OWNERS[by](own[0]);
    return owner?.id ? { ...owner, id: owner.id, tasks: own } : [];
  });
  return orderBy(shares, [share => share.tasks.length], ['desc']);
}

/** Whatever ties with the last one taken is taken too. */
function atEnd<T>(items: T[], measure: (item: T) => number | null, { end, count }: Rank): T[] {
  const sign = end === 'lowest' ? 1 : -1;
  const sorted = items
    .filter(item => measure(item) !== null)
    .sort((a, b) => sign * (Number(measure(a)) - Number(measure(b))));
  const taken = new Set(sorted.slice(0, count).map(measure));
  return sorted.filter(item => taken.has(measure(item)));
}

export function applyRank(tasks: Task[], rank: Rank, now: number): Task[] {
  const { by } = rank;
  if (!isOwner(by)) return atEnd(tasks, task => INSTANTS[by](task, now), rank);
  return atEnd(sharesOf(tasks, by), share => share.tasks.length, rank).flatMap(
    share => share.tasks,
  );
}
