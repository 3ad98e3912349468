import type { Point, Size } from '../formModel/geometry';
import { getBounds, type Bounds, type Stroke, type StrokePoint } from './stroke';

export type Segment = [start: Point, end: Point];

interface EraserSegment extends Bounds {
  segment: Segment;
}

/** Takes two points, or one for a segment of zero length. */
function toSegment(points: StrokePoint[], { width, height }: Size): Segment {
  const toPoint = ([x, y]: StrokePoint): Point => ({ x: x * width, y: y * height });
  return [toPoint(points[0]!), toPoint(points.at(-1)!)];
}

function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (dx * dx + dy * dy));
  return Math.hypot(point.x - start.x - fraction * dx, point.y - start.y - fraction * dy);
}

function hasEndsOnOppositeSides(segment: Segment, [start, end]: Segment): boolean {
  const getSide = ({ x, y }: Point): number =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(segment[0]) * getSide(segment[1]) < 0;
}

export function areWithinDistance(first: Segment, second: Segment, maxDistance: number): boolean {
  return (
    (hasEndsOnOppositeSides(first, second) && hasEndsOnOppositeSides(second, first)) ||
    first.some(point => getDistanceToSegment(point, second) <= maxDistance) ||
    second.some(point => getDistanceToSegment(point, first) <= maxDistance)
  );
}

/** Returns the strokes that `eraserStroke` does not touch. */
export function eraseStrokes(strokes: Stroke[], eraserStroke: Stroke, areaSize: Size): Stroke[] {
  /** Bisects `points`, keeping for each half only the `candidates` that reach its bounding box. */
  function isTouched(
    points: StrokePoint[],
    candidates: EraserSegment[],
    maxDistance: number,
  ): boolean {
    const { left, top, right, bottom } = getBounds(points, areaSize, maxDistance);
    const overlapping = candidates.filter(
      box => box.right >= left && box.left <= right && box.bottom >= top && box.top <= bottom,
    );
    if (overlapping.length === 0) {
      return false;
    }
    if (points.length <= 2) {
      const strokeSegment = toSegment(points, areaSize);
      return overlapping.some(({ segment }) =>
        areWithinDistance(strokeSegment, segment, maxDistance),
      );
    }
    const middleIndex = Math.floor(points.length / 2);
    return (
      isTouched(points.slice(0, middleIndex + 1), overlapping, maxDistance) ||
      isTouched(points.slice(middleIndex), overlapping, maxDistance)
    );
  }

  const eraserSegments = eraserStroke.points.map((_point, index) => {
    const endPoints = eraserStroke.points.slice(index, index + 2);
    return { ...getBounds(endPoints, areaSize, 0), segment: toSegment(endPoints, areaSize) };
  });
  return strokes.filter(
    ({ points, width }) => !isTouched(points, eraserSegments, (width + eraserStroke.width) / 2),
  );
}
