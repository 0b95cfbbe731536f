import type { Language } from '@overto/domain/text/language';

export interface Translator {
  /** One result for each text, in order: null where it has no translation. */
  translate(texts: string[], to: Language): Promise<(string | null)[]>;
}
