import { memoize } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { AppLanguage } from '../../text/language';
import { spanOf, type Token } from '../tokens';
import { ENGLISH, MONTHS, WEEKDAYS, type DateWords } from './english';
import { SPANISH } from './spanish';

interface Vocabulary {
  terms: Map<string, string>;
  /** The first words of every spelling that has more. */
  openings: Set<string>;
}

type Entry = [spelling: string, term: string];

function entriesOf({ cardinals, ordinals, centuries, spellings }: DateWords): Entry[] {
  return [
    ...cardinals.map((spelling, index): Entry => [spelling, `${index + 1}`]),
    ...ordinals.map((spelling, index): Entry => [spelling, `${index + 1}th`]),
    ...centuries.flatMap(century =>
      cardinals.slice(19).map((year, index): Entry => [`${century} ${year}`, `${2020 + index}`]),
    ),
    ...Object.entries(spellings).flatMap(([term, list]) =>
      list.split(/,\s+/).map((spelling): Entry => [spelling, term]),
    ),
  ];
}

/** People mix their languages, so both are read. Where a word is in both, the user's own wins. */
const vocabularyOf = memoize((language: AppLanguage): Vocabulary => {
  const tables = language === 'es' ? [ENGLISH, SPANISH] : [SPANISH, ENGLISH];
  const terms = new Map(tables.flatMap(entriesOf));
  const openings = [...terms.keys()].flatMap(spelling =>
    Array.from(spelling.matchAll(/ /g), ({ index }) => spelling.slice(0, index)),
  );
  return { terms, openings: new Set(openings) };
});

const OFTEN_MISTYPED = [
  'today',
  'tomorrow',
  ...WEEKDAYS,
  ...MONTHS.filter(month => month.length > 4),
];

/** The same for two words that differ only by swapped or doubled letters. */
function lettersOf(word: string): string {
  return [...word.replace(/(.)\1+/g, '$1')].sort().join('');
}

/** Swapped or doubled letters, or one slip in a word too long to be another ("sundae"). */
function isSlipOf(word: string, meant: string): boolean {
  if (word[0] !== meant[0] || word.endsWith('s')) return false;
  if (Math.abs(word.length - meant.length) > 2) return false;
  const isDistinctive = meant.length > 6 || /(?:da|[ni]d)y$/.test(word);
  return lettersOf(word) === lettersOf(meant) || (isDistinctive && distance(word, meant) === 1);
}

/** One word as terms: also "mid-March", "31-Mar-27", "mar22", "5pm" and "22-26". */
function respell(word: string, terms: Vocabulary['terms']): string {
  const known = terms.get(word.replace(/-/g, ' '));
  if (known) return known;
  if (/^(?:mid|end-of)-\w+$|^\d\d?-[a-z]{3,9}(?:-(?:20)?\d\d)?$/.test(word)) {
    return word
      .replace(/-(\d\d)$/, '-20$1')
      .replace(/\w+/g, part => terms.get(part) ?? part)
      .replace(/-/g, ' ');
  }
  const [, month = '', day] = /^([a-z]{3,9})(\d\d?)$/.exec(word) ?? [];
  if (MONTHS.includes(terms.get(month) ?? month)) return `${terms.get(month) ?? month} ${day}`;
  if (/^\d/.test(word)) {
    return word
      .replace(/(\d)([ap])\.?m$/, '$1 $2m')
      .replace(/(:\d\d)h$/, '$1')
      .replace(/^(\d\d?)-(\d\d?)$/, '$1 - $2');
  }
  return OFTEN_MISTYPED.find(meant => isSlipOf(word, meant)) ?? word;
}

/**
 * Rewrites tokens into the few English words that the date grammar knows, so that "el veintitrés
 * de marzo" reads "the 23 of march". Each term keeps the span and first word of what was typed.
 */
export function toTerms(tokens: readonly Token[], language: AppLanguage): Token[] {
  const { terms, openings } = vocabularyOf(language);
  let next = 0;
  return tokens.flatMap((token, first) => {
    if (first < next) return [];
    let term = respell(token.word, terms);
    next = first + 1;
    for (let words = token.word, last = next; openings.has(words); last++) {
      words += ` ${tokens[last]?.word.replace(/\b-/g, ' ')}`;
      const longer = terms.get(words);
      if (longer) [term, next] = [longer, last + 1];
    }
    if (term === token.word && next === first + 1) return token;
    const { start, end } = spanOf(tokens, first, next);
    return term.split(' ').map(word => ({ text: token.text, word, start, end }));
  });
}
