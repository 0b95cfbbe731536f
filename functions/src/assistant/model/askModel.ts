import { Failure } from '@overto/domain/api/failure';
import * as z from 'zod';
import type { AssistantModel, Prompt } from './assistantModel';

/** Asks for JSON of a given shape. Any other reply is `unreadable`. */
export async function askModel<Schema extends z.ZodType>(
  model: AssistantModel,
  { instructions, input }: Omit<Prompt, 'schema'>,
  replySchema: Schema,
): Promise<z.output<Schema>> {
  const { $schema, ...schema } = z.toJSONSchema(replySchema, { io: 'input' });
  const reply = await model.complete({
    // Servers hold the reply to the schema, but don't show the schema to the model.
    instructions: `${instructions}\n\nReply with JSON alone, in this schema:\n${JSON.stringify(schema)}`,
    input,
    schema,
  });
  try {
    return replySchema.parse(JSON.parse(reply));
  } catch {
    // The error would quote the reply, and so the user's words.
    throw new Failure('unreadable');
  }
}
