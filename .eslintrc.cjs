/** Each layer of the app may import only from the layers after it. */
const appLayers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['repositories'],
];

const inApp = folder => `./app/src/${folder}`;

const layerZones = appLayers.slice(1).map((layer, index) => ({
  target: layer.map(inApp),
  from: appLayers
    .slice(0, index + 1)
    .flat()
    .map(inApp),
}));

const workspaces = ['./app', './domain', './functions', './link'];

const workspaceZones = workspaces.map(target => ({
  target,
  from: [
    './dev',
    './test',
    './bench',
    ...workspaces.filter(other => other !== target && other !== './domain'),
  ],
}));

module.exports = {
  root: true,
  ignorePatterns: ['dist', 'dist-dev', 'test-results', 'app/android', 'app/ios'],
  env: { es2023: true, node: true },
  parser: '@typescript-eslint/parser',
  plugins: ['import'],
  extends: ['eslint:recommended', 'plugin:@typescript-eslint/strict', 'plugin:import/typescript'],
  settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
  rules: {
    eqeqeq: 'error',
    'no-nested-ternary': 'error',
    'object-shorthand': 'error',
    '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    {
      files: ['app/**/*.{ts,tsx}'],
      plugins: ['react-hooks'],
      rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    {
      files: ['domain/src/**'],
      excludedFiles: ['*.test.ts'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'firebase*'] }],
      },
    },
    {
      files: ['*.js', '*.cjs'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        '@typescript-eslint/no-require-imports': 'off',
      },
    },
    {
      files: ['*.test.{ts,tsx}', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': 'off',
        '@typescript-eslint/no-non-null-assertion': 'off',
        'import/no-restricted-paths': 'off',
      },
    },
  ],
};
