import type { Task } from '@overto/domain/tasks/task';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskLookup } from '../../hooks/useTaskLookup';
import { EmptyState, Loading } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';

interface Props {
  taskId: string;
  onExit?(): void;
  children(task: Task): ReactElement;
}

/** Finds the task that an address names, and stands in for the screen when there is none. */
export function WithTask({ taskId, onExit, children }: Props): ReactElement {
  const { t } = useTranslation();
  const found = useTaskLookup(taskId);
  if (typeof found !== 'string') return children(found);
  return (
    <Screen title={t('task.title')} onExit={onExit}>
      {found === 'loading' ? (
        <Loading />
      ) : (
        <EmptyState
          icon={found === 'missing' ? SearchX : CloudOff}
          title={t(`task.${found}.title`)}
          body={t(`task.${found}.body`)}
        />
      )}
    </Screen>
  );
}
