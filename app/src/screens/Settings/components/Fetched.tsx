import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Loading } from '../../../components/EmptyState/EmptyState';
import { ErrorMessage } from '../../../components/Message/Message';
import { useWords } from '../../../hooks/useWords';

interface Props<T> {
  answer: UseQueryResult<T>;
  children(data: T): ReactNode;
}

/** Stands in for an answer that is on its way or has failed. */
export function Fetched<T>({ answer, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  if (answer.isSuccess) return children(answer.data);
  if (answer.isFetching) return <Loading />;
  return (
    <Card>
      <ErrorMessage text={words.failure(answer.error)} />
      <Button kind="secondary" label={t('common.retry')} onPress={answer.refetch} />
    </Card>
  );
}
