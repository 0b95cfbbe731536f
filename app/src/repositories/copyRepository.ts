import { groupBy } from 'es-toolkit';
import type { Instances, KeyValueStore } from '../device/ports';
import { EMPTY_COPY, merge, mergeRows, tablesOf, type Changes, type Copy, type Row } from './copy';
import { accountKey } from './keys';
import { parseRecord, readRecord, readUnder, removeUnder, writeRecord } from './records';

// Enough that a change rewrites little and no value nears Android's 2 MB; few enough to read fast.
const BUCKETS = 256;

function bucketOf(id: string): number {
  return Array.from(id).reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % BUCKETS, 0);
}

function parseBucket(text: string | null | undefined): Row[] | null {
  const rows = parseRecord<Row[]>(text ?? '[]');
  const isRow = (row: Row | null): boolean =>
    typeof row?.id === 'string' && typeof row.value === 'object';
  return Array.isArray(rows) && rows.every(isRow) ? rows : null;
}

/**
 * One account's copy on disk. The cursor says that the copy holds every change before that server
 * time, so whatever might leave a gap removes it, and the next start loads afresh.
 */
export class CopyRepository {
  private readonly prefix: string;
  private readonly cursorKey: string;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly instances: Instances,
    private readonly accountId: string,
  ) {
    this.prefix = accountKey(accountId, 'copy');
    this.cursorKey = accountKey(accountId, 'copy', 'cursor');
  }

  async load(): Promise<{ copy: Copy; cursor: number }> {
    const { [this.cursorKey]: cursor, ...buckets } = await this.exclusively(() =>
      readUnder(this.storage, this.prefix),
    );
    const changes: Record<string, Row[]> = {};
    const damaged: string[] = [];
    for (const [key, text] of Object.entries(buckets)) {
      const [table = ''] = key.slice(this.prefix.length).split('/');
      const rows = table in EMPTY_COPY ? parseBucket(text) : null;
      if (rows) (changes[table] ??= []).push(...rows);
      else damaged.push(key);
    }
    const copy = merge(EMPTY_COPY, changes);
    if (damaged.length === 0) return { copy, cursor: Number(cursor) || 0 };
    await this.storage.removeMany([this.cursorKey, ...damaged]);
    return { copy, cursor: 0 };
  }

  /** Merges with what is on disk, which another tab may have moved on. */
  save(changes: Changes): Promise<void> {
    return this.exclusively(() =>
      this.mergeOnDisk(changes).catch(() => this.storage.removeMany([this.cursorKey])),
    );
  }

  /** Marks the start of a full load, after which the cursor can advance again. */
  startAfresh(): Promise<void> {
    return this.exclusively(() =>
      writeRecord(this.storage, this.cursorKey, 0).catch(() => undefined),
    );
  }

  advanceCursor(to: number): Promise<void> {
    return this.exclusively(async () => {
      const cursor = await readRecord<number>(this.storage, this.cursorKey);
      // A cursor that stays behind only costs reading some changes again.
      if (cursor !== null && cursor < to)
        await writeRecord(this.storage, this.cursorKey, to).catch(() => undefined);
    });
  }

  /** Forgets the histories of tasks that this account can no longer see. */
  forgetSeen(taskIds: string[]): Promise<void> {
    return removeUnder(
      this.storage,
      taskIds.map(taskId => accountKey(this.accountId, 'seen', `${taskId}/`)),
    );
  }

  /** Gives up all that the server can send again. */
  clear(): Promise<void> {
    return this.exclusively(() =>
      removeUnder(this.storage, [this.prefix, accountKey(this.accountId, 'seen')]),
    );
  }

  private async mergeOnDisk(changes: Changes): Promise<void> {
    const incoming = tablesOf(changes).flatMap(([table, rows]) =>
      Object.entries(groupBy(rows, ({ id }) => `${this.prefix}${table}/${bucketOf(id)}`)),
    );
    const stored = await this.storage.getMany(incoming.map(([key]) => key));
    const rewritten: Record<string, string> = {};
    for (const [key, rows] of incoming) {
      const known = parseBucket(stored[key]);
      if (!known) throw new Error('The copy is damaged');
      const before = new Map(known.map(row => [row.id, row]));
      const after = mergeRows(before, rows);
      if (after !== before) rewritten[key] = JSON.stringify([...after.values()]);
    }
    await this.storage.setMany(rewritten);
  }

  private exclusively<T>(job: () => Promise<T>): Promise<T> {
    return this.instances.exclusively(this.prefix, job);
  }
}
