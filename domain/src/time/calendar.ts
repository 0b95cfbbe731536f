import dayjs from 'dayjs';
import { localDay, type ClockTime, type Day } from './days';

/** Moves between instants and the days that people see. */
export interface Calendar {
  /** With no time, the last moment of the day. */
  instantOf(day: Day, time: ClockTime | null, zone: string): number;
  dayOf(instant: number, zone: string): Day;
}

export const END_OF_DAY = '23:59:59.999';

/** A device knows only its own zone. Its answers stand until the server's arrive. */
export const deviceCalendar: Calendar = {
  instantOf: (day, time) => dayjs(`${day}T${time ?? END_OF_DAY}`).valueOf(),
  dayOf: localDay,
};
