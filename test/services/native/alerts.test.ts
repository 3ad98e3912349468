import { keepScreenOn, vibrate } from '../../../src/services/native/alerts';
import { device, recreateActivity } from './support/expoKeepAwake';
import { setPlatform } from './support/platform';

jest.mock('expo-keep-awake', () => require('./support/expoKeepAwake'));
// React Native plays an iOS pattern in JavaScript, so only its native module is replaced.
jest.mock('react-native/Libraries/Vibration/Vibration', () =>
  jest.requireActual('react-native/Libraries/Vibration/Vibration'),
);
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  vibrate: jest.fn(),
  vibrateByPattern: jest.fn(),
}));

const NativeVibration = jest.requireMock('react-native/Libraries/Vibration/NativeVibration');

describe('vibrate', () => {
  it('starts three pulses 700 ms apart on iOS', () => {
    setPlatform('ios');
    const startMs = Date.now();
    const pulseOffsets = [];
    NativeVibration.vibrate.mockImplementation(() => pulseOffsets.push(Date.now() - startMs));

    vibrate();
    jest.runAllTimers();

    expect(pulseOffsets).toEqual([0, 700, 1400]);
  });

  it('requests three pulses without repetition on Android', () => {
    setPlatform('android');

    vibrate();

    expect(NativeVibration.vibrateByPattern.mock.calls).toEqual([
      [[0, 400, 300, 400, 300, 400], -1],
    ]);
  });
});

describe('keepScreenOn', () => {
  const releaseFunctions = [];

  function acquireWakeLock() {
    const release = keepScreenOn();
    releaseFunctions.push(release);
    return release;
  }

  afterEach(() => releaseFunctions.splice(0).forEach(release => release()));

  it('keeps the screen on while one of two wake locks remains', () => {
    const releaseFirst = acquireWakeLock();
    acquireWakeLock();

    releaseFirst();

    expect(device.isScreenKeptOn).toBe(true);
  });

  it('lets the screen turn off after the last release', () => {
    const releaseFirst = acquireWakeLock();
    const releaseSecond = acquireWakeLock();

    releaseFirst();
    releaseSecond();

    expect(device.isScreenKeptOn).toBe(false);
  });

  it('ignores a repeated release', () => {
    const releaseFirst = acquireWakeLock();
    acquireWakeLock();

    releaseFirst();
    releaseFirst();

    expect(device.isScreenKeptOn).toBe(true);
  });

  it('keeps the screen on in a recreated Android activity', () => {
    const release = acquireWakeLock();
    recreateActivity(release);

    acquireWakeLock();

    expect(device.isScreenKeptOn).toBe(true);
  });
});
