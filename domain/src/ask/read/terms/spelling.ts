import { distance } from 'fastest-levenshtein';

const singled = (word: string): string => word.replace(/(.)\1+/g, '$1');

function isSwapOf(typed: string, meant: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== meant[index]);
  return meant === typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2);
}

/** From the likeliest slip down. The shorter the word, the likelier that a slip is another word. */
const SLIPS: ((typed: string, meant: string) => boolean)[] = [
  (typed, meant) => meant.length >= 4 && isSwapOf(typed, meant),
  (typed, meant) => meant.length >= 4 && singled(typed) === singled(meant),
  (typed, meant) =>
    meant.length >= 5 && typed.length < meant.length && distance(typed, meant) === 1,
  (typed, meant) =>
    meant.length >= 6 && typed.length > meant.length && distance(typed, meant) === 1,
  (typed, meant) => meant.length >= 7 && distance(typed, meant) === 1 && !typed.endsWith('ing'),
];

/** The known word that a mistyped one was meant to be. */
export function respell(typed: string, known: Iterable<string>): string | null {
  if (/\d/.test(typed)) return null;
  const near = [...known].filter(
    meant =>
      Math.abs(meant.length - typed.length) <= 2 &&
      (meant[0] === typed[0] || isSwapOf(typed, meant)),
  );
  for (const isSlip of SLIPS) {
    const meant = near.find(word => isSlip(typed, word));
    if (meant) return meant;
  }
  return null;
}

/** "Nxt" for "next". Only for words that are likelier than any other of three letters. */
export function restoreLetter(typed: string, likely: string[]): string | undefined {
  if (typed.length !== 3) return undefined;
  const isInnerSlip = (meant: string): boolean =>
    meant[0] === typed[0] && meant[3] === typed[2] && meant.length === 4;
  return likely.find(meant => isInnerSlip(meant) && distance(typed, meant) === 1);
}
