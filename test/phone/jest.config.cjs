const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

const common = {
  rootDir,
  roots: ['<rootDir>/test/phone'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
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
  'nanoid',
];

module.exports = {
  rootDir,
  testTimeout: 60_000,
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
      ],
      clearMocks: true,
    },
    { ...common, displayName: 'builds', testMatch: ['<rootDir>/test/phone/builds/*.test.ts'] },
  ],
};
