import type { Rect } from '../../src/domain/formModel/geometry';
import { BASELINE_OFFSET, LINE_HEIGHT } from '../../src/domain/text/fitText';
import { measureText } from '../../src/domain/text/fontMetrics';
import { hasMissingGlyph } from '../../src/domain/text/printableText';
import { wrapText } from '../../src/domain/text/wrapText';
import { getFontMetrics } from '../fonts';
import type { TextElement } from './elements';
import type { TextStyle } from './textStyles';

const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

type Alignment = keyof typeof ALIGNMENT_RATIOS;

/** Rounds up to a whole point. */
export function measureLabel(text: string, style: TextStyle): number {
  const spacing = (style.letterSpacing ?? 0) * text.length;
  return Math.ceil(measureText(text, style.size, getFontMetrics(style.weight)) + spacing);
}

export function measureLongestWord(text: string, style: TextStyle): number {
  return Math.max(...text.split(/\s/).map(word => measureLabel(word, style)));
}

function wrapLabel(text: string, width: number, style: TextStyle): string[] {
  return wrapText(text, width, style.size, getFontMetrics(style.weight));
}

export function measureLabelHeight(text: string, width: number, style: TextStyle): number {
  return Math.ceil(wrapLabel(text, width, style).length * style.size * LINE_HEIGHT);
}

/** Wraps `text` between words and centers it vertically. Printed text never shrinks or clips. */
export function drawLabel(
  text: string,
  rect: Rect,
  style: TextStyle,
  alignment: Alignment = 'left',
): TextElement[] {
  if (hasMissingGlyph(text, getFontMetrics(style.weight))) {
    throw new Error(`Label "${text}" has a character that Lato ${style.weight} lacks`);
  }
  if (
    measureLongestWord(text, style) > rect.w ||
    measureLabelHeight(text, rect.w, style) > rect.h
  ) {
    throw new Error(`Label "${text}" does not fit its box of ${rect.w} × ${rect.h} pt`);
  }
  const lines = wrapLabel(text, rect.w, style);
  const top = rect.y + (rect.h - lines.length * style.size * LINE_HEIGHT) / 2;
  return lines.map((line, index) => ({
    kind: 'text',
    text: line,
    x: rect.x + (rect.w - measureLabel(line, style)) * ALIGNMENT_RATIOS[alignment],
    baseline: top + (index * LINE_HEIGHT + BASELINE_OFFSET) * style.size,
    style,
  }));
}
