// Each library's own mock where it ships one, and otherwise the calls that the adapters make.

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-device-info', () =>
  jest.requireActual('react-native-device-info/jest/react-native-device-info-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-config', () => ({
  OVERTO_APP_URL: 'https://overto.test',
  OVERTO_FIREBASE_PROJECT_ID: 'demo-overto',
  OVERTO_FIREBASE_API_KEY: 'key',
}));

jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() },
}));

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

jest.mock('@mhpdev/react-native-speech', () => ({
  getAvailableVoices: jest.fn(async () => []),
  speak: jest.fn(async () => 'utterance'),
  stop: jest.fn(async () => undefined),
}));

jest.mock('../../../app/src/device/phone/specs/NativeDictation', () => ({
  NativeDictation: {
    isAvailable: jest.fn(async () => true),
    listen: jest.fn(),
    stop: jest.fn(),
    onWords: jest.fn(),
  },
}));
