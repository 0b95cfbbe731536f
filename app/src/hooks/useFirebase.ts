import { useQuery } from '@tanstack/react-query';
import type { Backend } from '../device/ports';
import type * as Online from '../services/online';
import { usePorts } from './usePorts';

/** Firebase and the services built on it, once they have loaded and it knows who is signed in. */
export function useFirebase(isWanted = true): (typeof Online & { backend: Backend }) | undefined {
  const ports = usePorts();
  return useQuery({
    queryKey: ['firebase'],
    enabled: isWanted,
    retry: true,
    async queryFn() {
      const [backend, online] = await Promise.all([ports.connect(), import('../services/online')]);
      await backend.auth.authStateReady();
      return { ...online, backend };
    },
  }).data;
}
