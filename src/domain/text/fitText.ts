import type { Rect } from '../formModel/geometry';
import type { TemplateField } from '../formModel/template';
import { measureText, type FontMetrics } from './fontMetrics';
import { toPrintableText } from './printableText';
import { BREAK_LEVELS, readLine } from './wrapText';

export const MIN_FONT_SIZE = 7;

/** A multiple of the font size. */
export const LINE_HEIGHT = 1.14;

/** From the top of a line, as a multiple of the font size. It centers Lato's capitals. */
export const BASELINE_OFFSET = 0.92;

const FONT_SIZES = [10, 9.5, 9, 8.5, 8, 7.5, MIN_FONT_SIZE];
export const CONTINUATION_MARK = '(cont.)';

/** A `multiline` box outside a table is filled from the top; any other is centered vertically. */
export type TextBox = Rect & Partial<Pick<TemplateField, 'align' | 'type' | 'row'>>;

/** Positioned in page coordinates. */
export interface TextLine {
  text: string;
  x: number;
  baseline: number;
}

interface FittedText {
  fontSize: number;
  lines: TextLine[];
  /** The printable text that does not fit at MIN_FONT_SIZE. */
  remainder: string;
  /** Ends the last line when there is a remainder. */
  continuationMark: TextLine | null;
}

interface FilledBox {
  lines: string[];
  remainder: string;
}

function getMaxLineCount(box: TextBox, fontSize: number): number {
  return Math.floor(box.h / (fontSize * LINE_HEIGHT));
}

/** Stops before a line that would end at a break worse than `maxBreakLevel`. */
function fillBox(
  text: string,
  box: TextBox,
  fontSize: number,
  metrics: FontMetrics,
  maxBreakLevel: number,
  lastLineInset = 0,
): FilledBox {
  const maxLineCount = getMaxLineCount(box, fontSize);
  const lines: string[] = [];
  let index = 0;
  while (index < text.length && lines.length < maxLineCount) {
    const maxWidth = box.w - (lines.length === maxLineCount - 1 ? lastLineInset : 0);
    // A line narrower than the widest glyphs stays empty, so that no character can overflow it.
    if (maxWidth < 1.5 * fontSize) {
      lines.push('');
      continue;
    }
    const line = readLine(text, index, maxWidth / fontSize, metrics);
    if (line.breakLevel > maxBreakLevel) {
      break;
    }
    lines.push(line.text);
    index = line.nextIndex;
  }
  return { lines, remainder: text.slice(index).trimStart() };
}

function positionLines(
  lines: string[],
  box: TextBox,
  fontSize: number,
  metrics: FontMetrics,
): TextLine[] {
  const freeHeight = box.h - lines.length * fontSize * LINE_HEIGHT;
  const top = box.y + (box.type === 'multiline' && !box.row ? 0 : freeHeight / 2);
  return lines.map((text, index) => ({
    text,
    x: box.x + (box.align === 'center' ? (box.w - measureText(text, fontSize, metrics)) / 2 : 0),
    baseline: top + (index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
  }));
}

function fitOverflowingText(text: string, box: TextBox, metrics: FontMetrics): FittedText {
  const fontSize = MIN_FONT_SIZE;
  const inset = measureText(` ${CONTINUATION_MARK}`, fontSize, metrics);
  const filledBox = fillBox(text, box, fontSize, metrics, BREAK_LEVELS.betweenWords, inset);
  // Only the box's last line reserves room for the mark, so after fewer lines the mark gets its
  // own.
  const isFull = filledBox.lines.length === getMaxLineCount(box, fontSize);
  const texts = isFull ? filledBox.lines : [...filledBox.lines, ''];
  const lines = positionLines(texts, { ...box, align: undefined }, fontSize, metrics);
  const continuationMark = {
    text: CONTINUATION_MARK,
    x: box.x + box.w - measureText(CONTINUATION_MARK, fontSize, metrics),
    baseline: lines[lines.length - 1]?.baseline ?? box.y + box.h,
  };
  return { fontSize, lines, remainder: filledBox.remainder, continuationMark };
}

/**
 * Lays `rawText` out at the largest font size at which it fits `box`, and breaks after a hyphen or
 * slash only if no size fits otherwise. A word is never split: a split number reads as two numbers.
 */
export function fitText(rawText: string, box: TextBox, metrics: FontMetrics): FittedText {
  const text = toPrintableText(rawText, metrics).trim();
  for (const maxBreakLevel of [BREAK_LEVELS.betweenWords, BREAK_LEVELS.afterHyphen]) {
    for (const fontSize of FONT_SIZES) {
      const { lines, remainder } = fillBox(text, box, fontSize, metrics, maxBreakLevel);
      if (remainder === '') {
        const positionedLines = positionLines(lines, box, fontSize, metrics);
        return { fontSize, lines: positionedLines, remainder, continuationMark: null };
      }
    }
  }
  return fitOverflowingText(text, box, metrics);
}
