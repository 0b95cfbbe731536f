import { uniqBy } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Server } from './server';

/**
 * A transaction that reads its own writes. Firestore wants every read before the first write, so
 * writes wait here until the end, and a document changed twenty times is written once.
 */
export class Work {
  private readonly documents = new Map<
    string,
    { ref: DocumentReference<unknown>; value: unknown }
  >();
  private readonly changed = new Set<string>();

  constructor(
    readonly server: Server,
    private readonly transaction: Transaction,
  ) {}

  /** Fetches documents in one round trip, ahead of the `get`s that will want them. */
  async load(refs: DocumentReference<unknown>[]): Promise<void> {
    const missing = uniqBy(refs, ref => ref.path).filter(ref => !this.documents.has(ref.path));
    if (missing.length === 0) return;
    for (const snapshot of await this.transaction.getAll(...missing)) {
      this.remember(snapshot.ref, snapshot.data() ?? null);
    }
  }

  async get<T>(ref: DocumentReference<T>): Promise<T | null> {
    await this.load([ref]);
    return this.documents.get(ref.path)?.value as T | null;
  }

  /** What matched before this transaction, as each document stands now. */
  async find<T>(query: Query<T>): Promise<T[]> {
    const { docs } = await this.transaction.get(query);
    return docs.flatMap(
      snapshot => (this.remember(snapshot.ref, snapshot.data()) as T | null) ?? [],
    );
  }

  /** Every document of a collection that this transaction has read or written. */
  known<T>(collection: CollectionReference<T>): T[] {
    return [...this.documents.values()]
      .filter(({ ref, value }) => value !== null && ref.parent.path === collection.path)
      .map(({ value }) => value as T);
  }

  set<T>(ref: DocumentReference<T>, value: NoInfer<T> | null): void {
    this.documents.set(ref.path, { ref, value });
    this.changed.add(ref.path);
  }

  delete(ref: DocumentReference<unknown>): void {
    this.set(ref, null);
  }

  flush(): void {
    for (const [path, { ref, value }] of this.documents) {
      if (!this.changed.has(path)) continue;
      if (value === null) this.transaction.delete(ref);
      else this.transaction.set(ref, value as object);
    }
  }

  private remember(ref: DocumentReference<unknown>, value: unknown): unknown {
    const document = this.documents.get(ref.path) ?? { ref, value };
    this.documents.set(ref.path, document);
    return document.value;
  }
}

export function transact<T>(server: Server, job: (work: Work) => Promise<T>): Promise<T> {
  return server.db.runTransaction(async transaction => {
    const work = new Work(server, transaction);
    const result = await job(work);
    work.flush();
    return result;
  });
}
