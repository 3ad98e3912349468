import {
  createAnchor,
  getCenter,
  getFitTransform,
  getMidpoint,
  getZoom,
  toContentPoint,
  zoomContent,
  type Viewport,
  type ZoomTransform,
} from '../../components/zoomTransform';
import type { Size } from '../../domain/formModel/geometry';
import type { PointPair } from './useTouchGesture';

export interface PadView {
  viewport: Viewport;
  transform: ZoomTransform;
}

/** The whole drawing area fits at 1×. */
export function createPadView(areaSize: Size, { width, height }: Size): PadView {
  const fitScale = Math.min(width / areaSize.width, height / areaSize.height);
  const viewport = { width, height, margin: 0, contentSize: areaSize, fitScale };
  return { viewport, transform: getFitTransform(viewport) };
}

/** Keeps the zoom, and the point at the pad's center. */
export function resizePad(view: PadView, padSize: Size): PadView {
  const { viewport } = createPadView(view.viewport.contentSize, padSize);
  const anchor = {
    contentPoint: toContentPoint(getCenter(view.viewport), view.transform),
    viewportPoint: getCenter(viewport),
  };
  return { viewport, transform: zoomContent(anchor, getZoom(view) * viewport.fitScale, viewport) };
}

/** Multiplies the zoom by `ratio`, about the pad's center. */
export function zoomPad({ viewport, transform }: PadView, ratio: number): PadView {
  const anchor = createAnchor(getCenter(viewport), transform);
  return { viewport, transform: zoomContent(anchor, transform.scale * ratio, viewport) };
}

function getSpan([first, second]: PointPair): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Keeps what was between the `from` touches between the `to` touches, both in dp. */
export function pinchPad(
  { viewport, transform }: PadView,
  from: PointPair,
  to: PointPair,
): PadView {
  const anchor = {
    contentPoint: toContentPoint(getMidpoint(...from), transform),
    viewportPoint: getMidpoint(...to),
  };
  const scale = (transform.scale * getSpan(to)) / getSpan(from);
  return { viewport, transform: zoomContent(anchor, scale, viewport) };
}
