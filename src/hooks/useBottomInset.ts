import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardInset } from './useKeyboardInset';

/** The distance from the window's bottom edge that the keyboard or the home bar covers. */
export function useBottomInset(): number {
  return Math.max(useKeyboardInset(), useSafeAreaInsets().bottom);
}
