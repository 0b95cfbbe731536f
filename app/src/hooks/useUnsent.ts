import { useMemo } from 'react';
import { isDeliberate, isStuck, isWaiting, type Entry } from '../repositories/outbox';
import { useView } from './useView';

interface Unsent {
  waiting: Entry[];
  /** Refused with text to keep, or stuck on a server error. */
  troubled: Entry[];
}

/** The user's own changes that the server doesn't have. */
export function useUnsent(): Unsent {
  const outbox = useView(view => view.outbox);
  return useMemo(() => {
    const deliberate = outbox.filter(isDeliberate);
    return {
      waiting: deliberate.filter(isWaiting),
      troubled: deliberate.filter(entry => entry.refusal || isStuck(entry)),
    };
  }, [outbox]);
}
