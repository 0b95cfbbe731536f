import { findDates } from '../../../words/dates/findDates';
import type { Asker } from '../../asker';
import type { Topics } from '../../topics';
import { DEGREES } from '../tables/senses';
import { has, is, type Term } from '../term';
import { numberOf } from './age';
import { claimQuotedTitles, claimTitleWords } from './titleWords';

/** A month by itself, as in "April deadlines", and the number in "the three oldest". */
function settleUnknown(term: Term, at: number, terms: Term[], asker: Asker): Term {
  const isByDegree = [terms[at - 1], terms[at + 1]].some(near => is(near, ...DEGREES, 'soon'));
  if (isByDegree && numberOf(term.word) > 0) return { ...term, sense: 'number' };
  if (!/^\p{L}{3,}$/u.test(term.word) || is(terms[at + 1], 'word')) return term;
  const [future] = findDates(`in ${term.word}`, asker);
  const [past] = findDates(`in ${term.word}`, { ...asker, direction: 'past' });
  return future && past ? { ...term, sense: 'date', dates: { future, past } } : term;
}

/** "My schedule" and "the list" hold tasks. "Schedule a taxi" and "the list of capitals" don't. */
function settleHolder(term: Term, at: number, terms: Term[]): Term {
  const lead = terms.slice(Math.max(at - 3, 0), at);
  const isOwned =
    lead.some(near => near.isPossessive) ||
    has(lead, 'my', 'them', 'anyone', 'others', 'who', 'date');
  const isPlain = has(lead, 'the', 'on', 'what', 'group') && !is(terms[at + 1], 'of', 'word');
  const isList = /^lista?$/.test(term.word);
  if (isOwned || isPlain) return { ...term, sense: isOwned || isList ? 'list' : 'task' };
  return { ...term, sense: isList ? 'show' : 'word' };
}

/** Settles what only a term's neighbours and the tasks' titles can tell, and drops the fillers. */
export function settleWords(read: Term[], text: string, asker: Asker, topics: Topics): Term[] {
  const settled = read.map((term, at) => {
    if (is(term, 'holder')) return settleHolder(term, at, read);
    return is(term, 'word') ? settleUnknown(term, at, read, asker) : term;
  });
  const quoted = claimQuotedTitles(settled, text, topics);
  // Twice, as a word that a title has claimed can bring its own neighbour along.
  const terms = claimTitleWords(claimTitleWords(quoted, topics), topics);
  const isRepeat = (at: number): boolean =>
    is(terms[at], 'word') && terms[at - 1]?.start === terms[at]?.start;
  return terms.filter((term, at) => !is(term, 'filler', 'soft') && !isRepeat(at));
}
