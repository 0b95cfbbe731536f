import type { LinkChange } from '@overto/domain/links/updateLink';
import type { DueDate } from '@overto/domain/tasks/due';
import { addDays, localDay, type ClockTime } from '@overto/domain/time/days';

/** People go by their first names. */
export type Name = string;

/** What the assignee did or, with `by`, what someone wrote. */
export type Step = { hoursAgo: number } & (
  LinkChange | { by: Name; type: 'note' | 'chat'; text: string }
);

/** One task's life so far. */
export interface Story {
  from: Name;
  to: Name;
  title: string;
  details?: string;
  due?: DueDate;
  groupId?: string;
  hoursAgo: number;
  steps?: Step[];
}

export function inDays(count: number, time: ClockTime | null = null): DueDate {
  return { day: addDays(localDay(Date.now()), count), time };
}
