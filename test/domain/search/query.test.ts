import { filterDocuments, parseQuery } from '../../../src/domain/search/query';
import { foldSearchText } from '../../../src/domain/text/foldText';

function isFound(text, query) {
  return filterDocuments([{ foldedText: foldSearchText(text) }], parseQuery(query)).length > 0;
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
  ["O'Brien", 'obrien'],
  ['OBrien', 'o’brien'],
  ['(555) 867-5309', '555-867-5309'],
  ['(555) 867-5309', '5558675309'],
  ['(555) 867-5309', '+1-555-867-5309'],
  ['555.867.5309', '867-5309'],
  ['5558675309', '(555) 867-5309'],
  ['05:30', '0530'],
  ['14:30', '2:30 pm'],
  ['14:30', '2:30  P.M.'],
  ['14:00', '2 pm'],
  ['Briefing at 2:30pm', 'briefing 2:30 pm'],
  ['Briefing at 2:30 PM', '2:30pm'],
  ['1200', '1,200'],
  ['Exposure (a side)', '(a'],
  ['C:\\plans', ':\\'],
])('finds %j by %j', (text, query) => {
  expect(isFound(text, query)).toBe(true);
});

it.each([
  ['500 gallons', '50%'],
  ['02:30', '2:30 pm'],
  ['200 gallons', '1200'],
  ['(555) 867-5309', '555-867-5308'],
  ['E41', 'e_1'],
  ['Engine 4', '.*'],
  ['roof collapse', 'wall collapse'],
])('does not find %j by %j', (text, query) => {
  expect(isFound(text, query)).toBe(false);
});

it.each(['', 'a', ' a ', '🔥', 'n\u0303'])('treats %j as too short to search', query => {
  expect(parseQuery(query)).toEqual([]);
});
