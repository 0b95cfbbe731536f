import * as z from 'zod';

const required = z.string('is missing').trim().min(1, { error: 'is missing', abort: true });

const address = required.regex(/^https?:\/\/[^\s/]+\S*$/, 'must start with https://');

const emulator = required
  .regex(/^[\w.-]+:\d+$/, 'must be a host and a port, such as 127.0.0.1:8080')
  .transform(text => {
    const [host = '', port] = text.split(':');
    return { host, port: Number(port) };
  });

const settingsSchema = z.object({
  /** Where Hosting serves the app, with no trailing slash. */
  OVERTO_APP_URL: address.transform(url => url.replace(/\/+$/, '')),
  OVERTO_FIREBASE_PROJECT_ID: required,
  OVERTO_FIREBASE_API_KEY: required,
  /** Where Pro is sold. `{account}` in it becomes the buyer's id. */
  OVERTO_UPGRADE_URL: address.optional(),
  /** Settings ship inside the app, so a secret token must never pass. */
  OVERTO_MAPBOX_TOKEN: required.startsWith('pk.', 'must be a public token (pk.…)').optional(),
  OVERTO_AUTH_EMULATOR: emulator.optional(),
  OVERTO_FIRESTORE_EMULATOR: emulator.optional(),
  OVERTO_FUNCTIONS_EMULATOR: emulator.optional(),
});

/** The settings as they are written in an `.env` file. */
export type WrittenSettings = z.input<typeof settingsSchema>;

export type Settings = z.output<typeof settingsSchema>;

/** A blank value counts as a missing one. */
export function readSettings(environment: Record<string, unknown>): Settings {
  const filled = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(filled));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Overto's settings are incomplete:\n${problems.join('\n')}`);
}
