import { REMOVAL_LIFETIME } from '@overto/domain/sync/removal';
import type { Task } from '@overto/domain/tasks/task';
import { DAY, MINUTE } from '@overto/domain/time/durations';
import type { Unsubscribe } from '../../device/ports';
import { rowOf, type Changes } from '../../repositories/copy';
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
    if (isStale && this.run === run) await this.loadAfresh();
    if (this.run !== run) return;

    run.renewal = setTimeout(() => {
      this.end();
      this.start();
    }, RENEW_EVERY);
    run.stop = this.remote.watch(
      isStale ? { tasks: reached, rest: 0 } : { tasks: this.cursor, rest: this.cursor },
      {
        changed: changes => this.receive(changes, this.replica.state.isComplete),
        failed: () => this.fail(run),
        caughtUp: () => {
          this.backoff.reset();
          this.cursor = Math.max(this.cursor, reached);
          this.replica.setCurrent(true);
          void this.replica.disk.advanceCursor(reached);
        },
      },
    );
  }

  private async loadAfresh(): Promise<void> {
    const missing = new Map(this.replica.state.copy.tasks);
    const take = (tasks: Task[]): void => {
      tasks.forEach(({ id }) => missing.delete(id));
      this.replica.receive({ tasks: tasks.map(rowOf) });
    };
    await this.replica.disk.startAfresh();
    await Promise.all([
      this.remote.loadActive(take),
      this.remote.loadFinished(null).then(page => take(page.tasks)),
    ]);
    const gone = [...missing.values()].filter(({ value }) => value !== null);
    this.replica.receive({ tasks: gone.map(({ id }) => ({ id, version: null, value: null })) });
  }

  private receive(changes: Changes, isNews: boolean): void {
    const known = this.replica.state.copy.tasks;
    const news = changes.tasks?.flatMap(({ id, value }) =>
      value && value.lastEvent.rev > (known.get(id)?.version ?? 0) ? value : [],
    );
    this.replica.receive(changes);
    if (isNews && news?.length) this.events.news(news);
  }
}
