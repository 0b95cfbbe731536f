import { appLanguageOf, type AppLanguage } from '@overto/domain/text/language';
import { useTranslation } from 'react-i18next';
import { speak } from '../locales/i18n';
import { usePreference } from './usePreference';

/** The device's choice of language, which holds until an account brings its own. */
export function useGuestLanguage(): [AppLanguage, (language: AppLanguage) => void] {
  const { i18n } = useTranslation();
  const [, remember] = usePreference('language');
  function choose(language: AppLanguage): void {
    remember(language);
    void speak(i18n, language);
  }
  return [appLanguageOf(i18n.language), choose];
}
