import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../text/schemas';

const stoppedSenderSchema = z.object({ id: idSchema, name: z.string(), at: z.int() });

export type StoppedSender = z.infer<typeof stoppedSenderSchema>;

/** Every action answers with the senders whom the caller has stopped, latest first. */
export const manageStops = {
  name: 'manageStops',
  request: z.discriminatedUnion('action', [
    z.object({ action: z.literal('list') }),
    z.object({ action: z.literal('stop'), taskId: idSchema }),
    z.object({ action: z.literal('allow'), senderId: idSchema }),
  ]),
  response: z.object({ senders: z.array(stoppedSenderSchema) }),
} as const satisfies Endpoint;
