module.exports = {
  ...require('./jest.config'),
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.benchmark.ts'],
  fakeTimers: { enableGlobally: true, doNotFake: ['hrtime'] },
  // Printing a library's warning would count as the app's time.
  silent: true,
  testTimeout: 300_000,
};
