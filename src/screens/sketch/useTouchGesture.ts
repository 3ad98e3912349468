import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture, PointerType } from 'react-native-gesture-handler';
import type { Point } from '../../domain/formModel/geometry';
import { useAppDispatch } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';
import { useServices } from '../../services/ServicesContext';

/** A monotonic clock. React Native provides it but does not declare its type. */
declare const performance: { now(): number };

/** In dp. A finger that moved less before a second one landed was the start of a pinch. */
const MIN_STROKE_TRAVEL = 24;

/** In dp. A presumed stylus that moved less was another part of the palm. */
const MIN_PRESUMED_STYLUS_TRAVEL = 6;

const MAX_PINCH_DELAY_MS = 150;

interface TouchPoint extends Point {
  id: number;
}

export type PointPair = [Point, Point];

interface TouchListener {
  onStrokePoint(point: Point): void;
  onStrokeEnd(): void;
  onStrokeCancel(): void;
  onPinch(previousPoints: PointPair, points: PointPair): void;
}

type TouchSource = 'stylus' | 'finger' | 'nonDrawingFinger';

type StrokeSource = 'stylus' | 'presumedStylus' | 'finger';

interface TouchTracker {
  addTouch(touch: TouchPoint, source: TouchSource, timeMs: number): void;
  moveTouches(touches: TouchPoint[]): void;
  removeTouch(touchId: number): void;
  removeAllTouches(): void;
}

/** Turns raw touches into at most one stroke, or else into a pinch of exactly two touches. */
export function createTouchTracker(getListener: () => TouchListener): TouchTracker {
  const touchesById = new Map<number, Point>();
  let stroke: { touchId: number; source: StrokeSource; travel: number } | null = null;
  let isPinching = false;
  let lastTouchDownMs = 0;

  function getPinchPoints(): PointPair | null {
    return isPinching ? ([...touchesById.values()] as PointPair) : null;
  }

  function finishStroke(shouldCommit: boolean): void {
    stroke = null;
    if (shouldCommit) {
      getListener().onStrokeEnd();
    } else {
      getListener().onStrokeCancel();
    }
  }

  /**
   * The platforms report one pointer type for all contacts, so a stylus that joins a resting palm
   * can arrive as a finger. It differs from the second finger of a pinch by landing later.
   */
  function getStrokeSource(source: TouchSource, timeMs: number): StrokeSource | null {
    const isFirstTouch = touchesById.size === 0;
    if (source === 'nonDrawingFinger') {
      return !isFirstTouch && timeMs - lastTouchDownMs > MAX_PINCH_DELAY_MS
        ? 'presumedStylus'
        : null;
    }
    return source === 'stylus' || isFirstTouch ? source : null;
  }

  function addTouch(touch: TouchPoint, source: TouchSource, timeMs: number): void {
    const strokeSource = getStrokeSource(source, timeMs);
    touchesById.set(touch.id, touch);
    lastTouchDownMs = timeMs;
    // Whatever else touches the screen during a stylus stroke is the palm.
    if (stroke?.source === 'stylus') {
      return;
    }
    if (stroke) {
      finishStroke(source !== 'stylus' && stroke.travel >= MIN_STROKE_TRAVEL);
    }
    isPinching = !strokeSource && touchesById.size === 2;
    if (strokeSource) {
      stroke = { touchId: touch.id, source: strokeSource, travel: 0 };
      getListener().onStrokePoint(touch);
    }
  }

  function moveTouch(touch: TouchPoint): void {
    const previousPoint = touchesById.get(touch.id);
    if (!previousPoint) {
      return;
    }
    touchesById.set(touch.id, touch);
    if (stroke?.touchId === touch.id) {
      stroke.travel += Math.hypot(touch.x - previousPoint.x, touch.y - previousPoint.y);
      getListener().onStrokePoint(touch);
    }
  }

  function moveTouches(touches: TouchPoint[]): void {
    const previousPoints = getPinchPoints();
    touches.forEach(moveTouch);
    const points = getPinchPoints();
    if (previousPoints && points) {
      getListener().onPinch(previousPoints, points);
    }
  }

  function removeTouch(touchId: number): void {
    touchesById.delete(touchId);
    isPinching = false;
    if (stroke?.touchId === touchId) {
      finishStroke(
        stroke.source !== 'presumedStylus' || stroke.travel >= MIN_PRESUMED_STYLUS_TRAVEL,
      );
    }
  }

  function removeAllTouches(): void {
    [...touchesById.keys()].forEach(removeTouch);
  }

  return { addTouch, moveTouches, removeTouch, removeAllTouches };
}

interface Options extends TouchListener {
  isStylusOnly: boolean;
  /** In dp. */
  padWidth: number;
  onStylusDetected(): void;
}

/** Reads a Pan's raw touches, because its own events omit taps and a stroke's first movement. */
export function useTouchGesture(options: Options): PanGesture {
  const { systemEvents } = useServices();
  const dispatch = useAppDispatch();
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  const [tracker] = useState(() => createTouchTracker(() => optionsRef.current));

  // A rotation moves the pad under the touch, so the stroke ends there, as it does on unmounting.
  useEffect(() => tracker.removeAllTouches, [tracker, options.padWidth]);

  useEffect(
    () =>
      systemEvents.subscribeToAppActivity(isActive => {
        if (!isActive) {
          tracker.removeAllTouches();
          // Autosave has flushed for this event before the stroke ended.
          dispatch(flushChanges());
        }
      }),
    [systemEvents, tracker, dispatch],
  );

  return useMemo(() => {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(({ changedTouches, pointerType }) => {
        const isStylus = pointerType === PointerType.STYLUS;
        const fingerSource = optionsRef.current.isStylusOnly ? 'nonDrawingFinger' : 'finger';
        changedTouches.forEach(touch =>
          tracker.addTouch(touch, isStylus ? 'stylus' : fingerSource, performance.now()),
        );
        if (isStylus) {
          optionsRef.current.onStylusDetected();
        }
      })
      .onTouchesMove(({ changedTouches }) => tracker.moveTouches(changedTouches))
      .onTouchesUp(({ changedTouches }) =>
        changedTouches.forEach(({ id }) => tracker.removeTouch(id)),
      )
      .onTouchesCancelled(() => tracker.removeAllTouches())
      .onFinalize(() => tracker.removeAllTouches());
  }, [tracker]);
}
