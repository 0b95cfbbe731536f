import { userActor } from '@overto/domain/tasks/actor';
import { taskFieldsSchema, type AssigneeRef, type TaskFields } from '@overto/domain/tasks/commands';
import { assigneeRefOf, may } from '@overto/domain/tasks/decide';
import { assigneeIdOf, type Task } from '@overto/domain/tasks/task';
import { isEqual, pickBy } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { WithTask } from '../../components/TaskDetail/WithTask';
import { useAcquaintances } from '../../hooks/useAcquaintances';
import { useAct } from '../../hooks/useAct';
import { useGoBack } from '../../hooks/useGoBack';
import { useMe } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { FormScreen } from './components/FormScreen';
import { useTaskForm } from './useTaskForm';

function EditTask({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const act = useAct();
  const goBack = useGoBack();
  const me = useMe();
  const present = taskFieldsSchema.parse(task);
  const holder =
    useAcquaintances().find(({ ids }) => ids.includes(assigneeIdOf(task)))?.assignee ??
    assigneeRefOf(task);
  const form = useTaskForm(`edit/${task.id}`, { ...present, assignee: holder }, false);
  const changesHands = form.values.assignee.id !== holder.id;

  function save(fields: TaskFields, assignee: AssigneeRef): void {
    const changed = pickBy(fields, (value, name) => !isEqual(value, present[name]));
    if (changesHands) {
      // A new group's member can be picked only from inside it. New words wait for the new assignee.
      const { groupId } = changed;
      if (groupId && !task.isChore) act([task.id], { type: 'edit', fields: { groupId } });
      act([task.id], { type: 'reassign', assignee });
    }
    if (Object.keys(changed).length > 0) act([task.id], { type: 'edit', fields: changed });
    goBack();
  }

  if (!may(userActor(me), 'edit', task)) {
    return (
      <Screen title={t('form.editTitle')}>
        <EmptyState icon={Lock} title={t('form.locked.title')} body={t('form.locked.body')} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('form.editTitle')}
      form={form}
      saveLabel={t('form.saveChanges')}
      sendsTask={changesHands}
      onSave={save}
    />
  );
}

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>): ReactElement {
  return (
    <WithTask taskId={route.params.taskId}>
      {task => <EditTask key={task.id} task={task} />}
    </WithTask>
  );
}
