import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ToastTone } from './toast';
import ToastMessage from './ToastMessage';

const VISIBILITY_MS = 5000;

/** Clears the top bar, which shows the save status. */
const TOP_OFFSET = 64;

function createRenderer(tone: ToastTone): ToastConfig[string] {
  return ({ isVisible, text1 }) => isVisible && <ToastMessage tone={tone} message={text1} />;
}

const TOAST_CONFIG: ToastConfig = {
  accent: createRenderer('accent'),
  success: createRenderer('success'),
  warning: createRenderer('warning'),
  danger: createRenderer('danger'),
};

export default function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + TOP_OFFSET;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} visibilityTime={VISIBILITY_MS} />;
}
