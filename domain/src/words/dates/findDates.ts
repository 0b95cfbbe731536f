import type { DueDate } from '../../tasks/due';
import { appLanguageOf } from '../../text/language';
import { addDays, type Day } from '../../time/days';
import { matchAt, phrase } from '../phrases';
import { spanOf, tokenize, type Span, type Token } from '../tokens';
import type { DateContext } from './context';
import { isMeantAsDate } from './doubt';
import { oneDay, type Period } from './periods';
import { readPeriod } from './readPeriod';
import { readRange } from './readRange';
import { clockTimeOf, readTime, type TimeMatch } from './readTime';
import { roleOf, type DateRole } from './role';
import { toTerms } from './terms';

/** Its span includes the preposition. */
export interface DatePhrase extends Span {
  /** The days that it covers, with both ends. "By Friday" has no first, "since May" no last. */
  from: Day | null;
  to: Day | null;
  /** What it means as a due date. Null when that is vague, as "next week" is. */
  due: DueDate | null;
  role: DateRole;
  /** "At 5 pm" names no day, and is read as today. */
  namesDay: boolean;
}

interface Moment {
  period: Period | null;
  times: TimeMatch[];
  next: number;
}

const LEAD = phrase('(by|before|until|on|for|in|within|during|over|since|after|from|between)');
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
  const meansToday = time.part === 'eod' || (isLed && clockTimeOf([time]) !== null);
  return meansToday ? { period: null, times: [time], next: time.next } : null;
}

function boundsOf({ from, to }: Period, lead: string): Pick<DatePhrase, 'from' | 'to'> {
  if (lead === 'by' || lead === 'until') return { from: null, to };
  if (lead === 'before') return { from: null, to: from === to ? to : addDays(from, -1) };
  if (lead === 'since') return { from, to: null };
  return lead === 'after' ? { from: addDays(to, 1), to: null } : { from, to };
}

/** Every date phrase in a text, in English or Spanish, in order. */
export function findDates(text: string, context: DateContext): DatePhrase[] {
  const terms = toTerms(tokenize(text), appLanguageOf(context.locale));
  const found: DatePhrase[] = [];
  for (let first = 0; first < terms.length; first++) {
    const [preposition] = matchAt(terms, first - 1, LEAD)?.groups ?? [];
    const opening = preposition ? first - 1 : first;
    const isDue = terms
      .slice(Math.max(opening - 2, 0), opening)
      .some(({ word }) => word === 'due' || word === 'deadline');
    const lead = isDue && (!preposition || preposition === 'on') ? 'due' : (preposition ?? '');
    const facing: DateContext = lead === 'since' ? { ...context, direction: 'past' } : context;
    const moment =
      readDayThenTime(terms, first, lead, facing) ?? readTimeThenDay(terms, first, lead, context);
    if (!moment) continue;

    const period = moment.period ?? oneDay(context.today);
    const bounds = boundsOf(period, lead);
    const isExact = bounds.to !== null && (period.from === period.to || lead === 'within');
    found.push({
      ...spanOf(terms, opening, moment.next),
      ...bounds,
      due: isExact ? { day: period.to, time: clockTimeOf(moment.times) } : null,
      role: roleOf(terms, { first, next: moment.next }, lead),
      namesDay: moment.period !== null,
    });
    first = moment.next - 1;
  }
  return found;
}
