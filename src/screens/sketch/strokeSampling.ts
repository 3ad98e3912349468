import { clamp, type Point, type Size } from '../../domain/geometry';
import type { StrokePoint } from '../../domain/sketch/stroke';

/** Four decimals resolve 0.05 pt across a page and keep the stored JSON short. */
function toFraction(position: number, length: number): number {
  return Math.round(clamp(position / length, 0, 1) * 10_000) / 10_000;
}

/**
 * Returns `points` itself when the sample adds nothing: it lies within `minDistance` of the last
 * point, or the stroke has not yet entered the area. Lengths are in PDF points.
 */
export function appendSample(
  points: StrokePoint[],
  { x, y }: Point,
  { width, height }: Size,
  minDistance: number,
): StrokePoint[] {
  const point: StrokePoint = [toFraction(x, width), toFraction(y, height)];
  const lastPoint = points.at(-1);
  if (!lastPoint) {
    const isInsideArea = x >= 0 && x <= width && y >= 0 && y <= height;
    return isInsideArea ? [point] : points;
  }
  const distance = Math.hypot(
    (point[0] - lastPoint[0]) * width,
    (point[1] - lastPoint[1]) * height,
  );
  return distance < minDistance ? points : [...points, point];
}
