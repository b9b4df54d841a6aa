const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.data)/'],
  globalSetup: '<rootDir>/tests/support/startServer.ts',
  globalTeardown: '<rootDir>/tests/support/stopServer.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/device.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Its browser build, under jest, takes a refusal for a success.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  testTimeout: 120_000,
  maxWorkers: 2,
  forceExit: true,
};
