import { expect, test } from 'vitest';
import { cardOf, isOnTime } from './stamp';

test.each([
  [0, 0, 0],
  [1, 1, 0],
  [9, 9, 0],
  [10, 10, 1],
  [11, 1, 1],
  [20, 10, 2],
  [3_653, 3, 365],
])('%i on-time stamps show as %i on the card, with %i full cards', (total, stamps, fullCards) => {
  expect(cardOf(total)).toEqual({ stamps, fullCards });
});

test('a chore is on time up to and including its deadline, and always if it has none', () => {
  expect(isOnTime(1_000, 1_000)).toBe(true);
  expect(isOnTime(1_001, 1_000)).toBe(false);
  expect(isOnTime(1_001, null)).toBe(true);
});
