import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { HOST, urlAt } from '../addresses';
import { listen } from '../network';

export type Environment = Record<string, string>;

/** Settings that keep Google's libraries and the Firebase CLI from calling any outside host. */
export interface Isolation {
  forLibraries: Environment;
  forCli: Environment;
}

// No usage reports, and a message of the day that counts as fresh until 2100.
const CLI_PREFERENCES = { usage: false, motd: { fetched: Date.UTC(2100, 0) } };

/** Takes the calls that can't be turned off, only pointed elsewhere. */
function startDeadEnd(): Promise<number> {
  return listen(
    createServer((_, response) => response.writeHead(404, { connection: 'close' }).end()).unref(),
  );
}

export async function isolate(scratch: string): Promise<Isolation> {
  const deadEnd = await startDeadEnd();
  await mkdir(join(scratch, 'configstore'));
  await writeFile(
    join(scratch, 'configstore', 'firebase-tools.json'),
    JSON.stringify(CLI_PREFERENCES),
  );
  // The first alone doesn't stop the probe for a metadata server inside a function's worker.
  const forLibraries = {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${deadEnd}`,
  };
  return {
    forLibraries,
    forCli: {
      ...forLibraries,
      FIREBASE_API_URL: urlAt(deadEnd),
      XDG_CONFIG_HOME: scratch,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  };
}
