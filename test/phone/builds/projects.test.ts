import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { difference, uniq } from 'es-toolkit';
import { dependencies } from '../../../app/package.json';
import { inApp, reactNative, scratch } from '../support/inApp';

const MAPBOX = '@rnmapbox/maps';

const found = (pattern: RegExp, file: string) =>
  Array.from(readFileSync(file, 'utf8').matchAll(pattern), ([, name]) => name).sort();

async function linkedWith(settings: string) {
  const ENVFILE = join(scratch, '.env');
  writeFileSync(ENVFILE, settings);
  return Object.values(JSON.parse(await reactNative(['config'], { ENVFILE })).dependencies);
}

let libraries;

beforeAll(async () => {
  libraries = await linkedWith('OVERTO_MAPBOX_TOKEN=pk.test');
});

test('every library with native code is linked on both phones', () => {
  const native = Object.keys(dependencies).filter(name =>
    existsSync(inApp('../node_modules', name, 'android')),
  );
  const linked = libraries.filter(({ platforms }) => platforms.android && platforms.ios);
  expect(native).toContain(MAPBOX);
  expect(linked.map(({ name }) => name).sort()).toEqual(native.sort());
});

test('without a token, Mapbox is left out of the build', async () => {
  const names = (await linkedWith('OVERTO_MAPBOX_TOKEN=')).map(({ name }) => name);
  expect(libraries.filter(({ name }) => !names.includes(name))).toMatchObject([{ name: MAPBOX }]);
});

test('no library slips a permission into the Android app', () => {
  const own = inApp('android/app/src/main/AndroidManifest.xml');
  const manifests = libraries
    .map(({ platforms }) => join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const declared = [own, ...manifests].flatMap(file =>
    found(/"android\.permission\.(\w+)"/g, file),
  );
  const removed = found(/\.(\w+)" tools:node="remove"/g, own);

  expect(difference(uniq(declared), removed).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'WAKE_LOCK',
  ]);
});

test.each(['en', 'es'])('every iOS permission and Siri phrase is worded in %s', language => {
  const keysOf = (table: string) =>
    found(/^"(.+)" = ".+";$/gm, inApp(`ios/Overto/${language}.lproj/${table}.strings`));
  const phrases = found(/"(.+)\\\(\.applicationName\)"/g, inApp('ios/Overto/AddTaskIntent.swift'));

  expect(keysOf('InfoPlist')).toEqual(
    found(/(\w+UsageDescription)/g, inApp('ios/Overto/Info.plist')),
  );
  expect(keysOf('AppShortcuts')).toEqual(phrases.map(start => `${start}\${applicationName}`));
});
