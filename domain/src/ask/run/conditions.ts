import { clamp } from 'es-toolkit';
import { holdUpOf } from '../../tasks/arrival';
import type { TaskEvent } from '../../tasks/event';
import { hasGoneQuiet, isOverdue, isSilent } from '../../tasks/quiet';
import { isActive, isHandedOff, isSelfAssigned, type Task } from '../../tasks/task';
import type { ClockTime, Day } from '../../time/days';
import { idsOf, type Asker } from '../asker';
import type { Condition, Filter, Kind, Moment, Role, Trait } from '../query';

export type Field = keyof Task;

/** A test of a task, with the fields that it reads beyond those that every scan has. */
interface Rule<Given> {
  reads: Field[];
  holds(task: Task, given: Given): boolean;
}

export interface Interval {
  from: number;
  to: number;
}

/** Well within what the database can compare. */
export const ALL_TIME: Interval = { from: 0, to: Date.UTC(9999, 0) };

export function intervalOf(
  { from, to }: { from: Day | null; to: Day | null },
  { calendar, timeZone }: Asker,
): Interval {
  const instantOf = (day: Day, time: ClockTime | null): number =>
    clamp(calendar.instantOf(day, time, timeZone), ALL_TIME.from, ALL_TIME.to);
  return {
    from: from === null ? ALL_TIME.from : instantOf(from, '00:00'),
    to: to === null ? ALL_TIME.to : instantOf(to, null),
  };
}

/** What people wrote on a task, without the creator's check-ins. */
export function notesOf(task: Task): TaskEvent[] {
  return task.recentNotes.filter(
    ({ type, actorId }) => type !== 'checkin_sent' || actorId !== task.creatorId,
  );
}

const isWith = (task: Task, ids: string[]): boolean =>
  ids.some(id => id === task.assigneeUserId || id === task.assigneePersonId);

const BY_ID: Record<Role | 'group', Rule<string[]>> = {
  assignee: { reads: [], holds: isWith },
  creator: { reads: [], holds: (task, ids) => ids.includes(task.creatorId) },
  with: { reads: [], holds: (task, ids) => ids.includes(task.creatorId) || isWith(task, ids) },
  author: {
    reads: ['recentNotes'],
    holds: (task, ids) => task.recentNotes.some(({ actorId }) => ids.includes(actorId)),
  },
  group: { reads: ['groupId'], holds: (task, [id]) => task.groupId === id },
};

const BY_INSTANT: Record<Exclude<Moment, 'due'>, Rule<(at: number | null) => boolean>> = {
  assigned: { reads: ['assignedAt'], holds: (task, covers) => covers(task.assignedAt) },
  started: { reads: ['startedAt'], holds: (task, covers) => covers(task.startedAt) },
  closed: { reads: [], holds: (task, covers) => !isActive(task) && covers(task.closedAt) },
  recent: { reads: [], holds: (task, covers) => isActive(task) || covers(task.closedAt) },
  noted: {
    reads: ['recentNotes'],
    holds: (task, covers) => notesOf(task).some(({ at }) => covers(at)),
  },
  updated: {
    reads: ['lastEventAt', 'assignedAt', 'startedAt', 'recentNotes'],
    holds: ({ lastEventAt, assignedAt, startedAt, recentNotes }, covers) =>
      [lastEventAt, assignedAt, startedAt, ...recentNotes.map(({ at }) => at)].some(covers),
  },
};

const DELIVERY: Field[] = ['delivery', 'openedAt', 'assigneeRev', 'creatorRev'];

const BY_TRAIT: Record<Exclude<Trait, 'needsMe'>, Rule<Asker>> = {
  handedOff: { reads: [], holds: (task, { me }) => isHandedOff(task, me.id) },
  overdue: { reads: [], holds: (task, { now }) => isOverdue(task, now) },
  quiet: { reads: ['lastEventAt'], holds: (task, { me, now }) => hasGoneQuiet(task, me.id, now) },
  silent: { reads: ['lastEventAt'], holds: (task, { now }) => isSilent(task, now) },
  dated: { reads: [], holds: task => task.dueAt !== null },
  opened: { reads: ['openedAt'], holds: task => task.openedAt !== null || isSelfAssigned(task) },
  chased: { reads: ['chasedAt'], holds: task => task.chasedAt !== null },
  hasNotes: { reads: ['recentNotes'], holds: task => notesOf(task).length > 0 },
  wantsTime: { reads: ['request'], holds: task => task.request?.kind === 'time' },
  handedBack: { reads: ['lastEvent'], holds: task => task.lastEvent.type === 'handed_back' },
  undelivered: { reads: DELIVERY, holds: task => holdUpOf(task) !== null },
  doneLate: {
    reads: [],
    holds: ({ status, closedAt, dueAt }) =>
      status === 'Done' && (closedAt ?? 0) > (dueAt ?? Infinity),
  },
  grouped: { reads: ['groupId'], holds: task => task.groupId !== null },
  chore: { reads: ['isChore'], holds: task => task.isChore },
};

const RULES: Partial<Record<Kind, { reads: Field[] }>> = {
  ...BY_ID,
  ...BY_INSTANT,
  ...BY_TRAIT,
  due: { reads: ['due'] },
  needsMe: {
    reads: ['lastEvent', 'lastEventAt', 'request', 'recentNotes', 'assignedRev', ...DELIVERY],
  },
};

export function fieldsReadBy(filters: Filter[]): Field[] {
  return filters.flatMap(({ any }) => any.flatMap(({ kind }) => RULES[kind]?.reads ?? []));
}

export type Test = (task: Task) => boolean;

/** For a condition that a task alone can't settle, such as a topic: the tasks that meet it. */
export type Hits = ReadonlyMap<Condition, ReadonlySet<string>>;

function testOf(condition: Condition, asker: Asker, hits: Hits): Test {
  if ('id' in condition) {
    const ids = idsOf(condition.id, asker);
    return task => BY_ID[condition.kind].holds(task, ids);
  }
  if ('status' in condition) return task => task.status === condition.status;
  const isHit: Test = task => hits.get(condition)?.has(task.id) ?? false;
  if ('words' in condition) return isHit;
  if (!('from' in condition)) {
    const { kind } = condition;
    return kind === 'needsMe' ? isHit : task => BY_TRAIT[kind].holds(task, asker);
  }

  const { kind, from, to } = condition;
  // A due day is the same for everyone, whatever their zone.
  if (kind === 'due')
    return ({ due }) => due !== null && due.day >= (from ?? due.day) && due.day <= (to ?? due.day);
  const interval = intervalOf(condition, asker);
  const covers = (at: number | null): boolean =>
    at !== null && at >= interval.from && at <= interval.to;
  return task => BY_INSTANT[kind].holds(task, covers);
}

export function passes(filters: Filter[], asker: Asker, hits: Hits): Test {
  const tests = filters.map(({ any, not }): Test => {
    const options = any.map(condition => testOf(condition, asker, hits));
    return task => options.some(holds => holds(task)) !== not;
  });
  return task => tests.every(holds => holds(task));
}
