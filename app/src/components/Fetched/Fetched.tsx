import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Loading } from '../EmptyState/EmptyState';
import { ErrorMessage } from '../Message/Message';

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
