export interface FontMetrics {
  /** Returns the advance width in ems, or undefined when there is no glyph for `character`. */
  get(character: string): number | undefined;
}

/** In order of preference, for a character that Lato lacks. Each is the file `fonts/<name>.ttf`. */
export const FALLBACK_FONT_NAMES = ['DejaVuSans', 'DroidSansFallback'] as const;

export type FallbackFontName = (typeof FALLBACK_FONT_NAMES)[number];

/** Consecutive code points whose glyphs have the same advance width in ems. */
export type WidthRange = [firstCodePoint: number, lastCodePoint: number, width: number];

/** Adds advance widths; text is drawn with kerning and ligatures off. */
export function measureText(printableText: string, fontSize: number, metrics: FontMetrics): number {
  let width = 0;
  for (const character of printableText) {
    width += metrics.get(character) ?? 0;
  }
  return width * fontSize;
}
