export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in PDF points, measured from the top left corner of the page. */
export interface Rect extends Point {
  w: number;
  h: number;
}

export interface PageRect extends Rect {
  /** Starts at 1. */
  page: number;
}

/** Portrait US Letter, in PDF points. */
export const PAGE_SIZE: Size = { width: 612, height: 792 };

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Two decimals are finer than any display or printer, and keep path data short. */
export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}
