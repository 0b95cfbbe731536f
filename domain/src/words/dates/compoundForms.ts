import { addDays, type Day } from '../../time/days';
import { phrase } from '../phrases';
import { WEEKDAYS } from './english';
import { COUNT, countOf, DAY_NUMBER, MONTH, ORDINAL, STEP, UNIT, WEEKDAY } from './patterns';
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

function moved([count = '', unit = '', way]: string[], { from, to }: Period): Day | null {
  return from === to ? shift(from, countOf(count) * (way === 'before' ? -1 : 1), unit) : null;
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
  [phrase('(start|middle) of'), thirdOf],
  [phrase(`(early|late)(?= next ${UNIT}| (?:in )?${MONTH} (?![0-9]))(?: in)?`), thirdOf],
  [phrase('rest of'), (_, { to }, today) => (today <= to ? { from: today, to } : null)],
  [phrase('(week|weekend|month) of'), ([unit = ''], { from }) => periodAround(from, unit)],
  [
    phrase(`(?:this |next |coming )?${WEEKDAY}(?! week (?!after|of))(?: [.])?(?: ,| of| in)?`),
    weekdayIn,
  ],
  [phrase(`${DAY_NUMBER} of`), dayIn],
  [phrase(`${ORDINAL}(?: in)?`), dayIn],
  [phrase(`(?:${ORDINAL}|last) (day|workday|${WEEKDAY}) (?:of|in)`), nthIn],
  [phrase(`(?:${COUNT} )?${STEP} (from|after|before)`), moved],
  [phrase(`${COUNT} (week)(?: on)?`), moved],
];

/** Words that narrow the period before them: next week "on Tuesday". */
export const SUFFIXES: CompoundForm[] = [
  [phrase(`(?:, )?(?:on |by |the )?${WEEKDAY}`), weekdayIn],
  [phrase(`[(] ${WEEKDAY} [)]`), weekdayIn],

  [phrase(`(?:on |by )?the ${DAY_NUMBER}`), dayIn],
];
