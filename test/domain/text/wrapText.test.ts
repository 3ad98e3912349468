import { wrapText } from '../../../src/domain/text/wrapText';

const MONOSPACE_METRICS = new Map(Array.from('abcdefgh -/火災', character => [character, 1]));

it.each([
  ['breaks between words', 'ab cd ef', ['ab cd', 'ef']],
  ['splits a word that is wider than the line', 'abcdefgh', ['abcde', 'fgh']],
  ['prefers a space to a later hyphen', 'a b-cde', ['a', 'b-cde']],
  ['breaks a wide word after its hyphen', 'abc-defg', ['abc-', 'defg']],
  ['breaks a wide word after its slash', 'abc/defg', ['abc/', 'defg']],
  ['breaks between Chinese characters', 'ab 火災火災', ['ab 火災', '火災']],
  ['keeps a blank line between paragraphs', 'ab\n\ncd', ['ab', '', 'cd']],
  ['drops the spaces at a break', 'abcde    fg', ['abcde', 'fg']],
  ['gives no line for empty text', '', []],
])('%s', (_title, text, expectedLines) => {
  expect(wrapText(text, 5, 1, MONOSPACE_METRICS)).toEqual(expectedLines);
});

it('marks a line that starts with a Hebrew word with the direction of its English paragraph', () => {
  expect(wrapText('abcde דוד', 5, 1, { get: () => 1 })).toEqual(['abcde', '\u200Eדוד']);
});
