/**
 * Content stream operators (ISO 32000-1, annex A), formatted as text. A package holds tens of
 * thousands of values, and pdf-lib's drawing methods allocate dozens of objects for each.
 */
import { drawSvgPath, rgb, type RGB } from 'pdf-lib';
import { PAGE_SIZE, roundToHundredths, type Rect } from '../../../domain/formModel/geometry';
import {
  CHECK_MARK_WIDTH,
  getCheckMarkPoints,
  PAPER_COLORS,
  RULE_WIDTH,
} from '../../../domain/formModel/paper';
import { memoize } from '../../../domain/utils/memoize';
import type { PathElement, RectElement, TextStyle } from '../pageLayout';

// Hermes implements it natively, but React Native's type definitions omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** The fraction of the text's width that lies left of its anchor. */
export const ALIGN_FRACTIONS = { center: 0.5, right: 1 };

const BADGE_RADIUS = 3;

/** Operators are ASCII, so their UTF-8 is the same bytes that pdf-lib would copy one by one. */
export function encodeOperators(operators: string): Uint8Array {
  return new TextEncoder().encode(operators);
}

/** `hexColor` is `#RRGGBB`. */
export function parseColor(hexColor: string): RGB {
  const parseChannel = (start: number): number =>
    parseInt(hexColor.slice(start, start + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

export const formatColor = memoize((hexColor: string) => {
  const { red, green, blue } = parseColor(hexColor);
  return [red, green, blue].map(roundToHundredths).join(' ');
});

/** PDF coordinates start at the bottom left corner of the page. */
function formatPoint(x: number, y: number): string {
  return `${roundToHundredths(x)} ${roundToHundredths(PAGE_SIZE.height - y)}`;
}

function formatRectPath({ x, y, w, h }: Rect): string {
  return `${formatPoint(x, y + h)} ${roundToHundredths(w)} ${roundToHundredths(h)} re`;
}

/** Starts each page. Only text styles change the graphics state after it. */
export function formatRuleStyle(): string {
  return `${formatColor(PAPER_COLORS.rule)} RG ${RULE_WIDTH} w`;
}

/** Applies to all later text. */
export function formatTextStyle({ letterSpacing = 0, color }: TextStyle): string {
  return `${letterSpacing} Tc ${formatColor(color)} rg`;
}

/** Applies to all later text. */
export function formatFont(resourceName: string, fontSize: number): string {
  return `/${resourceName} ${fontSize} Tf`;
}

export function formatGlyphs(hexGlyphIds: string): string {
  return `<${hexGlyphIds}> Tj`;
}

/** `textOperators` are results of `formatTextStyle`, `formatFont` and `formatGlyphs`. */
export function formatText(left: number, baseline: number, textOperators: string[]): string {
  return `BT ${formatPoint(left, baseline)} Td ${textOperators.join(' ')} ET`;
}

export function formatRect({ rect, fillColor }: RectElement): string {
  const path = formatRectPath(rect);
  return fillColor ? `q ${formatColor(fillColor)} rg ${path} B Q` : `${path} S`;
}

/** The round joins of a thick outline round the corners. */
export function formatBadge({ x, y, w, h }: Rect): string {
  const color = formatColor(PAPER_COLORS.heading);
  const lineWidth = 2 * BADGE_RADIUS;
  const inner = { x: x + BADGE_RADIUS, y: y + BADGE_RADIUS, w: w - lineWidth, h: h - lineWidth };
  return `q ${color} rg ${color} RG ${lineWidth} w 1 j ${formatRectPath(inner)} B Q`;
}

export function formatCheckMark(box: Rect): string {
  const path = getCheckMarkPoints(box)
    .map(({ x, y }, index) => `${formatPoint(x, y)} ${index === 0 ? 'm' : 'l'}`)
    .join(' ');
  return `q ${formatColor(PAPER_COLORS.entry)} RG ${CHECK_MARK_WIDTH} w 1 J 1 j ${path} S Q`;
}

export function formatPath({ path, origin, scale, color }: PathElement): string {
  const { red, green, blue } = parseColor(color);
  return drawSvgPath(path, {
    x: origin.x,
    y: PAGE_SIZE.height - origin.y,
    scale,
    color: undefined,
    borderColor: rgb(red, green, blue),
    borderWidth: RULE_WIDTH / scale,
  }).join(' ');
}

export function formatTemplate(resourceName: string): string {
  return `/${resourceName} Do`;
}

export function formatSketch(resourceName: string, { x, y, w, h }: Rect): string {
  return `q ${w} 0 0 ${h} ${formatPoint(x, y + h)} cm /${resourceName} Do Q`;
}
