import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { assigneeIdOf, type Task } from '@overto/domain/tasks/task';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { PersonPicker } from '../../../components/PersonPicker/PersonPicker';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';
import { useAct } from '../../../hooks/useAct';
import { useWords } from '../../../hooks/useWords';

export function MoveAll({ tasks, onClose }: { tasks: Task[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const act = useAct();
  const [chosen, setChosen] = useState<AssigneeRef | null>(null);

  function move(assignee: AssigneeRef): void {
    onClose();
    act(
      tasks.map(({ id }) => id),
      { type: 'reassign', assignee },
    );
  }
  return (
    <Sheet tall={!chosen} title={t('people.move.action')} onClose={onClose}>
      <Text ink="muted">{t('task.reassignNote')}</Text>
      {chosen ? (
        <>
          <Button
            main
            label={t('people.move.confirm', {
              count: tasks.length,
              name: words.firstName(chosen.name),
            })}
            onPress={() => move(chosen)}
          />
          <Button kind="quiet" label={t('people.backToList')} onPress={() => setChosen(null)} />
        </>
      ) : (
        <PersonPicker
          hide={id => tasks.every(task => assigneeIdOf(task) === id)}
          onPick={setChosen}
        />
      )}
    </Sheet>
  );
}
