import { clamp, type Point, type Rect, type Size } from '../../domain/geometry';
import type { PointPair } from './touchTracker';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

/** Independent of the screen's size, so it holds across a rotation. */
export interface PadZoom {
  factor: number;
  /** The point of the area, in PDF points, to keep at the center of the pad. */
  center: Point;
}

export interface PadViewport {
  /** dp per PDF point, the same on both axes. */
  scale: number;
  /** In PDF points. It extends past the area on an axis that the area does not fill. */
  visibleRect: Rect;
}

function getVisibleStart(center: number, visibleLength: number, areaLength: number): number {
  return visibleLength >= areaLength
    ? (areaLength - visibleLength) / 2
    : clamp(center - visibleLength / 2, 0, areaLength - visibleLength);
}

export function getPadViewport(zoom: PadZoom, areaSize: Size, padSize: Size): PadViewport {
  const fitScale = Math.min(padSize.width / areaSize.width, padSize.height / areaSize.height);
  const scale = fitScale * zoom.factor;
  const w = padSize.width / scale;
  const h = padSize.height / scale;
  const x = getVisibleStart(zoom.center.x, w, areaSize.width);
  const y = getVisibleStart(zoom.center.y, h, areaSize.height);
  return { scale, visibleRect: { x, y, w, h } };
}

export function toAreaPoint(padPoint: Point, { scale, visibleRect }: PadViewport): Point {
  return { x: visibleRect.x + padPoint.x / scale, y: visibleRect.y + padPoint.y / scale };
}

function getMidpoint([first, second]: PointPair): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function getSpan([first, second]: PointPair): number {
  return Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
}

/** Keeps what was between the `from` touches between the `to` touches, both in dp. */
export function applyPinch(
  zoom: PadZoom,
  viewport: PadViewport,
  from: PointPair,
  to: PointPair,
): PadZoom {
  const factor = clamp((zoom.factor * getSpan(to)) / getSpan(from), MIN_ZOOM, MAX_ZOOM);
  const anchor = toAreaPoint(getMidpoint(from), viewport);
  const focalPoint = getMidpoint(to);
  const { scale, visibleRect } = viewport;
  const center = {
    x: anchor.x + ((visibleRect.w / 2 - focalPoint.x / scale) * zoom.factor) / factor,
    y: anchor.y + ((visibleRect.h / 2 - focalPoint.y / scale) * zoom.factor) / factor,
  };
  return { factor, center };
}
