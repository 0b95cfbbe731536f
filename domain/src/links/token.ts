/** Letters and digits only, because messaging apps cut a link at punctuation. */
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const BASE = BigInt(ALPHABET.length);

export const TOKEN_BYTES = 32;
const TOKEN_LENGTH = 43;

export function encodeToken(bytes: Uint8Array): string {
  const value = bytes.reduce((sum, byte) => sum * 256n + BigInt(byte), 0n);
  const digitAt = (place: number): string =>
    ALPHABET.charAt(Number((value / BASE ** BigInt(place)) % BASE));
  return Array.from({ length: TOKEN_LENGTH }, (_, place) => digitAt(place)).join('');
}

/** Reads the token from a link's fragment, without any punctuation that was pasted after it. */
export function tokenIn(fragment: string): string | null {
  const [word] = /[A-Za-z0-9]+/.exec(fragment) ?? [];
  return word?.length === TOKEN_LENGTH ? word : null;
}
