import type { Day } from '../../time/days';

export interface DateContext {
  today: Day;
  /** A BCP 47 tag. It settles whether 6/4 is in June or in April. */
  locale: string;
  /** Which way "Monday" and "the 3rd" point. The future, unless this says otherwise. */
  direction?: 'future' | 'past';
}
