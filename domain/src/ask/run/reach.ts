import type { Mark } from '../../tasks/mark';
import { isActive, type Task } from '../../tasks/task';
import { addDays, type Day } from '../../time/days';
import { DAY } from '../../time/durations';
import { idsOf, type Asker } from '../asker';
import { isOfKind, only, periodsOf, requiredId, requirements } from '../query';
import type { Condition, Filter, Kind } from '../query';
import { ALL_TIME, intervalOf, type Field, type Interval } from './conditions';

const RECENT_DAYS = 90;

/** Bounds that every active task of an answer lies within. A source may use any of them. */
export interface Narrowing {
  assigneeIds?: string[] | null;
  creatorId?: string | null;
  groupId?: string | null;
  dueAt?: Interval | null;
}

/** The tasks that the asker can see, and no others. A scan gives only the fields that it names. */
export interface TaskSource {
  scanActive(narrowing: Narrowing, fields: readonly Field[]): Promise<Task[]>;
  scanClosed(closedAt: Interval, fields: readonly Field[]): Promise<Task[]>;
  get(ids: string[]): Promise<Task[]>;
  marks(taskIds: string[]): Promise<Mark[]>;
}

const LOOKS_BACK: Kind[] = ['topic', 'mention', 'closed', 'updated', 'doneLate'];

/** A question covers active tasks, unless it asks about finished work or names a topic. */
export function coversClosed(filters: Filter[]): boolean {
  const wanted = filters.filter(({ not }) => !not).map(({ any }) => any);
  const looksBack = (condition: Condition): boolean =>
    'status' in condition ? !isActive(condition) : LOOKS_BACK.includes(condition.kind);
  const isActiveOnly = (condition: Condition): boolean =>
    'status' in condition ? isActive(condition) : ['overdue', 'quiet'].includes(condition.kind);
  return wanted.flat().some(looksBack) && !wanted.some(any => any.every(isActiveOnly));
}

export function coversActive(filters: Filter[]): boolean {
  const isClosedOnly = (condition: Condition): boolean =>
    'status' in condition ? !isActive(condition) : condition.kind === 'closed';
  return !filters.some(({ any, not }) => !not && any.every(isClosedOnly));
}

export function recentPeriod(today: Day): { from: Day; to: null } {
  return { from: addDays(today, -RECENT_DAYS), to: null };
}

/** Finished work means recent work, unless the question gives a period. */
export function withRecency(filters: Filter[], today: Day): Filter[] {
  const given = filters.filter(filter => !isOfKind(filter, 'recent'));
  const hasPeriod = given.some(filter => !filter.not && isOfKind(filter, 'closed', 'updated'));
  const recent = only({ kind: 'recent', ...recentPeriod(today) });
  return coversClosed(given) && !hasPeriod ? [...given, recent] : given;
}

export function closedWithin(filters: Filter[], asker: Asker): Interval {
  const period = periodsOf(filters).find(({ kind }) => kind === 'closed' || kind === 'recent');
  return period ? intervalOf(period, asker) : ALL_TIME;
}

/** When the closed tasks that could match were closed. Null when none could. */
export function closedReach(filters: Filter[], asker: Asker): Interval | null {
  if (coversClosed(filters)) return closedWithin(filters, asker);
  // A finished task can still wait for an answer, or have an unread note.
  const wantsNeeds = requirements(filters).some(({ kind }) => kind === 'needsMe');
  return wantsNeeds ? intervalOf(recentPeriod(asker.today), asker) : null;
}

/** A day ends at different instants around the world, but never further apart than this. */
const ZONE_SPREAD = 2 * DAY;

function dueWithin(filters: Filter[], asker: Asker): Interval | null {
  for (const condition of requirements(filters)) {
    if (condition.kind === 'overdue') return { ...ALL_TIME, to: asker.now };
    if (condition.kind !== 'due') continue;
    const { from, to } = intervalOf(condition, asker);
    return { from: from - ZONE_SPREAD, to: to + ZONE_SPREAD };
  }
  return null;
}

export function narrowingOf(filters: Filter[], asker: Asker): Narrowing {
  const assigneeId = requiredId(filters, 'assignee');
  return {
    assigneeIds: assigneeId === null ? null : idsOf(assigneeId, asker),
    creatorId: requiredId(filters, 'creator'),
    groupId: requiredId(filters, 'group'),
    dueAt: dueWithin(filters, asker),
  };
}
