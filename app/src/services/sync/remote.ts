import type { Command, CommandResult } from '@overto/domain/sync/submitCommands';
import type { Task } from '@overto/domain/tasks/task';
import type { Unsubscribe } from '../../device/ports';
import type { Changes } from '../../repositories/copy';
import type { OwnWrite } from '../../repositories/outbox';

export interface Watcher {
  changed(changes: Changes): void;
  /** All that changed before the watch began has been reported. */
  caughtUp(): void;
  failed(): void;
}

/** The server, as sync sees it, for one account. Methods throw a `Failure`. */
export interface Remote {
  /** A recent time by the server's clock. */
  recentTime(): Promise<number>;
  /** Reports the active tasks, a page at a time. */
  loadActive(onPage: (tasks: Task[]) => void): Promise<void>;
  /** The next page of finished tasks, latest first. */
  loadFinished(after: Task | null): Promise<{ tasks: Task[]; isLast: boolean }>;
  /** Null alike for a task that doesn't exist and for someone else's. */
  loadTask(taskId: string): Promise<Task | null>;
  /** Reports tasks changed since one time, and the account's other records since another. */
  watch(since: { tasks: number; rest: number }, watcher: Watcher): Unsubscribe;
  /** Drops a stream that may have stalled, and opens a new one. */
  reconnect(): Promise<void>;
  submit(commands: Command[]): Promise<CommandResult[]>;
  write(changes: OwnWrite[]): Promise<CommandResult[]>;
}
