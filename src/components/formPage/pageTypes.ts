import type { PageRect, Point, Rect, Size } from '../../domain/geometry';

/** The area that shows the page, in dp. `margin` surrounds the page at 1×. */
export interface Viewport extends Size {
  margin: number;
}

/** `x` and `y` locate the page's top left corner in the viewport; `scale` is dp per PDF point. */
export interface PageTransform extends Point {
  scale: number;
}

/** A point of the page, and the position in the viewport that a zoom holds it at. */
export interface ZoomAnchor {
  pagePoint: Point;
  viewportPoint: Point;
}

/** A tap on the page, in PDF points. */
export interface PageTap extends Point {
  page: number;
  /** The greatest distance that counts as a near miss at the current zoom. */
  tolerance: number;
}

export interface TapTarget {
  /** Tinted from the tap until `activate` runs. */
  rect: Rect;
  /** A toggle changes the record, so it waits for the whole double-tap timeout. */
  isToggle: boolean;
  /** Activates without waiting. A double tap on it then counts as one tap and does not zoom. */
  isImmediate?: boolean;
  activate: () => void;
}

/** A request to bring a rectangle into view. Each new object is a new request. */
export interface PageFocus {
  rect: PageRect;
  /**
   * `scroll` keeps the zoom. `follow` is for editing: it zooms, outlines the rectangle, hides the
   * controls, keeps the rectangle visible through every viewport resize, and restores the earlier
   * zoom when the request is withdrawn.
   */
  mode: 'scroll' | 'zoom' | 'follow';
  isHighlighted?: boolean;
}
