import { useMemo } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  createAnchor,
  getMidpoint,
  panContent,
  zoomContent,
  type Viewport,
  type ZoomAnchor,
  type ZoomTransform,
} from '../zoomTransform';
import { moveView } from './pageView';
import type { TapHandlers } from './usePageTaps';
import type { PageViewState } from './usePageView';

// Every gesture callback runs on the UI thread: it may call only worklets and `scheduleOnRN`.

/** In dp. A touch that moves farther is a pan. */
const TAP_SLOP = 10;

/** A gloved press outlasts the default of 500 ms. */
const MAX_TAP_DURATION_MS = 1500;

/** In dp per second. */
const MIN_FLING_SPEED = 300;

const FLING_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

/** A cubic ease-out starts at three times its mean speed; this matches that to the finger's. */
const FLING_SECONDS = FLING_TIMING.duration / 1000 / 3;

interface GestureContext {
  viewport: Viewport;
  liveTransform: SharedValue<ZoomTransform>;
  /** Set from when a second finger lands until the next touch sequence begins. */
  pinchAnchor: SharedValue<ZoomAnchor | null>;
  isFlinging: SharedValue<boolean>;
  isTapIgnored: SharedValue<boolean>;
  /** Runs on the JavaScript thread, with the gesture's final transform. */
  commitTransform: (transform: ZoomTransform) => void;
}

export function createTapGesture(
  context: GestureContext,
  { handleTouchDown, handleTap, handleTouchEnd }: TapHandlers,
): TapGesture {
  const { liveTransform, isFlinging, isTapIgnored, commitTransform } = context;
  return Gesture.Tap()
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
    })
    .onFinalize(() => {
      scheduleOnRN(handleTouchEnd);
    });
}

export function createPanGesture(context: GestureContext): PanGesture {
  const { viewport, liveTransform, pinchAnchor, isFlinging, commitTransform } = context;
  return Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) => {
      const anchor = pinchAnchor.get();
      if (!anchor) {
        liveTransform.set(panContent(liveTransform.get(), { x: changeX, y: changeY }, viewport));
        return;
      }
      const { x, y } = anchor.viewportPoint;
      const movedAnchor = {
        contentPoint: anchor.contentPoint,
        viewportPoint: { x: x + changeX, y: y + changeY },
      };
      pinchAnchor.set(movedAnchor);
      liveTransform.set(zoomContent(movedAnchor, liveTransform.get().scale, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const start = liveTransform.get();
      if (pinchAnchor.get() || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) {
        scheduleOnRN(commitTransform, start);
        return;
      }
      const delta = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      const { x, y, scale } = panContent(start, delta, viewport);
      isFlinging.set(Math.hypot(x - start.x, y - start.y) > TAP_SLOP);
      liveTransform.set(withTiming({ x, y, scale }, FLING_TIMING, () => isFlinging.set(false)));
      scheduleOnRN(commitTransform, { x, y, scale });
    });
}

/** The pan moves the anchor, because the pinch's own focal point jumps when a finger lifts. */
export function createPinchGesture(context: GestureContext): PinchGesture {
  const { viewport, liveTransform, pinchAnchor, commitTransform } = context;
  return Gesture.Pinch()
    .onTouchesDown(({ allTouches: [first, second] }) => {
      const midpoint = first && second && getMidpoint(first, second);
      pinchAnchor.set(midpoint ? createAnchor(midpoint, liveTransform.get()) : null);
    })
    .onChange(({ scaleChange }) => {
      const anchor = pinchAnchor.get();
      if (anchor) {
        liveTransform.set(zoomContent(anchor, liveTransform.get().scale * scaleChange, viewport));
      }
    })
    .onEnd(() => {
      scheduleOnRN(commitTransform, liveTransform.get());
    });
}

/** Returns tap, pan and pinch, to be attached to the untransformed viewport. */
export function usePageGesture(
  { view: { viewport }, setView, liveTransform }: PageViewState,
  tapHandlers: TapHandlers,
): ComposedGesture {
  const pinchAnchor = useSharedValue<ZoomAnchor | null>(null);
  const isFlinging = useSharedValue(false);
  const isTapIgnored = useSharedValue(false);

  return useMemo(() => {
    const commitTransform = (transform: ZoomTransform): void =>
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
