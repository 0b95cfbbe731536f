import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../dev/project';

export interface Admin {
  db: Firestore;
  auth: Auth;
  close(): Promise<void>;
}

export function connectAdmin(projectId = PROJECT_ID): Admin {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.GCE_METADATA_HOST) {
    throw new Error("Set the emulators' environment before using firebase-admin.");
  }
  const app = initializeApp({ projectId }, randomUUID());
  return { db: getFirestore(app), auth: getAuth(app), close: () => deleteApp(app) };
}
