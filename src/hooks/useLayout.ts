import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '../theme/typography';

const MIN_TABLET_SHORT_SIDE = 600;
const MIN_REGULAR_WIDTH = 360;

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  isNarrow: boolean;
  isTablet: boolean;
  isLandscape: boolean;
  /** The keyboard leaves about 140 dp of such a window. */
  isLandscapePhone: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
  const isLandscape = width > height;
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isNarrow: width < MIN_REGULAR_WIDTH,
    isTablet,
    isLandscape,
    isLandscapePhone: isLandscape && !isTablet,
  };
}

/** How many columns of `minColumnWidth`, scaled by the system text size, fit across the screen. */
export function useColumnCount(minColumnWidth: number, maxCount: number): number {
  const { width, fontScale } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const count = Math.floor((width - left - right) / (minColumnWidth * Math.max(1, fontScale)));
  return Math.max(1, Math.min(maxCount, count));
}
