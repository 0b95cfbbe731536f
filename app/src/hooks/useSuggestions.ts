import { suggestQuestions } from '@overto/domain/ask/suggestions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from './useSurroundings';
import { useMe, useView } from './useView';

export function useSuggestions(): string[] {
  const { t } = useTranslation();
  const tasks = useView(view => view.tasks);
  const { id } = useMe();
  const now = useNow();
  const today = useToday();
  const suggestions = useMemo(
    () => suggestQuestions([...tasks.values()], id, now, today),
    [tasks, id, now, today],
  );
  return suggestions.map(({ key, ...values }) => t(`ask.suggest.${key}`, values));
}
