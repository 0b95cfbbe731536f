import type { AssigneeRef, CommandOf } from '@overto/domain/tasks/commands';
import { newId } from './makers';

/** A `create` command, for putting several in one batch. */
export function creation(
  assignee: AssigneeRef,
  title: string,
): Omit<CommandOf<'create'>, 'id' | 'at'> {
  const fields = { title, details: '', due: null, sourceLang: 'en', groupId: null } as const;
  return { type: 'create', taskId: newId(), assignee, fields };
}
