import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { PAGE_SIZE, type Size } from '../../domain/geometry';
import { PAGE_MARGIN } from '../../domain/paper';
import { spacing } from '../../theme/metrics';
import { BUTTON_RAIL_WIDTH } from './ButtonRail';
import type { Viewport } from './pageTypes';

const PRINTED_MARGIN_FRACTION = PAGE_MARGIN / PAGE_SIZE.width;

/** Zero where the page's printed margin is wide enough for the floating buttons, as on a tablet. */
function getRailClearance(viewportWidth: number): number {
  return Math.max(0, BUTTON_RAIL_WIDTH - viewportWidth * PRINTED_MARGIN_FRACTION);
}

/** Measures the viewport. Until its first layout, it has the window's width and no height. */
export function useViewport(
  isFullScreen: boolean,
  isCovered: boolean,
): {
  viewport: Viewport;
  handleLayout: (event: LayoutChangeEvent) => void;
} {
  const windowWidth = useWindowDimensions().width;
  const [{ width, height }, setSize] = useState<Size>({ width: windowWidth, height: 0 });
  const viewport = useMemo(
    () => ({ width, height, margin: isFullScreen ? getRailClearance(width) : spacing.sm }),
    [width, height, isFullScreen],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden viewer keeps its position. Beneath another screen, its layout can be empty.
    if (!isCovered && layout.width > 0) {
      setSize(layout);
    }
  }

  return { viewport, handleLayout };
}
