import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import typicalWeather from '../../../places/typicalWeather.json';
import { writePlaces } from '../../../places/writePlaces';
import { placesIn } from './bundledPlaces';
import { PLACES_FOLDER } from './placeFile';
import { lookAround } from './surroundings';

const bundle = await mkdtemp(join(tmpdir(), 'overto-places-'));
afterAll(() => rm(bundle, { recursive: true }));
await writePlaces(bundle);

const park = {
  name: 'Zilker Park',
  country: 'US',
  timeZone: 'America/Chicago',
  latitude: 30.27,
  longitude: -97.77,
};
await writeFile(
  join(bundle, PLACES_FOLDER, 'venues.json'),
  JSON.stringify({ format: 1, credit: 'Our venues', places: [park], climates: [] }),
);

const source = placesIn(join(bundle, PLACES_FOLDER));
const look = (location, day = '2027-07-10') => lookAround(source, { location, day }, 'en');

test.each([
  ['Portland', 'Portland, Oregon, United States'],
  ['portland maine', 'Portland, Maine, United States'],
  ['Paris', 'Paris, France'],
  ['Paris, TX', 'Paris, Texas, United States'],
  ['London, Ontario', 'London, Ontario, Canada'],
  ['New York', 'New York City, New York, United States'],
  ['Londres', 'London, England, United Kingdom'],
  ['12 Elm St, Austin TX 78701, USA', 'Austin, Texas, United States'],
  ['Central Park, New York, NY', 'New York City, New York, United States'],
  ['Washington, D.C.', 'Washington, District of Columbia, United States'],
  ['Saint Louis, MO', 'St. Louis, Missouri, United States'],
  ['en casa, en cordoba (España)', 'Córdoba, Spain'],
  ['our office in São Paulo', 'São Paulo, Brazil'],
])('“%s” is %s', async (typed, name) => {
  expect((await look(typed)).name).toBe(name);
});

test.each([
  '',
  '12345',
  'my house',
  'the office',
  'at home',
  'somewhere nice',
  'Paris, Narnia',
  'Forks, Washington',
  'Key Largo, Florida, USA',
  'Florida',
  { latitude: 0, longitude: -30 },
])('knows nothing of %j', async location => {
  expect(await look(location)).toBeNull();
});

test('gives the month’s typical weather, local daylight and nearby towns, with credits', async () => {
  const madrid = await look('Madrid');
  expect(madrid).toMatchObject({
    weather: { city: 'Madrid', highCelsius: 33, lowCelsius: 20, wetDays: 2 },
    daylight: { sunrise: expect.stringMatching(/^06:5/), sunset: expect.stringMatching(/^21:4/) },
    credits: ['GeoNames (CC BY 4.0)', 'WMO climate normals, 1991–2020'],
  });
  expect(madrid.nearby.map(({ name }) => name)).toContain('Móstoles');
});

test('names the town at a device’s position', async () => {
  expect(await look({ latitude: 37.87, longitude: -122.27 })).toMatchObject({
    name: 'Berkeley, California, United States',
    weather: { city: 'San Francisco' },
  });
});

test('leaves out weather with no station, and daylight under the midnight sun', async () => {
  expect(await look('Tromsø')).toMatchObject({ weather: null, daylight: null });
});

test('lists an operator’s venues ahead of towns', async () => {
  const austin = await look('Austin');
  expect(austin.nearby[0].name).toBe('Zilker Park');
  expect(austin.credits).toContain('Our venues');
});

test('every city in the weather table finds its own figures', async () => {
  for (const { city } of typicalWeather.climates) {
    const { weather } = await look(city === 'Valencia' ? 'Valencia, Spain' : city);
    expect(weather?.city).toBe(city);
    expect(weather.highCelsius).toBeGreaterThan(weather.lowCelsius);
  }
});

test.each(['Home', 'en casa', 'the office', 'Garden'])('“%s” is no town', async typed => {
  expect(await look(typed)).toBeNull();
});
