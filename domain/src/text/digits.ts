/** The digits of a code, however it was spaced, typed or pasted. */
export function digitsOf(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
