import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Point } from '../../domain/geometry';
import { toPagePoint } from './pageTransform';
import type { PageTap, PageTransform, TapTarget } from './pageTypes';
import { toggleZoom } from './pageView';
import { createTapRecognizer } from './tapRecognizer';
import type { PageViewState } from './usePageView';

/** In dp: half of a touch target. */
const NEAR_MISS_DISTANCE = 24;

/** Points are in viewport dp. The functions keep their identity. */
export interface TapHandlers {
  handleTouchDown: (point: Point) => void;
  handleTap: (point: Point, transform: PageTransform) => void;
}

export function usePageTaps(
  { view: { page }, setView }: PageViewState,
  findTapTarget?: (tap: PageTap) => TapTarget | null,
): { pendingTarget: TapTarget | null; tapHandlers: TapHandlers } {
  const [pendingTarget, setPendingTarget] = useState<TapTarget | null>(null);
  const latestRef = useRef({ page, findTapTarget });
  useLayoutEffect(() => {
    latestRef.current = { page, findTapTarget };
  });

  const tapHandlers = useMemo((): TapHandlers => {
    const recognizer = createTapRecognizer({
      onPendingTargetChange: setPendingTarget,
      onDoubleTap: point => setView(view => toggleZoom(view, point)),
    });
    return {
      handleTouchDown: recognizer.handleTouchDown,
      handleTap: (point, transform) => {
        const target = latestRef.current.findTapTarget?.({
          ...toPagePoint(point, transform),
          page: latestRef.current.page,
          tolerance: NEAR_MISS_DISTANCE / transform.scale,
        });
        recognizer.handleTap(point, target ?? null);
      },
    };
  }, [setView]);

  return { pendingTarget, tapHandlers };
}
