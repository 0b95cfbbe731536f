import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@overto/domain/text/language';
import type { ReactElement } from 'react';
import { Choices } from './Choices';

const OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoices(props: {
  label: string;
  value: Language;
  onChange(language: Language): void;
}): ReactElement {
  return <Choices {...props} options={OPTIONS} />;
}
