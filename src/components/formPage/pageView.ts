import {
  PAGE_SIZE,
  type PageRect,
  type Point,
  type Rect,
  type Size,
} from '../../domain/formModel/geometry';
import {
  clampOffset,
  clampScale,
  createAnchor,
  getCenter,
  getFitTransform,
  getZoom,
  zoomContent,
  type Viewport,
  type ZoomTransform,
} from '../zoomTransform';

const DOUBLE_TAP_ZOOM = 2.5;

/** In dp per PDF point. It shows a 7 pt label at 12 dp. */
const READABLE_SCALE = 12 / 7;

/** A page that is at least this large at 1×, as on a tablet, is legible without zooming. */
const PRINTED_SIZE_SCALE = 1;

/** In dp, between a focused rectangle and the viewport's edges. */
const FOCUS_PADDING = 8;

/** A request to bring a rectangle into view. Each new object is a new request. */
export interface PageFocus {
  rect: PageRect;
  /**
   * `scroll` keeps the zoom. `follow` is for editing: it zooms, outlines the rectangle, hides the
   * controls, keeps the rectangle visible through every viewport resize, and restores the earlier
   * zoom when the request is cleared.
   */
  mode: 'scroll' | 'zoom' | 'follow';
  isHighlighted?: boolean;
}

/** The viewer's committed state. Gestures and animations in progress are on the UI thread. */
export interface PageView {
  page: number;
  transform: ZoomTransform;
  viewport: Viewport;
  /** The request that a resize applies again. */
  focus: PageFocus | null;
  /** The zoom from before a `follow` request began. */
  zoomToRestore: number | null;
  cause: 'layout' | 'focus' | 'control' | 'gesture';
}

/** The page's width fits at 1× whatever the height, so the keyboard does not change the zoom. */
export function createPageViewport({ width, height }: Size, margin: number): Viewport {
  const fitScale = (width - 2 * margin) / PAGE_SIZE.width;
  return { width, height, margin, contentSize: PAGE_SIZE, fitScale };
}

export function createPageView(viewport: Viewport, page = 1): PageView {
  const transform = getFitTransform(viewport);
  return { page, transform, viewport, focus: null, zoomToRestore: null, cause: 'layout' };
}

function toScale(zoom: number, viewport: Viewport): number {
  return clampScale(zoom * viewport.fitScale, viewport);
}

/** At least `preferredScale` and readable, unless `rect` would then not fit in the viewport. */
function getFocusScale(rect: Rect, preferredScale: number, viewport: Viewport): number {
  const needsZoom = viewport.fitScale < PRINTED_SIZE_SCALE;
  const scale = Math.min(
    needsZoom ? Math.max(preferredScale, READABLE_SCALE) : preferredScale,
    (viewport.width - 2 * FOCUS_PADDING) / rect.w,
    (viewport.height - 2 * FOCUS_PADDING) / rect.h,
  );
  return clampScale(scale, viewport);
}

export function isRectVisible(rect: Rect, transform: ZoomTransform, viewport: Viewport): boolean {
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
function centerRect(rect: Rect, scale: number, viewport: Viewport): ZoomTransform {
  const left = (viewport.width - rect.w * scale) / 2;
  const top = Math.max(0, (viewport.height - rect.h * scale) / 2);
  return clampOffset({ scale, x: left - rect.x * scale, y: top - rect.y * scale }, viewport);
}

function clearFocus(view: PageView): PageView {
  const { focus, zoomToRestore, viewport } = view;
  const transform =
    focus && zoomToRestore
      ? centerRect(focus.rect, toScale(zoomToRestore, viewport), viewport)
      : view.transform;
  return { ...view, transform, focus: null, zoomToRestore: null, cause: 'focus' };
}

export function applyFocus(view: PageView, focus: PageFocus | null): PageView {
  if (!focus) {
    return clearFocus(view);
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
  const ratio = viewport.fitScale / view.viewport.fitScale;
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
  transform: ZoomTransform,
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
  return moveView(view, zoomContent(anchor, toScale(zoom, viewport), viewport), 'control');
}

/** Goes to the next whole zoom, about the viewport's center. */
export function stepZoom(view: PageView, direction: 1 | -1): PageView {
  const zoom = direction > 0 ? Math.floor(getZoom(view)) + 1 : Math.ceil(getZoom(view)) - 1;
  return setZoom(view, zoom, getCenter(view.viewport));
}

export function toggleZoom(view: PageView, focalPoint: Point): PageView {
  return setZoom(view, getZoom(view) > 1 ? 1 : DOUBLE_TAP_ZOOM, focalPoint);
}
