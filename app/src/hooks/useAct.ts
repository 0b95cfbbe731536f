import { messagesFor } from '@overto/domain/delivery/messagesFor';
import type { AssigneeRef, TaskCommand } from '@overto/domain/tasks/commands';
import { assigneeRefOf } from '@overto/domain/tasks/decide';
import { assigneeIdOf, type Task } from '@overto/domain/tasks/task';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '../services/toast';
import { useAbilitiesQuery } from './useServerAbilities';
import { useSession } from './useSession';
import { ownTextTo, useShowSheet } from './useSheet';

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

function isNewsToAssignee(before: Task, after: Task | null): boolean {
  const event = after && after.lastEvent.id !== before.lastEvent.id ? after.lastEvent : null;
  return messagesFor({ before, after, event }).some(
    ({ party }) => party.id === assigneeIdOf(before),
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

    const addressee = addresseeOf(intent, before);
    if (
      before?.delivery?.state === 'shared' &&
      before.assigneePersonId !== addressee?.id &&
      isNewsToAssignee(before, sync.view.tasks.get(before.id) ?? null)
    ) {
      const text = ownTextTo(assigneeRefOf(before), taskIds);
      toast(t('task.text.offer', { name: text.name }), {
        label: t('task.text.title', { name: text.name }),
        onPress: () => showSheet(text),
      });
    }
    if (addressee && persons.get(addressee.id)?.email === null) {
      // With no connection the text waits in Needs you instead.
      cache.fetchQuery(abilities).then(
        ({ sendsTexts }) => sendsTexts || showSheet(ownTextTo(addressee, taskIds)),
        () => undefined,
      );
    }
  };
}
