import type { Auth } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryLocalCache,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Backend } from '../ports';
import type { Settings } from '../settings';

export function createBackend(settings: Settings, auth: Auth): Backend {
  // The app keeps its own offline copy.
  const db = initializeFirestore(auth.app, { localCache: memoryLocalCache() });
  const functions = getFunctions(auth.app);
  const { OVERTO_FIRESTORE_EMULATOR: dbAt, OVERTO_FUNCTIONS_EMULATOR: functionsAt } = settings;
  if (dbAt) connectFirestoreEmulator(db, dbAt.host, dbAt.port);
  if (functionsAt) connectFunctionsEmulator(functions, functionsAt.host, functionsAt.port);
  return { auth, db, functions };
}
