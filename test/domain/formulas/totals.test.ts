import { WORKSHEET_CODES } from '../../../src/domain/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { readText } from './readFormula';

it.each(WORKSHEET_CODES)('leaves every formula of an empty %s blank', code => {
  const formulaFields = getWorksheetTemplate(code).fields.filter(field => field.formula);

  const texts = formulaFields.map(field => readText(code, field.id, {}));

  expect(new Set(texts)).toEqual(new Set(['']));
});

it.each([
  [['4', '', ' 3 '], '7'],
  [['1,200', '1'], '1201'],
  [['0'], '0'],
  [['', ' '], ''],
  [['17', 'unk'], '17 + ?'],
  [['~12'], '?'],
])('sums the crews %j as "%s"', (crews, expected) => {
  const values = Object.fromEntries(
    crews.map((crew, index) => [`assignments.${index + 1}.crewCount`, crew]),
  );

  expect(readText('CW-F', 'assignments.personnelTotal', values)).toBe(expected);
});

it('counts added rows in a total', () => {
  const values = { 'assignments.1.crewCount': '4', 'assignments.500.crewCount': '3' };

  expect(readText('CW-F', 'assignments.personnelTotal', values)).toBe('7');
});

it('sums only the personnel that have arrived', () => {
  const values = {
    'resources.1.personnel': '4',
    'resources.1.arrived': true,
    'resources.2.personnel': '6',
  };

  expect(readText('CW-A', 'resources.personnelTotal', values)).toBe('4');
});

describe('personnel inside', () => {
  const team = { 'teams.1.officers': '2', 'teams.1.fireEms': '3', 'teams.1.in': '10:05' };

  it('counts a team that has gone in', () => {
    expect(readText('CW-L', 'teams.insideTotal', team)).toBe('5');
  });

  it('is 0 once every team is out', () => {
    expect(readText('CW-L', 'teams.insideTotal', { ...team, 'teams.1.out': '10:30' })).toBe('0');
  });

  it('is not a plain number while a team of unknown size is inside', () => {
    expect(readText('CW-L', 'teams.insideTotal', { ...team, 'teams.2.in': '10:07' })).toBe('5 + ?');
  });
});

it('counts the media inquiries that have no answer time', () => {
  const values = {
    'mediaLog.1.question': 'Cause?',
    'mediaLog.2.question': 'Injuries?',
    'mediaLog.2.answered': '09:10',
  };

  expect(readText('CS-P', 'mediaLog.unansweredTotal', values)).toBe('1');
});

it.each([
  ['factors.yesTotal', '1'],
  ['factors.unansweredTotal', '22'],
  ['indicators.total.type3', '2'],
  ['indicators.total.type1', '0'],
])('tallies the complexity answers in %s', (fieldId, expected) => {
  const values = {
    'factors.threatToLife.answer.yes': true,
    'factors.crime.answer.no': true,
    'indicators.duration.rating.type3': true,
    'indicators.staff.rating.type3': true,
  };

  expect(readText('CA-1', fieldId, values)).toBe(expected);
});
