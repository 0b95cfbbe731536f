import * as z from 'zod';
import type { Endpoint } from './endpoint';

/** What the operator has set up, so that the app promises only what will happen. */
export const describeServer = {
  name: 'describeServer',
  request: z.object({}),
  response: z.object({ sendsTexts: z.boolean(), translates: z.boolean() }),
} as const satisfies Endpoint;
