import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinishedPages } from '../../hooks/useFinishedPages';
import { useIsOnline } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { ErrorMessage } from '../Message/Message';

export function OlderTasks(): ReactElement | null {
  const { t } = useTranslation();
  const { hasMore, isLoading, error, loadMore } = useFinishedPages();
  const words = useWords();
  if (!useIsOnline()) return null;
  return (
    <Column>
      <ErrorMessage text={words.failure(error)} />
      {hasMore && (
        <Button kind="quiet" label={t('lists.older')} busy={isLoading} onPress={loadMore} />
      )}
    </Column>
  );
}
