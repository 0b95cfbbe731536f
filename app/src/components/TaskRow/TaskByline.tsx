import { isOverdue } from '@overto/domain/tasks/quiet';
import { counterpartOf, isMine, isSelfAssigned, type Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Text } from '../Text/Text';

/** Who is at the other end of a task, and when it is due. */
export function TaskByline({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { id } = useSession().account;
  const isLate = isOverdue(task, useNow());
  const name = words.name(counterpartOf(task, id).name);
  const sender = isSelfAssigned(task) ? t('lists.ownTask') : t('lists.from', { name });
  return (
    <Text variant="meta" ink="muted" numberOfLines={2}>
      {isMine(task, id) ? sender : name}
      {task.due && ' · '}
      {task.due && (
        <Text variant="meta" ink={isLate ? 'error' : 'muted'} bold={isLate}>
          {t(isLate ? 'dates.wasDue' : 'dates.due', { when: words.due(task.due) })}
        </Text>
      )}
    </Text>
  );
}
