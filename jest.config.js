const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'redux',
  'reselect',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // Metro loads the sheet from its source, and its own mock cannot reopen a closed sheet.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // Timers run only while a test waits, which is inside `act`, and none outlives its test file.
  fakeTimers: { enableGlobally: true },
  // With an empty cache, a file's first test also compiles the modules that it uses.
  testTimeout: 120_000,
};
