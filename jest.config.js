// West of UTC, a calendar date that is parsed as UTC shows as the previous day.
process.env.TZ = 'Pacific/Honolulu';

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/app/emulateHermes.js'],
  setupFilesAfterEnv: ['./test/app/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  // With a cold cache, the first render transforms the React Native modules that load lazily.
  testTimeout: 60_000,
};
