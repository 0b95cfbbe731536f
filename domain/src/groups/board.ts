import { groupBy } from 'es-toolkit';
import { inListOrder } from '../tasks/lists';
import type { Task } from '../tasks/task';

export const COLUMNS = ['Open', 'Working', 'Done'] as const;

export type ColumnName = (typeof COLUMNS)[number];

export type Board = Record<ColumnName, Task[]>;

export function boardOf(tasks: Iterable<Task>, groupId: string): Board {
  const inGroup = [...tasks].filter(task => task.groupId === groupId).sort(inListOrder);
  const { Open = [], Working = [], Done = [] } = groupBy(inGroup, task => task.status);
  return { Open, Working, Done };
}
