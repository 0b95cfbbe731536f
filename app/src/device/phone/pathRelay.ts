import type { Unsubscribe } from '../ports';

export interface PathRelay {
  send(path: string): void;
  listen(listener: (path: string) => void): Unsubscribe;
}

/** Holds the latest path while nobody listens, as at start-up and before sign-in. */
export function pathRelay(): PathRelay {
  const listeners = new Set<(path: string) => void>();
  let held: string | null = null;

  function send(path: string): void {
    held = listeners.size === 0 ? path : null;
    listeners.forEach(listener => listener(path));
  }

  return {
    send,
    listen(listener) {
      listeners.add(listener);
      // A listener arrives from an effect, before the navigator around it has finished mounting.
      Promise.resolve().then(() => held && send(held));
      return () => listeners.delete(listener);
    },
  };
}
