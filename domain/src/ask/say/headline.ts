import { compact, isEqual, upperFirst } from 'es-toolkit';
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

/** "are late". Empty for a condition that only its chip can tell. */
function stateOf(
  condition: Condition,
  closed: Condition | undefined,
  count: number,
  voice: Speaker,
): string {
  const about = { count, period: periodInWords('from' in condition ? condition : closed, voice) };
  switch (condition.kind) {
    case 'status':
      return voice.say(`are.${condition.status}`, about).trim();
    case 'due':
      return voice.say(
        condition.to && condition.to < voice.today ? 'are.wasDue' : 'are.due',
        about,
      );
    case 'overdue':
    case 'quiet':
    case 'assigned':
    case 'updated':
    case 'chased':
    case 'undelivered':
    case 'doneLate':
      return voice.say(`are.${condition.kind}`, about);
    default:
      return '';
  }
}

function predicateOf(
  filter: Filter,
  closed: Condition | undefined,
  count: number,
  voice: Speaker,
): string {
  if (filter.not && isOfKind(filter, 'opened')) return voice.say('are.unopened', { count });
  if (filter.not) return isOfKind(filter, 'dated') ? voice.say('are.undated', { count }) : '';
  const states = filter.any.map(condition => stateOf(condition, closed, count, voice));
  return states.includes('') ? '' : voice.either(states);
}

/** "in Platform", "from Gretchen". */
function scopeOf(filter: Filter, voice: Speaker): string {
  const [scope] = requirements([filter]);
  if (scope?.kind === 'chore') return voice.say('within.chore');
  if (scope?.kind !== 'group' && scope?.kind !== 'creator') return '';
  const name = voice.nameOf(scope.id);
  return scope.id === voice.asker.me.id ? '' : voice.say(`within.${scope.kind}`, { name });
}

/** "not counting Maya's". */
function exceptionOf({ any: [whose, ...others], not }: Filter, voice: Speaker): string {
  if (!not || whose?.kind !== 'assignee' || others.length > 0) return '';
  const name = voice.short(voice.nameOf(whose.id));
  return voice.say(whose.id === voice.asker.me.id ? 'except.you' : 'except', { name });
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
  const conditions = requirements(given);
  const assigneeId = requiredId(given, 'assignee') ?? '';
  const closed = conditions.find(({ kind }) => kind === 'closed');
  const toldAnyway = compact([
    active,
    only({ kind: 'handedOff' }),
    only({ kind: 'assignee', id: assigneeId }),
    closed && conditions.some(({ kind }) => kind === 'status') && only(closed),
  ]);
  const filters = given.filter(
    filter => !isOfKind(filter, 'recent') && !toldAnyway.some(told => isEqual(told, filter)),
  );
  const tell = (part: (filter: Filter) => string): string[] => compact(filters.map(part));
  const scopes = tell(filter => scopeOf(filter, voice));
  const predicates = tell(filter => predicateOf(filter, closed, Math.max(count, 1), voice));
  const exceptions = tell(filter => exceptionOf(filter, voice));
  if (scopes.length + predicates.length + exceptions.length < filters.length) return null;

  const subject = subjectOf(given, voice.asker.me.id);
  const amount = voice.amount(count);
  const opening = voice.say(
    `${predicates.length > 0 ? '' : 'has.'}${subject}${count === 0 ? '.none' : ''}`,
    {
      ...amount,
      name: voice.short(voice.nameOf(assigneeId)),
      total: voice.say('total', amount),
    },
  );
  const sentence = [opening, ...scopes, voice.list(predicates)].join(' ').trim();
  return upperFirst([sentence, ...exceptions].join(', '));
}
