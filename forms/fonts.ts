import fontkit, { type Font } from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FALLBACK_FONT_NAMES, type WidthRange } from '../src/domain/text/fontMetrics';
import { memoize } from '../src/domain/utils/memoize';

export type FontWeight = 'Regular' | 'Bold' | 'Black';

const FONTS_DIRECTORY = path.join(__dirname, '../src/assets/fonts');

export function readFontFile(weight: FontWeight): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FONTS_DIRECTORY, `Lato-${weight}.ttf`)));
}

function readFontMetrics(weight: FontWeight): Map<string, number> {
  const font = fontkit.create(readFontFile(weight));
  const metrics = new Map<string, number>();
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    // The font also maps control, format and private-use characters, which must not print.
    if (font.hasGlyphForCodePoint(codePoint) && !/\p{C}/u.test(character)) {
      metrics.set(character, font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm);
    }
  }
  return metrics;
}

export const getFontMetrics = memoize(readFontMetrics);

/** fontkit's shaper for Tifinagh needs a global `regeneratorRuntime` and throws without it. */
const UNPRINTABLE_PATTERN = /[\p{C}\p{Script=Tifinagh}]/u;

/** The Arabic joining stroke. Beside it a letter takes its initial, medial or final form. */
const TATWEEL = '\u0640';

/** An Arabic letter gets the width of its widest form, so that a shaped word never overflows. */
function measureFallbackCharacter(font: Font, character: string): number {
  const glyphs = font.glyphsForString(character);
  if (/\p{Script=Arabic}/u.test(character)) {
    const [tatweel] = font.glyphsForString(TATWEEL);
    for (const text of [character + TATWEEL, TATWEEL + character + TATWEEL, TATWEEL + character]) {
      glyphs.push(...font.layout(text).glyphs.filter(glyph => glyph.id !== tatweel?.id));
    }
  }
  const width = Math.max(...glyphs.map(glyph => glyph.advanceWidth)) / font.unitsPerEm;
  return Math.ceil(width * 1000) / 1000;
}

/** Leaves out the characters that Lato has. */
const readWidthRanges = memoize((fontName: string): WidthRange[] => {
  const font = fontkit.create(
    new Uint8Array(readFileSync(path.join(FONTS_DIRECTORY, `${fontName}.ttf`))),
  );
  const ranges: WidthRange[] = [];
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    if (
      !font.hasGlyphForCodePoint(codePoint) ||
      UNPRINTABLE_PATTERN.test(character) ||
      getFontMetrics('Regular').has(character)
    ) {
      continue;
    }
    const width = measureFallbackCharacter(font, character);
    const lastRange = ranges.at(-1);
    if (lastRange?.[1] === codePoint - 1 && lastRange[2] === width) {
      lastRange[1] = codePoint;
    } else {
      ranges.push([codePoint, codePoint, width]);
    }
  }
  return ranges;
});

export function getFallbackWidths(): Record<string, WidthRange[]> {
  return Object.fromEntries(FALLBACK_FONT_NAMES.map(name => [name, readWidthRanges(name)]));
}
