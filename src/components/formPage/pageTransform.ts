import { PAGE_SIZE, type Point, type Rect } from '../../domain/geometry';
import type { PageTransform, Viewport, ZoomAnchor } from './pageTypes';

// Gestures call these functions on the UI thread, so each is a worklet. A worklet captures its
// callees when it is defined: keep every function below the ones that it calls.

export const MAX_ZOOM = 4;

/** The scale at 1×. It ignores the height, so the keyboard does not change it. */
export function getFitScale(viewport: Viewport): number {
  'worklet';
  return (viewport.width - 2 * viewport.margin) / PAGE_SIZE.width;
}

export function clampScale(scale: number, viewport: Viewport): number {
  'worklet';
  const fitScale = getFitScale(viewport);
  return Math.min(Math.max(scale, fitScale), fitScale * MAX_ZOOM);
}

/** Bounds the pan to the page's margins. A page shorter than the viewport is centered. */
export function clampOffset({ x, y, scale }: PageTransform, viewport: Viewport): PageTransform {
  'worklet';
  const { width, height, margin } = viewport;
  const spareWidth = width - PAGE_SIZE.width * scale;
  const spareHeight = height - PAGE_SIZE.height * scale;
  const verticalMargin = Math.max(margin, spareHeight / 2);
  return {
    scale,
    x: Math.min(margin, Math.max(x, spareWidth - margin)),
    y: Math.min(verticalMargin, Math.max(y, spareHeight - verticalMargin)),
  };
}

export function getFitTransform(viewport: Viewport): PageTransform {
  'worklet';
  const { margin } = viewport;
  return clampOffset({ scale: getFitScale(viewport), x: margin, y: margin }, viewport);
}

export function toPagePoint(viewportPoint: Point, { x, y, scale }: PageTransform): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / scale, y: (viewportPoint.y - y) / scale };
}

export function getVisibleRect(transform: PageTransform, viewport: Viewport): Rect {
  'worklet';
  const { x, y } = toPagePoint({ x: 0, y: 0 }, transform);
  return { x, y, w: viewport.width / transform.scale, h: viewport.height / transform.scale };
}

export function panPage(transform: PageTransform, delta: Point, viewport: Viewport): PageTransform {
  'worklet';
  const { x, y, scale } = transform;
  return clampOffset({ scale, x: x + delta.x, y: y + delta.y }, viewport);
}

export function createAnchor(viewportPoint: Point, transform: PageTransform): ZoomAnchor {
  'worklet';
  return { viewportPoint, pagePoint: toPagePoint(viewportPoint, transform) };
}

/** Scales the page about `anchor`, as far as the zoom limits and the pan bounds allow. */
export function zoomPage(
  anchor: ZoomAnchor,
  requestedScale: number,
  viewport: Viewport,
): PageTransform {
  'worklet';
  const { viewportPoint, pagePoint } = anchor;
  const scale = clampScale(requestedScale, viewport);
  return clampOffset(
    { scale, x: viewportPoint.x - pagePoint.x * scale, y: viewportPoint.y - pagePoint.y * scale },
    viewport,
  );
}
