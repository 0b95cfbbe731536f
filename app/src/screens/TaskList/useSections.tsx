import { groupByDue, groupByPerson } from '@overto/domain/tasks/lists';
import type { Task } from '@overto/domain/tasks/task';
import { localDay } from '@overto/domain/time/days';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Eyebrow } from '../../components/Section/Section';
import type { TaskSection } from '../../components/TaskList/TaskList';
import { useSession } from '../../hooks/useSession';
import { useNow } from '../../hooks/useSurroundings';
import { PersonHeading } from './components/PersonHeading';

export function useSections(tasks: Task[], grouping: 'due' | 'person'): TaskSection[] {
  const { t } = useTranslation();
  const { id } = useSession().account;
  const now = useNow();
  return useMemo(
    () =>
      grouping === 'due'
        ? groupByDue(tasks, now, localDay(now)).map(group => ({
            ...group,
            id: group.key,
            heading: (
              <Eyebrow>
                {t(`lists.groups.${group.key}`)} · {group.tasks.length}
              </Eyebrow>
            ),
          }))
        : groupByPerson(tasks, id, now).map(group => ({
            ...group,
            heading: <PersonHeading group={group} />,
          })),
    [tasks, grouping, id, now, t],
  );
}
