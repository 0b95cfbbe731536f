import { fold } from '@overto/domain/text/fold';
import { isSubset, memoize } from 'es-toolkit';
import type { Place } from './placeFile';

const SHORT_FORMS: Record<string, string[]> = {
  US: ['USA', 'America', 'EEUU'],
  GB: ['UK', 'Britain'],
  AE: ['UAE'],
};

const LARGE_CITY = 500_000;

/** After one of these, what came before is a street or a venue. */
const BEFORE_A_TOWN = /[,;\n(]|\b(?:in|near|at|downtown|en|cerca de)\s/gi;

interface Reading {
  name: string;
  area: string[];
  startsTheText: boolean;
}

function keyOf(text: string): string {
  const words =
    fold(text)
      .replace(/[.’']/g, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter(word => !/\d/.test(word))
    .map(word => (word === 'saint' ? 'st' : word))
    .join(' ');
}

export function countryName(country: string, language: string): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country;
}

const namesOfCountry = memoize((country: string): string[] =>
  [
    country,
    ...(SHORT_FORMS[country] ?? []),
    countryName(country, 'en'),
    countryName(country, 'es'),
  ].map(keyOf),
);

function namesOfRegion({ region }: Place): string[] {
  return region ? [region.code, region.name].map(keyOf) : [];
}

function areasOf(place: Place): string[] {
  return [...namesOfRegion(place), ...namesOfCountry(place.country)];
}

function wordsIn(names: string[]): string[] {
  return names.flatMap(name => name.split(' '));
}

/** Each way to read a text as a name and then its region or country, the fullest first. */
function readingsOf(text: string): Reading[] {
  const starts = [
    0,
    ...Array.from(text.matchAll(BEFORE_A_TOWN), lead => lead.index + lead[0].length),
  ];
  return starts.flatMap(start => {
    const words = keyOf(text.slice(start)).split(' ');
    return words
      .map((_, last) => ({
        name: words.slice(0, last + 1).join(' '),
        area: words.slice(last + 1),
        startsTheText: start === 0,
      }))
      .reverse();
  });
}

/**
 * Reads "Portland", "Portland, Maine" or "12 Elm St, Austin TX 78701". Every word after the name
 * must fit the place. Among namesakes, an own name beats an alias, and then the largest wins.
 */
export function placeFinder<P extends Place>(places: P[]): (text: string) => P | null {
  const bySize = places.toSorted((a, b) => (b.population ?? 0) - (a.population ?? 0));
  const byName = new Map<string, P[]>();
  function enter(place: P, name: string): void {
    const key = keyOf(name);
    if (key !== '') byName.set(key, [...(byName.get(key) ?? []), place]);
  }
  for (const place of bySize) enter(place, place.name);
  for (const place of bySize) place.aliases?.forEach(alias => enter(place, alias));

  const areaNames = new Set(places.flatMap(areasOf));

  function fits(place: Place, { name, area, startsTheText }: Reading): boolean {
    if (!isSubset(wordsIn(areasOf(place)), area)) return false;
    if (!areaNames.has(name)) return true;
    // "Forks, Washington" ends in a state. "Washington" alone and "Washington, DC" are the city.
    const isInItsRegion = wordsIn(namesOfRegion(place)).some(word => area.includes(word));
    const standsOut = area.length > 0 || (place.population ?? 0) >= LARGE_CITY;
    return isInItsRegion || (startsTheText && standsOut);
  }

  return text =>
    readingsOf(text).flatMap(
      reading => byName.get(reading.name)?.find(place => fits(place, reading)) ?? [],
    )[0] ?? null;
}
