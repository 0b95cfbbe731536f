import { partition } from 'es-toolkit';
import { namesTasks } from '../subject';
import { AUXILIARIES, QUESTION_WORDS, STATES } from '../tables/senses';
import { firstBut, has, is, type Term } from '../term';

export interface Sentence {
  terms: Term[];
  /** The clauses that were set aside. The answer names them, and a pronoun may point into them. */
  remarks: Term[][];
}

function isQuestion(clause: Term[]): boolean {
  const first = firstBut(clause, 'and', 'only', 'on', 'to', 'of', 'the');
  const asks = is(first, ...QUESTION_WORDS, ...AUXILIARIES, ...STATES);
  return asks || is(first, 'thing', 'about', 'instead', 'update');
}

/** Says why the question is asked, and is no part of it: "before our sync", "I'm out next week". */
function isRemark(clause: Term[]): boolean {
  const [first, second] = clause;
  // "Got a call with Ben" has dropped its "I".
  if (is(first, 'hold') && /^an?$/.test(second?.word ?? '')) return true;
  // "Don't nudge Ben" and "no need to chase" say what not to do.
  if (/^(?:don'?t|no)$/.test(first?.word ?? '') && has(clause, 'quiet')) return true;
  if (isQuestion(clause) || has(clause, 'list', 'except', 'only', 'mention', 'say')) return false;
  if (is(first, 'aside', 'timing')) return true;
  if (is(firstBut(clause, 'date', 'not'), 'I')) return !has(clause, 'give', 'handOffs', 'await');
  if (is(first, 'for')) return /^(?:my|our|mi|nuestr[ao])$/.test(second?.word ?? '');
  return has(clause, 'word') && !is(first, 'the', 'on', 'regarding', 'not');
}

function splitClauses(terms: Term[]): Term[][] {
  const clauses: Term[][] = [[]];
  for (const term of terms) {
    const clause = clauses.at(-1) ?? [];
    // Speech has no commas: "I'm seeing Ben later what does he have".
    const opensQuestion =
      is(term, ...QUESTION_WORDS) && term.word !== 'que' && has(clause, 'word') && isRemark(clause);
    if (is(term, 'pause')) clauses.push([]);
    else if ((opensQuestion && clause.length > 2) || is(term, 'aside')) clauses.push([term]);
    else clause.push(term);
  }
  return clauses.filter(clause => clause.length > 0);
}

function standsAlone(terms: Term[]): boolean {
  if (has(terms, 'it')) return false;
  if (has(terms, 'word')) return true;
  return namesTasks(terms) || has(terms, ...STATES, 'them', 'await', 'owe', 'date');
}

/** A question without the remarks around it, as long as it says enough by itself. */
export function withoutRemarks(terms: Term[]): Sentence {
  const [asides, asked] = partition(splitClauses(terms), isRemark);
  const remarks = asked.some(isQuestion) && standsAlone(asked.flat()) ? asides : [];
  const kept = terms.filter(term => !remarks.flat().includes(term) && !is(term, 'aside'));
  const isInside = (at: number): boolean =>
    [kept.slice(0, at), kept.slice(at)].every(side => side.some(term => !is(term, 'pause')));
  return { terms: kept.filter((term, at) => !is(term, 'pause') || isInside(at)), remarks };
}
