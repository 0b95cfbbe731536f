import type { Calendar } from '../time/calendar';
import type { Day } from '../time/days';
import type { Named } from '../words/findPeople';

/** Who is asking, when, and whom they could mean. */
export interface Asker {
  me: Named;
  people: readonly Named[];
  groups: readonly Named[];
  locale: string;
  now: number;
  today: Day;
  timeZone: string;
  calendar: Calendar;
}
