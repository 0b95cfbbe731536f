import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { languageSchema } from '../text/schemas';
import { linkViewSchema } from './linkView';

/** Changes nothing on the task, because mail scanners and link previews call it too. */
export const getLink = {
  name: 'getLink',
  request: z.object({
    token: z.string(),
    /** The reader's own choice. Without one, the language that the creator gave the contact. */
    language: languageSchema.nullable().default(null),
    /** Wait for the translator. A first view doesn't, so a slow one never holds up the page. */
    translate: z.boolean().default(false),
  }),
  response: linkViewSchema,
} as const satisfies Endpoint;
