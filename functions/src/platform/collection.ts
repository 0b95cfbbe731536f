import { fromDocument, toDocument } from '@overto/domain/storage/documents';
import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
} from 'firebase-admin/firestore';

/** Devices sync by `updatedAt`, so every write gets the database's own time, never the clock's. */
export function converter<T extends object>(): FirestoreDataConverter<T> {
  return {
    toFirestore: (record: object) => ({
      ...toDocument(record),
      updatedAt: FieldValue.serverTimestamp(),
    }),
    fromFirestore: snapshot => fromDocument<T>(snapshot.data()),
  };
}

/** Write with `set`: Firestore's `update` skips the converter. Query instants as `Date`s. */
export function collectionOf<T extends object>(
  db: Firestore,
  path: string,
): CollectionReference<T> {
  return db.collection(path).withConverter(converter<T>());
}

/** Every subcollection with one name, such as the events of all tasks. */
export function collectionGroupOf<T extends object>(db: Firestore, name: string): Query<T> {
  return db.collectionGroup(name).withConverter(converter<T>());
}

export async function read<T>(ref: DocumentReference<T>): Promise<T | null> {
  return (await ref.get()).data() ?? null;
}

/** Those of the documents that exist, in one round trip. */
export async function readEach<T extends object>(
  db: Firestore,
  refs: DocumentReference<T>[],
): Promise<T[]> {
  const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
  return snapshots.flatMap(snapshot => (snapshot.data() as T | undefined) ?? []);
}

export function readByIds<T extends object>(
  collection: CollectionReference<T>,
  ids: string[],
): Promise<T[]> {
  return readEach(
    collection.firestore,
    ids.map(id => collection.doc(id)),
  );
}

export const PAGE_SIZE = 500;

/** All that a query matches, for when that may be too much to hold at once. */
export async function* pagesOf<T>(query: Query<T>): AsyncGenerator<T[]> {
  let next = query.limit(PAGE_SIZE);
  for (;;) {
    const { docs } = await next.get();
    yield docs.map(document => document.data());
    if (docs.length < PAGE_SIZE) return;
    next = next.startAfter(docs.at(-1));
  }
}

export async function countOf<T>(query: Query<T>): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function all<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map(document => document.data());
}
