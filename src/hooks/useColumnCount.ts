import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from './useLayout';

/** How many columns of `minColumnWidth`, scaled by the system text size, fit across the screen. */
export function useColumnCount(minColumnWidth: number, maxCount: number): number {
  const { width, fontScale } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const count = Math.floor((width - left - right) / (minColumnWidth * Math.max(1, fontScale)));
  return Math.max(1, Math.min(maxCount, count));
}
