import type { Point, Rect, Size } from '../domain/formModel/geometry';

// Zoom and pan for the form page and the sketch pad. Gestures call these functions on the UI
// thread, so each is a worklet. A worklet captures its callees when it is defined: keep every
// function below the ones that it calls.

export const MAX_ZOOM = 4;

/** The area that shows the content, in dp. */
export interface Viewport extends Size {
  /** Surrounds the content at 1×. */
  margin: number;
  /** In PDF points. */
  contentSize: Size;
  /** The scale at 1×, in dp per PDF point. */
  fitScale: number;
}

/** `x` and `y` locate the content's top left corner in the viewport; `scale` is dp per PDF point. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** A point of the content, and the position in the viewport that a zoom holds it at. */
export interface ZoomAnchor {
  contentPoint: Point;
  viewportPoint: Point;
}

/** From 1 to MAX_ZOOM, rounded so that it compares equal to either limit. */
export function getZoom(view: { transform: ZoomTransform; viewport: Viewport }): number {
  'worklet';
  return Math.round((view.transform.scale / view.viewport.fitScale) * 100) / 100;
}

export function clampScale(scale: number, { fitScale }: Viewport): number {
  'worklet';
  return Math.min(Math.max(scale, fitScale), fitScale * MAX_ZOOM);
}

function clampAxisOffset(offset: number, freeLength: number, margin: number): number {
  'worklet';
  const maxOffset = Math.max(margin, freeLength / 2);
  return Math.min(maxOffset, Math.max(offset, freeLength - maxOffset));
}

/** Bounds the pan to the margins. Content is centered on an axis that it does not fill. */
export function clampOffset({ x, y, scale }: ZoomTransform, viewport: Viewport): ZoomTransform {
  'worklet';
  const { width, height, margin, contentSize } = viewport;
  return {
    scale,
    x: clampAxisOffset(x, width - contentSize.width * scale, margin),
    y: clampAxisOffset(y, height - contentSize.height * scale, margin),
  };
}

export function getFitTransform(viewport: Viewport): ZoomTransform {
  'worklet';
  const { margin, fitScale } = viewport;
  return clampOffset({ scale: fitScale, x: margin, y: margin }, viewport);
}

export function toContentPoint(viewportPoint: Point, { x, y, scale }: ZoomTransform): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / scale, y: (viewportPoint.y - y) / scale };
}

/** In PDF points. It extends past the content on an axis that the content does not fill. */
export function getVisibleRect(transform: ZoomTransform, viewport: Viewport): Rect {
  'worklet';
  const { x, y } = toContentPoint({ x: 0, y: 0 }, transform);
  return { x, y, w: viewport.width / transform.scale, h: viewport.height / transform.scale };
}

export function panContent(
  transform: ZoomTransform,
  delta: Point,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const { x, y, scale } = transform;
  return clampOffset({ scale, x: x + delta.x, y: y + delta.y }, viewport);
}

export function getCenter({ width, height }: Size): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

export function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function createAnchor(viewportPoint: Point, transform: ZoomTransform): ZoomAnchor {
  'worklet';
  return { viewportPoint, contentPoint: toContentPoint(viewportPoint, transform) };
}

/** Scales the content about `anchor`, as far as the zoom limits and the pan bounds allow. */
export function zoomContent(
  anchor: ZoomAnchor,
  requestedScale: number,
  viewport: Viewport,
): ZoomTransform {
  'worklet';
  const { viewportPoint, contentPoint } = anchor;
  const scale = clampScale(requestedScale, viewport);
  const x = viewportPoint.x - contentPoint.x * scale;
  const y = viewportPoint.y - contentPoint.y * scale;
  return clampOffset({ x, y, scale }, viewport);
}
