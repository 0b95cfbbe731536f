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
  date(day: Day, format: Intl.DateTimeFormatOptions): string;
  list(items: string[]): string;
}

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

  function name(day: Day, lead: string): string {
    const distance = daysBetween(today, day);
    if (Math.abs(distance) <= 1)
      return new Intl.RelativeTimeFormat(language, { numeric: 'auto' }).format(distance, 'day');
    if (Math.abs(distance) < 7) return lead + date(day, { weekday: 'long' });
    const year = Math.abs(distance) > 180 ? 'numeric' : undefined;
    return lead + date(day, { day: 'numeric', month: 'long', year });
  }

  return {
    now,
    today,
    date,
    dayOf: instant => calendar.dayOf(instant, timeZone),
    say: (key: string, values) => words.t(key, { ...values, defaultValue: key }),
    day: day => name(day, BEFORE_A_DATE[language].day),
    on: day => name(day, BEFORE_A_DATE[language].on),
    list: items => new Intl.ListFormat(language).format(items),
  };
}
