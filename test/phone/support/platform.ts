import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

/** For the rest of this test. Tests start on iOS. */
export function onAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
}

/** Lets the promises of mocked native calls settle. */
export const settle = () => setImmediate();
