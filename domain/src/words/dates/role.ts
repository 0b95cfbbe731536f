import { range } from 'es-toolkit';
import { matchAt, phrase, wordSet } from '../phrases';
import type { Token } from '../tokens';
import { isTaskVerb } from '../verbs';
import { endsThought } from './endsThought';
import { MONTH, WEEKDAY } from './patterns';

/**
 * What a date does in its sentence: sets a `deadline` ("by Friday"), says `when` ("on Friday"),
 * gives the `occasion` ("a table for Friday") or is a `mention` of something else ("Friday's notes").
 */
export type DateRole = 'deadline' | 'when' | 'occasion' | 'mention';

/** Where a phrase stands among the terms, and the word that introduces it. */
export interface Placing {
  first: number;
  next: number;
  lead: string;
}

const DEADLINE_LEADS = wordSet('by before until due within');

const MENTIONS_AFTER = wordSet(`
  the a an my our your his their its every of from about to since after between through and or
  not re regarding dated than black cyber good easter palm ash taco casual usa santo 's #
`);

/** Things that are named after their day, even after "on": "work on Sunday lunch". */
const NAMED_FOR_DAY = wordSet(`
  's meeting standup stand-up sync session class school service shift lunch dinner game match practice
  newsletter report notes minutes agenda demo deadline release launch party update review santo
`);

const DETERMINERS = wordSet('the my our there me');
const IN_THE_PAST =
  /^(?:(?!need|requir|expect|schedul|plann|want)[a-z]{2,}ed|sent|met|said|made|bought|wrote|spoke|came|gave|took|saw)$/;
const CAUSES = wordSet('get have need needs want be');

const A_WEEKDAY = phrase(WEEKDAY);
const LIST_GOES_ON = phrase(
  `or (?:on |the |next )?(?:${WEEKDAY}|${MONTH}|tomorrow|[0-9][a-z0-9]*)|(?:and|,|&|/) (?:the )?${WEEKDAY}`,
);
const LIST_CAME_BEFORE = phrase(`${WEEKDAY} [,&/]`);

/** With "the", these describe a noun, where "the 9th of March" need not. */
const TAKES_NO_ARTICLE = phrase(`${WEEKDAY}|${MONTH}|end|[0-9/]+`);

/** "Monday or Tuesday", "los lunes". */
function isOneOfSeveral(terms: readonly Token[], { first, next }: Placing): boolean {
  const isPlural =
    terms[first]?.text.toLowerCase() === 'los' && matchAt(terms, first + 1, A_WEEKDAY);
  return Boolean(
    isPlural || matchAt(terms, next, LIST_GOES_ON) || matchAt(terms, first - 2, LIST_CAME_BEFORE),
  );
}

/** "The March 3 proposal", "Friday numbers", "the Monday after Easter". */
function describesNoun(terms: readonly Token[], { first, next, lead }: Placing): boolean {
  const after = terms[next]?.word ?? '';
  if (first === (lead ? 1 : 0)) return lead ? after === "'s" : NAMED_FOR_DAY.has(after);
  if (NAMED_FOR_DAY.has(after)) return true;
  if (terms[first]?.text.toLowerCase() === 'the' && matchAt(terms, first + 1, TAKES_NO_ARTICLE)) {
    return after === 'after' || after === 'before' || !endsThought(terms, next);
  }
  const goesOn = !endsThought(terms, next) && !isTaskVerb(after) && !DETERMINERS.has(after);
  return (
    goesOn && /^\p{L}/u.test(after) && lead !== 'on' && matchAt(terms, first, A_WEEKDAY) !== null
  );
}

/** "What we agreed on Monday", but not "get it signed on Monday". */
function looksBack(terms: readonly Token[], { first, lead }: Placing): boolean {
  const end = lead ? first - 1 : first;
  const before = terms.slice(Math.max(end - 6, 0), end).map(({ word }) => word);
  const followsPast = IN_THE_PAST.test(terms[end - 1]?.text ?? '');
  return (
    followsPast &&
    matchAt(terms, first, A_WEEKDAY) !== null &&
    !before.some(word => CAUSES.has(word))
  );
}

const FORBIDS = phrase(
  "(?:don'?t|do not|not|never|wait)(?! forget| let| be | miss)|no (?!olvid)[a-z]+[ae]s",
);
const ABSENT = phrase("(?:is|'s|are|am|be|i'?m) (?:away|off|out|closed)|esta (?:fuera|cerrad[ao])");

/** "Don't deploy until Friday" and "Maya is away Friday" set no deadline. */
function rulesOut(terms: readonly Token[], { first, lead }: Placing): boolean {
  const end = lead ? first - 1 : first;
  const isForbidden = (): boolean => range(end - 6, end).some(at => matchAt(terms, at, FORBIDS));
  return (/^(?:before|until)$/.test(lead) && isForbidden()) || !!matchAt(terms, end - 2, ABSENT);
}

export function roleOf(terms: readonly Token[], placing: Placing): DateRole {
  const { first, lead } = placing;
  if (isOneOfSeveral(terms, placing) || rulesOut(terms, placing)) return 'mention';
  if (DEADLINE_LEADS.has(lead)) return 'deadline';
  if (MENTIONS_AFTER.has(lead || (terms[first - 1]?.word ?? ''))) return 'mention';
  if (describesNoun(terms, placing)) return 'mention';
  if (lead === 'for') return 'occasion';
  return looksBack(terms, placing) ? 'mention' : 'when';
}
