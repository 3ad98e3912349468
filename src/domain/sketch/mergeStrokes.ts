import type { Size } from '../formModel/geometry';
import { getStrokePath, type Stroke } from './stroke';

/** Bounds the path data that the native view parses again when one stroke is added. */
const MAX_STROKES_PER_PATH = 100;

interface MergedPath extends Pick<Stroke, 'color' | 'width'> {
  path: string;
  strokeCount: number;
}

/** A stroke is immutable and belongs to one drawing area, so its path data never changes. */
const pathCache = new WeakMap<Stroke, string>();

function getCachedPath(stroke: Stroke, areaSize: Size): string {
  const path = pathCache.get(stroke) ?? getStrokePath(stroke, areaSize);
  pathCache.set(stroke, path);
  return path;
}

/** Joins consecutive strokes of one color and width, because each SVG path is a native view. */
export function mergeStrokes(strokes: readonly Stroke[], areaSize: Size): MergedPath[] {
  const mergedPaths: MergedPath[] = [];
  for (const stroke of strokes) {
    const { color, width } = stroke;
    const path = getCachedPath(stroke, areaSize);
    const last = mergedPaths.at(-1);
    if (last?.color === color && last.width === width && last.strokeCount < MAX_STROKES_PER_PATH) {
      last.path += path;
      last.strokeCount += 1;
    } else {
      mergedPaths.push({ color, width, path, strokeCount: 1 });
    }
  }
  return mergedPaths;
}
