import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { addDays, daysBetween, startOfWeek, type Day } from '../../time/days';

dayjs.extend(utc);

const FRIDAY = 4;
const MONTHS_IN: Record<string, number> = { month: 1, quarter: 3, year: 12 };

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export function oneDay(day: Day): Period {
  return { from: day, to: day };
}

export function lengthOf({ from, to }: Period): number {
  return daysBetween(from, to) + 1;
}

/** Monday is 0. */
function weekdayOf(day: Day): number {
  return daysBetween(startOfWeek(day), day);
}

export function weekdayOnOrAfter(day: Day, weekday: number): Day {
  return addDays(day, (weekday - weekdayOf(day) + 7) % 7);
}

function addWorkdays(day: Day, count: number): Day {
  const position = Math.min(weekdayOf(day), count < 0 ? FRIDAY + 1 : FRIDAY) + count;
  return addDays(startOfWeek(day), position + 2 * Math.floor(position / 5));
}

export function shift(day: Day, count: number, unit: string): Day {
  const months = MONTHS_IN[unit];
  if (months)
    return dayjs
      .utc(day)
      .add(count * months, 'month')
      .format('YYYY-MM-DD');
  if (unit === 'workday') return addWorkdays(day, count);
  return addDays(day, unit === 'day' ? count : count * 7);
}

/** The week, weekend, month, quarter or year that a day belongs to. */
export function periodAround(day: Day, unit: string): Period {
  const months = MONTHS_IN[unit];
  if (months) {
    const from = shift(`${day.slice(0, -2)}01`, -(dayjs.utc(day).month() % months), 'month');
    return { from, to: addDays(shift(from, 1, unit), -1) };
  }
  const monday = startOfWeek(day);
  return { from: addDays(monday, unit === 'weekend' ? FRIDAY + 1 : 0), to: addDays(monday, 6) };
}

/** Null when the period is too short, as April is for a 31st. */
export function nthDayOf({ from, to }: Period, nth: number): Day | null {
  const day = addDays(from, nth - 1);
  return day >= from && day <= to ? day : null;
}

/** A week ends on Friday; said at the weekend, that is the next one. */
export function endOf(period: Period, today: Day): Day {
  if (lengthOf(period) !== 7) return period.to;
  const isUnderWay = period.from <= today && today <= period.to;
  return weekdayOnOrAfter(isUnderWay ? today : period.from, FRIDAY);
}
