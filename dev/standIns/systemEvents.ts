import type { SystemEvents } from '../../src/services/deviceServices';
import { subscribeToKeyboardHeight } from './keyboard';

const backListeners = new Set<() => boolean>();

// Escape stands in for Android's Back. The capture phase sees keys that text inputs would stop.
document.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && [...backListeners].reverse().some(listener => listener()),
  { capture: true },
);

export const systemEvents: SystemEvents = {
  subscribeToKeyboardHeight,

  subscribeToAppActivity(listener) {
    const reportVisibility = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },

  subscribeToBackPress(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },
};
