import { LIMITS } from '@overto/domain/limits';
import { byUrgency, hasGoneQuiet } from '@overto/domain/tasks/quiet';
import { assigneeIdOf, type Task } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Choices } from '../../../components/Chip/Choices';
import { TaskCitation } from '../../../components/TaskRow/TaskCitation';
import { useSession } from '../../../hooks/useSession';
import { useNow } from '../../../hooks/useSurroundings';
import { useView } from '../../../hooks/useView';

interface Props {
  task: Task;
  chosen: string[];
  onChange(taskIds: string[]): void;
}

/** What the check-in is about: one task, or all that have gone quiet with the same person. */
export function Subjects({ task, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = useSession().account;
  const now = useNow();
  const others = [...useView(view => view.tasks).values()].filter(
    other =>
      other.id !== task.id &&
      assigneeIdOf(other) === assigneeIdOf(task) &&
      hasGoneQuiet(other, id, now),
  );
  const all = [task, ...others.sort(byUrgency)].slice(0, LIMITS.commandsPerCall);
  return (
    <Card title={t('checkIn.about')}>
      {others.length > 0 && (
        <Choices
          hideLabel
          label={t('checkIn.about')}
          value={chosen.length > 1 ? 'all' : 'one'}
          options={[
            { value: 'one', label: t('checkIn.thisTask') },
            { value: 'all', label: t('checkIn.allQuiet', { count: all.length }) },
          ]}
          onChange={scope => onChange(scope === 'all' ? all.map(subject => subject.id) : [task.id])}
        />
      )}
      {all
        .filter(subject => chosen.includes(subject.id))
        .map(subject => (
          <TaskCitation key={subject.id} id={subject.id} title={subject.title} />
        ))}
    </Card>
  );
}
