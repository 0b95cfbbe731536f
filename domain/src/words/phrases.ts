import type { Token } from './tokens';

/** No phrase is longer, so matching one costs the same in a text of any length. */
const LONGEST_PHRASE = 14;

export interface PhraseMatch {
  /** What the pattern captured; a group that took no part is empty. */
  groups: string[];
  /** The index of the first token after it. */
  next: number;
}

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Turns a comma-separated list of patterns into one that matches any, the first by preference. */
export function anyOf(list: string): string {
  return `(?:${list.trim().replace(/,\s+/g, '|')})`;
}

/** A pattern over whole tokens' words, which it sees with one space between each. */
export function phrase(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern}) `);
}

/** A phrase that is any of a comma-separated list. */
export function anyPhrase(list: string): RegExp {
  return phrase(anyOf(list));
}

/** What stands between a slip and what was meant: "Monday, no wait, Tuesday". */
export const CORRECTION = phrase(
  `(?:[,-] )?(?:no (?:, )?)?${anyOf('wait(?: no)?, (?:sorry )?i mean, sorry, (?:actually )?make that, actually, digo, perdon')}(?: ,)?`,
);

const textsAhead = new WeakMap<readonly Token[], string[]>();

function wordsFrom(tokens: readonly Token[], at: number): string {
  const texts = textsAhead.get(tokens) ?? [];
  textsAhead.set(tokens, texts);
  return (texts[at] ??= tokens
    .slice(at, at + LONGEST_PHRASE)
    .map(({ word }) => `${word} `)
    .join(''));
}

export function matchAt(tokens: readonly Token[], at: number, pattern: RegExp): PhraseMatch | null {
  const match = at < 0 ? null : pattern.exec(wordsFrom(tokens, at));
  if (!match) return null;
  const [whole, ...groups] = match;
  return { groups: groups.map(group => group ?? ''), next: at + whole.split(' ').length - 1 };
}

/** The index after every repetition of a phrase, which is `at` if there is none. */
export function skip(tokens: readonly Token[], at: number, pattern: RegExp): number {
  let next = at;
  for (let match; (match = matchAt(tokens, next, pattern));) next = match.next;
  return next;
}
