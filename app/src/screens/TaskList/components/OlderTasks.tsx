import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Column } from '../../../components/Layout/Layout';
import { ErrorMessage } from '../../../components/Message/Message';
import { useFinishedPages } from '../../../hooks/useFinishedPages';
import { useWords } from '../../../hooks/useWords';

export function OlderTasks(): ReactElement {
  const { t } = useTranslation();
  const { hasMore, isLoading, error, loadMore } = useFinishedPages();
  return (
    <Column>
      <ErrorMessage text={useWords().failure(error)} />
      {hasMore && (
        <Button kind="quiet" label={t('lists.older')} busy={isLoading} onPress={loadMore} />
      )}
    </Column>
  );
}
