/** The languages that a hand-off can be received in, each under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  zh: '中文',
  hi: 'हिन्दी',
  ar: 'العربية',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The languages that the app itself speaks. */
export type AppLanguage = 'en' | 'es';

/** The nearest supported language to a BCP 47 tag. */
export function languageOf(tag: string): Language {
  const [primary] = tag.toLowerCase().split('-');
  return LANGUAGES.find(language => language === primary) ?? 'en';
}

export function appLanguageOf(tag: string): AppLanguage {
  return languageOf(tag) === 'es' ? 'es' : 'en';
}
