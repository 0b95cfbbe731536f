import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { omit, pick } from 'es-toolkit';
import { readSettings, type Settings } from '../../functions/src/platform/settings';
import { SECRETS } from '../../functions/src/secrets';

/** The functions' settings on this machine. `APP_URL` and `SMTP_URL` must be given. */
export function localSettings(given: Record<string, string | undefined>): Settings {
  return readSettings({
    MAIL_FROM: 'tasks@overto.example',
    HASH_KEY: 'a key for the emulators, which guards nothing',
    ...given,
    // The emulator asks Secret Manager for any secret that has no value here.
    ASSISTANT_KEY: given.ASSISTANT_KEY || 'none',
  });
}

function dotenv(settings: Partial<Settings>): string {
  return Object.entries(settings)
    .map(([name, value = '']) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** Puts settings beside a bundle, where the functions emulator looks for them. */
export async function writeSettings(folder: string, settings: Settings): Promise<void> {
  await writeFile(join(folder, '.env.local'), dotenv(omit(settings, SECRETS)));
  await writeFile(join(folder, '.secret.local'), dotenv(pick(settings, SECRETS)));
}
