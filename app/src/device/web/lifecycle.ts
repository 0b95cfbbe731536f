import type { Lifecycle, Unsubscribe } from '../ports';

function onEvents(types: string[], listener: () => void): Unsubscribe {
  const subscription = new AbortController();
  for (const type of types)
    window.addEventListener(type, listener, { signal: subscription.signal });
  return () => subscription.abort();
}

export const lifecycle: Lifecycle = {
  onConnection(listener) {
    listener(navigator.onLine);
    return onEvents(['online', 'offline'], () => listener(navigator.onLine));
  },
  onForeground: listener =>
    onEvents(['visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
  onLeave: listener => onEvents(['pagehide'], listener),
};
