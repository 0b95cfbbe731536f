import { wordSet } from '../phrases';
import type { Token } from '../tokens';
import { endsThought } from './doubt';

/**
 * What a date does in its sentence: sets a `deadline` ("by Friday"), says `when` ("on Friday"),
 * gives the `occasion` ("a table for Friday") or is a `mention` of something else ("Friday's notes").
 */
export type DateRole = 'deadline' | 'when' | 'occasion' | 'mention';

const DEADLINE_LEADS = wordSet('by before until due within');

const MENTIONS_AFTER = wordSet(`
  the a an my our your his her their its every of from about to since after between through and or
  not re regarding dated than black cyber good easter palm ash taco casual usa santo 's #
`);

const MENTIONS_BEFORE = wordSet("'s or santo");

/** Things that are named after their day. */
const NAMED_FOR_DAY = wordSet(`
  meeting meetings standup stand-up sync session class classes school service shift shifts lunch
  dinner brunch roast game match practice newsletter report notes minutes agenda demo deadline
  release launch event party flight train delivery paper times edition club market show invoice
  outage incident workshop webinar appointment football slot
`);

export function roleOf(
  terms: readonly Token[],
  { first, next }: { first: number; next: number },
  lead: string,
): DateRole {
  const after = terms[next]?.word ?? '';
  if (after === 'or') return 'mention';
  if (DEADLINE_LEADS.has(lead)) return 'deadline';
  if (MENTIONS_BEFORE.has(after)) return 'mention';
  if (MENTIONS_AFTER.has(lead || (terms[first - 1]?.word ?? ''))) return 'mention';

  const opensText = first === (lead ? 1 : 0);
  const hasArticle = terms[first]?.text.toLowerCase() === 'the';
  const describesNoun = hasArticle ? !endsThought(terms, next) : NAMED_FOR_DAY.has(after);
  if (describesNoun && !(opensText && lead)) return 'mention';
  return lead === 'for' ? 'occasion' : 'when';
}
