const expoPreset = require('jest-expo/jest-preset');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/configure-fast-check.js'],
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    // `*.test.ts`: no React Native runtime, so a file starts quickly.
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/jest/node-environment.js',
      transform: { '\\.m?[jt]sx?$': expoPreset.transform['\\.[jt]sx?$'] },
      // These packages are published only as ES modules.
      transformIgnorePatterns: ['/node_modules/(?!(d3-[a-z-]+|internmap|expo)/)'],
    },
    // Server processes on a real PostgreSQL.
    {
      ...sharedConfig,
      displayName: 'server',
      testMatch: ['<rootDir>/test/server/**/*.test.ts'],
      transform: expoPreset.transform,
    },
    // `*.test.tsx`: React Native with mocked native modules.
    {
      ...sharedConfig,
      displayName: 'native',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/unit/**/*.test.tsx'],
    },
  ],
};
