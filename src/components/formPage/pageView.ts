import type { Point } from '../../domain/geometry';
import { centerRect, getFocusScale, isRectVisible } from './focusTransform';
import {
  clampOffset,
  clampScale,
  createAnchor,
  getFitScale,
  getFitTransform,
  zoomPage,
} from './pageTransform';
import type { PageFocus, PageTransform, Viewport } from './pageTypes';

const DOUBLE_TAP_ZOOM = 2.5;

/** Where the viewer comes to rest. Gestures and animations in progress are on the UI thread. */
export interface PageView {
  page: number;
  transform: PageTransform;
  viewport: Viewport;
  /** The request that a resize applies again. */
  focus: PageFocus | null;
  /** The zoom from before a `follow` request began. */
  zoomToRestore: number | null;
  cause: 'layout' | 'focus' | 'control' | 'gesture';
}

export function createPageView(viewport: Viewport, page = 1): PageView {
  const transform = getFitTransform(viewport);
  return { page, transform, viewport, focus: null, zoomToRestore: null, cause: 'layout' };
}

/** From 1 to MAX_ZOOM, rounded so that it compares equal to either limit. */
export function getZoom({ transform, viewport }: PageView): number {
  return Math.round((transform.scale / getFitScale(viewport)) * 100) / 100;
}

function toScale(zoom: number, viewport: Viewport): number {
  return clampScale(zoom * getFitScale(viewport), viewport);
}

function withdrawFocus(view: PageView): PageView {
  const { focus, zoomToRestore, viewport } = view;
  const transform =
    focus && zoomToRestore
      ? centerRect(focus.rect, toScale(zoomToRestore, viewport), viewport)
      : view.transform;
  return { ...view, transform, focus: null, zoomToRestore: null, cause: 'focus' };
}

export function applyFocus(view: PageView, focus: PageFocus | null): PageView {
  if (!focus) {
    return withdrawFocus(view);
  }
  const { rect, mode } = focus;
  const { transform, viewport } = view;
  const scale =
    mode === 'scroll' ? transform.scale : getFocusScale(rect, transform.scale, viewport);
  const isInView =
    rect.page === view.page &&
    scale === transform.scale &&
    isRectVisible(rect, transform, viewport);
  return {
    page: rect.page,
    transform: isInView ? transform : centerRect(rect, scale, viewport),
    viewport,
    focus,
    zoomToRestore: mode === 'follow' ? (view.zoomToRestore ?? getZoom(view)) : null,
    cause: 'focus',
  };
}

/** Keeps the zoom and the top left corner, then brings the focused rectangle back into view. */
export function resizeView(view: PageView, viewport: Viewport): PageView {
  const ratio = getFitScale(viewport) / getFitScale(view.viewport);
  const resizeOffset = (offset: number): number =>
    (offset - view.viewport.margin) * ratio + viewport.margin;
  const { x, y, scale } = view.transform;
  const transform = clampOffset(
    { scale: scale * ratio, x: resizeOffset(x), y: resizeOffset(y) },
    viewport,
  );
  return { ...applyFocus({ ...view, viewport, transform }, view.focus), cause: 'layout' };
}

/** Records a move by the user, which ends every request except `follow`. */
export function moveView(
  view: PageView,
  transform: PageTransform,
  cause: 'control' | 'gesture',
): PageView {
  return { ...view, transform, cause, focus: view.focus?.mode === 'follow' ? view.focus : null };
}

export function turnPage(view: PageView, page: number): PageView {
  return { ...createPageView(view.viewport, page), cause: 'control' };
}

function setZoom(view: PageView, zoom: number, focalPoint: Point): PageView {
  const { transform, viewport } = view;
  const anchor = createAnchor(focalPoint, transform);
  return moveView(view, zoomPage(anchor, toScale(zoom, viewport), viewport), 'control');
}

/** Goes to the next whole zoom, about the viewport's center. */
export function stepZoom(view: PageView, direction: 1 | -1): PageView {
  const zoom = direction > 0 ? Math.floor(getZoom(view)) + 1 : Math.ceil(getZoom(view)) - 1;
  return setZoom(view, zoom, { x: view.viewport.width / 2, y: view.viewport.height / 2 });
}

export function toggleZoom(view: PageView, focalPoint: Point): PageView {
  return setZoom(view, getZoom(view) > 1 ? 1 : DOUBLE_TAP_ZOOM, focalPoint);
}
