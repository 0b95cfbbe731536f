import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { toast } from '../../services/toast';
import { accountChanged } from '../../store/session';
import type { AppState } from '../../store/store';
import { useFirebase } from '../useFirebase';
import { usePorts } from '../usePorts';
import type { Session } from '../useSession';
import { useIsOnline } from '../useSurroundings';

// Starting the SDK holds the main thread for longer than drawing a list from the copy does.
const TIME_TO_DRAW = 200;

/** Brings in Firebase once the first screen has drawn, and joins the session to it. */
export function useConnect(session: Session | null, isReady: boolean): void {
  const { t } = useTranslation();
  const ports = usePorts();
  const store = useStore<AppState>();
  const isOnline = useIsOnline();
  const [hasDrawn, setDrawn] = useState(false);
  const firebase = useFirebase(hasDrawn || (isReady && !session?.sync.view.isComplete));

  useEffect(() => {
    const timer = isReady ? setTimeout(setDrawn, TIME_TO_DRAW, true) : undefined;
    return () => clearTimeout(timer);
  }, [isReady]);

  useEffect(() => {
    return firebase?.watchSignIn(
      firebase.backend.auth,
      () => store.getState().session.account,
      account => {
        if (session && !session.sync.isClosed) toast(t('failures.signedOut'));
        // A sign-in that merely ran out keeps its outbox and drafts for when the person returns.
        void session?.sync.close().then(() => session.sync.replica.disk.clear());
        store.dispatch(accountChanged(account));
      },
    );
  }, [firebase, store, session, t]);

  useEffect(() => session?.sync.setOnline(isOnline), [session, isOnline]);

  useEffect(() => {
    if (!firebase || !session) return;
    const { sync, account } = session;
    void sync.connect(firebase.firebaseRemote(firebase.backend, account, ports.now));
    const stops = [
      ports.lifecycle.onForeground(() => sync.wake()),
      ports.lifecycle.onLeave(() => sync.pause()),
    ];
    return () => stops.forEach(stop => stop());
  }, [firebase, session, ports]);
}
