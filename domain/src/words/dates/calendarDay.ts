import { addDays, type Day } from '../../time/days';
import { dayFirst, monthFirst } from './chrono';
import type { DateContext } from './context';

/** A date this recent means the one just gone, not the one most of a year away. */
const JUST_GONE_DAYS = 21;

function writesMonthFirst(locale: string): boolean {
  return /^en$|^en[-_](?:CA|PH)\b|[-_](?:US|PR)\b/i.test(locale);
}

/** Null when the month has no such day. Month 13 is January of the next year. */
function dayOf(year: number, month: number, nth: number): Day | null {
  const date = new Date(Date.UTC(year, month - 1, nth));
  return date.getUTCDate() === nth ? date.toISOString().slice(0, 10) : null;
}

/** Of days in order, the first from `earliest` on or, looking back, the last so far. */
function nearest(days: (Day | null)[], earliest: Day, context: DateContext): Day | null {
  const real = days.filter(day => day !== null);
  const found =
    context.direction === 'past'
      ? real.findLast(day => day <= context.today)
      : real.find(day => day >= earliest);
  return found ?? null;
}

/** Reads "23rd of march", "march 23 2028", "3/22" or "2027-03-22". */
export function calendarDay(written: string, context: DateContext): Day | null {
  const isDayFirst = !/[a-z]/.test(written) && !writesMonthFirst(context.locale);
  // The year is chosen below. A leap year lets chrono accept 29 February meanwhile.
  const [result] = (isDayFirst ? dayFirst : monthFirst).parse(written, new Date(2028, 5));
  if (!result?.start.isCertain('day')) return null;

  const { start } = result;
  const dayIn = (year: number): Day | null =>
    dayOf(year, Number(start.get('month')), Number(start.get('day')));
  if (start.isCertain('year')) return dayIn(Number(start.get('year')));

  const year = Number(context.today.slice(0, 4));
  const earliest = addDays(context.today, -JUST_GONE_DAYS);
  return nearest([year - 1, year, year + 1].map(dayIn), earliest, context);
}

/** "The 26th", in the nearest month that has one. */
export function dayOfMonth(nth: number, context: DateContext): Day | null {
  const [year = 0, month = 0] = context.today.split('-').map(Number);
  const days = [-2, -1, 0, 1, 2].map(step => dayOf(year, month + step, nth));
  return nearest(days, context.today, context);
}
