import * as z from 'zod';
import { dueDateSchema } from '../tasks/due';
import { STATUSES } from '../tasks/task';
import { languageSchema } from '../text/schemas';

const wordingSchema = z.object({
  text: z.string(),
  language: languageSchema,
  translation: z.string().nullable(),
});

/** Someone's words as they wrote them, and in the reader's language where we have that. */
export type Wording = z.infer<typeof wordingSchema>;

const linkNoteSchema = z.object({
  isMine: z.boolean(),
  /** Null for the reader, whose name is the creator's own label, and for a deleted account. */
  author: z.string().nullable(),
  at: z.int(),
  wording: wordingSchema,
});

export type LinkNote = z.infer<typeof linkNoteSchema>;

const linkTaskSchema = z.object({
  title: wordingSchema,
  details: wordingSchema,
  due: dueDateSchema.extend({ zone: z.string() }).nullable(),
  isOverdue: z.boolean(),
  status: z.enum(STATUSES),
  isOpened: z.boolean(),
  request: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('time'), due: dueDateSchema }),
      z.object({ kind: z.literal('reopen') }),
    ])
    .nullable(),
  notes: z.array(linkNoteSchema),
  /** Some words have no translation yet, and asking again with `translate` may bring one. */
  canTranslate: z.boolean(),
});

export type LinkTask = z.infer<typeof linkTaskSchema>;

const listedTaskSchema = linkTaskSchema
  .pick({ title: true, due: true, status: true })
  .extend({ token: z.string() });

export type ListedTask = z.infer<typeof listedTaskSchema>;

export const linkViewSchema = z.object({
  language: languageSchema,
  senderName: z.string(),
  stop: z.object({ canUndo: z.boolean() }).nullable(),
  /** With no task and none listed, the link is no longer active, and can only stop the sender. */
  task: linkTaskSchema.nullable(),
  listed: z.array(listedTaskSchema),
  wasHandedBack: z.boolean(),
});

/** All that a link's holder is shown. */
export type LinkView = z.infer<typeof linkViewSchema>;
