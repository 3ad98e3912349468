import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../../theme/themes';

const VISIBILITY_MS = 5000;
const VISIBILITY_WITH_ACTION_MS = 8000;
const SAME_TAP_INTERVAL_MS = 400;

export type ToastTone = Exclude<Tone, 'neutral'>;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let hasVisibleAction = false;
let shownAtMs = 0;

/** Replaces the visible toast. Pressing `action` also hides it. */
export function showToast(message: string, tone: ToastTone = 'accent', action?: ToastAction): void {
  hasVisibleAction = action !== undefined;
  shownAtMs = Date.now();
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the visible toast, unless the current tap showed it. */
export function hideEarlierToast(): void {
  if (Date.now() - shownAtMs > SAME_TAP_INTERVAL_MS) {
    Toast.hide();
  }
}

/** Hides the latest toast if it has an action, whose button would cover a control that appears. */
export function hideActionToast(): void {
  if (hasVisibleAction) {
    hasVisibleAction = false;
    Toast.hide();
  }
}
