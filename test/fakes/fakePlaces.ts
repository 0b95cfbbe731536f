import type { PlaceSource } from '../../functions/src/assistant/plan/placeSource';

const credit = 'Made up for tests';
const shared = { country: 'GB', timeZone: 'Europe/London', population: 20_000, credit };
const testville = { ...shared, name: 'Testville', latitude: 51.5, longitude: 0 };
const mockton = { ...shared, name: 'Mockton', latitude: 51.6, longitude: 0 };

/** Knows one wet town and its neighbour. */
export const fakePlaces: PlaceSource = {
  find: async text => (text === testville.name ? testville : null),
  near: async () => [
    { ...testville, kilometres: 0 },
    { ...mockton, kilometres: 11 },
  ],
  typicalWeather: async () => ({
    city: testville.name,
    highCelsius: 18,
    lowCelsius: 9,
    wetDays: 12,
    credit,
  }),
};
