import { memoize, sumBy } from 'es-toolkit';
import { appLanguageOf, type AppLanguage } from '../../../text/language';
import { tokenize, type Token } from '../../../words/tokens';
import type { Match } from '../term';
import { GRAMMAR as ENGLISH_GRAMMAR } from './englishGrammar';
import { TASKS as ENGLISH_TASKS } from './englishTasks';
import type { Sense, WordTable } from './senses';
import { GRAMMAR as SPANISH_GRAMMAR } from './spanishGrammar';
import { TASKS as SPANISH_TASKS } from './spanishTasks';

const TABLES: Record<AppLanguage, WordTable[]> = {
  en: [ENGLISH_GRAMMAR, ENGLISH_TASKS],
  es: [SPANISH_GRAMMAR, SPANISH_TASKS],
};

const LONGEST_PHRASE = 7;

export interface Lexicon {
  senses: ReadonlyMap<string, Sense[]>;
  /** Every word of every phrase. */
  words: ReadonlySet<string>;
}

function expand(pattern: string): string[] {
  const [, before, choices, after] = /^(.*?)\(([^()]*)\)(.*)$/.exec(pattern) ?? [];
  if (choices === undefined) return [pattern.replace(/ +/g, ' ').trim()];
  return [...new Set(choices.split('|').flatMap(choice => expand(before + choice + after)))];
}

export function phrasesOf(language: AppLanguage): (readonly [phrase: string, senses: Sense[]])[] {
  return TABLES[language]
    .flatMap(table => Object.entries(table))
    .flatMap(([key, patterns]) =>
      patterns
        .replaceAll('@', '(o|a|os|as)')
        .split(/,\s+/)
        .flatMap(expand)
        .map(phrase => [phrase, key.split(' ') as Sense[]] as const),
    );
}

export const lexiconOf = memoize((language: AppLanguage): Lexicon => {
  const entries = phrasesOf(language);
  return {
    senses: new Map(entries),
    words: new Set(entries.flatMap(([phrase]) => phrase.split(' '))),
  };
});

/** A word as the tables write it. */
export function plain(word: string): string {
  return word.replaceAll("'", '').replace(/(?<=.)-(?=.)/g, ' ');
}

/** The longest phrase that starts at a token and ends before `limit`. */
export function phraseAt(
  tokens: readonly Token[],
  at: number,
  limit: number,
  lexicon: Lexicon,
): Match | null {
  const words = tokens
    .slice(at, Math.min(limit, at + LONGEST_PHRASE))
    .map(({ word }) => plain(word));
  for (; words.length > 0; words.pop()) {
    const senses = lexicon.senses.get(words.join(' '));
    if (senses) return { senses, next: at + words.length };
  }
  return null;
}

/** The asker's own language, unless the other one knows clearly more of the words. */
export function languageOfQuestion(question: string, locale: string): AppLanguage {
  const own = appLanguageOf(locale);
  const other = own === 'en' ? 'es' : 'en';
  const known = (language: AppLanguage): number =>
    sumBy(tokenize(question), ({ word }) =>
      Number(/\p{L}/u.test(word) && lexiconOf(language).words.has(plain(word))),
    );
  return known(other) > known(own) * 2 ? other : own;
}
