import fontkit from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize } from '../src/domain/memoize';
import type { FontMetrics } from '../src/domain/text/fontMetrics';

export type FontWeight = 'Regular' | 'Bold' | 'Black';

const FONTS_DIRECTORY = path.join(__dirname, '../src/assets/fonts');

export function readFontFile(weight: FontWeight): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FONTS_DIRECTORY, `Lato-${weight}.ttf`)));
}

function readFontMetrics(weight: FontWeight): FontMetrics {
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
