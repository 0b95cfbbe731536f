import { invariant } from 'es-toolkit';
import { createContext, use, useCallback } from 'react';
import type { DraftRepository } from '../repositories/draftRepository';
import type { Intent } from '../repositories/outbox';
import type { Sync } from '../services/sync/sync';
import type { Account } from '../store/session';

export interface Session {
  account: Account;
  sync: Sync;
  drafts: DraftRepository;
  /** Clears all of this account's data from the device, unsent changes too. */
  signOut(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'Only signed-in screens have a session');
  return session;
}

/** The one way to change data: shown at once, kept on disk, sent when there is a connection. */
export function useSubmit(): (...intents: Intent[]) => void {
  const { sync } = useSession();
  return useCallback((...intents) => sync.submit(...intents), [sync]);
}
