import type { Point, Rect } from '../../domain/formModel/geometry';

/** From the first tap's release to the second touch; the value of Android's own timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers the gap of most double taps. A slower one selects a field, which changes no value. */
export const SELECTION_DELAY_MS = 180;

/** A gloved double tap can outlast the activation delay, and must not toggle a check box twice. */
const SLOW_DOUBLE_TAP_TIMEOUT_MS = 450;

/** In dp. A second tap within this distance of the first completes a double tap. */
const DOUBLE_TAP_SLOP = 40;

/** In dp. It applies to taps on two different check boxes, which are about 10 dp apart at 1×. */
const CHECK_BOX_DOUBLE_TAP_SLOP = 6;

/**
 * A double tap zooms only if its first tap has not activated yet. A target that changes the record
 * therefore waits for DOUBLE_TAP_TIMEOUT_MS, or activates at once and ignores a second tap.
 */
const ACTIVATION_DELAYS_MS = {
  selection: SELECTION_DELAY_MS,
  checkBox: DOUBLE_TAP_TIMEOUT_MS,
  taskCheckBox: 0,
  taskText: DOUBLE_TAP_TIMEOUT_MS,
};

export interface TapTarget {
  /** Every kind except `selection` changes the record. */
  kind: keyof typeof ACTIVATION_DELAYS_MS;
  /** Tinted from the tap until `activate` runs. */
  rect: Rect;
  activate: () => void;
}

interface Tap {
  point: Point;
  target: TapTarget | null;
}

interface TapListeners {
  onPendingTargetChange: (target: TapTarget | null) => void;
  /** Called as a selection activates, which moves the page or opens another screen. */
  onSelection: () => void;
  onDoubleTap: (point: Point) => void;
}

/** Points are in viewport dp. */
interface TapRecognizer {
  handleTouchDown: (point: Point) => void;
  handleTap: (point: Point, target: TapTarget | null) => void;
  /** Follows every touch: after its tap, or as soon as it becomes a pan or pinch. */
  handleTouchEnd: () => void;
  /** For when the page is left. Activates a pending change and cancels a pending selection. */
  settlePendingTarget: () => void;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function isCheckBox(target: TapTarget | null): target is TapTarget {
  return target?.kind === 'checkBox' || target?.kind === 'taskCheckBox';
}

function areOnSeparateCheckBoxes(first: Tap, second: Tap): boolean {
  return (
    isCheckBox(first.target) &&
    isCheckBox(second.target) &&
    getDistance(first.target.rect, second.target.rect) > 0 &&
    getDistance(first.point, second.point) > CHECK_BOX_DOUBLE_TAP_SLOP
  );
}

/** Reports a tapped target at once, and activates it unless the tap becomes a double tap. */
export function createTapRecognizer(listeners: TapListeners): TapRecognizer {
  /** Set for as long as another tap can complete a double tap with it. */
  let firstTap: Tap | null = null;
  let pendingTarget: TapTarget | null = null;
  let hasTouchTapped = false;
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
    if (target?.kind === 'selection') {
      listeners.onSelection();
    }
    target?.activate();
  }

  function finishSingleTap(): void {
    firstTap = null;
    activatePendingTarget();
  }

  function startTap(tap: Tap): void {
    const delayMs = tap.target ? ACTIVATION_DELAYS_MS[tap.target.kind] : 0;
    firstTap = tap;
    doubleTapTimer = setTimeout(finishSingleTap, SLOW_DOUBLE_TAP_TIMEOUT_MS);
    setPendingTarget(tap.target);
    if (delayMs === 0) {
      activatePendingTarget();
    } else {
      activationTimer = setTimeout(activatePendingTarget, delayMs);
    }
  }

  /** A touch near the first tap suspends its timers until that touch proves to be a tap or not. */
  function handleTouchDown(point: Point): void {
    clearTimeout(activationTimer);
    clearTimeout(doubleTapTimer);
    hasTouchTapped = false;
    if (firstTap && getDistance(firstTap.point, point) > DOUBLE_TAP_SLOP) {
      finishSingleTap();
    }
  }

  function handleTap(point: Point, target: TapTarget | null): void {
    const tap = { point, target };
    hasTouchTapped = true;
    if (!firstTap || areOnSeparateCheckBoxes(firstTap, tap)) {
      finishSingleTap();
      startTap(tap);
      return;
    }
    const hasFirstTapActivated = firstTap.target !== pendingTarget;
    firstTap = null;
    setPendingTarget(null);
    if (!hasFirstTapActivated) {
      listeners.onDoubleTap(point);
    }
  }

  function handleTouchEnd(): void {
    if (!hasTouchTapped) {
      finishSingleTap();
    }
  }

  function settlePendingTarget(): void {
    if (pendingTarget?.kind === 'selection') {
      setPendingTarget(null);
    } else {
      activatePendingTarget();
    }
  }

  return { handleTouchDown, handleTap, handleTouchEnd, settlePendingTarget };
}
