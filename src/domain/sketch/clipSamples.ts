import type { Point, Rect, Size } from '../formModel/geometry';
import type { Bounds, StrokePoint } from './stroke';

/** Positions along a segment: 0 at its start and 1 at its end. Empty if `entry` exceeds `exit`. */
type Interval = [entry: number, exit: number];

/** Four decimals resolve 0.05 pt across a page and keep the stored JSON short. */
function toFraction(position: number, length: number): number {
  return Math.max(0, Math.round((position / length) * 10_000) / 10_000);
}

/** Returns where a coordinate that moves from `start` to `end` is between `min` and `max`. */
function clipAxis(start: number, end: number, min: number, max: number): Interval {
  if (start === end) {
    return start >= min && start <= max ? [0, 1] : [1, 0];
  }
  const minPosition = (min - start) / (end - start);
  const maxPosition = (max - start) / (end - start);
  return start < end ? [minPosition, maxPosition] : [maxPosition, minPosition];
}

/** The Liang-Barsky algorithm. */
function clipSegment(start: Point, end: Point, { left, top, right, bottom }: Bounds): Interval {
  const [entryX, exitX] = clipAxis(start.x, end.x, left, right);
  const [entryY, exitY] = clipAxis(start.y, end.y, top, bottom);
  return [Math.max(0, entryX, entryY), Math.min(1, exitX, exitY)];
}

/**
 * Converts the `samples` of one touch, in PDF points, to the points of its strokes. A stroke ends
 * where the touch leaves the visible part of the area, and another starts where it returns.
 */
export function clipSamples(samples: Point[], areaSize: Size, visibleRect: Rect): StrokePoint[][] {
  const bounds = {
    left: Math.max(0, visibleRect.x),
    top: Math.max(0, visibleRect.y),
    right: Math.min(areaSize.width, visibleRect.x + visibleRect.w),
    bottom: Math.min(areaSize.height, visibleRect.y + visibleRect.h),
  };
  const polylines: StrokePoint[][] = [];
  samples.forEach((end, index) => {
    const start = samples[index - 1] ?? end;
    const [entry, exit] = clipSegment(start, end, bounds);
    const getPoint = (position: number): StrokePoint => [
      toFraction(start.x + (end.x - start.x) * position, areaSize.width),
      toFraction(start.y + (end.y - start.y) * position, areaSize.height),
    ];
    if (entry > exit) {
      return;
    }
    if (index === 0) {
      polylines.push([getPoint(0)]);
    } else if (entry > 0) {
      polylines.push([getPoint(entry), getPoint(exit)]);
    } else {
      polylines.at(-1)!.push(getPoint(exit));
    }
  });
  return polylines;
}
