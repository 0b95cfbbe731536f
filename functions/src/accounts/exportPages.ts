import type { ExportPage } from '@overto/domain/accounts/exportData';
import { Failure } from '@overto/domain/api/failure';
import { toDocument } from '@overto/domain/storage/documents';
import { compact, omit, takeWhile } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';

const DOCUMENTS_PER_PAGE = 1_000;
const READS_PER_PAGE = 5_000;
/** Well under what a callable may answer, even once quotes are escaped again. */
const BYTES_PER_PAGE = 4_000_000;

export interface Slice<T> {
  documents: { path: string; record: T }[];
  isLast: boolean;
}

/** The leading items that fit a budget, and always the first. */
function within<T>(budget: number, items: T[], costOf: (item: T) => number): T[] {
  let spent = 0;
  return takeWhile(items, item => (spent += costOf(item)) <= budget || item === items[0]);
}

function resume<T>(query: Query<T>, after: string): Query<T> {
  try {
    return query.startAfter(query.firestore.doc(after));
  } catch (cause) {
    // The caller gives the path, and Firestore refuses one from another collection.
    throw new Failure('invalid', { cause });
  }
}

/** The next documents of a query. `readsFor` says how many more reads each one will lead to. */
export async function readSlice<T>(
  query: Query<T>,
  after: string | null,
  readsFor: (record: T) => number = () => 0,
): Promise<Slice<T>> {
  const ordered = query.orderBy(FieldPath.documentId()).limit(DOCUMENTS_PER_PAGE);
  const { docs } = await (after ? resume(ordered, after) : ordered).get();
  const found = docs.map(document => ({ path: document.ref.path, record: document.data() }));
  const documents = within(READS_PER_PAGE, found, ({ record }) => readsFor(record));
  return {
    documents,
    isLast: documents.length === found.length && found.length < DOCUMENTS_PER_PAGE,
  };
}

/** As a stored document has dates for instants, they come out as ISO text. */
function lineOf(record: object): string {
  return JSON.stringify(omit(toDocument(record), ['format']));
}

export function wholePage(records: object[]): ExportPage {
  return { records: records.map(lineOf), next: null };
}

/** A document that `shape` turns to null is left out. */
export function pageOf<T>(
  { documents, isLast }: Slice<T>,
  shape: (record: T) => object | null,
): ExportPage {
  const lines = documents.map(({ path, record }) => {
    const shaped = shape(record);
    return { path, line: shaped ? lineOf(shaped) : '' };
  });
  const sent = within(BYTES_PER_PAGE, lines, ({ line }) => Buffer.byteLength(line));
  const isAll = isLast && sent.length === lines.length;
  return {
    records: compact(sent.map(({ line }) => line)),
    next: isAll ? null : (sent.at(-1)?.path ?? null),
  };
}
