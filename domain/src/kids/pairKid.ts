import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema, languageSchema } from '../text/schemas';
import { MINUTE } from '../time/durations';

export const PAIRING_CODE_LENGTH = 6;
export const PAIRING_CODE_LIFETIME = 15 * MINUTE;
export const PAIRING_LOCKOUT = 10 * MINUTE;

/** The digits of a code, however it was spaced, typed or pasted. */
export function digitsOf(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const pairKid = {
  name: 'pairKid',
  request: z.object({
    code: z.string().max(200).overwrite(digitsOf).length(PAIRING_CODE_LENGTH),
    /** What the device calls itself. Wrong tries are counted by it, and nothing else trusts it. */
    installId: idSchema,
    timeZone: z.string().min(1).max(64),
    language: languageSchema,
  }),
  /** A custom token, for `signInWithCustomToken`. */
  response: z.object({ token: z.string() }),
} as const satisfies Endpoint;
