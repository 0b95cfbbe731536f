import type { Language } from '@overto/domain/text/language';
import { SECOND } from '@overto/domain/time/durations';
import english from './en.json';

export type Word = keyof typeof english;

export interface Vocabulary {
  language: Language;
  words: Record<Word, string>;
}

export const ENGLISH: Vocabulary = { language: 'en', words: english };

// A reader pays for one language. English comes with the page, in case another can't be fetched.
const URLS = import.meta.glob<string>(['./*.json', '!./en.json'], {
  query: '?url',
  import: 'default',
  eager: true,
});

const PATIENCE = 10 * SECOND;

const requested = new Map<Language, Promise<Vocabulary>>();

async function fetchVocabulary(language: Language, url: string): Promise<Vocabulary> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(PATIENCE) });
    return { language, words: await response.json() };
  } catch {
    requested.delete(language);
    return ENGLISH;
  }
}

export async function loadVocabulary(language: Language): Promise<Vocabulary> {
  const url = URLS[`./${language}.json`];
  if (!url) return ENGLISH;
  const vocabulary = requested.get(language) ?? fetchVocabulary(language, url);
  requested.set(language, vocabulary);
  return vocabulary;
}
