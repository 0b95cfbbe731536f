import { sortBy, trim } from 'es-toolkit';
import type { Span } from './tokens';

const LOOSE_ENDS = [...' ,;:.-–—|·→'];
const COURTESY =
  /(?:^|[ ,])(?:please|pls|plz|thanks|thank you|thx|por favor|porfa|gracias)[.!?]?$/i;
const GIVES_THANKS = /\b(?:say|send|give|a|las) (?:thanks|thank you|gracias)[.!?]?$/i;

/** Leaves "iPhone" and an address as they are. */
function capitalise(text: string): string {
  return /^\p{Ll}[\p{Ll}\d'’-]*(?:[ ,]|: |$)/u.test(text)
    ? text.replace(/^./u, first => first.toUpperCase())
    : text;
}

/** What is left of a text without some spans, closed up so that it reads as a title. */
export function titleWithout(text: string, taken: readonly Span[]): string {
  if (taken.length === 0) return capitalise(text);
  let from = 0;
  let rest = '';
  for (const { start, end } of sortBy(taken, ['start'])) {
    rest += `${text.slice(from, start)} `;
    from = Math.max(from, end);
  }
  const closedUp = (rest + text.slice(from))
    .replace(/\s+/g, ' ')
    .replace(/\( [,; ]*\)|\[ [,; ]*\]/g, '')
    .replace(/ +(?=[,;.!?)](?: |$))|(?<=\() /g, '')
    .replace(/([,;])[,;]+| (?= )/g, '$1')
    .replace(/ [-=]+> *$/, '')
    .trim();
  const plain = GIVES_THANKS.test(closedUp) ? closedUp : closedUp.replace(COURTESY, '');
  return capitalise(trim(plain, LOOSE_ENDS));
}
