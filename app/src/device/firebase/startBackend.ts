import { once } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Backend } from '../ports';
import type { Settings } from '../settings';

export function createBackend(
  settings: Settings,
  persistence?: Persistence,
  name?: string,
): Backend {
  const app = initializeApp(
    {
      projectId: settings.OVERTO_FIREBASE_PROJECT_ID,
      apiKey: settings.OVERTO_FIREBASE_API_KEY,
    },
    name,
  );
  const backend = {
    // `getAuth` would add the popup resolver, which loads a script from Google.
    auth: initializeAuth(app, { persistence }),
    // The app keeps its own offline copy.
    db: initializeFirestore(app, { localCache: memoryLocalCache() }),
    functions: getFunctions(app),
  };
  connectEmulators(backend, settings);
  return backend;
}

export const startBackend = once(createBackend);

function connectEmulators(backend: Backend, settings: Settings): void {
  const {
    OVERTO_AUTH_EMULATOR: auth,
    OVERTO_FIRESTORE_EMULATOR: db,
    OVERTO_FUNCTIONS_EMULATOR: functions,
  } = settings;
  if (auth)
    connectAuthEmulator(backend.auth, `http://${auth.host}:${auth.port}`, {
      disableWarnings: true,
    });
  if (db) connectFirestoreEmulator(backend.db, db.host, db.port);
  if (functions) connectFunctionsEmulator(backend.functions, functions.host, functions.port);
}
