import { takeRightWhile } from 'es-toolkit';
import * as z from 'zod';
import { HOUR } from '../time/durations';
import { replySchema } from './ask';

const MOST_KEPT = 30;
/** One answer can cite thousands of tasks. */
const MOST_CITES_KEPT = 20_000;
/** Answers go stale. */
const KEPT_FOR = 4 * HOUR;

const entrySchema = z.object({
  id: z.string(),
  at: z.number(),
  asked: z.string(),
  reply: replySchema,
  /** What became of the reply's draft, which can be acted on only once. */
  fate: z.enum(['confirmed', 'dismissed', 'movedOn']).optional(),
});

/** A question with its reply. */
export type Entry = z.infer<typeof entrySchema>;
export type DraftFate = NonNullable<Entry['fate']>;

/** The conversation with one more entry, and as many of the earlier ones as there is room for. */
export function continued(earlier: Entry[], latest: Entry): Entry[] {
  let cites = latest.reply.cites.length;
  const kept = takeRightWhile(
    earlier,
    ({ reply }) => (cites += reply.cites.length) <= MOST_CITES_KEPT,
  );
  return [...kept, latest].slice(-MOST_KEPT);
}

/** What is still fresh of a stored conversation. One in another release's shape starts anew. */
export function restored(stored: unknown, now: number): Entry[] {
  const entries = z.array(entrySchema).safeParse(stored).data ?? [];
  return entries.filter(({ at }) => now - at < KEPT_FOR);
}
