import { isOverdue } from '@overto/domain/tasks/quiet';
import {
  counterpartOf,
  isActive,
  isMine,
  isSelfAssigned,
  type Task,
} from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Text } from '../Text/Text';

interface Props {
  task: Task;
  /** Gives the name a line of its own, under a task's title. */
  stacked?: boolean;
}

/** Who is at the other end of a task, and when it is due. */
export function TaskByline({ task, stacked }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { id } = useSession().account;
  const isLate = isOverdue(task, useNow());
  const name = words.name(counterpartOf(task, id).name);
  const sender = isSelfAssigned(task) ? t('lists.ownTask') : t('lists.from', { name });
  const who = isMine(task, id) ? sender : name;
  const when = task.due && (
    <Text variant="meta" ink={isLate ? 'error' : 'muted'} bold={isLate}>
      {isActive(task)
        ? t(isLate ? 'dates.wasDue' : 'dates.due', { when: words.due(task.due) })
        : t('dates.wasDue', { when: t('dates.on', { date: words.fixedDue(task.due) }) })}
    </Text>
  );
  return stacked ? (
    <>
      <Text variant="label">{who}</Text>
      {when}
    </>
  ) : (
    <Text variant="meta" ink="muted">
      {who}
      {when && ' · '}
      {when}
    </Text>
  );
}
