import type { PDFDocument, PDFFont, PDFRef } from 'pdf-lib';
import { memoize } from '../../../domain/memoize';
import { sumNumbers } from '../../../domain/sumNumbers';
import type { FileService } from '../../../services/deviceServices';
import { decodeBase64 } from '../base64';
import type { FontWeight } from '../pageLayout';

const FONT_ASSETS: Record<FontWeight, string> = {
  regular: 'fonts/Lato-Regular.ttf',
  bold: 'fonts/Lato-Bold.ttf',
  black: 'fonts/Lato-Black.ttf',
};

/** Without these features a character has one glyph and one width, whatever its neighbors. */
export const FONT_FEATURES = { liga: false, clig: false, calt: false, kern: false };

export interface EmbeddedFont {
  ref: PDFRef;
  /** Returns the hexadecimal glyph ids. */
  encodeText(text: string): string;
  measureText(text: string, fontSize: number): number;
}

export async function embedFontSubset(
  document: PDFDocument,
  files: FileService,
  fontWeight: FontWeight,
): Promise<PDFFont> {
  const fontBytes = decodeBase64(await files.readAsset(FONT_ASSETS[fontWeight]));
  // fontkit adds its defaults to the features object, so it gets a copy.
  return document.embedFont(fontBytes, { subset: true, features: { ...FONT_FEATURES } });
}

export function createEmbeddedFont(font: PDFFont): EmbeddedFont {
  // pdf-lib shapes the text on every call, so each character is passed to it once.
  const encodeCharacter = memoize((character: string) => font.encodeText(character).asString());
  const measureCharacter = memoize((character: string) => font.widthOfTextAtSize(character, 1));

  return {
    ref: font.ref,
    encodeText: text => Array.from(text, encodeCharacter).join(''),
    measureText: (text, fontSize) => sumNumbers(Array.from(text, measureCharacter)) * fontSize,
  };
}
