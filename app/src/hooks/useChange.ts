import type { Endpoint, InputOf, ResponseOf } from '@overto/domain/api/endpoint';
import { noop } from 'es-toolkit';
import { useCall } from './useCall';
import { useWords } from './useWords';

interface Change<E extends Endpoint> {
  busy: boolean;
  error: string | undefined;
  /** `onDone` runs even if the change takes away the component that asked for it. */
  send(request: InputOf<E>, onDone: (response: ResponseOf<E>) => void): void;
}

/** A change that only the server can make, with its failure in words. */
export function useChange<E extends Endpoint>(endpoint: E): Change<E> {
  const { mutateAsync, isPending, error } = useCall(endpoint);
  return {
    busy: isPending,
    error: useWords().failure(error),
    send: (request, onDone) => void mutateAsync(request).then(onDone, noop),
  };
}
