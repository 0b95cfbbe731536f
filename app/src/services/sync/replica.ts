import type { CommandResult } from '@overto/domain/sync/submitCommands';
import { SECOND } from '@overto/domain/time/durations';
import type { QueryClient } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import type { Ports } from '../../device/ports';
import { EMPTY_COPY, merge, type Changes, type Copy } from '../../repositories/copy';
import { CopyRepository } from '../../repositories/copyRepository';
import {
  isDeliberate,
  isWaiting,
  typedTextOf,
  type Entry,
  type Intent,
} from '../../repositories/outbox';
import { OutboxRepository } from '../../repositories/outboxRepository';
import { newId } from '../newId';
import { isShownBy } from './isShownBy';

const SLOW_AFTER = 1.5 * SECOND;

export interface ReplicaState {
  copy: Copy;
  outbox: Entry[];
  /** False until the first full load, while an empty list doesn't yet mean "no tasks". */
  isComplete: boolean;
}

export interface ReplicaEvents {
  refused(entry: Entry): void;
  /** A change is queued in memory only, and would not outlast the app. */
  notStored(): void;
}

export type ReplicaPorts = Pick<Ports, 'storage' | 'instances' | 'now'>;

export const replicaKey = (accountId: string): string[] => [accountId, 'replica'];

const idOf = (entry: Entry): string => entry.change.id;

/** One account's copy and outbox: in react-query for the screens, and on disk for the next start. */
export class Replica {
  readonly disk: CopyRepository;
  private readonly queue: OutboxRepository;
  private readonly known = new Set<string>();
  private saved: Promise<unknown> = Promise.resolve();
  private isCurrent = false;
  private isClosed = false;

  constructor(
    private readonly ports: ReplicaPorts,
    private readonly cache: QueryClient,
    private readonly accountId: string,
    private readonly events: ReplicaEvents,
  ) {
    this.disk = new CopyRepository(ports.storage, ports.instances, accountId);
    this.queue = new OutboxRepository(ports.storage, accountId);
  }

  get state(): ReplicaState {
    return (
      this.cache.getQueryData(replicaKey(this.accountId)) ?? {
        copy: EMPTY_COPY,
        outbox: [],
        isComplete: false,
      }
    );
  }

  /** Reads the disk, and gives the cursor that was stored with the copy. */
  async open(): Promise<number> {
    const [{ copy, cursor }, outbox] = await Promise.all([this.disk.load(), this.unknownEntries()]);
    this.update({ copy, outbox, isComplete: cursor > 0 });
    return cursor;
  }

  /** Ignores whatever still arrives, and waits for the writes under way. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.saved;
  }

  /** Takes over what another tab queued and may have left behind. */
  async adopt(): Promise<void> {
    const found = await this.unknownEntries();
    if (found.length > 0)
      this.update({ outbox: [...this.state.outbox, ...found].sort((a, b) => a.order - b.order) });
  }

  enqueue(intents: Intent[], isOnline: boolean): void {
    const at = this.ports.now();
    const first = Math.max(at, (this.state.outbox.at(-1)?.order ?? 0) + 1);
    const entries = intents.map((intent, index): Entry => ({
      change: { ...intent, id: newId(), at },
      order: first + index,
      isSlow: !isOnline,
    }));
    entries.forEach(entry => this.known.add(idOf(entry)));
    this.update({ outbox: [...this.state.outbox, ...entries] });
    this.track(this.store(entries));
    setTimeout(
      () => this.revise(entries, entry => (isWaiting(entry) ? { ...entry, isSlow: true } : entry)),
      SLOW_AFTER,
    );
  }

  receive(changes: Changes): void {
    if (this.isClosed) return;
    const before = this.state.copy;
    const copy = merge(before, changes);
    const lost =
      changes.tasks?.filter(
        ({ id }) => before.tasks.get(id)?.value && !copy.tasks.get(id)?.value,
      ) ?? [];
    this.track(this.disk.save(changes));
    if (lost.length > 0) this.track(this.disk.forgetSeen(lost.map(({ id }) => id)));
    if (copy !== before) this.update({ copy });
  }

  /** Says whether a listener has brought the copy up to now. */
  setCurrent(isCurrent: boolean): void {
    this.isCurrent = isCurrent;
    if (isCurrent) this.update({ isComplete: true });
  }

  answer(batch: Entry[], results: CommandResult[]): void {
    this.revise(batch, entry => {
      const result = results.find(({ id }) => id === idOf(entry));
      if (result?.status !== 'refused')
        return { ...entry, ackedRev: result?.rev, wasReplay: result?.status === 'duplicate' };
      const refused = { ...entry, refusal: result.reason };
      if (typedTextOf(entry.change)) this.track(this.store([refused]));
      if (isDeliberate(entry)) this.events.refused(refused);
      return refused;
    });
  }

  strike(batch: Entry[], count: number): void {
    this.revise(batch, entry => ({ ...entry, strikes: (entry.strikes ?? 0) + count }));
  }

  pardon(batch: Entry[]): void {
    this.revise(batch, entry => ({ ...entry, strikes: 0 }));
  }

  discard(changeId: string): void {
    this.update({ outbox: this.state.outbox.filter(entry => idOf(entry) !== changeId) });
    this.forget([changeId]);
  }

  private async unknownEntries(): Promise<Entry[]> {
    const found = (await this.queue.load()).filter(entry => !this.known.has(idOf(entry)));
    found.forEach(entry => this.known.add(idOf(entry)));
    return found.map(entry => ({ ...entry, isSlow: true }));
  }

  /** A full store costs the copy, which the server can send again, and never a queued change. */
  private store(entries: Entry[]): Promise<void> {
    return this.queue
      .save(entries)
      .catch(() => this.disk.clear().then(() => this.queue.save(entries)))
      .catch(() => this.events.notStored());
  }

  /** An entry leaves the disk only after the copy that shows it is there. */
  private forget(changeIds: string[]): void {
    this.track(this.saved.then(() => this.queue.remove(changeIds)));
  }

  private track(write: Promise<unknown>): void {
    this.saved = Promise.allSettled([this.saved, write]).then(() => undefined);
  }

  private revise(batch: Entry[], revision: (entry: Entry) => Entry): void {
    const ids = new Set(batch.map(idOf));
    const { outbox } = this.state;
    if (this.isClosed || !outbox.some(entry => ids.has(idOf(entry)))) return;
    this.update({ outbox: outbox.map(entry => (ids.has(idOf(entry)) ? revision(entry) : entry)) });
  }

  private update(patch: Partial<ReplicaState>): void {
    if (this.isClosed) return;
    const next = { ...this.state, ...patch };
    const [settled, outbox] = partition(next.outbox, entry =>
      entry.refusal ? !typedTextOf(entry.change) : isShownBy(next.copy, entry, this.isCurrent),
    );
    this.cache.setQueryData(replicaKey(this.accountId), { ...next, outbox });
    if (settled.length > 0) this.forget(settled.map(idOf));
  }
}
