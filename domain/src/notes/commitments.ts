import { matchAt, phrase } from '../words/phrases';
import { titleWithout } from '../words/title';
import { spanOf, tokenize, type Token } from '../words/tokens';
import type { Owner } from './draft';
import { openingAt, type Setting } from './openings';
import type { OwnerMatch } from './owners';
import { asOrder } from './verbForms';

export interface Commitment {
  owner: Owner | null;
  words: string;
}

const DONE_BY = phrase('(?:to|will|should|must) be [a-z]+(?: up| out)? by');

/** "The drawings are to be issued by Ann". */
function findPassive(sentence: string, tokens: Token[], { owners }: Setting): Commitment[] {
  for (let at = 0; at < tokens.length; at++) {
    const passive = matchAt(tokens, at, DONE_BY);
    const named = passive && owners.at(tokens, passive.next);
    if (passive && named?.evidence === 'known') {
      const byThem = spanOf(tokens, passive.next - 1, named.next);
      return [{ owner: named.owner, words: titleWithout(sentence, [byThem]) }];
    }
  }
  return [];
}

/** Each thing that a sentence has someone do. One runs up to where the next opens. */
export function findCommitments(sentence: string, setting: Setting): Commitment[] {
  const tokens = tokenize(sentence);
  const openings: (OwnerMatch & { first: number })[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const lastNamed = openings.at(-1)?.owner ?? setting.lastNamed;
    const opening = openingAt(tokens, first, { ...setting, lastNamed });
    if (opening) openings.push({ ...opening, first });
    first = opening?.next ?? first;
  }
  if (openings.length === 0) return findPassive(sentence, tokens, setting);

  return openings.map(({ owner, next }, index) => {
    const { start, end } = spanOf(tokens, next, openings[index + 1]?.first ?? tokens.length);
    const words = sentence
      .slice(start, end)
      .replace(/,? (?:and|but|while|so|then|and then|y|e|mientras)$/, '')
      .replace(/^([^()]*)\).*/, '$1');
    return { owner, words: asOrder(words) };
  });
}
