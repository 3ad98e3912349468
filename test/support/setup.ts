import { configure } from '@testing-library/react-native';
import { TEST_START_MS } from './clock';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// `findBy` and `waitFor` count this on the fake clock, so machine load cannot exhaust it.
configure({ asyncUtilTimeout: 5000 });

// One fake clock per file, not per test, because fontkit caches `setTimeout` when it loads.
beforeAll(() => jest.useFakeTimers({ now: TEST_START_MS }));

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_START_MS);
});
