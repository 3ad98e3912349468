import { Dimensions, PixelRatio, type ViewStyle } from 'react-native';
import { PAGE_SIZE, type Rect, type Size } from '../../domain/geometry';

/** A wider page exceeds the tile cache of Android's PDF view and stays partly blurred. */
const MAX_PIXEL_WIDTH = 2300;

/** Scaling a bitmap down by more than this at 1× makes thin rules disappear. */
const MAX_DOWNSCALE = 2.5;

/** The page's ratio is 17:22, so a multiple of 17 has a whole number of pixels on both sides. */
const PIXEL_WIDTH_STEP = 17;

function getPagePixelWidth(): number {
  const { width, height } = Dimensions.get('screen');
  const screenPixelWidth = Math.min(width, height) * PixelRatio.get();
  const pixelWidth = Math.min(MAX_PIXEL_WIDTH, screenPixelWidth * MAX_DOWNSCALE);
  return pixelWidth - (pixelWidth % PIXEL_WIDTH_STEP);
}

/** Dp per PDF point. The page is laid out once at this scale; zooming only transforms it. */
export const LAYOUT_SCALE = getPagePixelWidth() / PixelRatio.get() / PAGE_SIZE.width;

export const LAYOUT_SIZE: Size = {
  width: PAGE_SIZE.width * LAYOUT_SCALE,
  height: PAGE_SIZE.height * LAYOUT_SCALE,
};

export function getRectStyle({ x, y, w, h }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: x * LAYOUT_SCALE,
    top: y * LAYOUT_SCALE,
    width: w * LAYOUT_SCALE,
    height: h * LAYOUT_SCALE,
  };
}
