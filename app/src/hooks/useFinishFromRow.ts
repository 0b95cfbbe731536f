import { isSelfAssigned, type Task } from '@overto/domain/tasks/task';
import { clip } from '@overto/domain/text/length';
import { useTranslation } from 'react-i18next';
import { toast } from '../services/toast';
import { useSubmit } from './useSession';

/** Marks a task done. Its row then leaves the list, so a toast offers the way back. */
export function useFinishFromRow(): (task: Task) => void {
  const { t } = useTranslation();
  const submit = useSubmit();
  return task => {
    const taskId = task.id;
    const isOwn = isSelfAssigned(task);
    submit({ type: 'done', taskId });
    toast(t('task.finished', { title: clip(task.title, 40) }), {
      label: t(isOwn ? 'actions.undo' : 'actions.askReopen'),
      onPress: () => submit({ type: isOwn ? 'reopen' : 'askReopen', taskId }),
    });
  };
}
