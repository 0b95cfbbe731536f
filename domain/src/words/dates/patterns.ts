import { MONTHS, WEEKDAYS } from './english';

// Each of these is one capturing group.
export const WEEKDAY = `(${WEEKDAYS.join('|')})`;
export const MONTH = `(${MONTHS.join('|')})`;
export const COUNT = String.raw`(a|\d{1,3})`;
export const ORDINAL = String.raw`(\d\d?)(?:st|nd|rd|th)`;
export const DAY_NUMBER = `${ORDINAL}?`;
export const STEP = '(day|workday|week|month|year)';
export const UNIT = '(week|weekend|month|quarter|year)';

export function countOf(word: string): number {
  return /^\d/.test(word) ? Number(word) : 1;
}
