import { foreignTexts, type Passage } from '@overto/domain/translation/passage';
import { translateTask } from '@overto/domain/translation/translateTask';
import { useMemo, useState } from 'react';
import { useAnswer } from './useCall';
import { useServerAbilities } from './useServerAbilities';
import { useHasPro, useMe } from './useView';

export interface TranslatedView {
  /** `none` where nothing is in another language, or the server has no translator. */
  state: 'none' | 'needsPro' | 'loading' | 'failed' | 'translated' | 'original';
  error: unknown;
  read(text: string): string;
  /** Switches between the translation and the original, or tries again. */
  toggle(): void;
}

export function useTranslations(taskId: string, passages: Passage[]): TranslatedView {
  const { language } = useMe();
  const hasPro = useHasPro();
  const foreign = foreignTexts(passages, language);
  const isOffered =
    useServerAbilities(foreign.length > 0)?.translates === true && foreign.length > 0;
  const { data, error, refetch } = useAnswer(
    translateTask,
    isOffered && hasPro ? { taskId } : null,
    [language, foreign],
  );
  const [showsOriginal, setShowsOriginal] = useState(false);

  // A new note is translated without the rest turning back meanwhile.
  const [latest, setLatest] = useState(data);
  if (data && data !== latest) setLatest(data);
  const translations = useMemo(() => new Map(latest?.translations), [latest]);

  function stateOf(): TranslatedView['state'] {
    if (!isOffered || (latest && translations.size === 0)) return 'none';
    if (latest) return showsOriginal ? 'original' : 'translated';
    if (!hasPro) return 'needsPro';
    return error ? 'failed' : 'loading';
  }
  return {
    state: stateOf(),
    error,
    read: text => (showsOriginal ? text : (translations.get(text) ?? text)),
    toggle: () => (latest ? setShowsOriginal(!showsOriginal) : refetch()),
  };
}
