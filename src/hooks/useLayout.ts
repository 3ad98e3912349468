import { useWindowDimensions } from 'react-native';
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
