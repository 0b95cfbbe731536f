import { chunk, uniqBy } from 'es-toolkit';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { converter } from './collection';
import type { Server } from './server';
import { transact, type Work } from './work';

// A task in a full group writes a hundred removal records as it goes.
const DOCUMENTS_PER_TRANSACTION = 50;
const TRANSACTIONS_AT_ONCE = 8;

/** What any of the queries match, without fetching the documents' fields. */
export async function refsOf<T extends object>(
  ...queries: Query<T>[]
): Promise<DocumentReference<T>[]> {
  const found = await Promise.all(queries.map(query => query.select().get()));
  return found.flatMap(({ docs }) => docs.map(({ ref }) => ref.withConverter(converter<T>())));
}

/** Deletes any number of documents, outside a transaction. */
export async function deleteAll(db: Firestore, refs: DocumentReference<unknown>[]): Promise<void> {
  const writer = db.bulkWriter();
  await Promise.all([...refs.map(ref => writer.delete(ref)), writer.close()]);
}

/** Visits each document that still exists, as it stands, in transactions of a safe size. */
export async function inBatches<T>(
  server: Server,
  refs: DocumentReference<T>[],
  visit: (work: Work, document: T, ref: DocumentReference<T>) => Promise<void> | void,
): Promise<void> {
  const distinct = uniqBy(refs, ref => ref.path);
  await pMap(
    chunk(distinct, DOCUMENTS_PER_TRANSACTION),
    batch =>
      transact(server, async work => {
        await work.load(batch);
        for (const ref of batch) {
          const document = await work.get(ref);
          if (document) await visit(work, document, ref);
        }
      }),
    // A function must not end while other transactions are still in flight.
    { concurrency: TRANSACTIONS_AT_ONCE, stopOnError: false },
  );
}
