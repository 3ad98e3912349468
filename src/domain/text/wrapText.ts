import { getDirectionMark, hasRtlLetter } from './bidi';
import type { FontMetrics } from './fontMetrics';

/** Where a line ends, from best to worst. */
export const BREAK_LEVELS = { betweenWords: 0, afterHyphen: 1, insideWord: 2 };

const HYPHENS_AND_SLASH = '-‐–—/';

/** Chinese, Japanese and a series of printed code points have no spaces between their words. */
const UNSPACED_WORD_PATTERN = /^(?:[\u3041-\u9FFF]|\[U\+)/;

interface WrappedLine {
  text: string;
  /** Where the next line starts. */
  nextIndex: number;
  /** One of BREAK_LEVELS. */
  breakLevel: number;
}

type LineEnd = Omit<WrappedLine, 'text'>;

/**
 * Reads the longest line from `startIndex` that is at most `maxWidthEm` wide. A line takes at least
 * one character, and spaces at its end are dropped.
 */
export function readLine(
  printableText: string,
  startIndex: number,
  maxWidthEm: number,
  metrics: FontMetrics,
): WrappedLine {
  const { nextIndex, breakLevel } = findLineEnd(printableText, startIndex, maxWidthEm, metrics);
  let text = printableText.slice(startIndex, nextIndex).trimEnd();
  if (hasRtlLetter(text)) {
    const paragraphIndex = printableText.lastIndexOf('\n', startIndex) + 1;
    text = getDirectionMark(printableText.slice(paragraphIndex)) + text;
  }
  return { text, nextIndex, breakLevel };
}

function findLineEnd(
  text: string,
  startIndex: number,
  maxWidthEm: number,
  metrics: FontMetrics,
): LineEnd {
  let width = 0;
  let index = startIndex;
  for (const character of text.slice(startIndex)) {
    if (character === '\n') {
      return { nextIndex: index + 1, breakLevel: BREAK_LEVELS.betweenWords };
    }
    width += metrics.get(character) ?? 0;
    if (width > maxWidthEm && character !== ' ' && index > startIndex) {
      return findBestBreak(text, startIndex, index);
    }
    index += character.length;
  }
  return { nextIndex: index, breakLevel: BREAK_LEVELS.betweenWords };
}

/** `overflowIndex` is that of the first character that does not fit. */
function findBestBreak(text: string, startIndex: number, overflowIndex: number): LineEnd {
  for (let index = overflowIndex; index > startIndex; index--) {
    if (text[index - 1] === ' ' || UNSPACED_WORD_PATTERN.test(text.slice(index, index + 3))) {
      return { nextIndex: index, breakLevel: BREAK_LEVELS.betweenWords };
    }
  }
  // A hyphen at `startIndex` is a minus sign.
  for (let index = overflowIndex; index > startIndex + 1; index--) {
    if (HYPHENS_AND_SLASH.includes(text.charAt(index - 1))) {
      return { nextIndex: index, breakLevel: BREAK_LEVELS.afterHyphen };
    }
  }
  return { nextIndex: overflowIndex, breakLevel: BREAK_LEVELS.insideWord };
}

export function readLines(
  printableText: string,
  maxWidthEm: number,
  metrics: FontMetrics,
): WrappedLine[] {
  const lines: WrappedLine[] = [];
  let index = 0;
  while (index < printableText.length) {
    const line = readLine(printableText, index, maxWidthEm, metrics);
    lines.push(line);
    index = line.nextIndex;
  }
  return lines;
}

/** Splits a word that is wider than `maxWidth`, and keeps blank lines between paragraphs. */
export function wrapText(
  printableText: string,
  maxWidth: number,
  fontSize: number,
  metrics: FontMetrics,
): string[] {
  return readLines(printableText, maxWidth / fontSize, metrics).map(line => line.text);
}
