import type { Point } from '../../domain/geometry';
import { DOUBLE_TAP_TIMEOUT_MS } from '../ui/doubleTap';
import type { TapTarget } from './pageTypes';

/** Covers the gap of most double taps. A slower one selects a field, which changes no value. */
export const SELECTION_DELAY_MS = 180;

/** In dp. */
const DOUBLE_TAP_SLOP = 40;

interface TapListeners {
  onPendingTargetChange: (target: TapTarget | null) => void;
  onDoubleTap: (point: Point) => void;
}

/** Points are in viewport dp. */
export interface TapRecognizer {
  handleTouchDown: (point: Point) => void;
  handleTap: (point: Point, target: TapTarget | null) => void;
}

/** Reports a tapped target at once, and activates it only if no second touch follows nearby. */
export function createTapRecognizer(listeners: TapListeners): TapRecognizer {
  let firstTapPoint: Point | null = null;
  let pendingTarget: TapTarget | null = null;
  let isSecondTouch = false;
  let hasFirstTapActivated = false;
  let activationTimer: ReturnType<typeof setTimeout> | undefined;
  let doubleTapTimer: ReturnType<typeof setTimeout> | undefined;

  function setPendingTarget(target: TapTarget | null): void {
    clearTimeout(activationTimer);
    pendingTarget = target;
    listeners.onPendingTargetChange(target);
  }

  function activatePendingTarget(): void {
    const target = pendingTarget;
    setPendingTarget(null);
    hasFirstTapActivated = target !== null;
    target?.activate();
  }

  function clearFirstTap(): void {
    clearTimeout(doubleTapTimer);
    firstTapPoint = null;
  }

  function handleTouchDown(point: Point): void {
    isSecondTouch =
      firstTapPoint !== null &&
      Math.hypot(point.x - firstTapPoint.x, point.y - firstTapPoint.y) <= DOUBLE_TAP_SLOP;
    clearFirstTap();
    if (isSecondTouch) {
      setPendingTarget(null);
    } else {
      activatePendingTarget();
    }
  }

  function handleTap(point: Point, target: TapTarget | null): void {
    if (isSecondTouch) {
      if (!hasFirstTapActivated) {
        listeners.onDoubleTap(point);
      }
      return;
    }
    firstTapPoint = point;
    doubleTapTimer = setTimeout(clearFirstTap, DOUBLE_TAP_TIMEOUT_MS);
    hasFirstTapActivated = false;
    setPendingTarget(target);
    if (target?.isImmediate) {
      activatePendingTarget();
    } else if (target) {
      const delayMs = target.isToggle ? DOUBLE_TAP_TIMEOUT_MS : SELECTION_DELAY_MS;
      activationTimer = setTimeout(activatePendingTarget, delayMs);
    }
  }

  return { handleTouchDown, handleTap };
}
