const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

const common = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  transform: {
    '^.+\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'app/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
};

// The packages that ship as ES modules, Flow or TypeScript.
const needBabel = [
  '[^/]*react-native',
  '@notifee',
  '@react-navigation',
  '@shopify',
  '@?firebase',
  '@reduxjs',
  'react-redux',
  'immer',
  'nanoid',
  'standard-navigation',
  'temporal-',
];

module.exports = {
  rootDir,
  testTimeout: 120_000,
  // One waits for Metro while the other tests the app. Each further one would compile it again.
  maxWorkers: 2,
  projects: [
    {
      ...common,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/phone/{adapters,app}/*.test.{ts,tsx}'],
      transformIgnorePatterns: [`node_modules/(?!${needBabel.join('|')})`],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/phone/support/nativeModules.ts',
        '<rootDir>/test/phone/support/engine.ts',
      ],
      // Jest can't follow the wildcard in this package's exports.
      moduleNameMapper: {
        '^chrono-node/(\\w+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1',
      },
      clearMocks: true,
    },
    { ...common, displayName: 'builds', testMatch: ['<rootDir>/test/phone/builds/*.test.ts'] },
  ],
};
