import { getDirectionMark, getVisualTokens } from '../../../src/domain/text/bidi';

const HEBREW_WORDS = { A: 'דוד', B: 'כהן' };

/** Editors reorder right-to-left text, so A and B each stand for one Hebrew word. */
function getVisualText(pattern) {
  const text = pattern.replace(/[AB]/g, letter => HEBREW_WORDS[letter]);
  return getVisualTokens(getDirectionMark(text) + text)
    .join('')
    .replace(HEBREW_WORDS.A, 'A')
    .replace(HEBREW_WORDS.B, 'B');
}

it.each([
  ['reverses the words of a name', 'A B', 'B A'],
  ['reverses only the name in an English sentence', 'ask A B, then go.', 'ask B A, then go.'],
  ['keeps Latin words in order in a right-to-left sentence', 'A engine 4 B.', '.B engine 4 A'],
  ['keeps a phone number in order', 'A 555-010-0142', '555-010-0142 A'],
  ['mirrors brackets in right-to-left text', 'A (B)', '(B) A'],
  ['keeps a pair of brackets together at the end of a name', 'ask A (B) now', 'ask (B) A now'],
  ['leaves Latin text in brackets after a name', 'ask A (e4) now', 'ask A (e4) now'],
])('%s', (_title, logicalText, expectedText) => {
  expect(getVisualText(logicalText)).toBe(expectedText);
});
