/** React Native provides this clock but does not declare its type. */
declare const performance: { now(): number };

/** From the first tap's release to the second touch; the value of Android's own timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Times the interval between two taps, during which the device clock can be changed. */
export function getMonotonicMs(): number {
  return performance.now();
}

/** Resolves once a further tap can no longer be the second half of a double tap. */
export function waitForDoubleTapTimeout(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
}
