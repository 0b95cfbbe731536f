import { memoize } from 'es-toolkit';
import type { Day } from './days';

const formatterFor = memoize((key: string) => {
  const [language, timeZone] = key.split(' ');
  return new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'short' });
});

/** "EST", for a reader whose own clock differs on that day. Null for one whose clock agrees. */
export function foreignZoneLabel(
  zone: string | undefined,
  day: Day,
  reader: { language: string; zone?: string },
): string | null {
  if (zone === undefined || zone === reader.zone) return null;
  // Clocks change in the small hours, so the day's label is the one that holds at midday.
  const labelOf = (place: string): string =>
    formatterFor(`${reader.language} ${place}`)
      .formatToParts(new Date(`${day}T12:00Z`))
      .find(({ type }) => type === 'timeZoneName')?.value ?? place;
  return reader.zone && labelOf(reader.zone) === labelOf(zone) ? null : labelOf(zone);
}
