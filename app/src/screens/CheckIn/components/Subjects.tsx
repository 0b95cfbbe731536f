import type { Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Choices } from '../../../components/Chip/Choices';
import { TaskCitation } from '../../../components/TaskRow/TaskCitation';

interface Props {
  tasks: Task[];
  /** How many tasks the check-in could cover. */
  possible: number;
  onCoverAll(coversAll: boolean): void;
}

export function Subjects({ tasks, possible, onCoverAll }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('checkIn.about')}>
      {possible > 1 && (
        <Choices
          hideLabel
          label={t('checkIn.about')}
          value={tasks.length > 1 ? 'all' : 'one'}
          options={[
            { value: 'one', label: t('checkIn.thisTask') },
            { value: 'all', label: t('checkIn.allTasks', { count: possible }) },
          ]}
          onChange={scope => onCoverAll(scope === 'all')}
        />
      )}
      {tasks.map(({ id, title }) => (
        <TaskCitation key={id} id={id} title={title} />
      ))}
    </Card>
  );
}
