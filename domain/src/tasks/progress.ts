import { hasArrived } from './arrival';
import { isSelfAssigned, type Task } from './task';

export interface Step {
  name: 'added' | 'sent' | 'notSent' | 'shared' | 'opened' | 'working' | 'done';
  /** Null for a step that is still ahead, or was skipped. */
  at: number | null;
}

function firstStep(task: Task, isQueued: boolean): Step {
  if (isQueued || !hasArrived(task)) return { name: 'notSent', at: null };
  return { name: task.delivery?.state === 'shared' ? 'shared' : 'sent', at: task.assignedAt };
}

/** The steps that a task goes through. `isQueued` means that its hand-off is still on the device. */
export function progressOf(task: Task, isQueued: boolean): Step[] {
  const added: Step = { name: 'added', at: task.assignedAt };
  const working: Step = { name: 'working', at: task.startedAt };
  const done: Step = { name: 'done', at: task.status === 'Done' ? task.closedAt : null };
  if (task.isChore) return [added, done];
  return isSelfAssigned(task)
    ? [added, working, done]
    : [firstStep(task, isQueued), { name: 'opened', at: task.openedAt }, working, done];
}
