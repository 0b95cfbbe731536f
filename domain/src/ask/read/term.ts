import type { DatePhrase } from '../../words/dates/findDates';
import type { Named } from '../../words/findPeople';
import type { Token } from '../../words/tokens';
import type { Condition } from '../query';
import type { Sense } from './tables/senses';

/** A stretch of a question with one sense. A phrase with two senses makes two terms. */
export interface Term extends Token {
  sense: Sense;
  /** The people or groups that a name could mean. */
  named?: Named[];
  isPossessive?: boolean;
  /** "Monday" as the next one and as the last one. */
  dates?: { future: DatePhrase; past: DatePhrase };
  /** The fewest days that an age allows. */
  days?: number;
}

/** What a stretch of tokens was read as, and the token after it. */
export type Match = Omit<Term, keyof Token | 'sense'> & { senses: Sense[]; next: number };

/** What part of a question asks for, and the place of the term that says so. */
export interface Clue {
  at: number;
  any: Condition[];
  not?: boolean;
  /** "Not" reaches past the subject in "hasn't Priya started". */
  isSubject?: boolean;
}

export function is(term: Pick<Term, 'sense'> | undefined, ...senses: Sense[]): boolean {
  return term !== undefined && senses.includes(term.sense);
}

export function has(terms: readonly Term[], ...senses: Sense[]): boolean {
  return terms.some(term => is(term, ...senses));
}

export function placeOf(terms: readonly Term[], ...senses: Sense[]): number {
  return terms.findIndex(term => is(term, ...senses));
}

export function firstBut(terms: readonly Term[], ...senses: Sense[]): Term | undefined {
  return terms.find(term => !is(term, ...senses));
}

/** The nearest term before a place that isn't an article. */
export function termBefore(terms: readonly Term[], at: number): Term | undefined {
  return terms.slice(0, Math.max(at, 0)).findLast(term => !is(term, 'the', 'only'));
}
