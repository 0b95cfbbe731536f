import { is, type Term } from '../term';

export function isNegated(terms: Term[], at: number): boolean {
  const lead = terms
    .slice(0, at)
    .findLast(term => is(term, 'not', 'and', 'or', 'pause', 'started', 'finish', 'due'));
  return is(lead, 'not');
}

/** "What do I need to finish" and "what should I start" ask for what isn't so yet. */
export function isStillToCome(terms: Term[], at: number): boolean {
  const lead = terms
    .slice(0, at)
    .findLast(
      term => !is(term, 'be', 'hold', 'I', 'person', 'others', 'not', 'only', 'next', 'first'),
    );
  return is(lead, 'must', 'to', 'owe', 'need', 'await') || lead?.word === 'will';
}

/** "What do I need to sign" picks tasks by the verb that opens their titles. */
export function asksByVerb(terms: Term[]): boolean {
  return is(terms[0], 'what', 'who') && is(terms.at(-2), 'must') && is(terms.at(-1), 'word');
}

/** "What did Ben do yesterday" and "show what Ben did" ask what he finished. */
function isPastDoing(terms: Term[], at: number): boolean {
  if (terms[at]?.word === 'did' && is(terms[at], 'past'))
    return at > 2 && terms.slice(at + 1).every(term => is(term, 'date', 'lately', 'on', 'group'));
  return (
    terms[at]?.word === 'do' &&
    terms.slice(0, at).some(term => is(term, 'past') || /^didn'?t$/.test(term.word)) &&
    is(terms[at - 1], 'I', 'person', 'others', 'anyone', 'kids', 'group', 'team', 'past')
  );
}

export function isFinishing(terms: Term[], at: number): boolean {
  return is(terms[at], 'finish') ? !isStillToCome(terms, at) : isPastDoing(terms, at);
}
