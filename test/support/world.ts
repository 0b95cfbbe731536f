import { afterAll } from 'vitest';
import { bundledPlaces } from '../../functions/src/assistant/plan/bundledPlaces';
import { smtpMailer } from '../../functions/src/delivery/smtpMailer';
import type { Server } from '../../functions/src/platform/server';
import { readSettings, type Settings } from '../../functions/src/platform/settings';
import { connectAdmin } from './admin';
import { createClock } from './clock';
import { createDriver } from './driver';
import { startMailServer } from './mailServer';
import { createMakers, newId } from './makers';

interface Options extends Partial<Pick<Server, 'model' | 'translator' | 'places'>> {
  settings?: Partial<Settings>;
  now?: number | string;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/**
 * A server with a project, a clock and a mail server of its own. Await it at the top of a test
 * file. A test may swap any part of `server` between calls.
 */
export async function createWorld({ settings: given, now, ...parts }: Options = {}) {
  const projectId = `demo-${newId()}`;
  const { db, auth, close } = connectAdmin(projectId);
  const clock = createClock(now);
  const mail = await startMailServer();
  afterAll(() => Promise.all([close(), mail.stop()]));

  const settings = readSettings({
    APP_URL: 'https://overto.example',
    SMTP_URL: mail.url,
    MAIL_FROM: 'tasks@overto.example',
    HASH_KEY: newId() + newId(),
    ...given,
  });
  const server: Server = {
    db,
    auth,
    now: clock.now,
    settings,
    mailer: smtpMailer(settings),
    model: null,
    translator: null,
    places: bundledPlaces,
    ...parts,
  };
  const driver = createDriver(server);

  /** Calls Auth as a device would, such as `signInWithPassword`, and gives its JSON reply. */
  async function callAuth(method: string, body: object) {
    const service = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
    const response = await fetch(`${service}/v1/accounts:${method}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: 'Bearer owner' },
      body: JSON.stringify({ ...body, targetProjectId: projectId }),
    });
    return response.json();
  }

  return {
    projectId,
    server,
    db,
    auth,
    clock,
    mail,
    callAuth,
    ...driver,
    ...createMakers(server, driver),
  };
}
