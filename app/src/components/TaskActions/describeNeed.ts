import type { Task } from '@overto/domain/tasks/task';
import type { TFunction } from 'i18next';
import type { Words } from '../../locales/words';

export function describeRequest(
  { request, assigneeName }: Task,
  t: TFunction,
  words: Words,
): string {
  const name = words.firstName(assigneeName);
  return request?.kind === 'time'
    ? t('task.request.time', { name, when: words.due(request.due) })
    : t('task.request.reopen', { name });
}

function stageOf(task: Task): 'chore' | 'started' | 'opened' | 'unopened' | 'unopenedLink' {
  if (task.isChore) return 'chore';
  if (task.status === 'Working') return 'started';
  if (task.openedAt !== null) return 'opened';
  return task.assigneeUserId === null ? 'unopenedLink' : 'unopened';
}

/** How far a quiet hand-off got, without blame. */
export function describeQuiet(task: Task, t: TFunction, words: Words): string {
  return t(`needs.stages.${stageOf(task)}`, { name: words.firstName(task.assigneeName) });
}
