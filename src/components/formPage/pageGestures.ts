import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createAnchor, panPage, zoomPage } from './pageTransform';
import type { PageTransform, Viewport, ZoomAnchor } from './pageTypes';
import type { TapHandlers } from './usePageTaps';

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
  liveTransform: SharedValue<PageTransform>;
  /** Set from when a second finger lands until the next touch sequence begins. */
  pinchAnchor: SharedValue<ZoomAnchor | null>;
  isFlinging: SharedValue<boolean>;
  isTapIgnored: SharedValue<boolean>;
  /** Runs on the JavaScript thread, with the transform at which the page comes to rest. */
  commitTransform: (transform: PageTransform) => void;
}

export function createTapGesture(
  context: GestureContext,
  { handleTouchDown, handleTap }: TapHandlers,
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
        liveTransform.set(panPage(liveTransform.get(), { x: changeX, y: changeY }, viewport));
        return;
      }
      const { x, y } = anchor.viewportPoint;
      const movedAnchor = {
        pagePoint: anchor.pagePoint,
        viewportPoint: { x: x + changeX, y: y + changeY },
      };
      pinchAnchor.set(movedAnchor);
      liveTransform.set(zoomPage(movedAnchor, liveTransform.get().scale, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const start = liveTransform.get();
      if (pinchAnchor.get() || Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) {
        scheduleOnRN(commitTransform, start);
        return;
      }
      const delta = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      const { x, y, scale } = panPage(start, delta, viewport);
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
      const midpoint = first &&
        second && { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
      pinchAnchor.set(midpoint ? createAnchor(midpoint, liveTransform.get()) : null);
    })
    .onChange(({ scaleChange }) => {
      const anchor = pinchAnchor.get();
      if (anchor) {
        liveTransform.set(zoomPage(anchor, liveTransform.get().scale * scaleChange, viewport));
      }
    })
    .onEnd(() => {
      scheduleOnRN(commitTransform, liveTransform.get());
    });
}
