const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js', `<rootDir>/test/**/*.test.${platform}.js`],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/nativeMocks.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/failOnConsoleOutput.js',
    '<rootDir>/test/support/clearPendingTimers.js',
  ],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map(createProject),
};
