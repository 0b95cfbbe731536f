import type { Calendar } from '../time/calendar';
import type { ClockTime, Day } from '../time/days';
import type { Named } from '../words/findPeople';

/** Who is asking, when, and whom they could mean. */
export interface Asker {
  me: Named;
  /** `ids` are all that someone's tasks may carry: their account's and their contacts'. */
  people: readonly (Named & { ids?: string[] })[];
  groups: readonly Named[];
  locale: string;
  now: number;
  today: Day;
  /** The time of day, for "remind me in two hours". */
  clock?: ClockTime;
  timeZone: string;
  calendar: Calendar;
}

export function idsOf(personId: string, { people }: Asker): string[] {
  return people.find(({ id }) => id === personId)?.ids ?? [personId];
}
