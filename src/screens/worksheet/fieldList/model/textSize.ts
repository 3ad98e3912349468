import { measureText } from '../../../../domain/text/fontMetrics';
import { toPrintableText } from '../../../../domain/text/printableText';
import { wrapText } from '../../../../domain/text/wrapText';
import { FONT_METRICS } from '../../../../templates/fontMetrics';
import { typography, type TextVariant } from '../../../../theme/typography';

/** FONT_METRICS is Lato Regular; this covers Bold, Black and letter spacing. */
const WEIGHT_WIDTH_RATIO = 1.07;

/** The space that text is laid out in. */
export interface TextFrame {
  width: number;
  fontScale: number;
}

function getMeasuredText(text: string, variant: TextVariant): string {
  return toPrintableText(variant === 'label' ? text.toUpperCase() : text, FONT_METRICS);
}

function getMeasuredFontSize(variant: TextVariant, fontScale: number): number {
  return typography[variant].fontSize * fontScale * WEIGHT_WIDTH_RATIO;
}

export function getLineHeight(variant: TextVariant, fontScale: number): number {
  return Math.ceil(typography[variant].lineHeight * fontScale);
}

/** An upper bound: the text may need fewer lines, but never more. */
export function getLineCount(text: string, variant: TextVariant, frame: TextFrame): number {
  const fontSize = getMeasuredFontSize(variant, frame.fontScale);
  return wrapText(getMeasuredText(text, variant), frame.width, fontSize, FONT_METRICS).length;
}

export function getTextHeight(text: string, variant: TextVariant, frame: TextFrame): number {
  return getLineCount(text, variant, frame) * getLineHeight(variant, frame.fontScale);
}

export function hasSplitWord(text: string, variant: TextVariant, frame: TextFrame): boolean {
  const fontSize = getMeasuredFontSize(variant, frame.fontScale);
  return getMeasuredText(text, variant)
    .split(' ')
    .some(word => measureText(word, fontSize, FONT_METRICS) > frame.width);
}

export function narrowFrame(frame: TextFrame, usedWidth: number): TextFrame {
  return { ...frame, width: frame.width - usedWidth };
}
