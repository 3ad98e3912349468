import { PixelRatio, type ViewStyle } from 'react-native';
import { PAGE_SIZE, type Rect, type Size } from '../../domain/formModel/geometry';

/**
 * The largest whole multiple of the page's 17:22 ratio within 2,300 physical pixels. A wider page
 * exceeds the tile cache of Android's PDF view and stays partly blurred.
 */
const PAGE_PIXEL_WIDTH = 2295;

/** Dp per PDF point. The page is laid out once at this scale; zooming only transforms it. */
export const LAYOUT_SCALE = PAGE_PIXEL_WIDTH / PixelRatio.get() / PAGE_SIZE.width;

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
