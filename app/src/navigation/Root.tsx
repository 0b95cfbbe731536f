import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { Recovery } from '../components/Recovery/Recovery';
import { Toasts } from '../components/Toasts/Toasts';
import { useChosenTheme } from '../hooks/root/useChosenTheme';
import { useConnect } from '../hooks/root/useConnect';
import { useOpenSession } from '../hooks/root/useOpenSession';
import { useStartUp } from '../hooks/root/useStartUp';
import { useWatchSurroundings } from '../hooks/root/useWatchSurroundings';
import { SessionContext } from '../hooks/useSession';
import { useAppState } from '../store/store';
import { ThemeContext } from '../theme/theme';
import { Navigator } from './Navigator';

// Whoever signs in next starts at home, not where the last person left.
const AFTER_SIGN_OUT = { routes: [{ name: 'SignIn', path: '/sign-in' }] };

/** The gate: it shows the screens of whoever is signed in, and runs what lasts as long as the app. */
export function Root(): ReactElement {
  useWatchSurroundings();
  useStartUp();
  const theme = useChosenTheme();
  const session = useOpenSession();
  const isSignedOut = useAppState(state => state.session.isKnown && !state.session.account);
  useConnect(session, isSignedOut || session !== null);
  const [hadSession, setHadSession] = useState(false);
  if (session && !hadSession) setHadSession(true);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: theme.colors.page }}
      >
        <Recovery>
          {isSignedOut && (
            <Navigator audience="guest" initialState={hadSession ? AFTER_SIGN_OUT : undefined} />
          )}
          {session && (
            <SessionContext key={session.account.id} value={session}>
              <Navigator audience={session.account.kind} />
            </SessionContext>
          )}
        </Recovery>
      </KeyboardAvoidingView>
      <Toasts />
    </ThemeContext>
  );
}
