import { anyOf, matchAt, phrase } from '../phrases';
import type { Token } from '../tokens';
import type { DateContext } from './context';
import { isMeantAsDate } from './doubt';
import { MONTH, UNIT } from './patterns';
import type { Period } from './periods';
import { readCountdown } from './readCountdown';
import { readPeriod } from './readPeriod';
import { readRange } from './readRange';
import { readTime, type TimeMatch } from './readTime';

export interface Moment {
  period: Period | null;
  times: TimeMatch[];
  next: number;
}

/** Most words open no date, and this spares trying each form on them. */
const COULD_OPEN = new RegExp(
  `^(?:[0-9].*|.*day|q[1-4]|${MONTH}|${UNIT}|${anyOf(`the, a, at, in, within, back, this, next, last, coming, past,
    tomorrow, end, start, middle, early, late, rest, half, morning, afternoon, night, eod`)})$`,
);

const AT_AN_HOUR = phrase('at (?:[1-9]|1[0-2])');
const TIME_TO_DAY = phrase('on|of|for|,');
const DAY_TO_TIME = phrase('by|before|for|,|-');

function timesFrom(terms: readonly Token[], at: number, limit: number): TimeMatch[] {
  const time = limit > 0 && readTime(terms, matchAt(terms, at, DAY_TO_TIME)?.next ?? at);
  return time ? [time, ...timesFrom(terms, time.next, limit - 1)] : [];
}

function readDayThenTime(
  terms: Token[],
  first: number,
  lead: string,
  context: DateContext,
): Moment | null {
  const period = readPeriod(terms, first, context);
  if (!period) return null;
  const range = readRange(terms, first, period, context);
  if (range) return { period: range, times: [], next: range.next };

  const times = timesFrom(terms, period.next, 2);
  return isMeantAsDate(terms, { first, next: period.next }, { lead, hasTime: times.length > 0 })
    ? { period, times, next: times.at(-1)?.next ?? period.next }
    : null;
}

function readTimeThenDay(
  terms: Token[],
  first: number,
  lead: string,
  context: DateContext,
): Moment | null {
  const time = readTime(terms, first);
  if (!time) return null;
  const dayAt = matchAt(terms, time.next, TIME_TO_DAY)?.next ?? time.next;
  const day = readDayThenTime(terms, dayAt, 'on', context);
  if (day) return { ...day, times: [time, ...day.times] };

  const isLed = /^(?:by|before|until|due|for)$/.test(lead) || terms[first]?.word === 'at';
  const meansToday =
    time.part === 'eod' || (isLed && time.isExplicit) || matchAt(terms, first, AT_AN_HOUR);
  return meansToday ? { period: null, times: [time], next: time.next } : null;
}

/** A day and its time of day, in either order. `lead` is the preposition before them. */
export function readMoment(
  terms: Token[],
  first: number,
  lead: string,
  context: DateContext,
): Moment | null {
  if (!COULD_OPEN.test(terms[first]?.word ?? '')) return null;
  return (
    readCountdown(terms, first, context) ??
    readDayThenTime(terms, first, lead, context) ??
    readTimeThenDay(terms, first, lead, context)
  );
}
