import type { FontMetrics } from './fontMetrics';

export const LINE_BREAK_PATTERN = /\r\n?|[\n\v\f\u0085\u2028\u2029]/g;

/** Soft hyphens, zero-width marks, direction marks, byte order marks and variation selectors. */
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0E|\uFE0F/g;

const NON_ASCII_CHARACTER_PATTERN = /[^\n -~]/gu;

const PRINTABLE_ASCII_PATTERN = /^[\n -~]*$/;

const CODE_POINT_PATTERN = /\[U\+([\dA-F]{4,5})]/;

function normalizeText(text: string): string {
  // Most entered text is ASCII, which needs no normalization.
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .normalize('NFC')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(/[^\S\n ]/g, ' ');
}

export function formatCodePoint(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hexDigits.padStart(4, '0')}]`;
}

/** Returns text that holds only `\n` and characters that the font has a glyph for. */
export function toPrintableText(text: string, metrics: FontMetrics): string {
  return normalizeText(text).replace(NON_ASCII_CHARACTER_PATTERN, character =>
    metrics.get(character) === undefined ? formatCodePoint(character) : character,
  );
}

/** Returns the first character that `toPrintableText` replaced with its code point. */
export function findMissingCharacter(printableText: string): string | undefined {
  const hexDigits = CODE_POINT_PATTERN.exec(printableText)?.[1];
  return hexDigits && String.fromCodePoint(parseInt(hexDigits, 16));
}

export function hasMissingGlyph(text: string, metrics: FontMetrics): boolean {
  const characters = normalizeText(text).match(NON_ASCII_CHARACTER_PATTERN) ?? [];
  return characters.some(character => metrics.get(character) === undefined);
}
