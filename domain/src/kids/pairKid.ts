import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { digitsOf } from '../text/digits';
import { idSchema, languageSchema } from '../text/schemas';
import { MINUTE } from '../time/durations';

export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME = 15 * MINUTE;
export const PAIRING_LOCKOUT = 10 * MINUTE;

export const pairKid = {
  name: 'pairKid',
  request: z.object({
    code: z.string().max(200, { abort: true }).overwrite(digitsOf).length(PAIRING_CODE_LENGTH),
    /** What the device calls itself. Wrong tries are counted by it, and nothing else trusts it. */
    installId: idSchema,
    timeZone: z.string().min(1).max(64),
    language: languageSchema,
  }),
  /** A custom token, for `signInWithCustomToken`. */
  response: z.object({ token: z.string() }),
} as const satisfies Endpoint;
