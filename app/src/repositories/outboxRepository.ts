import { compact, sortBy } from 'es-toolkit';
import type { KeyValueStore } from '../device/ports';
import { accountKey } from './keys';
import type { StoredEntry } from './outbox';
import { parseRecord, readUnder } from './records';

/** Unsent changes on disk, each under its own key, so that two tabs can't overwrite each other. */
export class OutboxRepository {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly accountId: string,
  ) {}

  async load(): Promise<StoredEntry[]> {
    const texts = await readUnder(this.storage, accountKey(this.accountId, 'outbox'));
    return sortBy(compact(Object.values(texts).map(parseRecord<StoredEntry>)), ['order']);
  }

  save(entries: StoredEntry[]): Promise<void> {
    const texts = entries.map(({ change, order, refusal }) => [
      this.keyOf(change.id),
      JSON.stringify({ change, order, refusal }),
    ]);
    return this.storage.setMany(Object.fromEntries(texts));
  }

  remove(changeIds: string[]): Promise<void> {
    return this.storage.removeMany(changeIds.map(id => this.keyOf(id)));
  }

  private keyOf(changeId: string): string {
    return accountKey(this.accountId, 'outbox', changeId);
  }
}
