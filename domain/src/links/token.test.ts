import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeToken, TOKEN_BYTES, tokenIn } from './token';

const anyBytes = fc.uint8Array({ minLength: TOKEN_BYTES, maxLength: TOKEN_BYTES });

test('every one of the 256 bits counts, in 43 letters and digits', () => {
  fc.assert(
    fc.property(anyBytes, fc.nat(255), (bytes, bit) => {
      const flipped = bytes.with(bit >> 3, bytes[bit >> 3] ^ (1 << (bit & 7)));
      expect(encodeToken(bytes)).toMatch(/^[A-Za-z0-9]{43}$/);
      expect(encodeToken(flipped)).not.toBe(encodeToken(bytes));
    }),
    { seed: 32 },
  );
});

test('a pasted link is read without its punctuation, and a cut one is not read', () => {
  const token = encodeToken(new Uint8Array(TOKEN_BYTES).fill(255));
  expect([`#${token}`, `#${token}).`, `#${token}%20thanks`].map(tokenIn)).toEqual([
    token,
    token,
    token,
  ]);
  expect(['', '#', `#${token.slice(1)}`, `#${token}x`].map(tokenIn)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});
