import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema, nameSchema } from '../text/schemas';

export const kidDetailsSchema = z.object({ name: nameSchema });

const onKid = z.object({ kidId: idSchema });

const kidChangeSchema = z.discriminatedUnion('type', [
  // A kid's id signs a device in, so the server makes it. The same `requestId` gives the same kid.
  kidDetailsSchema.extend({ type: z.literal('add'), requestId: idSchema }),
  onKid.extend({ type: z.literal('rename'), ...kidDetailsSchema.shape }),
  onKid.extend({ type: z.literal('newCode') }),
  onKid.extend({ type: z.literal('unpair') }),
  onKid.extend({ type: z.literal('remove') }),
]);

export type KidChange = z.infer<typeof kidChangeSchema>;

const pairingSchema = z.object({ code: z.string(), expiresAt: z.int() });

export type Pairing = z.infer<typeof pairingSchema>;

export const changeKid = {
  name: 'changeKid',
  request: kidChangeSchema,
  /** `add` and `newCode` answer with a code, which can't be read again. */
  response: z.object({ kidId: idSchema, pairing: pairingSchema.nullable() }),
} as const satisfies Endpoint;
