import { isSnoozed, type Mark } from '../tasks/mark';
import { hasGoneQuiet } from '../tasks/quiet';
import type { Task } from '../tasks/task';

/** Whether a task shows under Gone quiet for its creator now, and didn't at `since`. */
export function isNewlyQuiet(
  task: Task,
  mark: Mark | undefined,
  since: number,
  now: number,
): boolean {
  const showsAt = (at: number): boolean =>
    hasGoneQuiet(task, task.creatorId, at) && !isSnoozed(task, mark, task.creatorId, at);
  return showsAt(now) && !showsAt(since);
}
