import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Point } from '../../domain/formModel/geometry';
import { useDoubleTapGuard } from '../ui';
import { toContentPoint, type ZoomTransform } from '../zoomTransform';
import type { PageTap } from './hitTest';
import { useIsHidden } from './KeepMountedView';
import { toggleZoom } from './pageView';
import { createTapRecognizer, type TapTarget } from './tapRecognizer';
import type { PageViewState } from './usePageView';

/** In dp: half of a touch target. */
const NEAR_MISS_DISTANCE = 24;

/** Points are in viewport dp. The functions keep their identity. */
export interface TapHandlers {
  handleTouchDown: (point: Point) => void;
  handleTap: (point: Point, transform: ZoomTransform) => void;
  handleTouchEnd: () => void;
}

interface PageTaps {
  pendingTarget: TapTarget | null;
  tapHandlers: TapHandlers;
  settlePendingTarget: () => void;
}

export function usePageTaps(
  { view: { page }, setView }: PageViewState,
  findTapTarget?: (tap: PageTap) => TapTarget | null,
): PageTaps {
  const navigation = useNavigation();
  const guardTap = useDoubleTapGuard();
  const isHidden = useIsHidden();
  const [pendingTarget, setPendingTarget] = useState<TapTarget | null>(null);
  const latestRef = useRef({ page, findTapTarget });
  useLayoutEffect(() => {
    latestRef.current = { page, findTapTarget };
  });

  const [recognizer] = useState(() =>
    createTapRecognizer({
      onPendingTargetChange: setPendingTarget,
      onSelection: guardTap,
      onDoubleTap: point => setView(view => toggleZoom(view, point)),
    }),
  );

  // A tap must not activate after its page has been turned, hidden or covered.
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', recognizer.settlePendingTarget);
    return () => {
      removeBlurListener();
      recognizer.settlePendingTarget();
    };
  }, [navigation, recognizer, page, isHidden]);

  const tapHandlers = useMemo(
    (): TapHandlers => ({
      handleTouchDown: recognizer.handleTouchDown,
      handleTouchEnd: recognizer.handleTouchEnd,
      handleTap: (point, transform) => {
        const target = latestRef.current.findTapTarget?.({
          ...toContentPoint(point, transform),
          page: latestRef.current.page,
          tolerance: NEAR_MISS_DISTANCE / transform.scale,
        });
        recognizer.handleTap(point, target ?? null);
      },
    }),
    [recognizer],
  );

  return { pendingTarget, tapHandlers, settlePendingTarget: recognizer.settlePendingTarget };
}
