import { foldText } from '../../../src/domain/search/foldText';
import { filterDocuments, parseQuery } from '../../../src/domain/search/query';

function isFound(text, query) {
  return filterDocuments([{ foldedText: foldText(text) }], parseQuery(query)).length > 0;
}

it.each([
  ['Capt. PEÑA', 'pena'],
  ['Capt. Pena', 'PEÑA'],
  ['Capt. Pen\u0303a', 'peña'],
  ['O’Brien', "o'brien"],
  ["O'Brien", 'o’brien'],
  ['2½” line', '" line'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Иванов', 'ИВАН'],
  ['H₂S 10 ppm', 'h2s'],
  ['Sides A–D', 'a-d'],
  ['roof collapse', '  collapse\u00a0 ROOF '],
  ['50% involved', '50%'],
  ['05:30', '0530'],
  ['1200', '1,200'],
  ['Exposure (a side)', '(a'],
  ['C:\\plans', ':\\'],
])('finds %j by %j', (text, query) => {
  expect(isFound(text, query)).toBe(true);
});

it.each([
  ['500 gallons', '50%'],
  ['E41', 'e_1'],
  ['Engine 4', '.*'],
  ['roof collapse', 'wall collapse'],
])('does not find %j by %j', (text, query) => {
  expect(isFound(text, query)).toBe(false);
});

it.each(['', 'a', ' a ', '🔥', 'n\u0303'])('treats %j as too short to search', query => {
  expect(parseQuery(query)).toEqual([]);
});
