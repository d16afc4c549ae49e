// Irish summer time is where a date stored through UTC slips back a day.
process.env.TZ = 'Europe/Dublin';

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nanoid',
  '@kayahr',
  'standard-navigation',
];

/** The rules, formats and store are the same on both phones, so they run once. */
const ROOTS = {
  ios: ['src', 'tests'],
  android: ['src/components', 'src/services', 'tests/phone'],
};

/** The preset's own transform, with the React Compiler on as it is for the app. */
function compiledTransform(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return Object.fromEntries(
    Object.entries(transform).map(([files, how]) => [
      files,
      how[0] === 'babel-jest'
        ? [how[0], { caller: { ...how[1].caller, supportsReactCompiler: true } }]
        : how,
    ]),
  );
}

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: compiledTransform(platform),
    roots: ROOTS[platform].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')}))`],
  })),
};
