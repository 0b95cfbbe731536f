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

export async function read<T>(ref: DocumentReference<T>): Promise<T | null> {
  return (await ref.get()).data() ?? null;
}

export async function all<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map(document => document.data());
}
