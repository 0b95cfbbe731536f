import { isEqual, partition, uniqBy, upperFirst } from 'es-toolkit';
import { ACTIVE_STATUSES } from '../../tasks/task';
import {
  inStatus,
  isOfKind,
  only,
  requiredId,
  requirements,
  type Condition,
  type Filter,
} from '../query';
import type { Speaker } from './speaker';

function periodInWords(condition: Condition | undefined, voice: Speaker): string {
  if (!condition || !('from' in condition)) return '';
  const { from, to } = condition;
  if (!from || !to)
    return voice.say(from ? 'period.since' : 'period.until', {
      day: voice.day(from ?? to ?? voice.today),
    });
  if (from === to) return voice.on(from);
  const [first = '', last = ''] = [from, to].map(day =>
    voice.date(day, { month: 'long', day: 'numeric' }),
  );
  return voice.say('period.between', { first, last });
}

/** "are late", or null for a condition that only its chip can tell. */
function predicate(
  condition: Condition,
  all: Condition[],
  count: number,
  voice: Speaker,
): string | null {
  if ('status' in condition) {
    const period = periodInWords(
      all.find(({ kind }) => kind === 'closed'),
      voice,
    );
    return voice.say(`are.${condition.status}`, { count, period }).trim();
  }
  if (condition.kind === 'due') {
    const isPast = condition.to !== null && condition.to < voice.today;
    return voice.say(isPast ? 'are.wasDue' : 'are.due', {
      count,
      period: periodInWords(condition, voice),
    });
  }
  const { kind } = condition;
  return kind === 'overdue' || kind === 'quiet' ? voice.say(`are.${kind}`, { count }) : null;
}

function subjectOf(filters: Filter[], myId: string): 'yours' | 'theirs' | 'handOffs' | 'some' {
  const assigneeId = requiredId(filters, 'assignee');
  if (assigneeId) return assigneeId === myId ? 'yours' : 'theirs';
  return filters.some(filter => isOfKind(filter, 'handedOff')) ? 'handOffs' : 'some';
}

/**
 * "Three of Priya's tasks are late", with no full stop. Null unless the sentence can tell every
 * filter, since it would be untrue without one.
 */
export function headline(given: Filter[], count: number, voice: Speaker): string | null {
  const active = only(...inStatus(...ACTIVE_STATUSES));
  const filters = given.filter(filter => !isEqual(filter, active) && !isOfKind(filter, 'recent'));
  const conditions = requirements(filters);
  const [scopes, standings] = partition(conditions, ({ kind }) =>
    ['assignee', 'handedOff', 'creator', 'group', 'closed'].includes(kind),
  );
  const predicates = standings.flatMap(
    condition => predicate(condition, conditions, Math.max(count, 1), voice) ?? [],
  );
  const isOwnDoing = requiredId(filters, 'creator') === voice.asker.me.id;
  if (isOwnDoing || uniqBy(scopes, ({ kind }) => kind).length + predicates.length < filters.length)
    return null;
  if (
    scopes.some(({ kind }) => kind === 'closed') &&
    !standings.some(({ kind }) => kind === 'status')
  )
    return null;

  const subject = subjectOf(filters, voice.asker.me.id);
  const amount = voice.amount(count);
  const about = {
    ...amount,
    name: voice.short(voice.nameOf(requiredId(filters, 'assignee') ?? '')),
    total: voice.say('total', amount),
  };
  const opening = voice.say(
    `${predicates.length > 0 ? '' : 'has.'}${subject}${count === 0 ? '.none' : ''}`,
    about,
  );
  const within = scopes.flatMap(scope =>
    scope.kind === 'group' || scope.kind === 'creator'
      ? voice.say(`within.${scope.kind}`, { name: voice.nameOf(scope.id) })
      : [],
  );
  return upperFirst([opening, ...within, voice.list(predicates)].join(' ').trim());
}
