import { ENGLISH } from '../../../words/dates/english';
import { SPANISH } from '../../../words/dates/spanish';
import { matchAt, phrase } from '../../../words/phrases';
import type { Token } from '../../../words/tokens';
import type { Match } from '../term';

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

/** How long something has lasted: "more than a week", "3 days". */
export function ageAt(tokens: readonly Token[], at: number): Match | null {
  const match = matchAt(tokens, at, AGE);
  const [more, amount = '', unit = ''] = match?.groups ?? [];
  const days = (LOOSE_NUMBERS.get(amount) ?? numberOf(amount)) * (DAYS_IN[unit] ?? 1);
  return match && days > 0 ? { senses: ['age'], days: more ? days + 1 : days, ...match } : null;
}
