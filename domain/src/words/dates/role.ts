import { matchAt, phrase, wordSet } from '../phrases';
import type { Token } from '../tokens';
import { endsThought } from './doubt';
import { MONTH, WEEKDAY } from './patterns';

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

const MENTIONS_BEFORE = wordSet("'s santo");

const LIST_GOES_ON = phrase(
  `or (?:on |the |next )?(?:${WEEKDAY}|${MONTH}|tomorrow|[0-9]\\w*)|(?:and|,|&|/) (?:the )?${WEEKDAY}`,
);
const LIST_CAME_BEFORE = phrase(`${WEEKDAY} [,&/]`);

/** With "the", these describe a noun, where "the 9th of March" need not. */
const TAKES_NO_ARTICLE = phrase(`${WEEKDAY}(?! after)|${MONTH}|end|[0-9/]+`);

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
  const article = terms[first]?.text.toLowerCase();
  const isOneOfMany = article === 'los' && terms[first + 1]?.word.endsWith('day');
  if (
    isOneOfMany ||
    matchAt(terms, next, LIST_GOES_ON) ||
    matchAt(terms, first - 2, LIST_CAME_BEFORE)
  )
    return 'mention';
  if (DEADLINE_LEADS.has(lead)) return 'deadline';
  if (MENTIONS_BEFORE.has(after)) return 'mention';
  if (MENTIONS_AFTER.has(lead || (terms[first - 1]?.word ?? ''))) return 'mention';

  const opensText = first === (lead ? 1 : 0);
  const hasArticle = article === 'the' && matchAt(terms, first + 1, TAKES_NO_ARTICLE);
  const describesNoun = hasArticle ? !endsThought(terms, next) : NAMED_FOR_DAY.has(after);
  if (describesNoun && !(opensText && lead)) return 'mention';
  return lead === 'for' ? 'occasion' : 'when';
}
