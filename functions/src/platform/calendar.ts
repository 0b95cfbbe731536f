import type { Deadline } from '@overto/domain/tasks/due';
import { END_OF_DAY, type Calendar } from '@overto/domain/time/calendar';
import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';

/** Owners write their own zone, and a name that this runtime doesn't know must not stop a task. */
export const knownZone = memoize((zone: string): string => {
  try {
    return Temporal.Now.zonedDateTimeISO(zone).timeZoneId;
  } catch {
    return 'UTC';
  }
});

/** A task's due date, in a zone that is safe to format. */
export function dueOf({ due }: Deadline): Deadline['due'] {
  return due && { ...due, zone: knownZone(due.zone) };
}

export function inZone(instant: number, zone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(knownZone(zone));
}

export const calendar: Calendar = {
  instantOf: (day, time, zone) =>
    Temporal.PlainDateTime.from(`${day}T${time ?? END_OF_DAY}`).toZonedDateTime(knownZone(zone))
      .epochMilliseconds,
  dayOf: (instant, zone) => inZone(instant, zone).toPlainDate().toString(),
};
