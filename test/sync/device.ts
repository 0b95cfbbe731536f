import { Failure } from '@overto/domain/api/failure';
import { isActive } from '@overto/domain/tasks/task';
import { delay, sortBy } from 'es-toolkit';
import { vi } from 'vitest';
import type { Entry } from '../../app/src/repositories/outbox';
import { createQueryClient } from '../../app/src/services/queryClient';
import type { Remote } from '../../app/src/services/sync/remote';
import { Sync } from '../../app/src/services/sync/sync';
import type { MemoryServer } from './memoryServer';
import { MemoryStorage } from './memoryStorage';

/** Lets fake time run, long enough by default for any back-off. */
export const pass = (ms = 120_000) => vi.advanceTimersByTimeAsync(ms);

export const create = (taskId: string, to: string, fields = {}) => ({
  type: 'create',
  taskId,
  assignee: { kind: 'account', id: to, name: to },
  fields: { title: taskId, details: '', due: null, sourceLang: 'en', groupId: null, ...fields },
});

type Fault = 'dropped' | 'replyLost' | 'serverError' | null;

/** The app's real sync code on a pretend disk and a pretend network. */
export class Device {
  sync!: Sync;
  readonly refusals: Entry[] = [];
  readonly told: string[] = [];
  isOnline = true;
  isStalled = false;
  clockError = 0;
  fullLoads = 0;
  latency = () => 20;
  faultFor: (commands: { taskId: string }[]) => Fault = () => null;

  constructor(
    private readonly server: MemoryServer,
    readonly userId: string,
    readonly storage = new MemoryStorage(),
  ) {}

  get view() {
    return this.sync.view;
  }

  get tasks() {
    return sortBy([...this.view.tasks.values()], ['id']);
  }

  /** Starts the app, ending any run before it. */
  async start() {
    void this.sync?.close();
    const ports = {
      storage: this.storage,
      instances: this.storage.instances,
      now: () => Date.now() + this.clockError,
    };
    this.sync = new Sync(ports, createQueryClient(), this.userId, {
      refused: entry => this.refusals.push(entry),
      notStored: () => this.told.push('notStored'),
      accountGone: () => this.told.push('accountGone'),
      news: tasks => this.told.push(...tasks.map(({ id }) => `news of ${id}`)),
    });
    this.sync.setOnline(this.isOnline);
    await this.sync.connect(this.remote());
    return this;
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.sync.setOnline(isOnline);
  }

  private async overNetwork<T>(request: () => T) {
    await delay(this.latency());
    if (!this.isOnline) throw new Failure('offline');
    const response = request();
    await delay(this.latency());
    return response;
  }

  private remote(): Remote {
    const { server, userId } = this;
    let push = () => {};
    return {
      recentTime: () => this.overNetwork(Date.now),
      loadActive: async onPage => {
        onPage(await this.overNetwork(() => server.tasksOf(userId).filter(isActive)));
        this.fullLoads += 1;
      },
      loadFinished: () =>
        this.overNetwork(() => ({
          tasks: server.tasksOf(userId).filter(task => !isActive(task)),
          isLast: true,
        })),
      reconnect: async () => {
        this.isStalled = false;
        push();
      },
      submit: commands => {
        const sentAt = Date.now() + this.clockError;
        const fault = this.faultFor(commands);
        return this.overNetwork(() => {
          const results =
            fault === null || fault === 'replyLost' ? server.submit(userId, commands, sentAt) : [];
          if (fault) throw new Failure(fault === 'serverError' ? 'server' : 'offline');
          return results;
        });
      },
      watch: (since, watcher) => {
        // Tasks and removal records come by separate listeners, so either can overtake the other.
        const listener = async () => {
          if (this.isStalled) return;
          const arrivals = server.changesSince(userId, since).map(async changes => {
            await delay(this.latency());
            if (server.listeners.has(listener)) watcher.changed(changes);
          });
          await Promise.all(arrivals);
          if (server.listeners.has(listener)) watcher.caughtUp();
        };
        server.listeners.add(listener);
        push = listener;
        push();
        return () => server.listeners.delete(listener);
      },
    };
  }
}
