// These packages ship ES modules, which Jest cannot load untransformed.
const TRANSFORMED_NODE_PACKAGES =
  'p-timeout|uuid|@noble|fontkit|brotli|dfa|unicode-properties|unicode-trie|linebreak';
const TRANSFORMED_APP_PACKAGES =
  '@?react-native[^/]*|@react-navigation|firebase|@firebase|uuid|p-timeout';

module.exports = {
  // Screen tests share the dev console's clock and faults, so a project's files run one at a time.
  maxWorkers: 1,
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      setupFiles: ['<rootDir>/test/support/setUpNodeTests.ts'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/sip/'],
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_NODE_PACKAGES})/)`],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      testEnvironment: '<rootDir>/test/support/app/AppEnvironment.js',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setUpAppTests.ts'],
      transform: {
        '\\.(m?js|tsx?)$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_APP_PACKAGES})/)`],
    },
  ],
};
