import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, Vibration } from 'react-native';
import type { Unsubscribe } from '../deviceServices';

// Both are three pulses. Android's pattern alternates pauses and pulses, in milliseconds. A pulse
// on iOS always lasts 400 ms, and its pattern lists the intervals between their starts.
const ANDROID_VIBRATION_PATTERN = [0, 400, 300, 400, 300, 400];
const IOS_VIBRATION_PATTERN = [0, 700, 700];

export function vibrate(): void {
  Vibration.vibrate(Platform.OS === 'android' ? ANDROID_VIBRATION_PATTERN : IOS_VIBRATION_PATTERN);
}

const wakeLocks = new Set<symbol>();

/**
 * Android sets its window flag only on a change from inactive to active, and a recreated activity
 * has a new window, so every activation follows a deactivation. The native module runs the calls
 * in order. They reject only while Android has no activity, and so no screen to keep on.
 */
function setKeepAwake(isActive: boolean): void {
  Promise.allSettled([deactivateKeepAwake(), isActive && activateKeepAwakeAsync()]);
}

export function keepScreenOn(): Unsubscribe {
  const wakeLock = Symbol('wakeLock');
  wakeLocks.add(wakeLock);
  setKeepAwake(true);

  return () => {
    if (wakeLocks.delete(wakeLock) && wakeLocks.size === 0) {
      setKeepAwake(false);
    }
  };
}
