const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Not UTC, so that taking the phone's zone for UTC fails a test.
process.env.TZ = 'America/Denver';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.data)/'],
  globalSetup: '<rootDir>/tests/support/startServer.ts',
  globalTeardown: '<rootDir>/tests/support/stopServer.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/device.tsx'],
  // The polyfills are ES modules, which the preset does not know to compile.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@formatjs|'),
  ),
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
