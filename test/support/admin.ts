import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../../dev/addresses';
import { createServer } from '../../functions/src/createServer';
import type { Server } from '../../functions/src/platform/server';
import type { Settings } from '../../functions/src/platform/settings';

/** The real server inside this process, on the emulators that the environment names. */
export function emulatedServer(settings: Settings, projectId = PROJECT_ID): Server {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.GCE_METADATA_HOST) {
    throw new Error("Set the emulators' environment before using firebase-admin.");
  }
  return createServer(initializeApp({ projectId }, randomUUID()), settings);
}

interface AuthReply {
  localId?: string;
  idToken?: string;
  refreshToken?: string;
  error?: { message: string };
}

/** Calls Auth as a device would, such as `signInWithPassword`. */
export async function callAuth(
  method: string,
  body: object,
  projectId = PROJECT_ID,
): Promise<AuthReply> {
  const service = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const response = await fetch(`${service}/v1/accounts:${method}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: 'Bearer owner' },
    body: JSON.stringify({ ...body, targetProjectId: projectId }),
  });
  return response.json();
}
