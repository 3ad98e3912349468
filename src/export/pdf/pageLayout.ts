import type { Rect } from '../../domain/geometry';
import type { TextLine } from '../../domain/text/fitText';
import type { Drawing } from '../../domain/worksheet';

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
  rect: Rect;
  drawing: Drawing;
}

/** Coordinates are PDF points from the top left corner of the page. */
export type PageElement =
  | TextElement
  | RectElement
  | LinkElement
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
