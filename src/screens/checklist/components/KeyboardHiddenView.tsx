import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardInset } from '../../../hooks/useKeyboardInset';
import { useLayout } from '../../../hooks/useLayout';

interface Props {
  isEnabled?: boolean;
  children: ReactNode;
}

/** The height above the keyboard that fits the bars, the input and a few log lines. */
const MIN_VISIBLE_HEIGHT = 600;

export function useIsShortAboveKeyboard(): boolean {
  const keyboardInset = useKeyboardInset();
  const { height } = useLayout();
  return keyboardInset > 0 && height - keyboardInset < MIN_VISIBLE_HEIGHT;
}

/** Hides its children, without unmounting them, while the keyboard leaves too little room. */
export default function KeyboardHiddenView({ isEnabled = true, children }: Props): ReactElement {
  const isHidden = useIsShortAboveKeyboard() && isEnabled;
  return <View style={isHidden && styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
