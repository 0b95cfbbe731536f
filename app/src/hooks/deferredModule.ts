import { once } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useIsOnline } from './useSurroundings';

const loaders: (() => Promise<unknown>)[] = [];

/** A hook for code that is kept out of start-up. It gives null until that code has loaded. */
export function deferredModule<T>(load: () => Promise<T>): () => T | null {
  let loaded: T | null = null;
  const fetchModule = async (): Promise<T> => (loaded ??= await load());
  loaders.push(fetchModule);

  return function useModule(): T | null {
    const isOnline = useIsOnline();
    const [module, setModule] = useState(() => loaded);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      // Offline, it simply tries again with the connection.
      if (!module)
        fetchModule().then(
          found => setModule(() => found),
          failure => isOnline && setError(failure),
        );
    }, [module, isOnline]);
    if (error) throw error;
    return module;
  };
}

/** Fetches all deferred code once the first screen is up, so that no later tap waits for it. */
export const preloadDeferredModules = once(async (): Promise<void> => {
  // One at a time, to leave room for taps. A module can add loaders of its own as it loads.
  for (const load of loaders) await load().catch(() => undefined);
});
