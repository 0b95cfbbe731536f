import { maxBy } from 'es-toolkit';
import type { Day } from '../../time/days';
import { matchAt } from '../phrases';
import type { Token } from '../tokens';
import { PREFIXES, SUFFIXES } from './compoundForms';
import type { DateContext } from './context';
import { endsThought } from './endsThought';
import { oneDay, type Period } from './periods';
import { SIMPLE_FORMS } from './simpleForms';

/** Enough for "two days before | the end of | next month". */
const MAX_PREFIXES = 2;

export interface PeriodMatch extends Period {
  next: number;
}

function matchOf(value: Day | Period | null, next: number): PeriodMatch[] {
  if (!value) return [];
  const { from, to } = typeof value === 'string' ? oneDay(value) : value;
  return /^2[01]\d\d-/.test(from) && /^2[01]\d\d-/.test(to) ? [{ from, to, next }] : [];
}

function longest(matches: PeriodMatch[]): PeriodMatch | null {
  return maxBy(matches, ({ next }) => next) ?? null;
}

/** The longest run of terms from `first` that names a day or a period. */
export function readPeriod(
  terms: readonly Token[],
  first: number,
  context: DateContext,
  prefixesLeft = MAX_PREFIXES,
): PeriodMatch | null {
  const at = terms[first]?.word === 'the' ? first + 1 : first;
  const simple = SIMPLE_FORMS.flatMap(([pattern, read]) => {
    const match = matchAt(terms, at, pattern);
    if (!match) return [];
    // In "Friday 12 chairs", the number counts something.
    const counts =
      prefixesLeft < MAX_PREFIXES && match.next === at + 1 && /^\d+$/.test(terms[at]?.word ?? '');
    return counts && !endsThought(terms, match.next)
      ? []
      : matchOf(read(match.groups, context), match.next);
  });
  const prefixed = PREFIXES.flatMap(([pattern, read]) => {
    const match = prefixesLeft > 0 && matchAt(terms, at, pattern);
    const inner = match && readPeriod(terms, match.next, context, prefixesLeft - 1);
    return match && inner ? matchOf(read(match.groups, inner, context.today), inner.next) : [];
  });
  const period = longest([...simple, ...prefixed]);
  if (!period) return null;

  const suffixed = SUFFIXES.flatMap(([pattern, read]) => {
    const match = matchAt(terms, period.next, pattern);
    return match ? matchOf(read(match.groups, period, context.today), match.next) : [];
  });
  return longest([period, ...suffixed]);
}
