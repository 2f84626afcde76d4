module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/**/*.spec.js'],
    },
    {
      displayName: 'api',
      testMatch: ['<rootDir>/test/**/*.e2e-spec.js'],
      globalSetup: '<rootDir>/test/support/create-template-database.js',
      globalTeardown: '<rootDir>/test/support/drop-test-databases.js',
      setupFilesAfterEnv: ['<rootDir>/test/support/test-lifecycle.js'],
    },
  ],
};
