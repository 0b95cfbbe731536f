import type { Endpoint, InputOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useCallback } from 'react';
import { usePorts } from './usePorts';
import { SessionContext } from './useSession';
import { useIsOnline } from './useSurroundings';

type Caller = <E extends Endpoint>(endpoint: E, request: InputOf<E>) => Promise<ResponseOf<E>>;

/** Calls a function once the server has seen all that this device queued. Throws a `Failure`. */
export function useCaller(): Caller {
  const ports = usePorts();
  const sync = use(SessionContext)?.sync;
  const isOnline = useIsOnline();
  return useCallback(
    async (endpoint, request) => {
      if (!isOnline) throw new Failure('offline');
      const [backend, { call }] = await Promise.all([
        ports.connect(),
        import('../services/online'),
        sync?.drained(),
      ]);
      return call(backend, endpoint, request);
    },
    [ports, sync, isOnline],
  );
}

/** For a call that a tap makes. */
export function useCall<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<ResponseOf<E>, Error, InputOf<E>> {
  const caller = useCaller();
  return useMutation({ mutationFn: request => caller(endpoint, request) });
}

/** For a call that a screen makes as it opens. A null request makes none. */
export function useAnswer<E extends Endpoint>(
  endpoint: E,
  request: InputOf<E> | null,
  version?: unknown,
): UseQueryResult<ResponseOf<E>> {
  const caller = useCaller();
  return useQuery({
    queryKey: [use(SessionContext)?.account.id, endpoint.name, request, version],
    queryFn: () => caller(endpoint, request as InputOf<E>),
    enabled: request !== null,
    gcTime: 0,
  });
}
