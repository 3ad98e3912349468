import type { Point, Rect } from '../../domain/formModel/geometry';
import type { Drawing } from '../../domain/formModel/worksheet';
import type { TextLine } from '../../domain/text/fitText';

export type FontWeight = 'regular' | 'bold' | 'black';

export interface TextStyle {
  fontWeight: FontWeight;
  fontSize: number;
  letterSpacing?: number;
  /** `#RRGGBB`. */
  color: string;
  /** Which part of the text lies at `x`. The default is its left edge. */
  align?: 'center' | 'right';
}

export interface TextElement {
  type: 'text';
  /** Holds only characters that Lato or a fallback font has, in logical order. */
  line: TextLine;
  style: TextStyle;
}

/** A ruled cell. */
export interface RectElement {
  type: 'rect';
  rect: Rect;
  fillColor?: string;
}

/** An invisible area that opens another page of the document. */
export interface LinkElement {
  type: 'link';
  rect: Rect;
  pageNumber: number;
}

export interface SketchElement {
  type: 'sketch';
  /** The drawing area of the form, to which the stroke widths refer. */
  rect: Rect;
  /** Where the sketch prints, if not in `rect`. */
  scaledRect?: Rect;
  drawing: Drawing;
}

/** An outline as thin as a rule. */
export interface PathElement {
  type: 'path';
  /** SVG path data, which is multiplied by `scale` and then offset by `origin`. */
  path: string;
  origin: Point;
  scale: number;
  color: string;
}

/** Coordinates are PDF points from the top left corner of the page. */
export type PageElement =
  | TextElement
  | RectElement
  | LinkElement
  | PathElement
  | { type: 'badge'; rect: Rect }
  | { type: 'checkMark'; rect: Rect }
  | SketchElement;

/** What one page shows, independent of the PDF syntax. */
export interface PageLayout {
  /** The bundled form page beneath the elements. */
  template?: { pdfAsset: string; pageIndex: number };
  /** In drawing order. */
  elements: PageElement[];
  /** Whether this is a page of a form that has nothing on it but its header. */
  isEmpty?: boolean;
}

export interface Bookmark {
  title: string;
  pageNumber: number;
  children?: Bookmark[];
}

export interface DocumentLayout {
  /** Shown by PDF viewers. */
  title: string;
  pages: PageLayout[];
}

export function createText(
  text: string,
  x: number,
  baseline: number,
  style: TextStyle,
): TextElement {
  return { type: 'text', line: { text, x, baseline }, style };
}
