// A zone with daylight saving time. A test cannot set it from inside Jest's sandbox.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/test'],
  maxWorkers: '100%',
  // Metro loads gesture-handler from its source, whose worklets the Babel plugin can compile.
  moduleNameMapper: {
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // setup.ts installs the fake clock. Microtasks stay real because their order is deterministic.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  // With an empty cache, a test's first lazy import transforms the whole app. A failing `findBy`
  // does not wait for this timeout, because it counts on the fake clock.
  testTimeout: 180_000,
};
