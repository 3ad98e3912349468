import type { Unsubscribe } from '../../src/services/deviceServices';

let vibrationCount = 0;
const wakeLocks = new Set<symbol>();

/** Three flashes of the window's border stand in for the three pulses. */
export function vibrate(): void {
  vibrationCount += 1;
  document
    .querySelector('#vibration')!
    .animate({ opacity: [0, 1, 0] }, { duration: 700, iterations: 3 });
}

export function getVibrationCount(): number {
  return vibrationCount;
}

export function keepScreenOn(): Unsubscribe {
  const wakeLock = Symbol('wakeLock');
  wakeLocks.add(wakeLock);
  return () => {
    wakeLocks.delete(wakeLock);
  };
}

export function isScreenKeptOn(): boolean {
  return wakeLocks.size > 0;
}
