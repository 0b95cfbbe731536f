import { requiredId, requirements, type Filter, type Focus, type Rank } from '../../query';
import { coversActive } from '../../run/reach';
import { firstBut, has, is, placeOf, type Term } from '../term';
import { numberOf } from '../terms/age';

type Order = [Rank['by'], Rank['end']];

function orderOf(terms: Term[], filters: Filter[]): Order | null {
  const kinds = requirements(filters).map(({ kind }) => kind);
  const isQuiet = kinds.includes('quiet') || kinds.includes('silent');
  const isLate = kinds.includes('overdue');

  if (has(terms, 'most', 'least')) {
    const end = has(terms, 'least') ? 'lowest' : 'highest';
    const opposite = has(terms, 'least') ? 'highest' : 'lowest';
    if (is(terms[placeOf(terms, 'team') - 1], 'what')) return ['group', end];
    if (has(terms, 'who')) return [requiredId(filters, 'assignee') ? 'creator' : 'assignee', end];
    if (isQuiet) return ['updated', opposite];
    if (isLate || has(terms, 'number')) return ['due', opposite];
    if (has(terms, 'due')) return ['due', end];
  }
  if (has(terms, 'swamped') && has(terms, 'who', 'anyone')) return ['assignee', 'highest'];
  if (!has(terms, 'oldest', 'first', 'last', 'newest')) {
    const isNext = has(terms, 'next') || (has(terms, 'soon') && has(terms, 'number'));
    return isNext && !has(terms, 'word') ? ['upcoming', 'lowest'] : null;
  }

  const end = has(terms, 'last', 'newest') && !has(terms, 'oldest') ? 'highest' : 'lowest';
  if (isQuiet && has(terms, 'oldest')) return ['updated', end];
  if (!coversActive(filters)) return ['closed', end];
  if (has(terms, 'due')) return ['due', end];
  if (has(terms, 'oldest')) return [isLate ? 'due' : 'assigned', end];
  if (end === 'lowest') return [has(terms, 'give', 'handOffs') ? 'assigned' : 'due', end];
  // "The last note on the lease" picks a note, and no task.
  if (has(terms, 'word', 'it')) return null;
  if (has(terms, 'say')) return ['noted', end];
  const isOfTask = has(terms, 'task', 'thing', 'give', 'handOffs', 'newest', 'list');
  return [isOfTask && !has(terms, 'update', 'hear') ? 'assigned' : 'updated', end];
}

/** Most and least, first and last. */
export function readRank(terms: Term[], filters: Filter[]): Rank | null {
  const order = orderOf(terms, filters);
  const count = numberOf(terms[placeOf(terms, 'number')]?.word ?? '1');
  return order && { by: order[0], end: order[1], count };
}

/** "Who is free" and "who has nothing due" ask for people, by the tasks that they lack. */
export function placeOfLack(terms: Term[]): number {
  if (!has(terms, 'who', 'anyone')) return -1;
  return terms.findIndex((term, at) => {
    if (!is(term, 'not')) return is(term, 'idle');
    const isHeld = [terms[at - 1], terms[at + 1]].some(near => is(near, 'hold', 'with'));
    return isHeld && is(firstBut(terms.slice(at + 1), 'hold', 'the'), 'thing', 'task');
  });
}

const ONGOING = /^(?:work|doing|up to|busy|focus|tackling|trabaja|haciendo|entre manos|metid)/;

export function readFocus(terms: Term[]): Focus {
  if (has(terms, 'all')) return 'exceptions';
  if (has(terms, 'howMany')) return 'count';
  if (has(terms, 'say', 'mention')) return 'notes';
  const isOfOneTask = has(terms, 'word', 'it');
  if (isOfOneTask && has(terms, 'why')) return 'notes';
  const isOfHandOff = has(terms, 'give', 'handOffs') || terms.some(({ word }) => word === 'had');
  const asksOfState = has(terms, 'due', 'finish', 'started');
  if (isOfOneTask && isOfHandOff && has(terms, 'who', 'when') && !asksOfState) return 'origin';
  const asksHowLate = terms.some((term, at) => is(term, 'how') && is(terms[at + 1], 'overdue'));
  if (asksHowLate || (has(terms, 'when') && !has(terms, 'started', 'opened', 'hear', 'update')))
    return 'when';
  if (has(terms, 'who')) return 'who';
  const isOngoing = terms.some(term => is(term, 'handle') && ONGOING.test(term.word));
  return isOngoing && !has(terms, 'must') ? 'doing' : 'list';
}
