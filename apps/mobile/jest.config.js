const ESM_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'react-native',
  'gifted-charts-core',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./src/__tests__/support/setup.js'],
  // Animations and delays advance only inside `findBy` and `waitFor`.
  fakeTimers: { enableGlobally: true },
  maxWorkers: '100%',
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
};
