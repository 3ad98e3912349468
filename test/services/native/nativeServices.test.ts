import DateTimeDialog from '../../../src/services/native/DateTimeDialog';
import DateTimeSpinner from '../../../src/services/native/DateTimeSpinner';
import { createNativeServices } from '../../../src/services/native/nativeServices';
import { setPlatform } from './support/platform';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

it.each([
  ['spinner', 'ios', DateTimeSpinner],
  ['dialog', 'android', DateTimeDialog],
])('picks dates with a %s on %s', (_display, platform, expectedComponent) => {
  setPlatform(platform);

  expect(createNativeServices().DateTimePicker).toBe(expectedComponent);
});
