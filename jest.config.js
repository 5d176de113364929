const ES_MODULE_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@tanstack',
  '@dr.pogodin',
  '@sayem314',
  '@swan-io',
  'lucide-react-native',
  'd3-',
  'internmap',
  'uuid',
  'i18next',
  'react-i18next',
  'fit-file-parser',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGE_PREFIXES.join('|')}))`],
  // A cold run transforms modules inside the first test.
  testTimeout: 60_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/generated/**', '!**/__tests__/**'],
};
