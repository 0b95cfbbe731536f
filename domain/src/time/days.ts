import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar day as `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type Day = string;

/** A time of day as `HH:mm`. */
export type ClockTime = string;

const DAY_FORMAT = 'YYYY-MM-DD';

export function addDays(day: Day, count: number): Day {
  return dayjs.utc(day).add(count, 'day').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The Monday on or before a day. */
export function startOfWeek(day: Day): Day {
  return addDays(day, -((dayjs.utc(day).day() + 6) % 7));
}

/** The time of an instant in this device's own zone. */
export function localTime(instant: number): ClockTime {
  return dayjs(instant).format('HH:mm');
}

/** The day of an instant in this device's own zone. */
export function localDay(instant: number): Day {
  return dayjs(instant).format(DAY_FORMAT);
}
