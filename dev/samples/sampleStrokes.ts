import {
  PEN_WIDTHS,
  type PenColor,
  type Stroke,
  type StrokePoint,
} from '../../src/domain/sketch/stroke';
import { createId } from '../../src/domain/utils/id';

/** `points` is written as in an SVG polyline, in percent of the area: "10,20 30,40". */
export function createCurve(color: PenColor, points: string): Stroke {
  return {
    id: createId(),
    color,
    width: PEN_WIDTHS.medium,
    points: points
      .split(' ')
      .map(point => point.split(',').map(percent => Number(percent) / 100) as StrokePoint),
  };
}

/** Repeats each point, which makes the smoothed path turn a sharp corner there. */
export function createPolyline(color: PenColor, points: string): Stroke {
  const curve = createCurve(color, points);
  return { ...curve, points: curve.points.flatMap(point => [point, point]) };
}
