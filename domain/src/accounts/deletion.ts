import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { MINUTE } from '../time/durations';

/** How lately someone must have given their password or a code to delete their account. */
export const FRESH_SIGN_IN = 5 * MINUTE;

export const previewDeletion = {
  name: 'previewDeletion',
  request: z.object({}),
  response: z.object({
    tasks: z.int(),
    people: z.int(),
    kids: z.int(),
    groups: z.int(),
    /** Assigned to the user by someone else, who keeps them. */
    tasksOfOthers: z.int(),
  }),
} as const satisfies Endpoint;

export const deleteAccount = {
  name: 'deleteAccount',
  request: z.object({}),
  response: z.object({}),
} as const satisfies Endpoint;
