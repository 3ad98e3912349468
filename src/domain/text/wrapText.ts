import type { FontMetrics } from './fontMetrics';

interface WrappedLine {
  text: string;
  /** Where the next line starts. */
  nextIndex: number;
  isWordSplit: boolean;
}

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
  const endLine = (nextIndex: number, isWordSplit: boolean): WrappedLine => ({
    text: printableText.slice(startIndex, nextIndex).trimEnd(),
    nextIndex,
    isWordSplit,
  });

  let width = 0;
  let wordIndex = startIndex;
  for (let index = startIndex; index < printableText.length; index += 1) {
    const character = printableText.charAt(index);
    if (character === '\n') {
      return endLine(index + 1, false);
    }
    width += metrics.get(character) ?? 0;
    if (character === ' ') {
      wordIndex = index + 1;
    } else if (width > maxWidthEm && index > startIndex) {
      return wordIndex > startIndex ? endLine(wordIndex, false) : endLine(index, true);
    }
  }
  return endLine(printableText.length, false);
}

/** Splits a word that is wider than `maxWidth`, and keeps blank lines between paragraphs. */
export function wrapText(
  printableText: string,
  maxWidth: number,
  fontSize: number,
  metrics: FontMetrics,
): string[] {
  const lines: string[] = [];
  let index = 0;
  while (index < printableText.length) {
    const line = readLine(printableText, index, maxWidth / fontSize, metrics);
    lines.push(line.text);
    index = line.nextIndex;
  }
  return lines;
}
