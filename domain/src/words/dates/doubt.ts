import { matchAt, phrase, wordSet } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { endsThought } from './endsThought';
import { MONTH, ORDINAL, UNIT } from './patterns';

interface Candidate {
  /** The preposition before it, if any. */
  lead: string;
  /** Its article, as typed. */
  article: string;
  typed: Token;
  before: Token | undefined;
  standsAlone: boolean;
}

const LEADS_TO_DAY = wordSet('by before until due on since after');
const LEADS_TO_MONTH = wordSet('in during since until before after between');
const NUMBERED = wordSet(
  '# room floor gate unit flat page chapter version sprint phase level number above below score size',
);
const SUBJECTS = wordSet('i we he she they who you it of some and get got');

/** Single words that are dates only in the right company. */
const DOUBTFUL: [RegExp, (candidate: Candidate) => boolean][] = [
  [phrase(`${MONTH}|q[1-4]`), ({ lead, article }) => LEADS_TO_MONTH.has(lead) && !article],
  [phrase('weekend'), ({ article, standsAlone }) => article !== '' && standsAlone],
  [phrase(UNIT), () => false],
  [
    phrase(String.raw`\d+`),
    ({ lead, article, standsAlone }) =>
      standsAlone &&
      article !== '' &&
      !/^l[ao]s?$/.test(article) &&
      (article === 'el' || LEADS_TO_DAY.has(lead)),
  ],
  [
    phrase(ORDINAL),
    ({ lead, article, typed, standsAlone }) => {
      if (!standsAlone || lead === 'in') return false;
      if (/^\d/.test(typed.text)) return true;
      const isEveryday = /^(?:first|second|third|primer|segundo|tercer|cuarto)/i.test(typed.text);
      return (
        article !== '' && (lead !== '' || !isEveryday) && !/^(?:segundo|cuarto)/i.test(typed.text)
      );
    },
  ],
  [
    phrase('1/[2348]|2/3|3/[48]'),
    ({ lead, article, standsAlone }) => standsAlone && (lead !== '' || article === 'el'),
  ],
  [
    phrase(String.raw`\d+/\d+`),
    ({ lead, before, standsAlone }) => standsAlone || !before || LEADS_TO_DAY.has(lead),
  ],
  [
    phrase('saturday|sunday|wednesday'),
    ({ lead, article, typed, before, standsAlone }) => {
      if (!/^(?:sat|sun|wed)$/i.test(typed.text)) return true;
      if (article || (typed.text === 'SAT' && !isCapitalised(before))) return false;
      return LEADS_TO_DAY.has(lead) || (standsAlone && !SUBJECTS.has(before?.word ?? ''));
    },
  ],
];

/** Whether the terms from `first` to `next`, which can be read as a date, were meant as one. */
export function isMeantAsDate(
  terms: readonly Token[],
  { first, next }: { first: number; next: number },
  { lead, hasTime }: { lead: string; hasTime: boolean },
): boolean {
  const article = terms[first]?.word === 'the' ? terms[first].text.toLowerCase() : '';
  const at = article ? first + 1 : first;
  const typed = terms[at];
  if (NUMBERED.has(terms[at - 1]?.word ?? '') && /^[\d/]+$/.test(typed?.word ?? '')) return false;
  if (!typed || next > at + 1) return true;

  const standsAlone = hasTime || endsThought(terms, next);
  const [, isMeant] = DOUBTFUL.find(([pattern]) => matchAt(terms, at, pattern)) ?? [];
  if (!isMeant) return true;
  const isOwner = terms[next]?.word === "'s" && !typed.word.endsWith('day');
  return !isOwner && isMeant({ lead, article, typed, before: terms[first - 1], standsAlone });
}
