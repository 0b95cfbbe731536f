import { fold } from '../text/fold';

/** Tests a person's folded name and address against a search. A number matches however it is spaced. */
export function personMatcher(typed: string): (words: string) => boolean {
  const wanted = fold(typed).match(/\S+/g) ?? [];
  const digits = /^[\d\s().+-]+$/.test(typed) && typed.replace(/\D/g, '').replace(/^0+/, '');
  return words =>
    digits ? words.replace(/\D/g, '').includes(digits) : wanted.every(word => words.includes(word));
}
