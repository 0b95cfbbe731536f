import { compact, isEqual, upperFirst } from 'es-toolkit';
import { ACTIVE_STATUSES } from '../../tasks/task';
import { addDays, daysBetween, startOfWeek } from '../../time/days';
import { inStatus, isOfKind, only, requiredId, requirements } from '../query';
import type { Condition, Filter } from '../query';
import { en } from './en';
import type { Speaker } from './speaker';

function periodInWords(condition: Condition | undefined, voice: Speaker): string {
  if (!condition || !('from' in condition)) return '';
  const { from, to } = condition;
  const day = voice.day(from ?? to ?? voice.today);
  if (!from) return voice.say('period.until', { day });
  if (!to) return voice.say(from > voice.today ? 'period.onward' : 'period.since', { day });
  if (from === to) return voice.on(from);

  const weeks = daysBetween(startOfWeek(voice.today), from) / 7;
  if ([-1, 0, 1].includes(weeks) && daysBetween(from, to) === 6)
    return new Intl.RelativeTimeFormat(voice.language, { numeric: 'auto' }).format(weeks, 'week');
  if ([from, addDays(to, 1)].every(end => end.endsWith('-01')) && daysBetween(from, to) < 31)
    return voice.say('period.month', { month: voice.date(from, { month: 'long' }) });
  const [first, last] = [from, to].map(end => voice.date(end, { month: 'long', day: 'numeric' }));
  return voice.say('period.between', { first: String(first), last: String(last) });
}

/** "are late", "have no due date". Empty for a filter that only its chip can tell. */
function predicateOf({ any, not }: Filter, closed: string, count: number, voice: Speaker): string {
  const states = any.map(condition => {
    const isPast = condition.kind === 'due' && condition.to && condition.to < voice.today;
    const state = 'status' in condition ? condition.status : condition.kind;
    const key = `${not ? 'arent' : 'are'}.${isPast ? 'wasDue' : state}`;
    const period = periodInWords(condition, voice) || closed;
    return `${key}_one` in en ? voice.say(key as 'are.due', { count, period }).trim() : '';
  });
  return states.includes('') ? '' : (not ? voice.list : voice.either)(states);
}

/** "in Platform", "from Gretchen". */
function scopeOf({ any, not }: Filter, voice: Speaker): string {
  if (!not && isEqual(any, [{ kind: 'chore' }])) return voice.say('within.chore');
  const ids = any.flatMap(condition => ('id' in condition ? condition.id : []));
  const name = voice.list(ids.map(voice.nameOf));
  if (isOfKind({ any, not }, 'group')) return voice.say(not ? 'outside' : 'within.group', { name });
  const isFromOthers =
    !not && isOfKind({ any, not }, 'creator') && !ids.includes(voice.asker.me.id);
  return isFromOthers ? voice.say('within.creator', { name }) : '';
}

/** "Maya’s and yours". */
function ownersOf({ any }: Filter, voice: Speaker): string {
  const owners = any.map(whose =>
    'id' in whose && whose.id !== voice.asker.me.id
      ? voice.say('owner', { name: voice.short(voice.nameOf(whose.id)) })
      : voice.say('owner.you'),
  );
  return voice.list(owners);
}

/**
 * "Three of Priya's tasks are late", with no full stop. Null unless the sentence can tell every
 * filter, since it would be untrue without one.
 */
export function headline(given: Filter[], count: number, voice: Speaker): string | null {
  const conditions = requirements(given);
  const holder = requiredId(given, 'assignee');
  const closed = conditions.find(({ kind }) => kind === 'closed');
  const toldAnyway = compact([
    only(...inStatus(...ACTIVE_STATUSES)),
    only({ kind: 'handedOff' }),
    holder && only({ kind: 'assignee', id: holder }),
    closed && conditions.some(({ kind }) => kind === 'status') && only(closed),
  ]);
  const [scopes, predicates, asides]: [string[], string[], string[]] = [[], [], []];
  for (const filter of given) {
    if (isOfKind(filter, 'recent') || toldAnyway.some(told => isEqual(told, filter))) continue;
    const predicate = predicateOf(filter, periodInWords(closed, voice), count || 1, voice);
    // "No task has no due date" is a riddle.
    if (predicate && count === 0 && filter.not && !isOfKind(filter, 'opened')) return null;
    if (predicate) predicates.push(predicate);
    else if (!isOfKind(filter, 'assignee')) scopes.push(scopeOf(filter, voice));
    else
      asides.push(voice.say(filter.not ? 'except' : 'among', { whose: ownersOf(filter, voice) }));
  }
  if (scopes.includes('')) return null;

  const anyone = given.some(filter => isOfKind(filter, 'handedOff')) ? 'handOffs' : 'some';
  const subject = (holder && (holder === voice.asker.me.id ? 'yours' : 'theirs')) || anyone;
  const amount = voice.amount(count);
  const name = holder ? voice.short(voice.nameOf(holder)) : '';
  const opening = voice.say(
    `${predicates.length > 0 ? '' : 'has.'}${subject}${count === 0 ? '.none' : ''}`,
    { ...amount, name, total: voice.say('total', amount) },
  );
  const sentence = [opening, ...scopes, voice.list(predicates)].join(' ').trim();
  return upperFirst([sentence, ...asides].join(', '));
}
