import * as z from 'zod';
import type { Calendar } from '../time/calendar';

export const daySchema = z.iso.date('date').refine(day => day >= '2000' && day < '2200', 'date');

/** A due date as a person writes it. */
export const dueDateSchema = z.object({
  day: daySchema,
  time: z.iso.time({ precision: -1 }).nullable(),
});

export type DueDate = z.infer<typeof dueDateSchema>;

export interface Deadline {
  /** The day as written, which everyone sees, and the zone that turned it into `dueAt`. */
  due: (DueDate & { zone: string }) | null;
  dueAt: number | null;
}

interface Zones {
  /** A time is the creator's, and stays in the zone where it was first set. */
  forTime: string;
  /** A whole day ends where the assignee lives. */
  forDay: string;
}

export function deadlineOf(date: DueDate | null, zones: Zones, calendar: Calendar): Deadline {
  if (!date) return { due: null, dueAt: null };
  const { day, time } = date;
  const zone = time === null ? zones.forDay : zones.forTime;
  return { due: { day, time, zone }, dueAt: calendar.instantOf(day, time, zone) };
}

export function isSameDue(a: DueDate | null, b: DueDate | null): boolean {
  return a?.day === b?.day && a?.time === b?.time;
}
