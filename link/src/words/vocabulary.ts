import type { Language } from '@overto/domain/text/language';
import { words as english, type Words } from './en';

// A reader pays for one language. English comes with the page, in case another can't be fetched.
const OTHERS = import.meta.glob<Words>(['./??.ts', '!./en.ts'], { import: 'words' });

export interface Vocabulary {
  language: Language;
  words: Words;
}

export const ENGLISH: Vocabulary = { language: 'en', words: english };

export async function loadVocabulary(language: Language): Promise<Vocabulary> {
  const words = await OTHERS[`./${language}.ts`]?.().catch(() => undefined);
  return words ? { language, words } : ENGLISH;
}
