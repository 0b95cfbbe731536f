import type { Coordinates, PlannedEvent, Surroundings } from '@overto/domain/plan/planEvent';
import type { Language } from '@overto/domain/text/language';
import type { Day } from '@overto/domain/time/days';
import { compact, omit, pick, uniq } from 'es-toolkit';
import { getTimes } from 'suncalc';
import { calendar, inZone } from '../../platform/calendar';
import { countryName } from './placeFinder';
import type { NearbyPlace, PlaceSource } from './placeSource';

const PLACES_SHOWN = 6;

/** Null in a polar day or night. */
function daylightAt(
  { latitude, longitude }: Coordinates,
  day: Day,
  zone: string,
): Surroundings['daylight'] {
  const noon = new Date(calendar.instantOf(day, '12:00', zone));
  const { sunrise, sunset } = getTimes(noon, latitude, longitude);
  const clock = (moment: Date): string =>
    inZone(moment.getTime(), zone)
      .toPlainTime()
      .toString({ smallestUnit: 'minute', roundingMode: 'halfExpand' });
  return sunrise && sunset && { sunrise: clock(sunrise), sunset: clock(sunset) };
}

/** Venues before towns, and large towns before small ones. Listed nearest first. */
function worthShowing(places: NearbyPlace[]): NearbyPlace[] {
  const weight = ({ population }: NearbyPlace): number => population ?? Number.MAX_SAFE_INTEGER;
  return places
    .toSorted((a, b) => weight(b) - weight(a))
    .slice(0, PLACES_SHOWN)
    .sort((a, b) => a.kilometres - b.kilometres);
}

export async function lookAround(
  source: PlaceSource,
  { location, day }: Pick<PlannedEvent, 'location' | 'day'>,
  language: Language,
): Promise<Surroundings | null> {
  const named =
    typeof location === 'string' && location !== '' ? await source.find(location) : null;
  const spot = typeof location === 'string' ? named : location;
  if (!spot) return null;
  const around = await source.near(spot);
  const place = named ?? around.find(({ population }) => population !== undefined);
  if (!place) return null;

  const weather = await source.typicalWeather(place, new Date(day).getUTCMonth() + 1);
  const nearby = worthShowing(around.filter(({ name }) => name !== place.name));
  return {
    name: uniq(
      compact([place.name, place.region?.name, countryName(place.country, language)]),
    ).join(', '),
    centre: pick(spot, ['latitude', 'longitude']),
    weather: weather && omit(weather, ['credit']),
    daylight: daylightAt(spot, day, place.timeZone),
    nearby: nearby.map(one => pick(one, ['name', 'latitude', 'longitude', 'kilometres'])),
    credits: uniq(compact([place, ...nearby, weather]).map(({ credit }) => credit)),
  };
}
