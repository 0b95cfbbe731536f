import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { DraftRepository } from '../../repositories/draftRepository';
import { accountKey } from '../../repositories/keys';
import { removeUnder } from '../../repositories/records';
import { Sync } from '../../services/sync/sync';
import { accountChanged } from '../../store/session';
import { useAppState } from '../../store/store';
import { usePorts } from '../usePorts';
import type { Session } from '../useSession';
import { useSyncEvents } from './useSyncEvents';

/** Opens the signed-in account's data from the disk. Null when signed out, and while it opens. */
export function useOpenSession(): Session | null {
  const ports = usePorts();
  const cache = useQueryClient();
  const dispatch = useDispatch();
  const eventsFor = useSyncEvents();
  const account = useAppState(state => state.session.account);
  const [opened, setOpened] = useState<Session | null>(null);

  useEffect(() => {
    if (!account) return;
    const { id } = account;
    const sync: Sync = new Sync(
      ports,
      cache,
      id,
      eventsFor(() => session),
    );
    const drafts = new DraftRepository(ports.storage, id);

    async function signOut(): Promise<void> {
      await sync.close();
      const { auth } = await ports.connect();
      await auth.authStateReady();
      if (auth.currentUser?.uid === id) await auth.signOut();
      dispatch(accountChanged(null));
      await sync.replica.disk.clear();
      await removeUnder(ports.storage, [accountKey(id, 'outbox'), accountKey(id, 'drafts')]);
    }

    const session: Session = { account, sync, drafts, signOut };
    void Promise.all([sync.opened, drafts.load()]).then(() => setOpened(session));
    return () => {
      void sync.close();
      cache.removeQueries({ queryKey: [id] });
    };
  }, [account, ports, cache, dispatch, eventsFor]);

  return opened?.account === account ? opened : null;
}
