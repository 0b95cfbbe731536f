import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { createServer } from './createServer';
import type { GetServer } from './platform/server';
import { readSettings } from './platform/settings';
import { SECRETS } from './secrets';

/** Sets up a process that Cloud Functions started. Call it before defining any function. */
export function startInstance(): GetServer {
  // The default memory is tight for an export or a question over thousands of tasks.
  setGlobalOptions({ secrets: SECRETS, memory: '512MiB' });
  const getServer = once(() => createServer(initializeApp(), readSettings(process.env)));
  // An instance with a bad setting fails as it starts, which stops the deploy. The CLI loads the
  // code too, with no target and no secrets, only to list the functions.
  if (process.env.FUNCTION_TARGET) getServer();
  return getServer;
}
