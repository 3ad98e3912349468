import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { useLayout } from './useLayout';

const KeyboardHeightContext = createContext(0);

/** The distance from the window's bottom edge that the keyboard covers, or 0. */
export function useKeyboardInset(): number {
  const keyboardHeight = useContext(KeyboardHeightContext);
  const insets = useSafeAreaInsets();
  // Android reports the height without the navigation bar, which the app also draws beneath.
  return keyboardHeight > 0 && Platform.OS === 'android'
    ? keyboardHeight + insets.bottom
    : keyboardHeight;
}

interface Props {
  children: ReactNode;
}

/** Subscribes at the root, so that a bar mounted after the keyboard opened still has its height. */
export function KeyboardHeightProvider({ children }: Props): ReactElement {
  const { systemEvents } = useServices();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => systemEvents.subscribeToKeyboardHeight(setKeyboardHeight), [systemEvents]);

  return <KeyboardHeightContext value={keyboardHeight}>{children}</KeyboardHeightContext>;
}

/** The distance from the window's bottom edge that the keyboard or the home bar covers. */
export function useBottomInset(): number {
  return Math.max(useKeyboardInset(), useSafeAreaInsets().bottom);
}

/** False above the keyboard of a phone in landscape, where only the focused input fits. */
export function useIsFooterShown(): boolean {
  const { isLandscapePhone } = useLayout();
  return useKeyboardInset() === 0 || !isLandscapePhone;
}
