import { fold } from '@overto/domain/text/fold';
import { memoize } from 'es-toolkit';
import type { Place } from './placeFile';

const SHORT_FORMS: Record<string, string> = { US: 'usa america eeuu', GB: 'uk britain', AE: 'uae' };

/** After one of these, what came before is a street or a venue. */
const BEFORE_A_TOWN = /[,;\n(]|\b(?:in|near|at|downtown|en|cerca de)\s/gi;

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

const namesOfCountry = memoize((country: string): string =>
  [country, SHORT_FORMS[country], countryName(country, 'en'), countryName(country, 'es')].join(' '),
);

function liesIn({ country, region }: Place, words: string[]): boolean {
  const known = keyOf([namesOfCountry(country), region?.code, region?.name].join(' ')).split(' ');
  return words.every(word => known.includes(word));
}

/** Each way to read a text as a name and then its region or country, the fullest first. */
function readingsOf(text: string): { name: string; area: string[] }[] {
  const starts = [
    0,
    ...Array.from(text.matchAll(BEFORE_A_TOWN), lead => lead.index + lead[0].length),
  ];
  return starts.flatMap(start => {
    const words = keyOf(text.slice(start)).split(' ');
    return words
      .map((_, last) => ({ name: words.slice(0, last + 1).join(' '), area: words.slice(last + 1) }))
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

  return text =>
    readingsOf(text).flatMap(
      ({ name, area }) => byName.get(name)?.find(place => liesIn(place, area)) ?? [],
    )[0] ?? null;
}
