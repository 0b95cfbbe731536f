import { isEqual, sortBy, uniqWith } from 'es-toolkit';
import { ACTIVE_STATUSES } from '../../tasks/task';
import { inStatus, isOfKind, only, periodsOf, requiredId, requirements } from '../query';
import type { Condition, Filter, Trait } from '../query';
import { coversActive, coversClosed } from '../run/reach';
import { has, is, type Clue, type Term } from './term';

/** The clue that each "not" or "except" bears on. Null if one bears on nothing. */
function negatedClues(clues: Clue[], terms: Term[]): Set<Clue> | null {
  const negated = new Set<Clue>();
  for (const [at, term] of terms.entries()) {
    if (!is(term, 'not', 'except')) continue;
    const later = clues.filter(clue => clue.at > at);
    const subject = is(terms[at + 1], 'handle', 'hold')
      ? clues.findLast(clue => clue.isSubject)
      : undefined;
    const target =
      (is(term, 'not') && later.find(clue => !clue.isSubject)) || (later[0] ?? subject);
    // Spanish says no twice: "no ha empezado nadie".
    if (!target && negated.size === 0) return null;
    if (target) negated.add(target);
  }
  return negated;
}

const ALTERNATIVES = ['overdue', 'due'];

/** "Ben and Maya" and "late or due today" widen a filter; "late and not started" adds one. */
function widens(last: Clue, clue: Clue, terms: Term[]): boolean {
  const between = terms.slice(last.at + 1, clue.at);
  const kinds = [last, clue].map(({ any }) => any[0]?.kind ?? '');
  if (has(between, 'not', 'except')) return false;
  // No task has two assignees.
  const areHolders = kinds.every(kind => kind === 'assignee') && !last.not;
  if (
    has(between, 'or') ||
    (areHolders && is(terms[last.at], 'person') && is(terms[clue.at], 'person'))
  )
    return true;
  if (between.some(({ word }) => /^(?:but|pero)$/.test(word))) return false;
  if (kinds[0] === kinds[1])
    return has(between, 'and', 'pause') || (between.length === 0 && kinds[0] !== 'status');
  return (
    has(between, 'and') &&
    kinds.every(kind => ALTERNATIVES.includes(kind)) &&
    !is(terms[clue.at], 'age')
  );
}

/** "Not done" is active, and "not started" is Open: neither brings in what was cancelled. */
function withoutNegatedStatus(filter: Filter): Filter {
  if (!filter.not || !filter.any.every(condition => 'status' in condition)) return filter;
  const others = ACTIVE_STATUSES.filter(
    status => !filter.any.some(condition => isEqual(condition, { kind: 'status', status })),
  );
  return only(...(others.length > 0 ? inStatus(...others) : inStatus('Done', 'Cancelled')));
}

/** Joins clues into filters by the "and", "or" and "not" between them. */
export function combine(found: Clue[], terms: Term[]): Filter[] | null {
  const clues = sortBy(found, ['at']);
  const negated = negatedClues(clues, terms);
  if (!negated) return null;

  const filters: Filter[] = [];
  for (const [place, clue] of clues.entries()) {
    const [lastClue, last] = [clues[place - 1], filters.at(-1)];
    const not = negated.has(clue) !== Boolean(clue.not);
    if (lastClue && last && !not && widens(lastClue, clue, terms))
      last.any = uniqWith([...last.any, ...clue.any], isEqual);
    else filters.push({ any: clue.any, not });
  }
  return filters.map(withoutNegatedStatus);
}

/** Whether no task could pass: a sign of a misreading, which "nothing matches" would hide. */
export function isImpossible(filters: Filter[]): boolean {
  const required = uniqWith(requirements(filters), isEqual);
  const dues = periodsOf(filters).filter(({ kind }) => kind === 'due');
  return (
    ['assignee', 'status'].some(one => required.filter(({ kind }) => kind === one).length > 1) ||
    dues.some(({ to }) => dues.some(({ from }) => from && to && to < from)) ||
    filters.some(one => filters.some(other => isEqual(other, { ...one, not: !one.not }))) ||
    !(coversActive(filters) || coversClosed(filters))
  );
}

const notMine = (id: string): Filter => ({ any: [{ kind: 'assignee', id }], not: true });

/** Whether a task was opened is asked of other people's, unless the question says whose or which. */
export function withOpeners(filters: Filter[], myId: string): Filter[] {
  const isAsked = filters.some(filter => isOfKind(filter, 'opened'));
  const isScoped = filters.some(filter => !filter.not && isOfKind(filter, 'assignee', 'topic'));
  return isAsked && !isScoped ? [...filters, notMine(myId)] : filters;
}

/** A finished task is never overdue, so "late" asks of it whether it was finished late. */
export function withLatenessAs(filters: Filter[], ...kinds: Trait[]): Filter[] {
  const restate = (condition: Condition): Condition[] =>
    condition.kind === 'overdue' ? kinds.map(kind => ({ kind })) : [condition];
  return filters.map(filter => ({ ...filter, any: filter.any.flatMap(restate) }));
}

/** Says each thing once, so that every chip matters. */
export function simplify(given: Filter[], myId: string): Filter[] {
  const isMine = requiredId(given, 'assignee') === myId;
  const restate = (condition: Condition): Condition => {
    if (isMine) return condition.kind === 'quiet' ? { kind: 'silent' } : condition;
    return isEqual(condition, { kind: 'creator', id: myId }) ? { kind: 'handedOff' } : condition;
  };
  const filters = given.map(filter => (filter.not ? filter : only(...filter.any.map(restate))));
  const kinds = requirements(filters).map(({ kind }) => kind);
  const implied: Filter[] = [
    ...(kinds.includes('quiet') ? [only({ kind: 'handedOff' })] : []),
    ...(kinds.includes('author') ? [only({ kind: 'hasNotes' })] : []),
    ...(kinds.includes('status') ? [only(...inStatus(...ACTIVE_STATUSES))] : []),
    ...(kinds.includes('handedOff') ? [notMine(myId)] : []),
  ];
  return uniqWith(filters, isEqual).filter(
    filter => !implied.some(other => isEqual(other, filter)),
  );
}
