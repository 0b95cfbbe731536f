import { REMOVAL_LIFETIME } from '@overto/domain/sync/removal';
import { isActive, type Task } from '@overto/domain/tasks/task';
import { DAY, MINUTE } from '@overto/domain/time/durations';
import type { Unsubscribe } from '../../device/ports';
import { rowOf, type Changes, type Copy } from '../../repositories/copy';
import { Backoff } from './backoff';
import type { Remote } from './remote';
import type { Replica } from './replica';

// Server timestamps can commit out of order, so a cursor stays this far behind a known time.
const OVERLAP = 5 * MINUTE;

// The SDK's work per change grows with the documents under a listener, so listeners start over.
const RENEW_EVERY = 30 * MINUTE;

export interface FeedEvents {
  /** Tasks with an event that this device hadn't seen. A first load brings no news. */
  news(tasks: Task[]): void;
  failed(): void;
}

interface Run {
  stop?: Unsubscribe;
  renewal?: ReturnType<typeof setTimeout>;
}

/** An old finished task that the copy never held also arrives when a name on it changes. */
function isNews(task: Task, knownRev: number | null | undefined): boolean {
  return task.lastEvent.rev > (knownRev ?? (isActive(task) ? 0 : task.rev - 1));
}

/** Keeps the copy up to date by listening only for what changed since its cursor. */
export class Feed {
  private readonly backoff = new Backoff();
  private run: Run | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly remote: Remote,
    private cursor: number,
    private readonly events: FeedEvents,
  ) {}

  /** Does nothing while it is already running. */
  start(): void {
    if (this.run) return;
    const run = (this.run = {});
    this.follow(run).catch(() => this.fail(run));
  }

  stop(): void {
    this.backoff.reset();
    this.end();
  }

  private end(): void {
    this.run?.stop?.();
    clearTimeout(this.run?.renewal);
    this.run = null;
    this.replica.setCurrent(false);
  }

  private fail(run: Run): void {
    if (this.run !== run) return;
    this.end();
    this.backoff.schedule(() => this.start());
    this.events.failed();
  }

  private async follow(run: Run): Promise<void> {
    const reached = (await this.remote.recentTime()) - OVERLAP;
    // Removal records from before then may have expired.
    const isStale = this.cursor < reached - REMOVAL_LIFETIME + DAY;
    if (isStale) await this.replica.disk.startAfresh();
    if (this.run !== run) return;

    const known = this.replica.state.copy.tasks;
    await this.watch(
      run,
      isStale ? { tasks: reached, rest: 0 } : { tasks: this.cursor, rest: this.cursor },
    );
    // The account comes first, so that screens open while its tasks are still arriving.
    if (isStale) await this.loadAfresh(known);
    if (this.run !== run) return;

    this.backoff.reset();
    this.cursor = Math.max(this.cursor, reached);
    this.replica.setCurrent(true);
    run.renewal = setTimeout(() => {
      this.end();
      this.start();
    }, RENEW_EVERY);
    await this.replica.disk.advanceCursor(reached);
  }

  /** Resolves once it has caught up, and listens on. */
  private watch(run: Run, since: Parameters<Remote['watch']>[0]): Promise<void> {
    return new Promise(caughtUp => {
      run.stop = this.remote.watch(since, {
        caughtUp,
        changed: changes => this.receive(changes),
        failed: () => this.fail(run),
      });
    });
  }

  /** Loads the active and lately finished tasks, and lets go of any other that was known before. */
  private async loadAfresh(known: Copy['tasks']): Promise<void> {
    const missing = new Map(known);
    const take = (tasks: Task[]): void => {
      tasks.forEach(({ id }) => missing.delete(id));
      this.replica.receive({ tasks: tasks.map(rowOf) });
    };
    await Promise.all([
      this.remote.loadActive(take),
      this.remote.loadFinished(null).then(page => take(page.tasks)),
    ]);
    const present = this.replica.state.copy.tasks;
    const gone = [...missing.values()].filter(row => row.value && present.get(row.id) === row);
    this.replica.receive({ tasks: gone.map(({ id }) => ({ id, version: null, value: null })) });
  }

  private receive(changes: Changes): void {
    const { copy, isComplete } = this.replica.state;
    this.replica.receive(changes);
    if (!isComplete || !changes.tasks) return;
    const news = changes.tasks.flatMap(({ id, value }) =>
      value && isNews(value, copy.tasks.get(id)?.version) ? value : [],
    );
    if (news.length > 0) this.events.news(news);
  }
}
