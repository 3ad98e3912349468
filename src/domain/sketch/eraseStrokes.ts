import type { Point, Size } from '../geometry';
import type { Stroke } from './stroke';

type Segment = [start: Point, end: Point];

/** A dot gives one segment of zero length. */
function getSegments({ points }: Stroke, areaSize: Size): Segment[] {
  const vertices = points.map(([x, y]) => ({ x: x * areaSize.width, y: y * areaSize.height }));
  return vertices.map((vertex, index) => [vertices[index - 1] ?? vertex, vertex]);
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

function areWithinDistance(first: Segment, second: Segment, maxDistance: number): boolean {
  return (
    (hasEndsOnOppositeSides(first, second) && hasEndsOnOppositeSides(second, first)) ||
    first.some(point => getDistanceToSegment(point, second) <= maxDistance) ||
    second.some(point => getDistanceToSegment(point, first) <= maxDistance)
  );
}

/** Keeps the candidates that reach the bounding box of `segments`, widened by `margin`. */
function filterByBounds(candidates: Segment[], segments: Segment[], margin: number): Segment[] {
  const xValues = segments.map(([, end]) => end.x);
  const yValues = segments.map(([, end]) => end.y);
  const left = Math.min(...xValues) - margin;
  const right = Math.max(...xValues) + margin;
  const top = Math.min(...yValues) - margin;
  const bottom = Math.max(...yValues) + margin;
  return candidates.filter(
    ([start, end]) =>
      (start.x >= left || end.x >= left) &&
      (start.x <= right || end.x <= right) &&
      (start.y >= top || end.y >= top) &&
      (start.y <= bottom || end.y <= bottom),
  );
}

/** Returns the strokes that `eraserStroke` does not touch. */
export function eraseStrokes(strokes: Stroke[], eraserStroke: Stroke, areaSize: Size): Stroke[] {
  const eraserSegments = getSegments(eraserStroke, areaSize);
  return strokes.filter(stroke => {
    const maxDistance = (stroke.width + eraserStroke.width) / 2;
    const segments = getSegments(stroke, areaSize);
    return !filterByBounds(eraserSegments, segments, maxDistance).some(eraserSegment =>
      segments.some(segment => areWithinDistance(segment, eraserSegment, maxDistance)),
    );
  });
}
