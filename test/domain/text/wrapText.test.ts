import { wrapText } from '../../../src/domain/text/wrapText';

const MONOSPACE_METRICS = new Map(Array.from('abcdefgh ', character => [character, 1]));

it.each([
  ['breaks between words', 'ab cd ef', ['ab cd', 'ef']],
  ['splits a word that is wider than the line', 'abcdefgh', ['abcde', 'fgh']],
  ['keeps a blank line between paragraphs', 'ab\n\ncd', ['ab', '', 'cd']],
  ['drops the spaces at a break', 'abcde    fg', ['abcde', 'fg']],
  ['gives no line for empty text', '', []],
])('%s', (_title, text, expectedLines) => {
  expect(wrapText(text, 5, 1, MONOSPACE_METRICS)).toEqual(expectedLines);
});
