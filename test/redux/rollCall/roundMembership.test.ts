import { flushChanges } from '../../../src/redux/periodContent/thunks';
import { selectParValues } from '../../../src/redux/rollCall/selectors';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readText } from '../../domain/formulas/readFormula';
import { createIncidentFixture } from '../../support/incidentFixture';

let store, periodId;

beforeEach(async () => {
  ({ store, periodId } = await createIncidentFixture());
});
afterEach(() => store.dispatch(flushChanges()));

function enterText(fieldId, text) {
  store.dispatch(setFieldValues(periodId, 'PAR', { [fieldId]: text }));
}

function listUnits(...unitNumbers) {
  unitNumbers.forEach(unitNumber => enterText(`units.${unitNumber}.unit`, `Engine ${unitNumber}`));
}

function countUnits(...unitNumbers) {
  for (const unitNumber of unitNumbers) {
    enterText(`rounds.1.units.${unitNumber}.expectedCount`, '4');
    enterText(`rounds.1.units.${unitNumber}.countedCount`, '4');
  }
}

function readField(fieldId) {
  return readText('PAR', fieldId, selectParValues(store.getState(), periodId));
}

describe('a unit that is skipped on the form in its first round', () => {
  it.each([
    ['first', [2, 3]],
    ['middle', [1, 3]],
    ['last', [1, 2]],
  ])('stays not answered in the %s row once the round is completed', (_row, countedUnitNumbers) => {
    listUnits(1, 2, 3);
    countUnits(...countedUnitNumbers);

    enterText('rounds.1.completedAt', '08:10');

    expect(readField('rounds.1.result')).toBe('1 unit not answered');
  });

  it('stays not answered once the next round starts', () => {
    listUnits(1, 2);
    countUnits(1);

    enterText('rounds.2.trigger', 'Mayday');

    expect(readField('rounds.1.result')).toBe('1 unit not answered');
  });

  it('stays not answered when it is released later', () => {
    listUnits(1, 2);
    countUnits(1);
    enterText('rounds.1.completedAt', '08:10');

    store.dispatch(setFieldValues(periodId, 'PAR', { 'units.2.released': true }));

    expect(readField('rounds.1.result')).toBe('1 unit not answered');
  });

  it('is not answered when a row below it is counted after the completion', () => {
    enterText('rounds.1.completedAt', '08:10');
    listUnits(1, 2, 3);

    countUnits(1, 3);

    expect(readField('rounds.1.result')).toBe('1 unit not answered');
  });

  it('has its crew counted as unaccounted', () => {
    listUnits(1, 2);
    enterText('units.2.crewCount', '3');
    countUnits(1);

    enterText('rounds.1.completedAt', '08:10');

    expect(readField('rounds.1.unaccountedTotal')).toBe('3');
  });
});

describe.each([
  ['a blank row above a counted unit', 2],
  ['the next row', 4],
])('a later arrival in %s', (_row, unitNumber) => {
  beforeEach(() => {
    listUnits(1, 3);
    countUnits(1, 3);
    enterText('rounds.1.completedAt', '08:10');
    listUnits(unitNumber);
  });

  it('does not change the completed round', () => {
    expect(readField('rounds.1.result')).toBe('All accounted for');
  });

  it.each([
    ['rounds.1.completedAt', '08:12'],
    ['rounds.1.units.3.countedCount', '4'],
  ])('stays out of the round when %s is cleared and retyped', (fieldId, text) => {
    enterText(fieldId, '');
    enterText(fieldId, text);

    expect(readField('rounds.1.result')).toBe('All accounted for');
  });
});

it('awaits every unit when a completion that preceded the unit list is cleared', () => {
  enterText('rounds.1.trigger', 'Interval');
  enterText('rounds.1.completedAt', '08:10');
  listUnits(1, 2);

  enterText('rounds.1.completedAt', '');

  expect(readField('rounds.1.result')).toBe('2 units not answered');
});
