import type { DueDate } from '../tasks/due';
import type { Language } from '../text/language';

interface Reader {
  language: Language;
  now: number;
  /** Where it is known, a time in the reader's own zone needs no label. */
  zone?: string;
}

function zoneLabel(language: Language, zone: string, at: Date): string {
  const format = new Intl.DateTimeFormat(language, { timeZone: zone, timeZoneName: 'short' });
  return format.formatToParts(at).find(({ type }) => type === 'timeZoneName')?.value ?? zone;
}

/** A due date as it was written, so that every reader in every zone sees the same day. */
export function formatDue(
  { day, time, zone }: DueDate & { zone?: string },
  reader: Reader,
  width: 'long' | 'short' = 'long',
): string {
  const written = new Date(`${day}T${time ?? '00:00'}Z`);
  const isThisYear = written.getUTCFullYear() === new Date(reader.now).getUTCFullYear();
  const text = written.toLocaleString(reader.language, {
    timeZone: 'UTC',
    weekday: width,
    month: width,
    day: 'numeric',
    ...(!isThisYear && { year: 'numeric' }),
    ...(time !== null && { hour: 'numeric', minute: '2-digit' }),
  });
  if (time === null || zone === undefined) return text;

  // Clocks change in the small hours, so the day's label is the one that holds at midday.
  const midday = new Date(`${day}T12:00Z`);
  const label = zoneLabel(reader.language, zone, midday);
  const isReadersOwn = reader.zone && zoneLabel(reader.language, reader.zone, midday) === label;
  return isReadersOwn ? text : `${text} ${label}`;
}
