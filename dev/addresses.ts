import type { WrittenSettings } from '../app/src/device/settings';
import firebase from '../firebase.dev.json' with { type: 'json' };

// Metro bundles this file for the phones, so it imports nothing from Node.

/** Firebase keeps a project whose id starts with `demo-` away from its live services. */
export const PROJECT_ID = 'demo-overto';

export const HOST = '127.0.0.1';

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions' | 'hosting', number>;

export type DevPorts = EmulatorPorts & Record<'web' | 'inbox' | 'smtp', number>;

/** Where `npm run dev` listens. Tests and benchmarks take free ports, and run beside it. */
export const DEV_PORTS: DevPorts = {
  web: 5173,
  inbox: 1080,
  smtp: 1025,
  auth: firebase.emulators.auth.port,
  firestore: firebase.emulators.firestore.port,
  functions: firebase.emulators.functions.port,
  hosting: firebase.emulators.hosting.port,
};

export function urlAt(port: number): string {
  return `http://${HOST}:${port}`;
}

/** Points the app at emulators. */
export function appSettingsFor(ports: EmulatorPorts): WrittenSettings {
  return {
    OVERTO_APP_URL: urlAt(ports.hosting),
    OVERTO_FIREBASE_PROJECT_ID: PROJECT_ID,
    OVERTO_FIREBASE_API_KEY: 'unused-by-the-emulators',
    OVERTO_AUTH_EMULATOR: `${HOST}:${ports.auth}`,
    OVERTO_FIRESTORE_EMULATOR: `${HOST}:${ports.firestore}`,
    OVERTO_FUNCTIONS_EMULATOR: `${HOST}:${ports.functions}`,
  };
}
