import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../../theme/themes';

const VISIBILITY_MS = 5000;
const VISIBILITY_WITH_ACTION_MS = 8000;

export type ToastTone = Exclude<Tone, 'neutral'>;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let hasVisibleAction = false;

/** Replaces the visible toast. Pressing `action` also hides it. */
export function showToast(message: string, tone: ToastTone = 'accent', action?: ToastAction): void {
  hasVisibleAction = action !== undefined;
  Toast.show({
    type: 'message',
    text1: message,
    props: { tone, action },
    visibilityTime: action ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the latest toast if it has an action, whose button would cover a control that appears. */
export function hideActionToast(): void {
  if (hasVisibleAction) {
    hasVisibleAction = false;
    Toast.hide();
  }
}
