import type { Size } from '../formModel/geometry';

export const PEN_COLORS = { black: '#111827', red: '#D11A2A', blue: '#0B57D0' } as const;

/** In PDF points. */
export const PEN_WIDTHS = { thin: 1, medium: 2, thick: 4 } as const;

export const MAX_STROKE_COUNT = 5000;

/** Pixels of the PNG cache per PDF point. */
export const SKETCH_PNG_SCALE = 2;

export type PenColor = keyof typeof PEN_COLORS;

/** Fractions, from 0 to 1, of the drawing area's width and height. */
export type StrokePoint = [x: number, y: number];

export interface Stroke {
  id: string;
  color: PenColor;
  /** In PDF points. */
  width: number;
  points: StrokePoint[];
}

/** In PDF points from the drawing area's top left corner. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the bounding box of `points`, widened on each side by `margin` PDF points. */
export function getBounds(points: StrokePoint[], areaSize: Size, margin: number): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const point of points) {
    // The eraser runs this for every point of a sketch; destructuring and Math.min are slower.
    const x = point[0];
    const y = point[1];
    minX = x < minX ? x : minX;
    minY = y < minY ? y : minY;
    maxX = x > maxX ? x : maxX;
    maxY = y > maxY ? y : maxY;
  }
  return {
    left: minX * areaSize.width - margin,
    top: minY * areaSize.height - margin,
    right: maxX * areaSize.width + margin,
    bottom: maxY * areaSize.height + margin,
  };
}

/**
 * Returns SVG path data in the coordinates of `areaSize`, to be stroked with round caps and joins.
 * Each sample is the control point of a curve between the midpoints of its two segments.
 */
export function getStrokePath({ points }: Stroke, areaSize: Size): string {
  const formatPoint = ([x, y]: StrokePoint): string =>
    `${Math.round(x * areaSize.width * 100) / 100} ${Math.round(y * areaSize.height * 100) / 100}`;

  const commands = points.map((point, index) => {
    const nextPoint = points[index + 1];
    if (index === 0) {
      // Some renderers skip a zero-length path, so a dot is a line of 0.01 points.
      return nextPoint ? `M${formatPoint(point)}` : `M${formatPoint(point)}l0.01 0`;
    }
    if (!nextPoint) {
      return `L${formatPoint(point)}`;
    }
    const midpoint: StrokePoint = [(point[0] + nextPoint[0]) / 2, (point[1] + nextPoint[1]) / 2];
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return commands.join('');
}
