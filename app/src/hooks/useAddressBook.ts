import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { DeviceContact } from '../device/ports';
import { usePermission } from './usePermission';
import { usePorts } from './usePorts';

const NOBODY: DeviceContact[] = [];

interface AddressBook {
  state: 'askable' | 'loading' | 'failed' | 'denied' | 'limited' | 'settled';
  contacts: DeviceContact[];
  /** Asks for access on a phone, and opens the browser's own picker on the web. */
  ask(): void;
}

export function useAddressBook(): AddressBook {
  const { contacts } = usePorts();
  const book = contacts?.kind === 'book' ? contacts : null;
  const picker = contacts?.kind === 'picker' ? contacts : null;
  const [permission, request] = usePermission(book);
  const canRead = permission === 'granted' || permission === 'limited';
  const listing = useQuery({
    queryKey: ['addressBook'],
    queryFn: book && canRead ? () => book.list() : skipToken,
    gcTime: 0,
  });
  const picking = useMutation({ mutationFn: async () => compact([await picker?.pick()]) });

  function stateOf(): AddressBook['state'] {
    if (picker || permission === 'unasked') return 'askable';
    if (listing.isLoading) return 'loading';
    if (listing.isError) return 'failed';
    return permission === 'denied' || permission === 'limited' ? permission : 'settled';
  }
  return {
    state: stateOf(),
    contacts: listing.data ?? picking.data ?? NOBODY,
    ask: picker ? picking.mutate : request,
  };
}
