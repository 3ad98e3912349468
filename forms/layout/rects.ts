import type { Rect } from '../../src/domain/formModel/geometry';
import { sumNumbers } from '../../src/domain/utils/arrays';

export function insetRect({ x, y, w, h }: Rect, insetX: number, insetY = 0): Rect {
  return { x: x + insetX, y: y + insetY, w: w - 2 * insetX, h: h - 2 * insetY };
}

/** Rounds both edges to quarter points, which floating point and JSON both hold exactly. */
function getSlice(length: number, weights: number[], index: number): [start: number, size: number] {
  const getEdge = (edgeIndex: number): number =>
    Math.round((4 * length * sumNumbers(weights.slice(0, edgeIndex))) / sumNumbers(weights)) / 4;
  return [getEdge(index), getEdge(index + 1) - getEdge(index)];
}

/** Divides `rect` from left to right in proportion to `weights`, and returns part `index`. */
export function getColumnRect(rect: Rect, weights: number[], index: number): Rect {
  const [offset, w] = getSlice(rect.w, weights, index);
  return { ...rect, x: rect.x + offset, w };
}

/** Divides `rect` from top to bottom in proportion to `weights`, and returns part `index`. */
export function getRowRect(rect: Rect, weights: number[], index: number): Rect {
  const [offset, h] = getSlice(rect.h, weights, index);
  return { ...rect, y: rect.y + offset, h };
}
