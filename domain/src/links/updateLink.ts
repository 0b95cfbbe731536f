import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { dueDateSchema } from '../tasks/due';
import { idSchema, languageSchema, optionalText, requiredText } from '../text/schemas';
import { linkViewSchema } from './linkView';

const reasonSchema = optionalText(LIMITS.linkNote);

const linkChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['open', 'start', 'done', 'askReopen']) }),
  z.object({ type: z.literal('note'), text: requiredText(LIMITS.linkNote) }),
  z.object({ type: z.literal('handBack'), text: reasonSchema }),
  z.object({ type: z.literal('askTime'), due: dueDateSchema, text: reasonSchema }),
]);

export type LinkChange = z.infer<typeof linkChangeSchema>;

export const updateLink = {
  name: 'updateLink',
  request: z.object({
    token: z.string(),
    /** The language that the page is in, and so the language of any note. */
    language: languageSchema,
    /** One tap: an answer, a note or both. A retry repeats the ids, and changes nothing twice. */
    changes: z
      .array(z.object({ id: idSchema, change: linkChangeSchema }))
      .max(2)
      .default([]),
    /** Stops the sender, or allows them again. */
    stopped: z.boolean().optional(),
  }),
  response: z.object({
    /** False when the task had moved on, which the view then shows. */
    isSaved: z.boolean(),
    view: linkViewSchema,
  }),
} as const satisfies Endpoint;
