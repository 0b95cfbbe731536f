import { matchAt, phrase, wordSet } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { isPlainVerb } from '../verbs';
import { endsThought } from './endsThought';
import { MONTH, ORDINAL, UNIT } from './patterns';

interface Candidate {
  /** The preposition before it, if any. */
  lead: string;
  /** Its article, as typed. */
  article: string;
  typed: Token;
  before: Token | undefined;
  after: Token | undefined;
  standsAlone: boolean;
}

const LEADS_TO_DAY = wordSet('by before until due on since after');
const LEADS_TO_MONTH = wordSet('in during since until before after between');
const NUMBERED = wordSet(
  '# room floor gate unit flat page chapter version sprint phase level number above below score size',
);
const SUBJECTS = wordSet('i we he she they who you it of some and get got');

const BEFORE_STREET_NAME = wordSet('calle avenida av avda plaza paseo colonia hospital');
const AFTER_STREET_NAME = wordSet('street st road rd avenue ave lane boulevard blvd');
const A_MONTH = phrase(MONTH);
const CROSSING = phrase(`${ORDINAL} (?:and|&|at)`);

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
    ({ lead, article, typed, before, after, standsAlone }) => {
      if (!standsAlone || lead === 'in') return false;
      // "Start the 2nd fix".
      if (/^\d/.test(typed.text)) return lead !== '' || !before || !isPlainVerb(after?.word ?? '');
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
      if (typed.text === 'Domingo') return article !== '' || LEADS_TO_DAY.has(lead);
      if (!/^(?:sat|sun|wed)$/i.test(typed.text)) return true;
      if (article || (typed.text === 'SAT' && !isCapitalised(before))) return false;
      return LEADS_TO_DAY.has(lead) || (standsAlone && !SUBJECTS.has(before?.word ?? ''));
    },
  ],
];

/** "12 May Street", "calle 5 de Mayo", "5th and Main". */
function isAddress(terms: readonly Token[], first: number, next: number): boolean {
  return (
    BEFORE_STREET_NAME.has(terms[first - 1]?.word ?? '') ||
    (AFTER_STREET_NAME.has(terms[next]?.word ?? '') &&
      matchAt(terms, next - 1, A_MONTH) !== null) ||
    (matchAt(terms, first, CROSSING) !== null && isCapitalised(terms[first + 2]))
  );
}

/** Whether the terms from `first` to `next`, which can be read as a date, were meant as one. */
export function isMeantAsDate(
  terms: readonly Token[],
  { first, next }: { first: number; next: number },
  { lead, hasTime }: { lead: string; hasTime: boolean },
): boolean {
  if (isAddress(terms, first, next)) return false;

  const article = terms[first]?.word === 'the' ? terms[first].text.toLowerCase() : '';
  const at = article ? first + 1 : first;
  const typed = terms[at];
  if (NUMBERED.has(terms[at - 1]?.word ?? '') && /^[\d/]+$/.test(typed?.word ?? '')) return false;
  if (!typed || next > at + 1) return true;

  const standsAlone = hasTime || endsThought(terms, next);
  const [, isMeant] = DOUBTFUL.find(([pattern]) => matchAt(terms, at, pattern)) ?? [];
  if (!isMeant) return true;
  const [before, after] = [terms[first - 1], terms[next]];
  const isOwner = after?.word === "'s" && !typed.word.endsWith('day');
  return !isOwner && isMeant({ lead, article, typed, before, after, standsAlone });
}
