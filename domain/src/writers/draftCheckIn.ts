import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { idSchema, languageSchema } from '../text/schemas';

/** One message about active tasks that the caller handed to one person, or got from one person. */
export const draftCheckIn = {
  name: 'draftCheckIn',
  request: z.object({ taskIds: z.array(idSchema).min(1).max(LIMITS.commandsPerCall) }),
  response: z.object({
    text: z.string(),
    language: languageSchema,
    /** What the draft says, for a sender who reads another language than its recipient. */
    meaning: z.string().nullable(),
  }),
  timeoutSeconds: 180,
} as const satisfies Endpoint;
