import dayjs from 'dayjs';
import { isEqual } from 'es-toolkit';
import { addDays, daysBetween, type Day } from '../../time/days';
import { isOfKind, namedPerson, namesTopic, requirements } from '../query';
import type { Filter, Kind, Moment, Period, Query } from '../query';
import { coversActive } from '../run/reach';
import { namesTasks } from './subject';
import { QUESTION_WORDS } from './tables/senses';
import { has, is, placeOf, type Clue, type Term } from './term';

/** `narrows` picks among the last answer's tasks. `varies` asks it again with one part changed. */
export type Lean = 'narrows' | 'varies' | null;

export function leanOf(terms: Term[]): Lean {
  const [first] = terms;
  const isWhole = has(terms, 'list') && has(terms, 'it');
  if (has(terms, 'those') || (has(terms, 'it') && !has(terms, 'word') && !isWhole))
    return is(first, 'instead') ? 'varies' : 'narrows';
  if (has(terms, 'instead', 'then')) return 'varies';

  const isSentence = has(terms, ...QUESTION_WORDS, 'do', 'be', 'hold', 'about');
  if (!isSentence && (has(terms, 'only') || is(first, 'except', 'not'))) return 'narrows';
  if (is(first, 'only') && is(terms[1], 'what')) return 'narrows';
  const hasSubject = namesTasks(terms) || has(terms, 'I', 'my', 'me', 'word', 'anyone');
  if (is(first, 'and')) return isSentence && hasSubject ? null : 'varies';
  // "Which are late?" and "how many?" leave out what they choose from.
  const picks =
    is(first, 'howMany') || /^(?:which|cual(?:es)?|any|algun[ao]s?)$/.test(first?.word ?? '');
  if (picks && !hasSubject && !has(terms, 'thing')) return 'narrows';
  if (terms.every(term => is(term, 'when', 'who', 'why', 'due', 'by', 'from'))) return 'narrows';
  const parts = terms.filter(term => !is(term, 'the', 'on', 'for', 'from', 'of', 'due', 'pause'));
  return !isSentence && parts.length === 1 && !has(terms, 'task', 'list', 'thing')
    ? 'varies'
    : null;
}

function periodOf({ filters }: Query): Period | undefined {
  const periods = filters.flatMap(({ any }) => any).filter(condition => 'from' in condition);
  return periods.find(({ kind }) => kind !== 'recent');
}

/** What "and last week?" is the date of. */
export function momentOf(last: Query): Moment {
  return periodOf(last)?.kind ?? (coversActive(last.filters) ? 'due' : 'closed');
}

/** "And the week after?" moves the last question's period by its own length. "That day" keeps it. */
export function readShift(terms: Term[], last: Query | null): Clue[] {
  const at = placeOf(terms, 'later', 'earlier', 'then');
  const period = last && periodOf(last);
  if (at < 0 || !period?.from || !period.to) return [];
  const { kind, from, to } = period;
  const days = daysBetween(from, to) + 1;
  const sign = Number(has(terms, 'later')) - Number(has(terms, 'earlier'));
  const moved = (day: Day): Day =>
    from.endsWith('-01') && days > 27
      ? dayjs.utc(day).add(sign, 'month').format('YYYY-MM-DD')
      : addDays(day, sign * days);
  return [{ at, any: [{ kind, from: moved(from), to: addDays(moved(addDays(to, 1)), -1) }] }];
}

const STANDINGS: Kind[] = ['status', 'overdue', 'quiet', 'silent', 'doneLate'];

/** Filters of one family answer the same part of a question, so a new one replaces the old. */
const FAMILIES: Kind[][] = [['topic', 'mention'], ['due', 'dated', 'overdue'], STANDINGS];

function isReplaced(old: Filter, added: Filter[], myId: string): boolean {
  const isMine = (filter: Filter): boolean =>
    isEqual(requirements([filter]), [{ kind: 'assignee', id: myId }]);
  return added.some(filter => {
    if (isMine(filter) && isOfKind(old, 'handedOff')) return true;
    if (isMine(old) && isOfKind(filter, 'handedOff')) return true;
    if (isOfKind(old, 'closed') && isOfKind(filter, 'due', ...STANDINGS))
      return coversActive(added);
    if (FAMILIES.some(kinds => isOfKind(old, ...kinds) && isOfKind(filter, ...kinds))) return true;
    return !filter.not && isOfKind(old, ...filter.any.map(({ kind }) => kind));
  });
}

export function varied(last: Query, added: Filter[], myId: string): Filter[] {
  return [...last.filters.filter(old => !isReplaced(old, added, myId)), ...added];
}

/** In "and Noor?", Noor takes the part of whoever was named before. */
function inLastRole(filter: Filter, last: Query, myId: string): Filter {
  const named = namedPerson(last.filters, myId);
  if (!named || !isOfKind(filter, 'assignee', 'creator')) return filter;
  const any = filter.any.map(condition =>
    'id' in condition && condition.id !== myId ? { ...condition, kind: named.kind } : condition,
  );
  return { ...filter, any };
}

/** The last question's filters with a follow-up's. */
export function carryOver(last: Query, given: Filter[], terms: Term[], myId: string): Filter[] {
  const lean = leanOf(terms);
  const isBare = lean === 'varies' && !has(terms, 'hold', 'give', 'owe', 'await', 'handle');
  const added = isBare ? given.map(filter => inLastRole(filter, last, myId)) : given;
  // Another topic is another task, of which nothing said so far need be true.
  const changesTask =
    namesTopic(added) || (namesTopic(last.filters) && has(terms, 'person', 'group'));
  if (lean === 'varies' && changesTask) return added;
  return lean === 'varies' ? varied(last, added, myId) : [...last.filters, ...added];
}
