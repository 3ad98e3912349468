import { hasMissingGlyph, toPrintableText } from '../../../src/domain/text/printableText';
import { FONT_METRICS } from '../../../src/templates/fontMetrics';

it.each([
  ['keeps symbols and accents', 'H₂S ≥ 10 → Nguyễn “Иванов”', 'H₂S ≥ 10 → Nguyễn “Иванов”'],
  ['composes a combining accent', 'Pen\u0303a', 'Pe\u00F1a'],
  ['turns CRLF into one line break', 'a\r\nb', 'a\nb'],
  ['turns tabs and no-break spaces into spaces', 'a\tb\u202Fc', 'a b c'],
  ['prints a missing glyph as its code point', 'ก', '[U+0E01]'],
  ['keeps a character of a fallback font', '王伟 ✓', '王伟 ✓'],
  ['prints an emoji as one code point', '🔥', '[U+1F525]'],
  ['drops the direction marks of a pasted phone number', '\u202A555-0100\u202C', '555-0100'],
])('%s', (_title, text, expected) => {
  expect(toPrintableText(text, FONT_METRICS)).toBe(expected);
});

it('reports a character that the font lacks', () => {
  expect(hasMissingGlyph('Fire 🔥', FONT_METRICS)).toBe(true);
});

it('does not report whitespace as a missing glyph', () => {
  expect(hasMissingGlyph('a\tb\r\nc', FONT_METRICS)).toBe(false);
});
