import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createRows, readText } from './readFormula';
import { createTime } from '../../support/clock';

const TIME = createTime('09:00');

it.each(WORKSHEET_CODES)('leaves every derived field of an empty %s blank', code => {
  const derivedFields = getWorksheetTemplate(code).fields.filter(
    field => field.formula ?? field.defaultFormula,
  );

  const texts = derivedFields.map(field => readText(code, field.id, {}));

  expect(new Set(texts)).toEqual(new Set(['']));
});

describe('CW-F Personnel listed', () => {
  const readTotal = rows =>
    readText('CW-F', 'assignments.personnelTotal', createRows('assignments', rows));

  it.each([
    [['4', '', ' 3 '], '7'],
    [['1,200', '1'], '1201'],
    [['0'], '0'],
    [['', ' '], ''],
    [['17', 'unk'], '17 + ?'],
    [['~12'], '?'],
  ])('sums the crews %j as "%s"', (crews, expected) => {
    expect(readTotal(crews.map(crewCount => ({ crewCount })))).toBe(expected);
  });

  it('includes added rows', () => {
    expect(readTotal(Array(20).fill({ crewCount: '3' }))).toBe('60');
  });

  it('counts a unit with several assignments once, at its latest crew', () => {
    const rows = [
      { unit: 'E4', crewCount: '4' },
      { unit: 'L7', crewCount: '5' },
      { unit: 'e-4', crewCount: '3' },
      { unit: 'E 4' },
    ];

    expect(readTotal(rows)).toBe('8');
  });

  it('counts Engine 1-1 and Engine 11 as two units', () => {
    const rows = ['Engine 1-1', 'Engine 11'].map(unit => ({ unit, crewCount: '4' }));

    expect(readTotal(rows)).toBe('8');
  });
});

describe('CW-L Personnel inside', () => {
  const team = { name: 'RTF 1', officers: '2', fireEms: '4', in: TIME };
  const exitedTeam = { ...team, out: createTime('09:10') };

  it.each([
    ['counts a team that is in', [team], '6'],
    ['leaves out a team that has not gone in', [{ ...team, in: '' }], '0'],
    ['is 0 once every team is out', [exitedTeam], '0'],
    ['counts a team that has gone in again', [exitedTeam, team], '6'],
    [
      'takes the size of a team from its earlier row',
      [exitedTeam, { name: 'rtf1', in: TIME }],
      '6',
    ],
    ['counts a team with two open rows once', [team, team], '6'],
    ['is partial with a team of unknown size', [team, { name: 'Contact 2', in: TIME }], '6 + ?'],
    ['is unknown when no team inside has a size', [{ name: 'Contact 2', in: TIME }], '?'],
  ])('%s', (_, rows, expected) => {
    expect(readText('CW-L', 'teams.insideTotal', createRows('teams', rows))).toBe(expected);
  });
});

const WORKED_CASES = [
  {
    code: 'CW-A',
    values: createRows('resources', [
      { resource: 'Engine', personnel: '4', arrived: true },
      { resource: 'Engine', personnel: '3', arrived: true },
      { resource: 'Dozer', personnel: '2', eta: TIME },
    ]),
    totals: { 'resources.arrivedTotal': '2', 'resources.personnelTotal': '7' },
  },
  {
    code: 'CW-F',
    values: createRows('search', [{ victims: '2' }, { area: 'Attic' }, { victims: '1' }]),
    totals: { 'search.victimTotal': '3' },
  },
  {
    code: 'CW-L',
    values: {
      'casualties.located.red': '3',
      'casualties.located.green': '8',
      'casualties.located.black': '1',
      'casualties.transported.red': '3',
      'casualties.transported.green': 'some',
    },
    totals: { 'casualties.located.total': '12', 'casualties.transported.total': '3 + ?' },
  },
  {
    code: 'CW-M',
    values: {
      'patients.first.red': '5',
      'patients.first.black': '1',
      'patients.released.yellow': '1',
      'patients.released.green': '6',
      ...createRows('vehicles', [
        { unit: 'Medic 1', staged: TIME, committed: TIME },
        { unit: 'Medic 2', staged: TIME, committed: TIME },
        { unit: 'Medic 3', staged: TIME },
        { unit: 'Medic 4' },
        { unit: 'Medic 1', staged: TIME },
        { unit: 'medic 3', staged: TIME },
      ]),
    },
    totals: {
      'patients.first.total': '6',
      'patients.released.total': '7',
      'transportResources.availableTotal': '2',
    },
  },
  {
    code: 'CS-P',
    values: createRows('mediaLog', [{ question: 'Cause?' }, {}, { outlet: 'AP', answered: TIME }]),
    totals: { 'mediaLog.unansweredTotal': '1' },
  },
  {
    code: 'CS-L',
    values: {
      ...createRows('agencies', [
        { name: 'County Fire', 'kind.assisting': true, personnel: '12' },
        { name: 'county fire', 'kind.assisting': true, representative: 'Night shift' },
        { name: 'Red Cross', 'kind.cooperating': true, personnel: '3' },
        { name: 'Gas utility', 'kind.cooperating': true },
      ]),
      ...createRows('requests', [{ request: 'Cots' }, { request: 'Fuel', closed: TIME }]),
    },
    totals: {
      'agencies.assistingTotal': '1',
      'agencies.cooperatingTotal': '2',
      'agencies.personnelTotal': '15',
      'requests.openTotal': '1',
    },
  },
  {
    code: 'CS-S',
    values: {
      ...createRows('analysis', [{ area: 'Roof' }, { area: 'Side C' }, { inPlace: TIME }]),
      ...createRows('injuries', [
        { 'kind.injury': true },
        { 'kind.injury': true },
        { 'kind.nearMiss': true },
      ]),
    },
    totals: {
      'analysis.openTotal': '2',
      'injuries.injuryTotal': '2',
      'injuries.exposureTotal': '0',
      'injuries.nearMissTotal': '1',
    },
  },
  {
    code: 'CA-1',
    values: {
      'factors.threatToLife.answer.yes': true,
      'factors.crime.answer.no': true,
      'indicators.duration.rating.type3': true,
      'indicators.staff.rating.type3': true,
    },
    totals: {
      'factors.yesTotal': '1',
      'factors.unansweredTotal': '22',
      'indicators.total.type3': '2',
      'indicators.total.type1': '0',
    },
  },
];

describe.each(WORKED_CASES)('the worked case of $code', ({ code, values, totals }) => {
  it.each(Object.entries(totals))('has a %s of %s', (fieldId, expected) => {
    expect(readText(code, fieldId, values)).toBe(expected);
  });
});
