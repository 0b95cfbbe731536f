import { fromDocument } from '@overto/domain/storage/documents';
import {
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { Lifecycle, Unsubscribe } from '../device/ports';
import { Backoff } from './sync/backoff';

export function recordsOf<T>(documents: QueryDocumentSnapshot[]): T[] {
  return documents.map(document => fromDocument<T>(document.data()));
}

/**
 * Reports a query's whole result, each time the server vouches for it. Offline, the SDK offers an
 * empty result from its own cache, which must never replace what the device has kept.
 */
export function listen<T>(
  query: Query,
  onRecords: (records: T[]) => void,
  onError: () => void,
): Unsubscribe {
  const report = ({ metadata, docs }: QuerySnapshot): void => {
    if (!metadata.fromCache) onRecords(recordsOf<T>(docs));
  };
  return onSnapshot(query, { includeMetadataChanges: true }, report, onError);
}

/** Listens until told to stop or the page goes, and starts again after an error. */
export function keepListening<T>(
  lifecycle: Lifecycle,
  query: Query,
  onRecords: (records: T[]) => void,
): Unsubscribe {
  const backoff = new Backoff();

  let unsubscribe: Unsubscribe | undefined;

  function start(): void {
    unsubscribe ??= listen(query, onRecords, () => {
      pause();
      backoff.schedule(start);
    });
  }

  function pause(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  start();
  const stops = [lifecycle.onLeave(pause), lifecycle.onForeground(start), pause];
  return () => {
    backoff.reset();
    stops.forEach(stop => stop());
  };
}
