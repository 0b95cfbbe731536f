import { requiredId, requirements, type Filter, type Focus, type Rank } from '../../query';
import { coversActive } from '../../run/reach';
import { has, is, placeOf, type Term } from '../term';
import { numberOf } from '../terms/age';

type Order = Omit<Rank, 'count'>;

function orderOf(terms: Term[], filters: Filter[]): Order | null {
  const kinds = requirements(filters).map(({ kind }) => kind);
  const isClosed = !coversActive(filters);
  const isQuiet = kinds.includes('quiet') || kinds.includes('silent');

  if (has(terms, 'most', 'least')) {
    const [end, opposite] = has(terms, 'least')
      ? (['lowest', 'highest'] as const)
      : (['highest', 'lowest'] as const);
    if (is(terms[placeOf(terms, 'team') - 1], 'what')) return { by: 'group', end };
    if (has(terms, 'who'))
      return { by: requiredId(filters, 'assignee') ? 'creator' : 'assignee', end };
    if (isQuiet) return { by: 'updated', end: opposite };
    if (kinds.includes('overdue') || has(terms, 'number')) return { by: 'due', end: opposite };
    if (has(terms, 'due')) return { by: 'due', end };
  }
  if (has(terms, 'swamped') && has(terms, 'who', 'anyone'))
    return { by: 'assignee', end: 'highest' };
  if (has(terms, 'oldest')) {
    if (isQuiet) return { by: 'updated', end: 'lowest' };
    if (isClosed) return { by: 'closed', end: 'lowest' };
    return {
      by: has(terms, 'due') || kinds.includes('overdue') ? 'due' : 'assigned',
      end: 'lowest',
    };
  }
  if (has(terms, 'last', 'newest')) {
    if (isClosed) return { by: 'closed', end: 'highest' };
    if (has(terms, 'due')) return { by: 'due', end: 'highest' };
    // "The last note on the lease" picks a note, and no task.
    if (has(terms, 'word', 'it')) return null;
    if (has(terms, 'say')) return { by: 'noted', end: 'highest' };
    const isNews =
      has(terms, 'update', 'hear') ||
      !has(terms, 'task', 'thing', 'give', 'handOffs', 'newest', 'list');
    return { by: isNews ? 'updated' : 'assigned', end: 'highest' };
  }
  if (has(terms, 'first')) {
    if (isClosed) return { by: 'closed', end: 'lowest' };
    return {
      by: has(terms, 'give', 'handOffs') && !has(terms, 'due') ? 'assigned' : 'due',
      end: 'lowest',
    };
  }
  const isNext = has(terms, 'next') || (has(terms, 'soon') && has(terms, 'number'));
  return isNext && !has(terms, 'word') ? { by: 'upcoming', end: 'lowest' } : null;
}

/** Most and least, first and last. */
export function readRank(terms: Term[], filters: Filter[]): Rank | null {
  const order = orderOf(terms, filters);
  return order && { ...order, count: numberOf(terms[placeOf(terms, 'number')]?.word ?? '1') };
}

/** "Who is free" and "who has nothing due" ask for people, by the tasks that they lack. */
export function placeOfLack(terms: Term[]): number {
  if (!has(terms, 'who', 'anyone')) return -1;
  return terms.findIndex((term, at) => {
    if (!is(term, 'not')) return is(term, 'idle');
    const isHeld = [terms[at - 1], terms[at + 1]].some(near => is(near, 'hold', 'with'));
    return (
      isHeld &&
      is(
        terms.slice(at + 1).find(next => !is(next, 'hold', 'the')),
        'thing',
        'task',
      )
    );
  });
}

const ONGOING = /^(?:work|doing|up to|busy|focus|tackling|trabaja|haciendo|entre manos|metid)/;

export function readFocus(terms: Term[]): Focus {
  if (has(terms, 'howMany')) return 'count';
  if (has(terms, 'say', 'mention')) return 'notes';
  const isOfOneTask = has(terms, 'word', 'it');
  if (isOfOneTask && has(terms, 'why')) return 'notes';
  if (
    isOfOneTask &&
    has(terms, 'who', 'when') &&
    has(terms, 'give', 'handOffs') &&
    !has(terms, 'due', 'finish', 'started')
  )
    return 'origin';
  const asksHowLate = terms.some((term, at) => is(term, 'how') && is(terms[at + 1], 'overdue'));
  if (asksHowLate || (has(terms, 'when') && !has(terms, 'started', 'opened'))) return 'when';
  if (has(terms, 'who')) return 'who';
  const isOngoing = terms.some(term => is(term, 'handle') && ONGOING.test(term.word));
  return isOngoing && !has(terms, 'must') ? 'doing' : 'list';
}
