import { ENGLISH } from '../../../words/dates/english';
import { SPANISH } from '../../../words/dates/spanish';
import { matchAt, phrase } from '../../../words/phrases';
import { tokenize, type Token } from '../../../words/tokens';
import type { Sense } from '../tables/senses';

const AGE = phrase(
  '(?:(more than|over|longer than|older than|(?:hace )?mas de) |(?:at least|al menos) )?' +
    '(a couple of|a few|\\S+) (?:\\+ |or more )?(day|week|month|dia|semana|mes)(?:e?s)?(?: or more| old| ago)*',
);

const DAYS_IN: Record<string, number> = { week: 7, semana: 7, month: 30, mes: 30 };
const LOOSE_NUMBERS = new Map(
  Object.entries({ a: 1, un: 1, una: 1, 'a couple of': 2, 'a few': 3 }),
);

/** Zero for a word that is no small number. */
export function numberOf(word: string): number {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  return Math.max(ENGLISH.cardinals.indexOf(word), SPANISH.cardinals.indexOf(word)) + 1;
}

function readAge(tokens: readonly Token[], at: number): { days: number; next: number } | null {
  const match = matchAt(tokens, at, AGE);
  const [more, amount = '', unit = ''] = match?.groups ?? [];
  const count = LOOSE_NUMBERS.get(amount) ?? numberOf(amount);
  if (!match || count === 0) return null;
  return { days: count * (DAYS_IN[unit] ?? 1) + (more ? 1 : 0), next: match.next };
}

/** How long something has lasted: "more than a week", "3 days". */
export function ageAt(
  tokens: readonly Token[],
  at: number,
): { senses: Sense[]; next: number } | null {
  const age = readAge(tokens, at);
  return age && { senses: ['age'], next: age.next };
}

/** The fewest days that an age allows. */
export function daysOf(age: Token): number {
  return readAge(tokenize(age.text), 0)?.days ?? 0;
}
