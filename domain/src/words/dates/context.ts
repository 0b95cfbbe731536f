import type { ClockTime, Day } from '../../time/days';

export interface DateContext {
  today: Day;
  /** The time of day. Without it, "in two hours" is not read. */
  clock?: ClockTime;
  /** A BCP 47 tag. It settles whether 6/4 is in June or in April. */
  locale: string;
  /** Which way "Monday" and "the 3rd" point. The future, unless this says otherwise. */
  direction?: 'future' | 'past';
}
