import { getSuggestedCount } from '../../../src/domain/rollCall/expectedCount';
import { readText } from '../formulas/readFormula';

/** Each pair is one unit's Expected and Counted in round 1. */
function createRound(...counts) {
  return Object.fromEntries(
    counts.flatMap(([expected, counted], index) => [
      [`units.${index + 1}.unit`, `Engine ${index + 1}`],
      [`rounds.1.units.${index + 1}.expectedCount`, expected],
      [`rounds.1.units.${index + 1}.countedCount`, counted],
    ]),
  );
}

function readResult(values) {
  return readText('PAR', 'rounds.1.result', values);
}

it('reads as all accounted for when every unit has its count', () => {
  expect(readResult(createRound(['4', '4'], ['3', '3']))).toBe('All accounted for');
});

it('does not let a surplus hide a shortfall', () => {
  expect(readResult(createRound(['4', '5'], ['3', '2']))).toBe('1 missing');
});

it('counts the whole crew of a silent unit as unaccounted', () => {
  const values = createRound(['4', '4'], ['3', '']);

  expect(readText('PAR', 'rounds.1.unaccountedTotal', values)).toBe('3');
});

it('tells a count of 0 from no answer', () => {
  expect(readResult(createRound(['4', '0'], ['3', '']))).toBe('4 missing, 1 unit not answered');
});

it('does not confirm a count that is not a number', () => {
  expect(readResult(createRound(['4', 'all']))).toBe('1 unit unconfirmed');
});

it('awaits a listed unit that has no counts in the round in progress', () => {
  expect(readResult(createRound(['4', '4'], ['', '']))).toBe('1 unit not answered');
});

it('does not await a released unit', () => {
  const values = { ...createRound(['4', '4'], ['', '']), 'units.2.released': true };

  expect(readResult(values)).toBe('All accounted for');
});

it('keeps a completed round unchanged by a late arrival', () => {
  const round = { ...createRound(['4', '4']), 'rounds.1.completedAt': '08:10' };

  expect(readResult({ ...round, 'units.2.unit': 'Medic 2' })).toBe('All accounted for');
});

describe('a completed round that skips a unit of the round before', () => {
  const values = {
    ...createRound(['4', '4'], ['3', '3']),
    'rounds.2.units.1.expectedCount': '4',
    'rounds.2.units.1.countedCount': '4',
    'rounds.2.completedAt': '08:30',
  };

  it('shows the unit as not answered', () => {
    expect(readText('PAR', 'rounds.2.result', values)).toBe('1 unit not answered');
  });

  it('shows the unit as not answered when it had only Counted before', () => {
    const countedValues = { ...values, 'rounds.1.units.2.expectedCount': '' };

    expect(readText('PAR', 'rounds.2.result', countedValues)).toBe('1 unit not answered');
  });

  it('leaves the unit out when 0 is expected of it', () => {
    const awayValues = { ...values, 'rounds.2.units.2.expectedCount': '0' };

    expect(readText('PAR', 'rounds.2.result', awayValues)).toBe('All accounted for');
  });
});

it('leaves the result of a round that has not started blank', () => {
  expect(readText('PAR', 'rounds.2.result', createRound(['4', '4']))).toBe('');
});

it('keeps the shortfall of a unit that is released later', () => {
  expect(readResult({ ...createRound(['4', '3']), 'units.1.released': true })).toBe('1 missing');
});

it('keeps the shortfall of a unit whose name is cleared', () => {
  expect(readResult({ ...createRound(['4', '3']), 'units.1.unit': '' })).toBe('1 missing');
});

describe('the suggested count', () => {
  const values = { ...createRound(['3', '3']), 'units.1.crewCount': '4', 'units.2.crewCount': '2' };

  it('is the previous Expected', () => {
    expect(getSuggestedCount('rounds.3.units.1.expectedCount', values)).toBe('3');
  });

  it('is the crew of a unit that has been in no round', () => {
    expect(getSuggestedCount('rounds.3.units.2.expectedCount', values)).toBe('2');
  });

  it('is never offered for Counted', () => {
    expect(getSuggestedCount('rounds.3.units.1.countedCount', values)).toBeNull();
  });
});
