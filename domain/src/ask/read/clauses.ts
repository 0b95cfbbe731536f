import { has, is, QUESTION_WORDS, STATES, type Term } from './term';

function splitClauses(terms: Term[]): Term[][] {
  const clauses: Term[][] = [[]];
  for (const term of terms) {
    const clause = clauses.at(-1) ?? [];
    // Speech has no commas: "I'm seeing Ben later what does he have".
    const opensQuestion = is(term, ...QUESTION_WORDS) && clause.length > 2 && isRemark(clause);
    if (is(term, 'pause')) clauses.push([]);
    else if (opensQuestion && has(clause, 'word') && term.word !== 'que') clauses.push([term]);
    else if (is(term, 'aside') && isQuestion(clause)) clauses.push([term]);
    else clause.push(term);
  }
  return clauses.filter(clause => clause.length > 0);
}

function isQuestion(clause: Term[]): boolean {
  const first = clause.find(term => !is(term, 'and', 'only', 'on', 'to', 'of', 'the'));
  return is(first, ...QUESTION_WORDS, 'do', 'be', 'hold', 'thing', 'about', 'instead', 'update');
}

/** Says why the question is asked, and is no part of it: "before our sync", "I'm out next week". */
function isRemark(clause: Term[]): boolean {
  if (isQuestion(clause) || has(clause, 'list', 'except', 'only', 'mention', 'say')) return false;
  if (is(clause[0], 'aside')) return true;
  if (is(clause[0], 'I')) return !has(clause, 'give', 'handOffs', 'await');
  return has(clause, 'word') && !is(clause[0], 'the', 'on', 'not');
}

export interface Sentence {
  terms: Term[];
  /** The remarks that were set aside. A pronoun may point into them. */
  remarks: Term[];
}

/** A question without the remarks around it, as long as it says enough by itself. */
export function withoutRemarks(terms: Term[]): Sentence {
  const clauses = splitClauses(terms);
  const asked = clauses.filter(clause => !isRemark(clause));
  const saysEnough =
    asked.some(isQuestion) &&
    !has(asked.flat(), 'it') &&
    has(asked.flat(), ...STATES, 'person', 'them', 'I', 'me', 'list', 'group', 'word', 'most');
  const remarks = saysEnough ? clauses.filter(isRemark).flat() : [];
  const kept = terms.filter(term => !remarks.includes(term) && !is(term, 'aside'));
  const isInside = (at: number): boolean =>
    [kept.slice(0, at), kept.slice(at)].every(side => side.some(term => !is(term, 'pause')));
  return { terms: kept.filter((term, at) => !is(term, 'pause') || isInside(at)), remarks };
}
