import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { nameSchema, requiredText } from '../text/schemas';
import { noteDraftSchema } from './draft';

export const MAX_PEOPLE = 2_000;

export const pastedNotesSchema = requiredText(LIMITS.pastedNotes);

/** Turns meeting notes into drafts. It saves nothing. */
export const draftFromNotes = {
  name: 'draftFromNotes',
  request: z.object({
    text: pastedNotesSchema,
    locale: z.string().max(100),
    /** The device's own list, which may hold people whom the server hasn't heard of yet. */
    people: z.array(z.object({ id: z.string().max(100), name: nameSchema })).max(MAX_PEOPLE),
  }),
  response: z.object({
    drafts: z.array(noteDraftSchema),
    /** How many more were found than one paste may create. */
    leftOut: z.int(),
  }),
  // A model reads long notes in several parts, one after another.
  timeoutSeconds: 300,
} as const satisfies Endpoint;
