import { matchAt, phrase, wordSet } from '../phrases';
import type { Token } from '../tokens';
import { isPlainVerb } from '../verbs';
import { MONTH, ORDINAL, WEEKDAY } from './patterns';

/** Words that start something new, so what comes before them describes no noun. */
const CONNECTIVES = wordSet(`
  to at and or but so for about with without in on by before after from until through if when because
  that then please pls plz thanks thx i we you he she they it is will would works instead too as
  latest today tomorrow next this morning afternoon night eod am pm ok okay re
  que a con sin por si porque sobre gracias porfa tengo hay
`);

const SENTENCE_MARK = /^[,.;:!?()[\]|-]/;
const ANOTHER_ORDINAL = phrase(`(?:and|or|,) (?:the )?${ORDINAL} (?!of )[a-z]+`);
const STARTS_DATE = phrase(`(?:the )?${WEEKDAY}|${MONTH}|of (?:the ${WEEKDAY}|today|tomorrow)`);

/** False before the noun in "the 3rd floor", "3/4 inch" and "sun cream". */
export function endsThought(terms: readonly Token[], next: number): boolean {
  const word = terms[next]?.word;
  if (word === undefined) return true;
  if (matchAt(terms, next, ANOTHER_ORDINAL)) return false;
  return (
    CONNECTIVES.has(word) ||
    SENTENCE_MARK.test(word) ||
    /(?:ful|ab|al|te)ly$/.test(word) ||
    isPlainVerb(word) ||
    matchAt(terms, next, STARTS_DATE) !== null
  );
}
