import type { User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
import type { Task } from '@overto/domain/tasks/task';
import { stillSeenBy } from '../groups/hasLeftGroup';
import { readByIds } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from './store';

/** Someone else's task and a missing one fail alike. */
export async function visibleTask({ db }: Server, user: User, taskId: string): Promise<Task> {
  const [task] = await stillSeenBy(db, user.id, await readByIds(tasks(db), [taskId]));
  if (!task) throw new Failure('notFound');
  return task;
}
