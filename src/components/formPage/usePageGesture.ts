import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { createPanGesture, createPinchGesture, createTapGesture } from './pageGestures';
import type { PageTransform, ZoomAnchor } from './pageTypes';
import { moveView } from './pageView';
import type { TapHandlers } from './usePageTaps';
import type { PageViewState } from './usePageView';

/** Returns tap, pan and pinch, to be attached to the untransformed viewport. */
export function usePageGesture(
  { view: { viewport }, setView, liveTransform }: PageViewState,
  tapHandlers: TapHandlers,
): ComposedGesture {
  const pinchAnchor = useSharedValue<ZoomAnchor | null>(null);
  const isFlinging = useSharedValue(false);
  const isTapIgnored = useSharedValue(false);

  return useMemo(() => {
    const commitTransform = (transform: PageTransform): void =>
      setView(view => moveView(view, transform, 'gesture'));
    const context = {
      viewport,
      liveTransform,
      pinchAnchor,
      isFlinging,
      isTapIgnored,
      commitTransform,
    };
    return Gesture.Race(
      Gesture.Simultaneous(createPinchGesture(context), createPanGesture(context)),
      createTapGesture(context, tapHandlers),
    );
  }, [viewport, setView, liveTransform, tapHandlers, pinchAnchor, isFlinging, isTapIgnored]);
}
