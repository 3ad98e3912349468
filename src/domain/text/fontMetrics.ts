/** The advance width, in ems, of each character that the font has a glyph for. */
export type FontMetrics = ReadonlyMap<string, number>;

/** Adds advance widths; text is drawn with kerning and ligatures off. */
export function measureText(printableText: string, fontSize: number, metrics: FontMetrics): number {
  let width = 0;
  for (const character of printableText) {
    width += metrics.get(character) ?? 0;
  }
  return width * fontSize;
}
