import { userActor } from '@overto/domain/tasks/actor';
import { holdUpOf } from '@overto/domain/tasks/arrival';
import { assigneeRefOf, may } from '@overto/domain/tasks/decide';
import { isSnoozed, isUnread, readMark } from '@overto/domain/tasks/mark';
import { isActive, isMine, type Task } from '@overto/domain/tasks/task';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TaskSheetKind } from '../store/sheet';
import { useMyself } from './useAcquaintances';
import { useAct, type TaskIntent } from './useAct';
import { useFinishFromRow } from './useFinishFromRow';
import { useSubmit } from './useSession';
import { ownTextTo, useShowSheet } from './useSheet';
import { useNow } from './useSurroundings';
import { useMark, useMe } from './useView';
import { useWords } from './useWords';

export type ActionName =
  | 'start'
  | 'done'
  | 'accept'
  | 'decline'
  | 'text'
  | 'checkIn'
  | 'markRead'
  | 'askReopen'
  | 'reopen'
  | 'edit'
  | 'takeBack'
  | 'unsnooze'
  | Exclude<TaskSheetKind, 'menu'>;

export interface TaskAction {
  name: ActionName;
  label: string;
  onPress(): void;
}

/** Those of the named actions that the user can take on a task now, in the order given. */
export function useTaskActions(task: Task, names: ActionName[]): TaskAction[] {
  const { t } = useTranslation();
  const words = useWords();
  const navigation = useNavigation();
  const me = useMe();
  const myself = useMyself();
  const now = useNow();
  const act = useAct();
  const finish = useFinishFromRow();
  const submit = useSubmit();
  const showSheet = useShowSheet();
  const mark = useMark(task.id);

  const { id: taskId, status, request } = task;
  const can = (type: Parameters<typeof may>[1]): boolean => may(userActor(me), type, task);
  const run = (intent: TaskIntent) => () => act([taskId], intent);
  const show = (kind: TaskSheetKind) => () => showSheet({ kind, taskId });
  const answer = (accept: boolean): (() => void) | false =>
    request !== null && can('answer') && run({ type: 'answer', requestId: request.id, accept });
  const snoozed = isSnoozed(task, mark, me.id, now);

  const handlers: Record<ActionName, (() => void) | false> = {
    start: can('start') && status === 'Open' && run({ type: 'start' }),
    done: can('done') && isActive(task) && (() => finish(task)),
    askTime: can('askTime') && show('askTime'),
    handBack: can('handBack') && show('handBack'),
    askReopen: can('askReopen') && status === 'Done' && !request && run({ type: 'askReopen' }),
    stop: isMine(task, me.id) && task.creatorId !== me.id && show('stop'),
    accept: answer(true),
    decline: answer(false),
    resend: can('resend') && !task.isChore && task.assigneeName !== null && show('resend'),
    text:
      can('resend') &&
      holdUpOf(task) === 'unsent' &&
      (() => showSheet(ownTextTo(assigneeRefOf(task), [taskId]))),
    checkIn:
      can('checkIn') &&
      !task.isChore &&
      task.assigneeName !== null &&
      (() => navigation.navigate('CheckIn', { taskId })),
    note: show('note'),
    due: can('edit') && isActive(task) && show('due'),
    edit: can('edit') && (() => navigation.navigate('EditTask', { taskId })),
    reassign: can('reassign') && show('reassign'),
    takeBack:
      can('reassign') &&
      isActive(task) &&
      !isMine(task, me.id) &&
      run({ type: 'reassign', assignee: myself }),
    reopen: can('reopen') && status === 'Done' && !request && run({ type: 'reopen' }),
    cancel: can('cancel') && status !== 'Cancelled' && show('cancel'),
    delete: can('delete') && show('delete'),
    markRead: isUnread(task, mark, me.id) && (() => submit({ type: 'mark', mark: readMark(task) })),
    snooze:
      !snoozed &&
      (isActive(task) || request !== null) &&
      (can('edit') || can('done')) &&
      show('snooze'),
    unsnooze: snoozed && (() => submit({ type: 'mark', mark: { taskId, snooze: null } })),
  };

  function labelOf(name: ActionName): string {
    if (name === 'accept')
      return request?.kind === 'time' ? t('actions.moveIt') : t('actions.reopen');
    if (name !== 'decline') return t(`actions.${name}`);
    if (request?.kind === 'reopen') return t('actions.keepDone');
    return task.due ? t('actions.keep', { when: words.due(task.due) }) : t('actions.keepUndated');
  }

  return names.flatMap(name => {
    const onPress = handlers[name];
    return onPress ? { name, label: labelOf(name), onPress } : [];
  });
}
