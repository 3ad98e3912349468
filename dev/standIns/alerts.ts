import type { Unsubscribe } from '../../src/services/deviceServices';

let vibrationCount = 0;
const screenHolders = new Set<symbol>();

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
  const holder = Symbol('screenHolder');
  screenHolders.add(holder);
  return () => {
    screenHolders.delete(holder);
  };
}

export function isScreenKeptOn(): boolean {
  return screenHolders.size > 0;
}
