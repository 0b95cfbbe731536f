import { findDates } from '../../words/dates/findDates';
import type { Asker } from '../asker';
import { keywordsOf, type Topics } from '../topics';
import { numberOf } from './age';
import type { Sense } from './senses';
import { DEGREES, has, is, PREPOSITIONS, STATES, type Term } from './term';

const GLUE: Sense[] = [...PREPOSITIONS, 'the', 'my', 'filler'];

const NEVER_A_TOPIC: Sense[] = [
  ...GLUE,
  ...(['what', 'who', 'when', 'how', 'do', 'be', 'past', 'hold', 'I', 'me', 'it'] as const),
  ...(['not', 'and', 'or', 'pause', 'word'] as const),
];

/** A month by itself, as in "April deadlines", and the number in "the three oldest". */
function settleUnknown(term: Term, at: number, terms: Term[], asker: Asker): Term {
  if (numberOf(term.word) > 0 && [terms[at - 1], terms[at + 1]].some(near => is(near, ...DEGREES)))
    return { ...term, sense: 'number' };
  if (!/^\p{L}{3,}$/u.test(term.word) || is(terms[at + 1], 'word')) return term;
  const [future] = findDates(`in ${term.word}`, asker);
  const [past] = findDates(`in ${term.word}`, { ...asker, direction: 'past' });
  return future && past ? { ...term, sense: 'date', dates: { future, past } } : term;
}

/** "My schedule" and "the list" hold tasks. "Schedule a taxi" and "the list of capitals" don't. */
function settleHolder(term: Term, at: number, terms: Term[]): Term {
  const lead = terms.slice(Math.max(at - 3, 0), at);
  const isOwned = lead.some(
    near => near.isPossessive || is(near, 'my', 'them', 'anyone', 'others', 'who', 'date'),
  );
  const isPlain =
    lead.some(near => is(near, 'the', 'on', 'what', 'group')) && !is(terms[at + 1], 'of', 'word');
  const isList = /^lista?$/.test(term.word);
  if (isOwned || isPlain) return { ...term, sense: isOwned || isList ? 'list' : 'task' };
  return { ...term, sense: isList ? 'show' : 'word' };
}

/** "The late fee", "call Maya" and "the status report" are titles, if a task is called that. */
function belongsToTitle(term: Term, at: number, terms: Term[], topics: Topics): boolean {
  if (is(term, ...NEVER_A_TOPIC)) return false;
  const before = terms.slice(0, at).findLast(near => !is(near, ...GLUE) && near.end <= term.start);
  const after = terms.slice(at).find(near => !is(near, ...GLUE) && near.start >= term.end);
  // All of "cleaning the outside windows" is what may be on the list.
  const opensEntry = is(term, ...STATES, 'except') && !is(terms[at - 1], 'task', 'thing');
  if (
    (is(before, 'word') || opensEntry) &&
    is(after, 'word') &&
    has(terms, 'list') &&
    !is(term, 'list')
  )
    return true;
  if (topics.find(term.text, 'title').length === 0) return false;

  const sharesTitle = (near: Term | undefined): near is Term =>
    near !== undefined &&
    keywordsOf(near.text).length > 0 &&
    topics.find(`${term.text} ${near.text}`, 'title').length > 0;
  if ([before, after].some(near => is(near, 'word') && sharesTitle(near))) return true;

  if (is(term, 'person', 'group', 'date', 'thing', 'team') || /^(?:task|tarea)/.test(term.word))
    return false;
  if (!is(terms[at - 1], 'the') || /^(?:an?|any)$/.test(terms[at - 1]?.word ?? '')) return false;
  if (keywordsOf(term.text).length > 1 && !is(term, 'list', 'due')) return true;
  if (after && after === terms[at + 1] && !is(after, ...NEVER_A_TOPIC) && sharesTitle(after))
    return true;
  const asksAfterOne = has(terms, 'about', 'when', 'who', 'finish') && !has(terms, 'word');
  return asksAfterOne && is(term, 'soft', 'list', 'task', 'planned', 'update', 'show', 'elsewhere');
}

/** Settles what only a term's neighbours and the tasks' titles can tell, and drops the fillers. */
export function settleWords(read: Term[], asker: Asker, topics: Topics): Term[] {
  const claim = (terms: Term[]): Term[] =>
    terms.map((term, at) =>
      belongsToTitle(term, at, terms, topics) ? { ...term, sense: 'word' } : term,
    );
  const known = read.map((term, at) => {
    if (is(term, 'holder')) return settleHolder(term, at, read);
    return is(term, 'word') ? settleUnknown(term, at, read, asker) : term;
  });
  // Twice, as a word that a title has claimed can bring its own neighbour along.
  return claim(claim(known)).filter(
    (term, at, terms) =>
      !is(term, 'filler', 'soft') && !(is(term, 'word') && terms[at - 1]?.start === term.start),
  );
}
