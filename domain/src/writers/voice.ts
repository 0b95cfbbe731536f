import { memoize } from 'es-toolkit';
import { createInstance } from 'i18next';
import type { AppLanguage } from '../text/language';
import type { Calendar } from '../time/calendar';
import { daysBetween, type Day } from '../time/days';

/** For whom something is written, and when. Days are counted in the reader's zone. */
export interface Reader {
  language: AppLanguage;
  timeZone: string;
  now: number;
  calendar: Calendar;
}

type Catalogue = Record<string, string>;

type Unnumbered<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

export interface Voice<C extends Catalogue> {
  now: number;
  today: Day;
  dayOf(instant: number): Day;
  say(key: Unnumbered<keyof C & string>, values?: Record<string, string | number>): string;
  /** "tomorrow", "Monday" within a week, else "March 12". */
  day(day: Day): string;
  /** "tomorrow", "on Monday" or "on March 12". */
  on(day: Day): string;
  /** "March 12", however near it is. */
  calendarDay(day: Day): string;
  date(day: Day, format: Intl.DateTimeFormatOptions): string;
  list(items: string[]): string;
}

const HALF_A_YEAR = 180;

const BEFORE_A_DATE = { en: { day: '', on: 'on ' }, es: { day: 'el ', on: 'el ' } };

export function voiceOf<C extends Catalogue>(
  catalogues: Record<AppLanguage, C>,
  { language, timeZone, now, calendar }: Reader,
): Voice<C> {
  const words = createInstance();
  void words.init({
    lng: language,
    resources: { [language]: { translation: catalogues[language] } },
    keySeparator: false,
    interpolation: { escapeValue: false },
  });
  const today = calendar.dayOf(now, timeZone);

  const date = (day: Day, format: Intl.DateTimeFormatOptions): string =>
    new Date(day).toLocaleDateString(language, { ...format, timeZone: 'UTC' });

  function monthAndDay(day: Day): string {
    const year = Math.abs(daysBetween(today, day)) > HALF_A_YEAR ? 'numeric' : undefined;
    return date(day, { day: 'numeric', month: 'long', year });
  }

  function name(day: Day, lead: string): string {
    const distance = daysBetween(today, day);
    if (Math.abs(distance) <= 1)
      return new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(distance, 'day');
    return lead + (Math.abs(distance) < 7 ? date(day, { weekday: 'long' }) : monthAndDay(day));
  }

  const lead = BEFORE_A_DATE[language];
  return {
    now,
    today,
    date,
    dayOf: instant => calendar.dayOf(instant, timeZone),
    say: (key: string, values) => words.t(key, { ...values, defaultValue: key }),
    day: memoize(day => name(day, lead.day)),
    on: day => name(day, lead.on),
    calendarDay: memoize(day => lead.day + monthAndDay(day)),
    list: items => new Intl.ListFormat(language).format(items),
  };
}
