import type { Task } from './task';

type Sent = Pick<Task, 'delivery' | 'openedAt'>;

/** Why the latest message hasn't reached the assignee. A hand-off that they opened has. */
function obstacleOf({ delivery, openedAt }: Sent): 'failed' | 'unsent' | null {
  if (delivery?.state !== 'failed' && delivery?.state !== 'unsent') return null;
  return delivery.kind === 'handOff' && openedAt !== null ? null : delivery.state;
}

/** False while the assignee can't know of the task at all. */
export function hasArrived(task: Sent): boolean {
  return task.delivery?.kind !== 'handOff' || obstacleOf(task) === null;
}

/** A message that the creator still has to get through. Once the assignee speaks, it is moot. */
export function holdUpOf(
  task: Sent & Pick<Task, 'assigneeRev' | 'creatorRev'>,
): 'failed' | 'unsent' | null {
  return task.assigneeRev > task.creatorRev ? null : obstacleOf(task);
}
