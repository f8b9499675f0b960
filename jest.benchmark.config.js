module.exports = {
  ...require('./jest.config'),
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.benchmark.ts'],
  testTimeout: 300_000,
};
