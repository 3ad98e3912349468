/** React Native provides this clock but does not declare its type. */
declare const performance: { now(): number };

/** From the first tap's release to the second touch; the value of Android's own timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Times the interval between two taps, during which the device clock can be changed. */
export function getMonotonicMs(): number {
  return performance.now();
}
