import characterWidths from '../assets/forms/characterWidths.json';
import fallbackWidths from '../assets/forms/fallbackWidths.json';
import {
  FALLBACK_FONT_NAMES,
  type FallbackFontName,
  type FontMetrics,
  type WidthRange,
} from '../domain/text/fontMetrics';
import { memoize } from '../domain/utils/memoize';

interface FallbackGlyph {
  fontName: FallbackFontName;
  width: number;
}

const LATO_WIDTHS = new Map<string, number>(Object.entries(characterWidths));

const findFallbackGlyph = memoize((character: string): FallbackGlyph | null => {
  const codePoint = character.codePointAt(0) ?? 0;
  for (const fontName of FALLBACK_FONT_NAMES) {
    const ranges = fallbackWidths[fontName] as WidthRange[];
    const range = ranges.find(([first, last]) => first <= codePoint && codePoint <= last);
    if (range) {
      return { fontName, width: range[2] };
    }
  }
  return null;
});

/** The fonts of entered text in PDFs: Lato Regular, then the fallback fonts. */
export const FONT_METRICS: FontMetrics = {
  get: character => LATO_WIDTHS.get(character) ?? findFallbackGlyph(character)?.width,
};

/** Returns undefined for a character that Lato has. */
export function findFallbackFontName(character: string): FallbackFontName | undefined {
  return LATO_WIDTHS.has(character) ? undefined : findFallbackGlyph(character)?.fontName;
}
