import Geolocation from '@react-native-community/geolocation';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';
import Config from 'react-native-config';
import { mapStyle } from '../../../app/src/device/phone/mapStyle';
import { phonePorts } from '../../../app/src/device/phone/phonePorts';
import { readSettings } from '../../../app/src/device/settings';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const lisbon = { latitude: 38.72, longitude: -9.14 };
const sintra = { name: 'Sintra', latitude: 38.8, longitude: -9.38 };
const look = { land: '#FFFFFF', water: '#DBEAFE', pin: '#0F766E' };

test('a position is no finer than a kilometre', async () => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation(found => found({ coords: { latitude: 38.72231, longitude: -9.13934 } }));
  expect(await phonePorts(readSettings(Config)).locator.position()).toEqual(lisbon);
});

test('there is a map only with a token, and then with telemetry off', async () => {
  expect(phonePorts(readSettings(Config)).PlaceMap).toBeNull();

  const { PlaceMap } = phonePorts(readSettings({ ...Config, OVERTO_MAPBOX_TOKEN: 'pk.test' }));
  expect(setAccessToken).not.toHaveBeenCalled();

  render(<PlaceMap centre={lisbon} places={[sintra]} look={look} />);
  expect(await screen.findByText('Sintra', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('the map style names no address, and no coast in it leaps across the world', () => {
  const style = mapStyle(look);
  expect(style).not.toContain('://');

  const rings = JSON.parse(style).sources.land.data.coordinates.flat();
  const leaping = rings.filter(ring =>
    ring.slice(1).some(([longitude], index) => Math.abs(longitude - ring[index][0]) > 180),
  );
  expect(rings.length).toBeGreaterThan(1_000);
  expect(leaping).toHaveLength(0);
});
