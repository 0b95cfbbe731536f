import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Firestore, Query } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { accountKey } from '../repositories/keys';
import { keepRecord, readRecord } from '../repositories/records';
import type * as Online from '../services/online';
import { useFirebase } from './useFirebase';
import { usePorts } from './usePorts';
import { useSession } from './useSession';
import { useIsOnline } from './useSurroundings';

/**
 * Follows a small query while a screen shows it, and keeps the result for offline use. A name that
 * starts with `<taskId>/` is forgotten with that task. Null until there is a result.
 */
export function useLive<T>(
  name: string,
  queryOf: (db: Firestore, queries: typeof Online) => Query,
  isReadable = true,
): T[] | null {
  const ports = usePorts();
  const firebase = useFirebase();
  const cache = useQueryClient();
  const { id } = useSession().account;
  const key = accountKey(id, 'seen', name);
  const isListening = useIsOnline() && isReadable;
  const buildQuery = useEffectEvent(queryOf);

  useEffect(() => {
    if (!firebase || !isListening) return;
    return firebase.keepListening<T>(
      ports.lifecycle,
      buildQuery(firebase.backend.db, firebase),
      records => {
        cache.setQueryData([id, key], records);
        keepRecord(ports.storage, key, records);
      },
    );
  }, [ports, firebase, cache, id, key, isListening]);

  const { data } = useQuery({
    queryKey: [id, key],
    async queryFn() {
      const stored = await readRecord<T[]>(ports.storage, key);
      return cache.getQueryData<T[]>([id, key]) ?? stored;
    },
    gcTime: 0,
  });
  return data ?? null;
}
