import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import type { Settings } from '../settings';

export function createAuth(settings: Settings, persistence?: Persistence, name?: string): Auth {
  const {
    OVERTO_FIREBASE_PROJECT_ID: projectId,
    OVERTO_FIREBASE_API_KEY: apiKey,
    OVERTO_AUTH_EMULATOR: emulator,
  } = settings;
  // `getAuth` would add the popup resolver, which loads a script from Google.
  const auth = initializeAuth(initializeApp({ projectId, apiKey }, name), { persistence });
  if (emulator)
    connectAuthEmulator(auth, `http://${emulator.host}:${emulator.port}`, {
      disableWarnings: true,
    });
  return auth;
}
