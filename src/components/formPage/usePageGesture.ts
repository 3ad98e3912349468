import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panPage, zoomPage } from './pageTransform';
import type { PageTransform } from './pageTypes';
import { moveView } from './pageView';
import type { TapHandlers } from './usePageTaps';
import type { PageViewState } from './usePageView';

/** In dp. A touch that moves farther is a pan. */
const TAP_SLOP = 10;

/** A gloved press outlasts the default of 500 ms. */
const MAX_TAP_DURATION_MS = 1500;

/** In dp per second. */
const MIN_FLING_SPEED = 300;

const FLING_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

/** A cubic ease-out starts at three times its mean speed; this matches that to the finger's. */
const FLING_SECONDS = FLING_TIMING.duration / 1000 / 3;

/** Returns tap, pan and pinch for the untransformed viewport. Every callback is a worklet. */
export function usePageGesture(
  { view: { viewport }, setView, liveTransform }: PageViewState,
  { handleTouchDown, handleTap }: TapHandlers,
): ComposedGesture {
  const isFlinging = useSharedValue(false);
  const isTapIgnored = useSharedValue(false);
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const commitTransform = (transform: PageTransform): void =>
      setView(view => moveView(view, transform, 'gesture'));

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onBegin(({ x, y }) => {
        scheduleOnRN(handleTouchDown, { x, y });
      })
      .onTouchesDown(({ numberOfTouches }) => {
        // Neither a second finger nor a touch that stops a fling aims at a field.
        isTapIgnored.set(numberOfTouches > 1 || isFlinging.get());
        if (isFlinging.get()) {
          isFlinging.set(false);
          cancelAnimation(liveTransform);
          scheduleOnRN(commitTransform, liveTransform.get());
        }
      })
      .onStart(({ x, y }) => {
        if (!isTapIgnored.get()) {
          scheduleOnRN(handleTap, { x, y }, liveTransform.get());
        }
      });

    const pan = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin(() => {
        hasPinched.set(false);
      })
      .onChange(({ changeX, changeY }) => {
        liveTransform.set(panPage(liveTransform.get(), { x: changeX, y: changeY }, viewport));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (hasPinched.get() || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) {
          scheduleOnRN(commitTransform, liveTransform.get());
          return;
        }
        const start = liveTransform.get();
        const delta = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        const { x, y, scale } = panPage(start, delta, viewport);
        isFlinging.set(Math.hypot(x - start.x, y - start.y) > TAP_SLOP);
        liveTransform.set(withTiming({ x, y, scale }, FLING_TIMING, () => isFlinging.set(false)));
        scheduleOnRN(commitTransform, { x, y, scale });
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        hasPinched.set(true);
        const focalPoint = { x: focalX, y: focalY };
        liveTransform.set(zoomPage(liveTransform.get(), scaleChange, focalPoint, viewport));
      })
      .onEnd(() => {
        scheduleOnRN(commitTransform, liveTransform.get());
      });

    return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
  }, [
    viewport,
    setView,
    liveTransform,
    handleTouchDown,
    handleTap,
    isFlinging,
    isTapIgnored,
    hasPinched,
  ]);
}
