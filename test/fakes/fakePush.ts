import type { Notice, PushService } from '../../app/src/device/ports';

/** A push service with no vendor behind it: `deliver` is the only way that a message arrives. */
export function fakePush(): PushService & { deliver(notice: Notice): void } {
  const listeners = new Set<(notice: Notice) => void>();
  return {
    register: async () => 'fake-push-token',
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver: notice => listeners.forEach(listener => listener(notice)),
  };
}
