const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A folder imports only from the rows below its own.
const ROWS = [
  ['navigation'],
  ['teams', 'squad', 'matchday', 'training', 'review', 'more'].map((area) => `screens/${area}`),
  ['components/game'],
  ['hooks'],
  ['components/common'],
  ['contexts'],
  ['store'],
  ['services', 'theme'],
  ['formats'],
  ['rules'],
  ['types', 'utils'],
];

const zones = ROWS.flatMap((row, depth) =>
  row.flatMap((folder) =>
    ROWS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder)
      .map((other) => ({ target: `src/${folder}`, from: `src/${other}` })),
  ),
);

const PHONE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-print',
  'expo-sharing',
  'react-native-view-shot',
];

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));

const forbidImports = (group, message) => [
  'error',
  {
    paths: [{ name: 'nanoid', message: 'Hermes has no crypto. Use nanoid/non-secure.' }],
    patterns: [{ group, message }],
  },
];

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results', 'android', 'ios'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': forbidImports(PHONE_MODULES, 'Only services touch the phone.'),
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': forbidImports(['@react-navigation/*'], 'Not in a service.') },
  },
  {
    files: ['src/{formats,rules,utils}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': forbidImports(
        ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
        'Rules and formats run in plain Node.',
      ),
    },
  },
  {
    files: [...TESTS, 'tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
