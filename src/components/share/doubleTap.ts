import { DOUBLE_TAP_TIMEOUT_MS } from '../formPage/tapRecognizer';

/** Resolves once a further tap can no longer be the second half of a double tap. */
export function waitForDoubleTapTimeout(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS));
}
