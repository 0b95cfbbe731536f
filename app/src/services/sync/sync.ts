import { Failure, reasonOf } from '@overto/domain/api/failure';
import type { Command } from '@overto/domain/sync/submitCommands';
import type { Task } from '@overto/domain/tasks/task';
import type { QueryClient } from '@tanstack/react-query';
import { rowOf } from '../../repositories/copy';
import {
  isOwnWrite,
  isStuck,
  isWaiting,
  type Change,
  type Intent,
  type OwnWrite,
} from '../../repositories/outbox';
import { Feed, type FeedEvents } from './feed';
import { Progress } from './progress';
import type { Remote } from './remote';
import { Replica, type ReplicaEvents, type ReplicaPorts } from './replica';
import { Sender } from './sender';
import type { View } from './view';
import { viewOf } from './viewOf';

export interface SyncEvents extends ReplicaEvents, Pick<FeedEvents, 'news'> {
  /** The account was deleted, or this kid's device was unpaired. */
  accountGone(): void;
}

interface Link {
  remote: Remote;
  feed: Feed;
  senders: (Sender<Command> | Sender<OwnWrite>)[];
}

const isCommand = (change: Change): change is Command => !isOwnWrite(change);

/** One account's data on this device. It works from the disk alone until `connect` is called. */
export class Sync {
  readonly replica: Replica;
  /** Resolves, with the stored cursor, once the screens have something to draw. */
  readonly opened: Promise<number>;
  private readonly progress = new Progress();
  private link: Link | null = null;
  private isOnline = true;
  isClosed = false;

  constructor(
    ports: ReplicaPorts,
    cache: QueryClient,
    readonly accountId: string,
    private readonly events: SyncEvents,
  ) {
    this.replica = new Replica(ports, cache, accountId, events);
    this.opened = this.replica.open();
  }

  get view(): View {
    return viewOf(this.replica.state);
  }

  async connect(remote: Remote): Promise<void> {
    const cursor = await this.opened;
    if (this.isClosed) return;
    const { replica, events } = this;
    const lane = {
      isOpen: () => this.isOnline && !this.isClosed,
      onAnswer: () => this.progress.report(),
      onAccountGone: () => this.reportGone(),
    };
    this.link = {
      remote,
      feed: new Feed(replica, remote, cursor, {
        news: events.news,
        failed: () => this.checkAccount(remote),
      }),
      // Two lanes, so that marking a task read never delays the tap that follows it.
      senders: [
        new Sender(replica, { ...lane, carries: isCommand, send: remote.submit }),
        new Sender(replica, { ...lane, carries: isOwnWrite, send: remote.write }),
      ],
    };
    this.progress.report();
    this.resume();
  }

  /** Shows changes at once and sends them when it can. */
  submit(...intents: Intent[]): void {
    this.replica.enqueue(intents, this.isOnline);
    // All that one tap submits travels as one batch.
    queueMicrotask(() => this.link?.senders.forEach(sender => sender.flush()));
  }

  /** Resolves once the server has every queued command, for a call that builds on them. */
  async drained(): Promise<void> {
    await this.eventually(
      () =>
        !this.replica.state.outbox.some(
          entry => isWaiting(entry) && !isStuck(entry) && isCommand(entry.change),
        ),
    );
  }

  /** Fetches a task that the copy doesn't hold, such as one finished long ago. */
  async loadTask(taskId: string): Promise<Task | null> {
    const task = await (await this.eventually(() => this.link)).remote.loadTask(taskId);
    if (task) this.replica.receive({ tasks: [rowOf(task)] });
    return task;
  }

  async loadFinished(after: Task | null): ReturnType<Remote['loadFinished']> {
    const page = await (await this.eventually(() => this.link)).remote.loadFinished(after);
    this.replica.receive({ tasks: page.tasks.map(rowOf) });
    return page;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.progress.report();
    if (isOnline) void this.wake();
    else this.pause();
  }

  /** After time in the background or a change of network, when any stream may have stalled. */
  async wake(): Promise<void> {
    if (!this.link) return;
    await Promise.all([this.replica.adopt(), this.link.remote.reconnect()]);
    this.resume();
  }

  /** Stops listening, until `wake`. */
  pause(): void {
    this.link?.feed.stop();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.pause();
    return this.replica.close();
  }

  /** Waits for something that takes a connection, and fails as offline if it doesn't come. */
  private async eventually<T>(find: () => T | null | false): Promise<T> {
    do {
      const found = this.isOnline && find();
      if (found) return found;
    } while (this.isOnline && (await this.progress.continues()));
    throw new Failure('offline');
  }

  private resume(): void {
    if (!this.isOnline || this.isClosed) return;
    this.link?.feed.start();
    this.link?.senders.forEach(sender => sender.restart());
  }

  /** A listener is refused alike for a deleted account and a passing fault. The server can tell. */
  private checkAccount(remote: Remote): void {
    remote.submit([]).catch(error => reasonOf(error) === 'signedOut' && this.reportGone());
  }

  private reportGone(): void {
    if (!this.isClosed) this.events.accountGone();
  }
}
