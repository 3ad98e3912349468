import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Rect } from '../../../src/domain/geometry';
import {
  getStrokePath,
  PEN_COLORS,
  SKETCH_PNG_SCALE,
  type PenColor,
  type Stroke,
} from '../../../src/domain/sketch/stroke';

const COLORS: PenColor[] = ['black', 'red', 'blue'];

/** Returns 40 curves of 40 points each, spread over the whole area. */
export function createSampleStrokes(seed: number): Stroke[] {
  return Array.from({ length: 40 }, (_stroke, strokeIndex) => {
    const phase = seed * 13 + strokeIndex;
    return {
      color: COLORS[strokeIndex % COLORS.length]!,
      width: strokeIndex % 5 === 0 ? 4 : 2,
      points: Array.from({ length: 40 }, (_point, pointIndex) => [
        0.5 + 0.38 * Math.sin(phase * 2.4) + 0.1 * Math.cos(phase + pointIndex / 14),
        0.5 + 0.36 * Math.cos(phase * 1.7) + 0.12 * Math.sin(phase * 3 + pointIndex / 9),
      ]),
    };
  });
}

/** Returns what the Sketch screen caches: a transparent 2× PNG of the strokes alone. */
export function renderSketchPng(strokes: Stroke[], area: Rect): Buffer {
  const canvas = createCanvas(area.w * SKETCH_PNG_SCALE, area.h * SKETCH_PNG_SCALE);
  const context = canvas.getContext('2d');
  context.scale(SKETCH_PNG_SCALE, SKETCH_PNG_SCALE);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const stroke of strokes) {
    context.strokeStyle = PEN_COLORS[stroke.color];
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(getStrokePath(stroke, { width: area.w, height: area.h })));
  }
  return canvas.toBuffer('image/png');
}
