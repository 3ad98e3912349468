import type { Point } from '../../domain/geometry';

/** In dp. A finger that moved less before a second one landed was the start of a pinch. */
const MIN_STROKE_TRAVEL = 24;

export interface TouchPoint extends Point {
  id: number;
}

export type PointPair = [Point, Point];

export interface TouchListener {
  onStrokePoint(point: Point): void;
  onStrokeEnd(): void;
  onStrokeCancel(): void;
  onPinch(previousPoints: PointPair, points: PointPair): void;
}

export type TouchSource = 'stylus' | 'finger' | 'nonDrawingFinger';

export interface TouchTracker {
  addTouch(touch: TouchPoint, source: TouchSource): void;
  moveTouches(touches: TouchPoint[]): void;
  removeTouch(touchId: number): void;
  removeAllTouches(): void;
}

/** Turns raw touches into at most one stroke, or else into a pinch of exactly two touches. */
export function createTouchTracker(getListener: () => TouchListener): TouchTracker {
  const touchesById = new Map<number, Point>();
  let stroke: { touchId: number; isStylus: boolean; travel: number } | null = null;

  function getPinchPoints(): PointPair | null {
    return !stroke && touchesById.size === 2 ? ([...touchesById.values()] as PointPair) : null;
  }

  function finishStroke(isKept: boolean): void {
    stroke = null;
    if (isKept) {
      getListener().onStrokeEnd();
    } else {
      getListener().onStrokeCancel();
    }
  }

  function addTouch(touch: TouchPoint, source: TouchSource): void {
    // Whatever else touches the screen during a stylus stroke is the palm.
    if (stroke?.isStylus) {
      return;
    }
    const isStylus = source === 'stylus';
    if (stroke) {
      finishStroke(!isStylus && stroke.travel >= MIN_STROKE_TRAVEL);
    }
    if (isStylus) {
      touchesById.clear();
    }
    touchesById.set(touch.id, touch);
    if (touchesById.size === 1 && source !== 'nonDrawingFinger') {
      stroke = { touchId: touch.id, isStylus, travel: 0 };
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
    if (stroke?.touchId === touchId) {
      finishStroke(true);
    }
  }

  function removeAllTouches(): void {
    [...touchesById.keys()].forEach(removeTouch);
  }

  return { addTouch, moveTouches, removeTouch, removeAllTouches };
}
