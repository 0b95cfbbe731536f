import type { AppLanguage } from '@overto/domain/text/language';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './en/catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  // React already keeps text as text.
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export async function speak(i18n: I18n, language: AppLanguage): Promise<void> {
  if (language === i18n.language) return;
  if (language === 'es')
    i18n.addResourceBundle('es', 'translation', (await import('./es/catalogue')).es);
  await i18n.changeLanguage(language);
  // In a browser, screen readers choose their voice by this.
  globalThis.document?.documentElement.setAttribute('lang', language);
}
