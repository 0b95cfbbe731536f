import { addDays, type Day } from '../../time/days';
import { phrase } from '../phrases';
import { WEEKDAYS } from './english';
import { COUNT, countOf, DAY_NUMBER, ORDINAL, STEP, WEEKDAY } from './patterns';
import {
  endOf,
  lengthOf,
  nthDayOf,
  periodAround,
  shift,
  weekdayOnOrAfter,
  type Period,
} from './periods';

export type CompoundForm = [
  RegExp,
  (groups: string[], period: Period, today: Day) => Day | Period | null,
];

function isMonth(period: Period): boolean {
  return lengthOf(period) >= 28 && lengthOf(period) <= 31;
}

/** Null for "Friday the 13th" when the 13th is a Saturday. */
function weekdayIn([name = '']: string[], period: Period): Day | null {
  const day = weekdayOnOrAfter(period.from, WEEKDAYS.indexOf(name));
  return lengthOf(period) <= 7 && day <= period.to ? day : null;
}

function dayIn([nth]: string[], period: Period): Day | null {
  return isMonth(period) ? nthDayOf(period, Number(nth)) : null;
}

/** With no number, the last. */
function nthIn([nth, kind = '']: string[], { from, to }: Period): Day | null {
  const [edge, count] = nth ? [addDays(from, -1), Number(nth)] : [addDays(to, 1), -1];
  const day = WEEKDAYS.includes(kind)
    ? weekdayOnOrAfter(addDays(edge, nth ? count * 7 - 6 : -7), WEEKDAYS.indexOf(kind))
    : shift(edge, count, kind);
  return from <= day && day <= to ? day : null;
}

function thirdOf([part = '']: string[], period: Period): Period {
  const third = Math.floor(lengthOf(period) / 3);
  const skipped = { middle: 1, late: 2 }[part] ?? 0;
  return {
    from: addDays(period.from, third * skipped),
    to: addDays(period.to, third * (skipped - 2)),
  };
}

/** Words that narrow or move the period after them: "the end of" next week. */
export const PREFIXES: CompoundForm[] = [
  [phrase('end(?: of)?'), (_, period, today) => endOf(period, today)],
  [phrase('(start|middle)(?= of) of'), thirdOf],
  [phrase('(early|late)(?= next| in| [a-z]+(?:ber|ary|ch|il|ne|ly|st) | may )(?: in)?'), thirdOf],
  [phrase('rest of'), (_, { to }, today) => (today <= to ? { from: today, to } : null)],
  [phrase('(week|weekend|month) of'), ([unit = ''], { from }) => periodAround(from, unit)],
  [phrase(`${WEEKDAY}(?: [.])?(?: ,| of| in)?`), weekdayIn],
  [phrase(`${DAY_NUMBER} of`), dayIn],
  [phrase(`${ORDINAL}(?: in)?`), dayIn],
  [phrase(`(?:${ORDINAL}|last) (day|workday|${WEEKDAY}) (?:of|in)`), nthIn],
  [
    phrase(`(?:${COUNT} )?${STEP} (from|after|before)`),
    ([count = '', unit = '', way], { from, to }) =>
      from === to ? shift(from, countOf(count) * (way === 'before' ? -1 : 1), unit) : null,
  ],
  [
    phrase(`${COUNT} week(?: on)?`),
    ([count = ''], { from, to }) => (from === to ? shift(from, countOf(count), 'week') : null),
  ],
];

/** Words that narrow the period before them: next week "on Tuesday". */
export const SUFFIXES: CompoundForm[] = [
  [phrase(`(?:, )?(?:on |by |the )?${WEEKDAY}`), weekdayIn],
  [phrase(`[(] ${WEEKDAY} [)]`), weekdayIn],
  [phrase(`(?:on |by )?the ${DAY_NUMBER}`), dayIn],
];
