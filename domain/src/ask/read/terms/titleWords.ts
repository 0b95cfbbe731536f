import { keywordsOf, type Topics } from '../../topics';
import { AUXILIARIES, JOINTS, PREPOSITIONS, STATES, type Sense } from '../tables/senses';
import { has, is, type Term } from '../term';

const GLUE: Sense[] = [...PREPOSITIONS, 'the', 'my', 'filler', 'rather', 'all'];
const FRAME: Sense[] = ['what', 'who', 'when', 'how', 'I', 'me', 'it', 'pause'];
const NEVER_CLAIMED: Sense[] = [...GLUE, ...FRAME, ...AUXILIARIES, ...JOINTS, 'word'];

/** A term with its nearest neighbours that mean something. */
interface Neighbourhood {
  term: Term;
  before: Term | undefined;
  after: Term | undefined;
}

function shareTitle(term: Term, near: Term | undefined, topics: Topics): boolean {
  if (!near || keywordsOf(near.text).length === 0) return false;
  return topics.find(`${term.text} ${near.text}`, 'title').length > 0;
}

/** In "is finishing the outside wall on my list", all before "on" is what may be there. */
function isPartOfEntry({ term, before, after }: Neighbourhood, terms: Term[]): boolean {
  const opensEntry = is(term, ...STATES, 'except') && !is(before, 'task', 'thing');
  const isInside = (is(before, 'word') || opensEntry) && is(after, 'word');
  return isInside && has(terms, 'list') && !is(term, 'list');
}

/** A title that is all known words: "the status report", "who has the schedule". */
function isTitleByItself({ term, after }: Neighbourhood, terms: Term[], topics: Topics): boolean {
  const at = terms.indexOf(term);
  if (!/^(?:the|that|our|el|la|los|las)$/.test(terms[at - 1]?.word ?? '')) return false;
  if (is(term, 'person', 'group', 'date', 'thing', 'team') || /^(?:task|tarea)/.test(term.word))
    return false;
  if (keywordsOf(term.text).length > 1 && !is(term, 'list', 'due')) return true;
  if (after === terms[at + 1] && !is(after, ...NEVER_CLAIMED) && shareTitle(term, after, topics))
    return true;
  const asksAfterOne = has(terms, 'about', 'when', 'who', 'finish') && !has(terms, 'word');
  return asksAfterOne && is(term, 'soft', 'list', 'task', 'planned', 'update', 'show', 'elsewhere');
}

/** Gives known words up to a topic. "The late fee" and "call Maya" are titles, if a task has them. */
export function claimTitleWords(terms: Term[], topics: Topics): Term[] {
  const meaningful = terms.filter(term => !is(term, ...GLUE));

  function isClaimed(term: Term): boolean {
    const before = meaningful.findLast(near => near.end <= term.start);
    const after = meaningful.find(near => near.start >= term.end);
    if (isPartOfEntry({ term, before, after }, terms)) return true;
    if (topics.find(term.text, 'title').length === 0) return false;
    return (
      [before, after].some(near => is(near, 'word') && shareTitle(term, near, topics)) ||
      isTitleByItself({ term, before, after }, terms, topics)
    );
  }

  return terms.map(term =>
    !is(term, ...NEVER_CLAIMED) && isClaimed(term) ? { ...term, sense: 'word' } : term,
  );
}

const QUOTED = /“[^”]+”|«[^»]+»|"[^"]+"/g;

/** Between quotation marks, a title is a title whatever its words. */
export function claimQuotedTitles(terms: Term[], text: string, topics: Topics): Term[] {
  const titles = [...text.matchAll(QUOTED)].filter(
    ([quote]) => topics.find(quote, 'title').length > 0,
  );
  return terms.map(term => {
    const isQuoted = titles.some(
      ({ 0: quote, index }) => term.start > index && term.end < index + quote.length,
    );
    if (!isQuoted) return term;
    return { ...term, sense: keywordsOf(term.text).length > 0 ? 'word' : 'filler' };
  });
}
