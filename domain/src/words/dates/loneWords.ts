import { matchAt, phrase, wordSet } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { isPlainVerb } from '../verbs';
import { MONTH, ORDINAL, UNIT, WEEKDAY } from './patterns';

/** One word that can be read as a date, and the company that it keeps. */
export interface LoneWord {
  term: Token;
  /** The preposition before it, if any. */
  lead: string;
  /** Its article as typed, if any. */
  article: string;
  before: Token | undefined;
  after: Token | undefined;
  /** No noun follows for it to describe. */
  standsAlone: boolean;
}

const LEADS_TO_DAY = wordSet('by before until due on since after');
const LEADS_TO_MONTH = wordSet('in during since until before after between');
const SUBJECTS = wordSet('i we he she they who you it of some and get got');

/** "In April", but not "a card for April". */
function isMonth({ lead, article }: LoneWord): boolean {
  return LEADS_TO_MONTH.has(lead) && !article;
}

/** "By the 26" and "el 26", but not "las 26 cajas". */
function isDayNumber({ lead, article, standsAlone }: LoneWord): boolean {
  if (!standsAlone || !article || /^l[ao]s?$/.test(article)) return false;
  return article === 'el' || LEADS_TO_DAY.has(lead);
}

/** "On the 3rd" and "the ninth", but not "the 3rd floor", "the 2nd fix" or "pick the first". */
function isDayOrdinal({ term, lead, article, before, after, standsAlone }: LoneWord): boolean {
  if (!standsAlone || lead === 'in') return false;
  if (/^\d/.test(term.text)) return lead !== '' || !before || !isPlainVerb(after?.word ?? '');
  if (!article || /^(?:segundo|cuarto)/i.test(term.text)) return false;
  return lead !== '' || !/^(?:first|second|third|primer|tercer)/i.test(term.text);
}

/** "By 3/4", but not "3/4 inch" or "fill it 3/4". */
function isDateNotFraction({ lead, article, standsAlone }: LoneWord): boolean {
  return standsAlone && (lead !== '' || article === 'el');
}

/** "Renew it 9/16", but not "buy 9/16 bolts". */
function isNumericDate({ lead, before, standsAlone }: LoneWord): boolean {
  return standsAlone || !before || LEADS_TO_DAY.has(lead);
}

/** Any weekday but those of "sun cream", "where we sat", "the SAT" and a man called Domingo. */
function isWeekday({ term, lead, article, before, standsAlone }: LoneWord): boolean {
  if (term.text === 'Domingo') return article !== '' || LEADS_TO_DAY.has(lead);
  if (!/^(?:sat|sun|wed)$/i.test(term.text)) return true;
  if (article || (term.text === 'SAT' && !isCapitalised(before))) return false;
  return LEADS_TO_DAY.has(lead) || (standsAlone && !SUBJECTS.has(before?.word ?? ''));
}

const TESTS: [RegExp, (word: LoneWord) => boolean][] = [
  [phrase(`${MONTH}|q[1-4]`), isMonth],
  [phrase('weekend'), ({ article, standsAlone }) => article !== '' && standsAlone],
  [phrase(UNIT), () => false],
  [phrase('[0-9]+'), isDayNumber],
  [phrase(ORDINAL), isDayOrdinal],
  [phrase('1/[2348]|2/3|3/[48]'), isDateNotFraction],
  [phrase('[0-9]+/[0-9]+'), isNumericDate],
  [phrase(WEEKDAY), isWeekday],
];

export function isDateAlone(word: LoneWord): boolean {
  const [, isDate] = TESTS.find(([pattern]) => matchAt([word.term], 0, pattern)) ?? [];
  if (!isDate) return true;
  // "April's desk" is a person's, where "Friday's notes" still names a day.
  const isOwner = word.after?.word === "'s" && isDate !== isWeekday;
  return !isOwner && isDate(word);
}
