import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { idSchema } from '../text/schemas';

/**
 * Words the latest news of each task for one contact, with fresh links, for the creator to send
 * from their own Messages app. Call it once the server has the change that the text is about.
 */
export const prepareText = {
  name: 'prepareText',
  request: z.object({
    personId: idSchema,
    taskIds: z.array(idSchema).min(1).max(LIMITS.commandsPerCall),
  }),
  response: z.object({
    /** Null for a group member whom someone else added: the number is theirs. */
    to: z.string().nullable(),
    text: z.string(),
  }),
} as const satisfies Endpoint;
