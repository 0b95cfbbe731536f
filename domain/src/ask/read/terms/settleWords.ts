import { findDates } from '../../../words/dates/findDates';
import { isTaskVerb } from '../../../words/verbs';
import type { Asker } from '../../asker';
import type { Topics } from '../../topics';
import { AUXILIARIES, DEGREES, QUESTION_WORDS, type Sense } from '../tables/senses';
import { has, is, type Term } from '../term';
import { numberOf } from './age';
import { claimQuotedTitles, claimTitleWords } from './titleWords';
import { askingForExceptions } from './yesOrNo';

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
function senseOfHolder(terms: Term[], word: string, at: number): Sense {
  const lead = terms.slice(Math.max(at - 3, 0), at);
  const isOwned =
    lead.some(near => near.isPossessive) ||
    has(lead, 'my', 'them', 'anyone', 'others', 'who', 'date');
  const isPlain = has(lead, 'the', 'on', 'what', 'group') && !is(terms[at + 1], 'of', 'word');
  const isList = /^lista?$/.test(word);
  if (isOwned || isPlain) return isOwned || isList ? 'list' : 'task';
  return isList ? 'show' : 'word';
}

/** The sense of a phrase that has several. */
function senseAmong(terms: Term[], { sense, word }: Term, at: number): Sense {
  if (sense === 'holder') return senseOfHolder(terms, word, at);
  // "I mean Friday" varies the last question, as "and Friday" does.
  const isSentence = has(terms, ...QUESTION_WORDS, ...AUXILIARIES, 'thing');
  if (sense === 'rather' && at === 0 && !isSentence) return 'and';
  const takesAway = is(terms[at + 1], 'the', 'what', 'person', 'group') && !has(terms, 'who');
  if (word === 'mas' && terms[at - 1]?.word === 'que' && !is(terms[at - 2], 'the')) return 'filler';
  if (word === 'menos' && takesAway) return 'except';
  if (/^(?:untouched|sin tocar)$/.test(word) && has(terms, 'age')) return 'quiet';
  // "What should I chase" is what is quiet, and "what did I chase" is not.
  const isMyDeed = has(terms, 'I') && terms.slice(0, at).some(lead => lead.word.startsWith('did'));
  return sense === 'quiet' && isMyDeed && isTaskVerb(word.split(' ')[0] ?? '') ? 'chased' : sense;
}

/** Settles what only a term's neighbours and the tasks' titles can tell, and drops the fillers. */
export function settleWords(read: Term[], text: string, asker: Asker, topics: Topics): Term[] {
  const settled = read.flatMap((term, at) => {
    if (is(term, 'word')) return settleUnknown(term, at, read, asker);
    const namesakes = /^(?:both|amb[ao]s)$/.test(read[at - 1]?.word ?? '') && term.named;
    if (namesakes) return namesakes.map(one => ({ ...term, named: [one] }));
    return { ...term, sense: senseAmong(read, term, at) };
  });
  const quoted = claimQuotedTitles(settled, text, topics);
  // Twice, as a word that a title has claimed can bring its own neighbour along.
  const terms = claimTitleWords(claimTitleWords(quoted, topics), topics);
  const isRepeat = (at: number): boolean =>
    is(terms[at], 'word') && terms[at - 1]?.start === terms[at]?.start;
  return askingForExceptions(terms.filter((_, at) => !isRepeat(at)));
}
