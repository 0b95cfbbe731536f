import type { DueDate } from '../tasks/due';
import type { Language } from '../text/language';
import { foreignZoneLabel } from '../time/zoneLabel';

interface Reader {
  language: Language;
  now: number;
  /** Where it is known, a time in the reader's own zone needs no label. */
  zone?: string;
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
  const label = time && foreignZoneLabel(zone, day, reader);
  return label ? `${text} ${label}` : text;
}
