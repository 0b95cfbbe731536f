import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  idSchema,
  languageSchema,
  nameSchema,
  optionalText,
  requiredLine,
  requiredText,
} from '../text/schemas';
import { dueDateSchema } from './due';

/**
 * Whom a task is for. An `account` is oneself, or someone already met through a task or a group.
 * The name lets the device show the change at once; the server looks up its own.
 */
export const assigneeRefSchema = z.object({
  kind: z.enum(['contact', 'account', 'kid']),
  id: idSchema,
  name: nameSchema,
});

export type AssigneeRef = z.infer<typeof assigneeRefSchema>;

export const taskFieldsSchema = z.object({
  title: requiredLine(LIMITS.title),
  details: optionalText(LIMITS.details),
  due: dueDateSchema.nullable(),
  sourceLang: languageSchema,
  groupId: idSchema.nullable(),
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const noteSchema = requiredText(LIMITS.note);
export const reasonSchema = optionalText(LIMITS.note);

/** `at` is the moment of the tap, by the device's clock. */
export const envelopeSchema = z.object({ id: idSchema, at: z.int() });

const onTask = envelopeSchema.extend({ taskId: idSchema });

export const taskCommandSchema = z.discriminatedUnion('type', [
  onTask.extend({
    type: z.literal('create'),
    fields: taskFieldsSchema,
    assignee: assigneeRefSchema,
  }),
  onTask.extend({ type: z.literal('edit'), fields: taskFieldsSchema.partial() }),
  onTask.extend({ type: z.literal('reassign'), assignee: assigneeRefSchema }),
  onTask.extend({ type: z.literal('answer'), requestId: idSchema, accept: z.boolean() }),
  onTask.extend({ type: z.literal('reopen') }),
  onTask.extend({ type: z.literal('cancel') }),
  onTask.extend({ type: z.literal('delete') }),
  onTask.extend({ type: z.literal('resend') }),
  onTask.extend({ type: z.literal('markShared') }),
  onTask.extend({ type: z.literal('open') }),
  onTask.extend({ type: z.literal('start') }),
  onTask.extend({ type: z.literal('done') }),
  onTask.extend({ type: z.literal('handBack'), text: reasonSchema }),
  onTask.extend({ type: z.literal('askTime'), due: dueDateSchema, text: reasonSchema }),
  onTask.extend({ type: z.literal('askReopen') }),
  onTask.extend({ type: z.literal('note'), text: noteSchema }),
  // A drafted check-in is in its reader's language, not its sender's.
  onTask.extend({
    type: z.literal('checkIn'),
    text: noteSchema,
    language: languageSchema.optional(),
  }),
  onTask.extend({ type: z.literal('chat'), text: noteSchema }),
]);

export type TaskCommand = z.infer<typeof taskCommandSchema>;

export type CommandOf<T extends TaskCommand['type']> = TaskCommand & { type: T };
