import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../text/schemas';

/** A task's title, details, notes and chat in the caller's language. */
export const translateTask = {
  name: 'translateTask',
  request: z.object({ taskId: idSchema }),
  // The entries of a Map: as an object's key, a title such as "constructor" would misbehave.
  response: z.object({ translations: z.array(z.tuple([z.string(), z.string()])) }),
  timeoutSeconds: 180,
} as const satisfies Endpoint;
