import type { User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
import type { Task } from '@overto/domain/tasks/task';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { tasks } from './store';

/** Someone else's task and a missing one fail alike. */
export async function visibleTask({ db }: Server, user: User, taskId: string): Promise<Task> {
  const task = await read(tasks(db).doc(taskId));
  if (!task?.participantIds.includes(user.id)) throw new Failure('notFound');
  return task;
}
