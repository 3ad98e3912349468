import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SHORT_SIDE = 600;

interface Layout {
  width: number;
  height: number;
  fontScale: number;
  isTablet: boolean;
  isLandscape: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isTablet: Math.min(width, height) >= MIN_TABLET_SHORT_SIDE,
    isLandscape: width > height,
  };
}
