import * as z from 'zod';
import type { Endpoint } from '../api/endpoint';
import { LIMITS } from '../limits';
import { dueDateSchema } from '../tasks/due';
import { idSchema, nameSchema, requiredLine } from '../text/schemas';
import { querySchema } from './query';

export const MOST_NAMES = 2_000;
export const MOST_ALIASES = 8;

const namedSchema = z.object({ id: idSchema, name: nameSchema });
const idsSchema = z.array(idSchema).max(MOST_NAMES);

export const questionSchema = requiredLine(LIMITS.question);

/** `meant` settles the names that several people share. */
const inWordsSchema = z.object({ question: questionSchema, meant: idsSchema });

/** Words, or the query behind something that was tapped. */
const turnSchema = z.union([inWordsSchema, z.object({ query: querySchema })]);

export type InWords = z.infer<typeof inWordsSchema>;
export type Turn = z.infer<typeof turnSchema>;

/** What a follow-up may lean on. The device hands it back, so the server keeps no conversation. */
const threadSchema = z.object({
  query: querySchema.nullable(),
  /** Whom "he" or "she" would mean. */
  personId: idSchema.nullable(),
  /** A question that waits to hear which of several people it meant. */
  waiting: inWordsSchema.extend({ among: idsSchema }).nullable(),
});

export type Thread = z.infer<typeof threadSchema>;

export const NEW_THREAD: Thread = { query: null, personId: null, waiting: null };

/** Something to do once it is confirmed. All but a hand-off apply to the cited tasks. */
const draftSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('handOff'),
    title: z.string(),
    personId: idSchema.nullable(),
    due: dueDateSchema.nullable(),
  }),
  z.object({ type: z.literal('checkIn') }),
  z.object({ type: z.enum(['start', 'done', 'reopen', 'cancel', 'handBack']) }),
  z.object({ type: z.literal('move'), due: dueDateSchema }),
  z.object({ type: z.literal('reassign'), personId: idSchema }),
]);

export type Draft = z.infer<typeof draftSchema>;

const offerSchema = z.object({ label: z.string(), turn: turnSchema });

export type Offer = z.infer<typeof offerSchema>;

export const replySchema = z.object({
  outcome: z.enum(['answer', 'clarify', 'draft', 'unsupported']),
  text: z.string(),
  /** The language of the question, and so of the reply. */
  language: z.enum(['en', 'es']),
  /** Every task that the reply draws on, most pressing first. */
  cites: z.array(z.string()),
  /** How the question was read. A chip's turn asks again without it. */
  chips: z.array(offerSchema),
  choices: z.array(offerSchema),
  draft: draftSchema.nullable(),
  thread: threadSchema,
});

export type Reply = z.infer<typeof replySchema>;

export const ask = {
  name: 'ask',
  request: z.object({
    turn: turnSchema,
    thread: threadSchema,
    locale: z.string().regex(/^[a-z]{2,3}(?:-\w{0,8})?$/),
    // The device knows these already. They only give names to ids, and grant nothing.
    people: z
      .array(namedSchema.extend({ ids: z.array(idSchema).min(1).max(MOST_ALIASES).optional() }))
      .max(MOST_NAMES),
    groups: z.array(namedSchema).max(MOST_NAMES),
  }),
  response: replySchema,
} as const satisfies Endpoint;
