import { groupBy } from 'es-toolkit';
import { byUrgency, isOverdue, isSilent } from '../../tasks/quiet';
import type { Task } from '../../tasks/task';

export type State = 'done' | 'late' | 'quiet' | 'working' | 'waiting';

function stateOf(task: Task, now: number): State | 'cancelled' {
  if (task.status === 'Cancelled') return 'cancelled';
  if (task.status === 'Done') return 'done';
  if (isOverdue(task, now)) return 'late';
  if (isSilent(task, now)) return 'quiet';
  return task.status === 'Working' ? 'working' : 'waiting';
}

/** Puts each task under one state, so that counts add up. Cancelled tasks are left out. */
export function byState(tasks: Task[], now: number): Record<State, Task[]> {
  const ordered = tasks.toSorted(
    (a, b) => (b.closedAt ?? 0) - (a.closedAt ?? 0) || byUrgency(a, b),
  );
  const {
    done = [],
    working = [],
    late = [],
    quiet = [],
    waiting = [],
  } = groupBy(ordered, task => stateOf(task, now));
  return { done, working, late, quiet, waiting };
}

export function wasOnTime({ status, closedAt, dueAt }: Task): boolean {
  return status === 'Done' && closedAt !== null && dueAt !== null && closedAt <= dueAt;
}
