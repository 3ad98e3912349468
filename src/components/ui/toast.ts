import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '../../theme/themes';

export type ToastTone = Exclude<Tone, 'neutral'>;

export function showToast(message: string, tone: ToastTone = 'accent'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
