import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Coordinates } from '@overto/domain/plan/planEvent';
import { once } from 'es-toolkit';
import { PLACES_FOLDER, type Climate, type Place, type PlaceFile } from './placeFile';
import { placeFinder } from './placeFinder';
import type { Credited, PlaceSource } from './placeSource';

const EARTH_DIAMETER_KM = 12_742;
const NEARBY_KM = 40;

/** Beyond this rise or fall, a station's figures would mislead. */
const SAME_CLIMATE_METRES = 300;

interface Atlas {
  places: Credited<Place>[];
  climates: Credited<Climate>[];
}

function kilometresBetween(a: Coordinates, b: Coordinates): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const narrowing = Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude));
  const apart =
    haversine(b.latitude - a.latitude) + narrowing * haversine(b.longitude - a.longitude);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(apart));
}

function around<T extends Coordinates>(
  centre: Coordinates,
  all: T[],
): (T & { kilometres: number })[] {
  return all
    .filter(item => kilometresBetween(centre, item) <= NEARBY_KM)
    .map(item => ({ ...item, kilometres: kilometresBetween(centre, item) }))
    .sort((a, b) => a.kilometres - b.kilometres);
}

/** The build has checked each file. */
async function readAtlas(folder: string): Promise<Atlas> {
  const read = async (name: string): Promise<PlaceFile> =>
    JSON.parse(await readFile(join(folder, name), 'utf8'));
  const files = await Promise.all((await readdir(folder)).map(read));
  return {
    places: files.flatMap(({ places, credit }) => places.map(place => ({ ...place, credit }))),
    climates: files.flatMap(({ climates, credit }) => climates.map(one => ({ ...one, credit }))),
  };
}

/** Reads a folder of place files when it is first asked something. */
export function placesIn(folder: string): PlaceSource {
  const atlas = once(() => readAtlas(folder));
  const finder = once(async () => placeFinder((await atlas()).places));

  return {
    find: async text => (await finder())(text),
    near: async centre => around(centre, (await atlas()).places),
    async typicalWeather(place, month) {
      const climate = around(place, (await atlas()).climates).find(
        ({ metresHigh }) =>
          Math.abs(metresHigh - (place.metresHigh ?? metresHigh)) <= SAME_CLIMATE_METRES,
      );
      if (!climate) return null;
      const inMonth = (figures: number[]): number => figures[month - 1] ?? NaN;
      return {
        city: climate.city,
        credit: climate.credit,
        highCelsius: inMonth(climate.highCelsius),
        lowCelsius: inMonth(climate.lowCelsius),
        wetDays: inMonth(climate.wetDays),
      };
    },
  };
}

export const bundledPlaces = placesIn(PLACES_FOLDER);
