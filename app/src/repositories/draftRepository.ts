import type { KeyValueStore } from '../device/ports';
import { accountKey } from './keys';
import { keepRecord, parseRecord, readUnder } from './records';

/** Half-written text. It is read once at the start, so a screen has it in its first frame. */
export class DraftRepository {
  private readonly drafts = new Map<string, unknown>();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly accountId: string,
  ) {}

  async load(): Promise<void> {
    const texts = await readUnder(this.storage, this.keyOf(''));
    for (const [key, text] of Object.entries(texts)) this.drafts.set(key, parseRecord(text));
  }

  get<T>(name: string): T | null {
    return (this.drafts.get(this.keyOf(name)) ?? null) as T | null;
  }

  set(name: string, draft: unknown): void {
    this.drafts.set(this.keyOf(name), draft);
    keepRecord(this.storage, this.keyOf(name), draft);
  }

  private keyOf(name: string): string {
    return accountKey(this.accountId, 'drafts', name);
  }
}
