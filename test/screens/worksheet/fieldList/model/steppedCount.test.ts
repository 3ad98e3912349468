import { getSteppedCount } from '../../../../../src/screens/worksheet/fieldList/model/steppedCount';

it.each([
  ['', 1, '1'],
  ['', -1, '0'],
  ['1', -1, '0'],
  [' 1,200 ', 1, '1201'],
])('steps "%s" by %i to "%s"', (text, step, expectedText) => {
  expect(getSteppedCount(text, step)).toBe(expectedText);
});

it('does not step below zero', () => {
  expect(getSteppedCount('0', -1)).toBeNull();
});

it.each(['unk', '~12'])('does not replace "%s"', text => {
  expect(getSteppedCount(text, 1)).toBeNull();
});
