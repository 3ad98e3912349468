import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Rect } from '../../../src/domain/formModel/geometry';
import {
  getStrokePath,
  PEN_COLORS,
  SKETCH_PNG_SCALE,
  type Stroke,
} from '../../../src/domain/sketch/stroke';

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
