import type { Rect } from '../../domain/geometry';
import { clampOffset, clampScale, getFitScale } from './pageTransform';
import type { PageTransform, Viewport } from './pageTypes';

/** In dp per PDF point. It shows a 7 pt label at 12 dp. */
const READABLE_SCALE = 12 / 7;

/** A page that is at least this large at 1×, as on a tablet, is legible without zooming. */
const PRINTED_SIZE_SCALE = 1;

/** In dp, between a focused rectangle and the viewport's edges. */
const FOCUS_PADDING = 8;

/** At least `preferredScale` and readable, unless `rect` would then not fit in the viewport. */
export function getFocusScale(rect: Rect, preferredScale: number, viewport: Viewport): number {
  const needsZoom = getFitScale(viewport) < PRINTED_SIZE_SCALE;
  const scale = Math.min(
    needsZoom ? Math.max(preferredScale, READABLE_SCALE) : preferredScale,
    (viewport.width - 2 * FOCUS_PADDING) / rect.w,
    (viewport.height - 2 * FOCUS_PADDING) / rect.h,
  );
  return clampScale(scale, viewport);
}

export function isRectVisible(rect: Rect, transform: PageTransform, viewport: Viewport): boolean {
  const left = transform.x + rect.x * transform.scale;
  const top = transform.y + rect.y * transform.scale;
  return (
    left >= FOCUS_PADDING &&
    top >= FOCUS_PADDING &&
    left + rect.w * transform.scale <= viewport.width - FOCUS_PADDING &&
    top + rect.h * transform.scale <= viewport.height - FOCUS_PADDING
  );
}

/** Centers `rect`. If it is taller than the viewport, shows its top, where its text starts. */
export function centerRect(rect: Rect, scale: number, viewport: Viewport): PageTransform {
  const left = (viewport.width - rect.w * scale) / 2;
  const top = Math.max(0, (viewport.height - rect.h * scale) / 2);
  return clampOffset({ scale, x: left - rect.x * scale, y: top - rect.y * scale }, viewport);
}
