import { afterAll } from 'vitest';
import { localSettings } from '../../dev/emulators/serverSettings';
import type { Server } from '../../functions/src/platform/server';
import type { Settings } from '../../functions/src/platform/settings';
import { fakePlaces } from '../fakes/fakePlaces';
import { callAuth, emulatedServer } from './admin';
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
  const clock = createClock(now);
  const mail = await startMailServer();
  const settings = localSettings({
    APP_URL: 'https://overto.example',
    SMTP_URL: mail.url,
    ...given,
  });
  const server: Server = {
    ...emulatedServer(settings, projectId),
    now: clock.now,
    places: fakePlaces,
    ...parts,
  };
  const driver = createDriver(server);
  afterAll(() => Promise.all([server.db.terminate(), mail.stop()]));

  return {
    projectId,
    server,
    db: server.db,
    auth: server.auth,
    clock,
    mail,
    callAuth: (method: string, body: object) => callAuth(method, body, projectId),
    ...driver,
    ...createMakers(server, driver),
  };
}
