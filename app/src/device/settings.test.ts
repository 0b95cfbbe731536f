import { expect, test } from 'vitest';
import { readSettings } from './settings';

const written = {
  OVERTO_APP_URL: 'https://overto.example',
  OVERTO_FIREBASE_PROJECT_ID: 'overto',
  OVERTO_FIREBASE_API_KEY: 'key',
};

test('every missing or blank value is named', () => {
  expect(() => readSettings({ OVERTO_APP_URL: '', OVERTO_FIREBASE_PROJECT_ID: 'overto' })).toThrow(
    /:\nOVERTO_APP_URL is missing\nOVERTO_FIREBASE_API_KEY is missing$/,
  );
});

test('stray spaces, a trailing slash and blank options change nothing', () => {
  const pasted = {
    ...written,
    OVERTO_APP_URL: ' https://overto.example/ ',
    OVERTO_UPGRADE_URL: '',
  };
  expect(readSettings(pasted)).toEqual(written);
});

test('an emulator is a host and a port', () => {
  const settings = readSettings({ ...written, OVERTO_AUTH_EMULATOR: '127.0.0.1:9099' });
  expect(settings.OVERTO_AUTH_EMULATOR).toEqual({ host: '127.0.0.1', port: 9099 });
});

test.each([
  ['OVERTO_APP_URL', 'overto.example', 'must start with https://'],
  ['OVERTO_MAPBOX_TOKEN', 'sk.secret', 'must be a public token'],
  ['OVERTO_FIRESTORE_EMULATOR', 'http://127.0.0.1:8080', 'must be a host and a port'],
])('%s refuses %s', (name, value, advice) => {
  expect(() => readSettings({ ...written, [name]: value })).toThrow(`${name} ${advice}`);
});
