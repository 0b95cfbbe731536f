import type { Actor } from '@overto/domain/tasks/decision';
import type { TaskEvent } from '@overto/domain/tasks/event';
import type { Task } from '@overto/domain/tasks/task';
import type { Work } from '../platform/work';

/** One caller's commands, in one transaction. */
export interface Batch {
  id: string;
  work: Work;
  actor: Actor;
}

/** A command's result, already saved in the batch's work. A null side is a create or a delete. */
export interface TaskChange {
  before: Task | null;
  after: Task | null;
  event: TaskEvent | null;
}

/** What another feature does about a change, in the same transaction. */
export type TaskEffect = (batch: Batch, change: TaskChange) => Promise<void>;
