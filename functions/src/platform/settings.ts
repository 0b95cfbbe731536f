import * as z from 'zod';

const optional = <T extends z.ZodType>(schema: T): z.ZodType<z.output<T> | undefined> =>
  z.preprocess(value => value || undefined, schema.optional());

const settingsSchema = z.object({
  /** Where Hosting serves the app and the link page, with no trailing slash. */
  APP_URL: z.url().transform(url => new URL(url).origin),
  SMTP_URL: z.url(),
  MAIL_FROM: z.email(),
  /** Keys the hashes of six-digit codes and of addresses in counters. */
  HASH_KEY: z.string().min(32),
  /** A mail-to-SMS address with `{number}` in it. */
  SMS_GATEWAY: optional(z.string().includes('{number}')),
  ASSISTANT_URL: optional(z.url()),
  ASSISTANT_MODEL: optional(z.string()),
  ASSISTANT_KEY: optional(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const { data, error } = settingsSchema.safeParse(environment);
  if (error) throw new Error(`Overto's settings are incomplete:\n${z.prettifyError(error)}`);
  return data;
}
