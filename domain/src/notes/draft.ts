import * as z from 'zod';
import { LIMITS } from '../limits';
import { dueDateSchema } from '../tasks/due';
import { clip } from '../text/length';
import type { DateContext } from '../words/dates/context';
import type { Named } from '../words/findPeople';
import type { Cast } from '../words/who';

const SOURCE_LENGTH = 300;

export interface NotesContext extends DateContext, Cast<Named> {}

const ownerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('me') }),
  z.object({ kind: z.literal('person'), id: z.string() }),
  /** A name that several people share or, with no candidates, that nobody known has. */
  z.object({ kind: z.literal('unsure'), name: z.string(), candidateIds: z.array(z.string()) }),
]);

export type Owner = z.infer<typeof ownerSchema>;

export const noteDraftSchema = z.object({
  title: z.string(),
  owner: ownerSchema.nullable(),
  due: dueDateSchema.nullable(),
  /** The words of the notes that it came from. */
  source: z.string(),
});

export type NoteDraft = z.infer<typeof noteDraftSchema>;

export function withinLimits({ title, owner, due, source }: NoteDraft): NoteDraft {
  return { title: clip(title, LIMITS.title), owner, due, source: clip(source, SOURCE_LENGTH) };
}
