import { matchAt, phrase, wordSet } from '../phrases';
import { isCapitalised, type Token } from '../tokens';
import { endsThought } from './endsThought';
import { isDateAlone } from './loneWords';
import { MONTH, ORDINAL } from './patterns';

const NUMBERED = wordSet(
  '# room floor gate unit flat page chapter version sprint phase level number above below score size',
);

const BEFORE_STREET_NAME = phrase('(?:calle|avenida|avda|paseo|colonia) [0-9]+');
const STREET_OF_MONTH = phrase(`${MONTH} (?:street|st|road|rd|avenue|ave|lane|boulevard|blvd)`);
const CROSSING = phrase(`${ORDINAL} (?:and|&)(?! ${MONTH})`);

/** "Calle 5 de Mayo", "12 May Street", "5th and Main". */
function isAddress(terms: readonly Token[], first: number, next: number): boolean {
  return Boolean(
    matchAt(terms, first - 1, BEFORE_STREET_NAME) ||
    matchAt(terms, next - 1, STREET_OF_MONTH) ||
    (matchAt(terms, first, CROSSING) && isCapitalised(terms[first + 2])),
  );
}

/** Whether the terms from `first` to `next`, which can be read as a date, were meant as one. */
export function isMeantAsDate(
  terms: readonly Token[],
  { first, next }: { first: number; next: number },
  { lead, hasTime }: { lead: string; hasTime: boolean },
): boolean {
  const article = terms[first]?.word === 'the' ? terms[first].text.toLowerCase() : '';
  if (!article && isAddress(terms, first, next)) return false;

  const at = article ? first + 1 : first;
  const term = terms[at];
  if (NUMBERED.has(terms[at - 1]?.word ?? '') && /^[\d/]+$/.test(term?.word ?? '')) return false;
  if (!term || next > at + 1) return true;

  const [before, after] = [terms[first - 1], terms[next]];
  const standsAlone = hasTime || endsThought(terms, next);
  return isDateAlone({ term, lead, article, before, after, standsAlone });
}
