import { findPeople, type Named } from '../../../words/findPeople';
import { PREAMBLE } from '../../../words/line/leadWords';
import { matchAt, skip } from '../../../words/phrases';
import { titleWithout } from '../../../words/title';
import { spanOf, tokenize, type Span } from '../../../words/tokens';
import type { Asker } from '../../asker';
import { WISH } from './requestWords';

function spansOf(text: string, phrase: RegExp): Span[] {
  const tokens = tokenize(text);
  return tokens.flatMap((_, at) => {
    const match = matchAt(tokens, at, phrase);
    return match ? [spanOf(tokens, at, match.next)] : [];
  });
}

export function contains(text: string, phrase: RegExp): boolean {
  return spansOf(text, phrase).length > 0;
}

export function without(text: string, ...phrases: RegExp[]): string {
  return titleWithout(
    text,
    phrases.flatMap(phrase => spansOf(text, phrase)),
  );
}

/** What follows the phrase that a text opens with. */
export function after(text: string, opening: RegExp): string | null {
  const tokens = tokenize(text);
  const match = matchAt(tokens, 0, opening);
  return match && text.slice(tokens[match.next]?.start ?? text.length);
}

export function withoutPreamble(text: string): string {
  const tokens = tokenize(text);
  const at = skip(tokens, skip(tokens, skip(tokens, 0, PREAMBLE), WISH), PREAMBLE);
  return text.slice(tokens[at]?.start ?? text.length);
}

/** The name that opens a text, follows "to" or "for", or owns a list: with those words. */
export function findRecipient(
  text: string,
  asker: Asker,
): (Span & { people: Named[] }) | undefined {
  return findPeople(text, asker.people)
    .flatMap(({ start, end, people, possessive }) => {
      const lead = /(?:^|(?:^| )(?:over to|to|for|a|para|on) )$/i.exec(text.slice(0, start));
      const [list = ''] = /^ (?:to.?do )?(?:list|plate|tasks)\b/i.exec(text.slice(end)) ?? [];
      return lead && (list || !possessive)
        ? [{ people, start: lead.index, end: end + list.length }]
        : [];
    })
    .at(-1);
}
