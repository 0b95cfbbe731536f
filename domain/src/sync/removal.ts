import { DAY } from '../time/durations';

export const REMOVAL_LIFETIME = 30 * DAY;

/** Tells one person's devices that a task was deleted, or that they are no longer on it. */
export interface Removal {
  taskId: string;
  /** A copy of the task with a higher revision wins: the person was added back. */
  rev: number;
  expiresAt: number;
}
