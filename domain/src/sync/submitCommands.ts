import { clamp } from 'es-toolkit';
import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { CONTACT_ID_PREFIX, personDetailsSchema } from '../people/person';
import { envelopeSchema, taskCommandSchema } from '../tasks/commands';
import { refusalSchema } from '../tasks/decision';
import { idSchema } from '../text/schemas';
import { DAY } from '../time/durations';

const savePersonSchema = envelopeSchema.extend({
  type: z.literal('savePerson'),
  personId: idSchema.startsWith(CONTACT_ID_PREFIX),
  details: personDetailsSchema,
});

export type SavePerson = z.infer<typeof savePersonSchema>;

export const commandSchema = z.discriminatedUnion('type', [taskCommandSchema, savePersonSchema]);

export type Command = z.infer<typeof commandSchema>;

const commandResultSchema = z.discriminatedUnion('status', [
  // `rev` is the revision of the task or person at which the change shows.
  z.object({ id: idSchema, status: z.enum(['applied', 'duplicate']), rev: z.int() }),
  z.object({ id: idSchema, status: z.literal('refused'), reason: refusalSchema }),
]);

export type CommandResult = z.infer<typeof commandResultSchema>;

export const submitCommands = {
  name: 'submitCommands',
  request: z.object({
    /** The account that queued them. A sign-in that changed since then fails the call. */
    senderId: idSchema,
    /** The device's clock as it sends, by which the server corrects each command's time. */
    sentAt: z.int(),
    // Each is parsed on its own, so that one bad command doesn't fail its neighbours.
    commands: z.array(z.looseObject({ id: idSchema })).max(LIMITS.commandsPerCall),
  }),
  response: z.object({ results: z.array(commandResultSchema) }),
} as const satisfies Endpoint;

const LONGEST_WAIT = 365 * DAY;

/** When a tap really happened: as long before now as the device says, and never in the future. */
export function correctedTime(tappedAt: number, sentAt: number, now: number): number {
  return now - clamp(sentAt - tappedAt, 0, LONGEST_WAIT);
}
