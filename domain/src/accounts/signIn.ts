import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { digitsOf } from '../text/digits';
import { emailSchema, languageSchema, nameSchema } from '../text/schemas';
import { MINUTE } from '../time/durations';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 10 * MINUTE;

export const codeSchema = z
  .string()
  .max(200, { error: 'code', abort: true })
  .overwrite(digitsOf)
  .length(CODE_DIGITS, 'code');

/** The same shape that the security rules accept. */
const timeZoneSchema = z.string().regex(/^[\w+:/-]{1,64}$/);

/** Answers the same whether or not the address has an account. */
export const requestCode = {
  name: 'requestCode',
  request: z.object({ email: emailSchema, language: languageSchema }),
  response: z.object({}),
} as const satisfies Endpoint;

export const verifyCode = {
  name: 'verifyCode',
  request: z.object({ email: emailSchema, code: codeSchema }),
  response: z.discriminatedUnion('account', [
    z.object({ account: z.literal('existing'), token: z.string() }),
    // The ticket carries the proof of the address to `createAccount`.
    z.object({ account: z.literal('none'), ticket: z.string() }),
  ]),
} as const satisfies Endpoint;

export const createAccount = {
  name: 'createAccount',
  request: z.object({
    email: emailSchema,
    ticket: z.string().max(200),
    displayName: nameSchema,
    language: languageSchema,
    timeZone: timeZoneSchema,
  }),
  response: z.object({ token: z.string() }),
} as const satisfies Endpoint;
