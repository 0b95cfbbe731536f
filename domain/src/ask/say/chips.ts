import { isEqual, without } from 'es-toolkit';
import { ACTIVE_STATUSES, isActive } from '../../tasks/task';
import { daysBetween, type Day } from '../../time/days';
import type { Offer } from '../ask';
import { inStatus, isOfKind, type Condition, type Filter, type Query } from '../query';
import { isOwner } from '../run/rank';
import { coversActive, withRecency } from '../run/reach';
import type { Findings } from '../run/runQuery';
import type { Speaker } from './speaker';

function shortPeriod({ from, to }: { from: Day | null; to: Day | null }, voice: Speaker): string {
  const isThisYear = [from, to].every(day => !day || day.startsWith(voice.today.slice(0, 4)));
  const format = new Intl.DateTimeFormat(voice.language, {
    month: 'short',
    day: 'numeric',
    year: isThisYear ? undefined : 'numeric',
    timeZone: 'UTC',
  });
  if (from && to) return format.formatRange(new Date(from), new Date(to)).replace(/\u2009/g, '');
  const day = format.format(new Date(from ?? to ?? voice.today));
  return voice.say(from ? 'period.from' : 'period.until', { day });
}

function labelOfCondition(condition: Condition, query: Query, voice: Speaker): string {
  if ('status' in condition) return voice.say(`chip.${condition.status}`);
  if ('words' in condition) return voice.say(`chip.${condition.kind}`, condition);
  if ('id' in condition) {
    const isMe = condition.id === voice.asker.me.id;
    if (isMe && condition.kind === 'assignee') return voice.say('chip.mine');
    const name = isMe ? voice.say('me') : voice.nameOf(condition.id);
    return voice.say(`chip.${condition.kind}`, { name });
  }
  if (!('from' in condition)) return voice.say(`chip.${condition.kind}`);
  if (condition.kind !== 'recent')
    return voice.say(`chip.${condition.kind}`, { period: shortPeriod(condition, voice) });
  const count = daysBetween(condition.from ?? voice.today, voice.today);
  return voice.say(coversActive(query.filters) ? 'chip.recent.too' : 'chip.recent', { count });
}

function labelOf({ any, not }: Filter, query: Query, voice: Speaker): string {
  if (not && isEqual(any, [{ kind: 'dated' }])) return voice.say('chip.undated');
  const label = isEqual(any, inStatus(...ACTIVE_STATUSES))
    ? voice.say('chip.active')
    : voice.either(any.map(condition => labelOfCondition(condition, query, voice)));
  return not ? voice.say('chip.not', { label }) : label;
}

/** Each part of a query, with the query that is left when it is taken away. */
export function chipsOf({ query, tasks }: Findings, voice: Speaker): Offer[] {
  // The limit on finished work says nothing about an answer that is all active tasks.
  const isAllActive = tasks.length > 0 && tasks.every(isActive);
  const shown = query.filters.filter(filter => !(isAllActive && isOfKind(filter, 'recent')));
  const chips = shown.map((filter): Offer => {
    const rest = without(query.filters, filter);
    // Only its own chip lifts the limit on finished work.
    const filters = isOfKind(filter, 'recent') ? rest : withRecency(rest, voice.today);
    return { label: labelOf(filter, query, voice), turn: { query: { ...query, filters } } };
  });
  if (!query.rank) return chips;
  const { by, end } = query.rank;
  const label = voice.say(`chip.${isOwner(by) ? 'owner' : by}.${end}`);
  return [...chips, { label, turn: { query: { ...query, rank: null } } }];
}
