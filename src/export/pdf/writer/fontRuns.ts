import { getVisualTokens, hasRtlLetter } from '../../../domain/text/bidi';
import { findFallbackFontName } from '../../../templates/fontMetrics';
import type { FontWeight } from '../pageLayout';

export const LATO_FONT_NAMES: Record<FontWeight, string> = {
  regular: 'Lato-Regular',
  bold: 'Lato-Bold',
  black: 'Lato-Black',
};

const ASCII_TEXT_PATTERN = /^[ -~]*$/;

/** The part of a line that one font draws. */
interface FontRun {
  fontName: string;
  /** From left to right. Each is shaped separately: a character, or a right-to-left word. */
  clusters: string[];
}

/** Splits one line of printable text by font, from left to right. */
export function getFontRuns(line: string, fontWeight: FontWeight): FontRun[] {
  const latoName = LATO_FONT_NAMES[fontWeight];
  if (ASCII_TEXT_PATTERN.test(line)) {
    return [{ fontName: latoName, clusters: line.split('') }];
  }
  const runs: FontRun[] = [];
  for (const cluster of getClusters(line)) {
    const [firstCharacter = ''] = cluster;
    const fontName = findFallbackFontName(firstCharacter) ?? latoName;
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === fontName) {
      lastRun.clusters.push(cluster);
    } else {
      runs.push({ fontName, clusters: [cluster] });
    }
  }
  return runs;
}

function getClusters(line: string): string[] {
  return hasRtlLetter(line)
    ? getVisualTokens(line).flatMap(token => (hasRtlLetter(token) ? [token] : Array.from(token)))
    : Array.from(line);
}
