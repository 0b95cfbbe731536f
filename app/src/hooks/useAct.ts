import type { AssigneeRef, TaskCommand } from '@overto/domain/tasks/commands';
import { assigneeRefOf } from '@overto/domain/tasks/decide';
import { isActive, type Task } from '@overto/domain/tasks/task';
import { firstName } from '@overto/domain/text/names';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '../services/toast';
import type { OwnText } from '../store/sheet';
import { useAbilitiesQuery } from './useServerAbilities';
import { useSession } from './useSession';
import { useShowSheet } from './useSheet';

export type TaskIntent<C = TaskCommand> = C extends unknown
  ? Omit<C, 'id' | 'at' | 'taskId'>
  : never;

/** Who must get a message for the change to mean anything. */
function addresseeOf(intent: TaskIntent, task: Task | undefined): AssigneeRef | undefined {
  if ('assignee' in intent) return intent.assignee;
  return task && (intent.type === 'checkIn' || intent.type === 'resend')
    ? assigneeRefOf(task)
    : undefined;
}

function isNewsToAssignee(intent: TaskIntent, task: Task): boolean {
  const reopens = intent.type === 'reopen' || (intent.type === 'answer' && intent.accept);
  if (reopens || intent.type === 'note') return true;
  const redates = intent.type === 'edit' && 'due' in intent.fields;
  return (
    isActive(task) && (redates || ['answer', 'reassign', 'cancel', 'delete'].includes(intent.type))
  );
}

/**
 * Makes one change to one or several tasks. Where no gateway can text the person concerned, it
 * goes on to offer the text for the user's own Messages app.
 */
export function useAct(): (taskIds: string[], intent: TaskIntent) => void {
  const { t } = useTranslation();
  const { account, sync } = useSession();
  const cache = useQueryClient();
  const abilities = useAbilitiesQuery();
  const showSheet = useShowSheet();

  return (taskIds, intent) => {
    const { tasks, persons } = sync.view;
    const before = tasks.get(taskIds[0] ?? '');
    sync.submit(...taskIds.map(taskId => ({ ...intent, taskId })));
    if (before && before.creatorId !== account.id) return;

    const textTo = ({ id, name }: AssigneeRef): OwnText => ({
      kind: 'text',
      personId: id,
      name: firstName(name),
      taskIds,
    });
    if (before?.delivery?.state === 'shared' && isNewsToAssignee(intent, before)) {
      const text = textTo(assigneeRefOf(before));
      toast(t('task.text.offer', { name: text.name }), {
        label: t('task.text.title', { name: text.name }),
        onPress: () => showSheet(text),
      });
    }
    const addressee = addresseeOf(intent, before);
    if (addressee && persons.get(addressee.id)?.email === null) {
      // With no connection the text waits in Needs you instead.
      cache.fetchQuery(abilities).then(
        ({ sendsTexts }) => sendsTexts || showSheet(textTo(addressee)),
        () => undefined,
      );
    }
  };
}
