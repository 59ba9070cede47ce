/** Packages that ship ES modules, Flow or TypeScript, which Babel must transform. */
const UNCOMPILED_PACKAGES = 'react-native|@react-native|expo|@expo|standard-navigation|tinybase|@shopify';

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
    // Metro follows this package's `browser` field, which Jest ignores.
    moduleNameMapper: { '^tus-js-client$': 'tus-js-client/lib.es5/browser' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
    clearMocks: true,
  };
}

// Tests of phone code live in test/ and run as both platforms. Tests beside the source are platform-neutral.
const PLATFORM_TESTS = '<rootDir>/test/**/*.test.{ts,tsx}';
const NEUTRAL_TESTS = '<rootDir>/src/**/*.test.{ts,tsx}';

module.exports = {
  projects: [
    createProject('ios', [PLATFORM_TESTS, NEUTRAL_TESTS]),
    createProject('android', [PLATFORM_TESTS]),
  ],
  // With a cold cache, the first render of a test file also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: 2,
};
