import { createContext, useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const KeyboardHeightContext = createContext(0);

/** The distance from the window's bottom edge that the keyboard covers, or 0. */
export function useKeyboardInset(): number {
  const keyboardHeight = useContext(KeyboardHeightContext);
  const insets = useSafeAreaInsets();
  // Android reports the height without the navigation bar, which the app also draws beneath.
  return keyboardHeight > 0 && Platform.OS === 'android'
    ? keyboardHeight + insets.bottom
    : keyboardHeight;
}
