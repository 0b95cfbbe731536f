import { reasonOf } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import type { Refusal } from '@overto/domain/tasks/decision';
import type { DueDate } from '@overto/domain/tasks/due';
import { firstName } from '@overto/domain/text/names';
import type { InputProblem } from '@overto/domain/text/schemas';
import {
  daysBetween,
  localDay,
  localTime,
  type ClockTime,
  type Day,
} from '@overto/domain/time/days';
import { DAY, HOUR, MINUTE } from '@overto/domain/time/durations';
import { foreignZoneLabel } from '@overto/domain/time/zoneLabel';
import { compact, mapValues, memoize, once, upperFirst } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import type { DeviceLocale } from '../device/ports';

const FORMATS = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  bare: { month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Formatters are slow to make, so they are kept. They work in UTC, as the device's zone can change.
const formattersFor = memoize((tag: string) =>
  mapValues(FORMATS, options =>
    once(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' })),
  ),
);

export interface Words {
  /** The app's language in the device's region, such as es-MX. */
  tag: string;
  /** A name, or "Former member". */
  name(name: string | null): string;
  firstName(name: string | null): string;
  date(day: Day, format: Exclude<keyof typeof FORMATS, 'time'>): string;
  time(time: ClockTime): string;
  /** For the middle of a sentence: "tomorrow", "Friday", "Fri, Mar 19". */
  day(day: Day): string;
  /** The same, with its time if it has one. */
  due(due: DueDate): string;
  /** Standing alone, on a chip or a button: "Tomorrow", "Friday at 5:00 PM". */
  dueLabel(due: DueDate): string;
  /** For a history, where "tomorrow" would mislead: "Fri, Mar 19". */
  fixedDue(due: DueDate): string;
  /** "9:02 AM" today, "Mon 9:02 AM" this week, "Mar 3" before. */
  moment(instant: number): string;
  /** The same in one word: "9:02 AM", "Mon", "Mar 3". */
  briefMoment(instant: number): string;
  ago(instant: number): string;
  /** Words a schema's complaint. */
  problem(problem: string | undefined, max?: number): string | undefined;
  /** Words a failed call's error. */
  failure(error: unknown): string | undefined;
  refusal(refusal: Refusal): string;
}

export function createWords(
  i18n: I18n,
  language: string,
  { region, timeZone: zone }: DeviceLocale,
  now: number,
): Words {
  const t = i18n.getFixedT(language);
  const tag = `${language}-${region}`;
  const formatters = formattersFor(tag);
  const today = localDay(now);

  const date: Words['date'] = (day, format) => formatters[format]().format(new Date(day));
  const time: Words['time'] = clock => formatters.time().format(new Date(`2000-01-01T${clock}Z`));
  const dated = (day: Day, format: 'short' | 'bare'): string =>
    date(day, day.slice(0, 4) === today.slice(0, 4) ? format : 'withYear');

  const namesOf = memoize((when: Day): { alone: string; inSentence: string } => {
    const ahead = daysBetween(today, when);
    const near = (['yesterday', 'today', 'tomorrow'] as const)[ahead + 1];
    const far = ahead > 0 && ahead < 7 ? date(when, 'weekday') : dated(when, 'short');
    const name = near ? t(`dates.${near}`) : far;
    return { alone: upperFirst(name), inSentence: near ? name : t('dates.on', { date: name }) };
  });
  const day = (when: Day): string => namesOf(when).inSentence;

  function timed(text: string, due: DueDate & { zone?: string }): string {
    if (!due.time) return text;
    const label = foreignZoneLabel(due.zone, due.day, { language: tag, zone });
    return t('dates.at', { day: text, time: compact([time(due.time), label]).join(' ') });
  }

  function momentParts(instant: number): string[] {
    const clock = time(localTime(instant));
    const then = localDay(instant);
    if (then >= today) return [clock];
    return daysBetween(then, today) < 7
      ? [date(then, 'shortWeekday'), clock]
      : [dated(then, 'bare')];
  }

  return {
    tag,
    date,
    time,
    day,
    name: name => name ?? t('common.formerMember'),
    firstName: name => (name === null ? t('common.formerMember') : firstName(name)),
    due: due => timed(day(due.day), due),
    dueLabel: due => timed(namesOf(due.day).alone, due),
    fixedDue: due => timed(dated(due.day, 'short'), due),
    moment: instant => momentParts(instant).join(' '),
    briefMoment: instant => momentParts(instant)[0] ?? '',
    ago(instant) {
      const past = now - instant;
      if (past < MINUTE) return t('dates.justNow');
      if (past < HOUR) return t('dates.minutesAgo', { count: Math.floor(past / MINUTE) });
      if (past < DAY) return t('dates.hoursAgo', { count: Math.floor(past / HOUR) });
      return t('dates.daysAgo', { count: Math.floor(past / DAY) });
    },
    problem: (problem, max) =>
      problem && t([`problems.${problem as InputProblem}`, 'problems.required'], { max }),
    failure: error => (error ? t(`failures.${reasonOf(error)}`, LIMITS) : undefined),
    refusal: refusal => t(`refusals.${refusal}`, LIMITS),
  };
}
