module.exports = {
  ...require('./jest.config'),
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.benchmark.ts'],
  // Printing a library's warning would count as the app's time.
  silent: true,
  testTimeout: 300_000,
};
