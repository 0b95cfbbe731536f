import { fold } from '../text/fold';

/** A stretch of a text, as offsets for `slice`. */
export interface Span {
  start: number;
  end: number;
}

export interface Token extends Span {
  /** As it was typed. */
  text: string;
  /** Without case or accents. */
  word: string;
}

const LETTERS = String.raw`[\p{L}\p{M}\p{N}]`;
const ENDING = `['’](?:[sS]|ll)(?!${LETTERS})`;

// "don't", "follow-up", "friday.pdf", "3/22" and an address each stay whole.
const JOINER = String.raw`(?!${ENDING})['’._@-]|(?<=\d)[/:](?=\d)`;

const TOKEN = new RegExp(
  String.raw`https?://\S+|${LETTERS}+(?:(?:${JOINER})${LETTERS}+)*|${ENDING}|--?>|=>|\S`,
  'gu',
);

function wordOf(typed: string): string {
  if (/^[!-~]+$/.test(typed)) return typed.toLowerCase();
  // Folding can turn one sign into several words, and a token must stay one.
  return fold(typed).replace(/’/g, "'").replace(/[‐-―]/g, '-').replace(/\s/g, '_');
}

/** Words, single marks, and the endings of "Ben's" and "Ben'll". */
export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), ({ 0: typed, index }) => ({
    text: typed,
    word: wordOf(typed),
    start: index,
    end: index + typed.length,
  }));
}

/** The text that the tokens from `first` up to `next` cover. */
export function spanOf(tokens: readonly Span[], first: number, next: number): Span {
  const start = tokens[first]?.start ?? 0;
  return { start, end: next > first ? (tokens[next - 1]?.end ?? start) : start };
}

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function isCapitalised(token: Token | undefined): boolean {
  return /^\p{Lu}/u.test(token?.text ?? '');
}
