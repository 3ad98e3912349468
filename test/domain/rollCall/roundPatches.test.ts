import { getCountAfterStep } from '../../../src/domain/rollCall/roundPatches';
import { getRound, getRoundLimitError } from '../../../src/domain/rollCall/rounds';
import { createParWorksheet } from './parWorksheet';

const NOW = '2027-01-09T14:32:10.000-06:00';

beforeEach(() => jest.setSystemTime(new Date(NOW)));

function createOpenRound(...crews: string[]) {
  const par = createParWorksheet(...crews);
  par.startRound();
  return par;
}

describe('starting a round', () => {
  it('stores a full timestamp and the reason', () => {
    expect(createOpenRound('4').values).toMatchObject({
      'rounds.1.calledAt': NOW,
      'rounds.1.trigger': 'Interval',
    });
  });

  it('counts no unit', () => {
    expect(createOpenRound('4', '3').readResult(1)).toBe('2 units not answered');
  });

  it('expects the previous Expected of a unit whose crew is blank', () => {
    const par = createParWorksheet('');
    par.setValues({ 'rounds.1.units.1.expectedCount': '3', 'rounds.1.completedAt': NOW });

    par.startRound();

    expect(par.readField('rounds.2.units.1.expectedCount')).toBe('3');
  });

  it('is refused after round 500', () => {
    expect(getRoundLimitError({ 'rounds.500.calledAt': NOW })).toContain('500 rounds');
  });
});

describe('completion', () => {
  it('is recorded by the last confirmation', () => {
    const par = createOpenRound('4');
    jest.advanceTimersByTime(120_000);

    par.countUnit(1, 4);

    expect(par.readField('rounds.1.completedAt')).toBe('14:34');
  });

  it('keeps its time when the round is finished later', () => {
    const par = createOpenRound('4');
    par.countUnit(1, 4);
    jest.advanceTimersByTime(600_000);

    par.finishRound();

    expect(par.readField('rounds.1.completedAt')).toBe('14:32');
  });

  it('is cleared when a count is corrected to a short one', () => {
    const par = createOpenRound('4');
    par.countUnit(1, 4);

    par.countUnit(1, 3);

    expect(par.readField('rounds.1.completedAt')).toBe('');
  });

  it('is not recorded when a surplus equals a shortfall', () => {
    const par = createOpenRound('4', '4');

    par.countUnit(1, 5);
    par.countUnit(2, 3);

    expect(par.readField('rounds.1.completedAt')).toBe('');
  });
});

it('makes a unit silent again when its count is cleared', () => {
  const par = createOpenRound('4');
  par.countUnit(1, 4);

  par.countUnit(1, null);

  expect(par.readResult(1)).toBe('1 unit not answered');
});

describe.each(['3', '', 'unk', '0'])('a silent unit with crew "%s"', crew => {
  it('stays not answered once its first round is finished', () => {
    const par = createOpenRound('4', crew);
    par.countUnit(1, 4);

    par.finishRound();

    expect(par.readResult(1)).toBe('1 unit not answered');
  });

  it('stays not answered when the round was started on the form', () => {
    const par = createParWorksheet('4', crew);
    par.setValues({ 'rounds.1.calledAt': NOW });
    par.countUnit(1, 4);

    par.finishRound();

    expect(par.readResult(1)).toBe('1 unit not answered');
  });
});

it('does not confirm a count for a unit whose crew is unknown', () => {
  const par = createOpenRound('unk');

  par.countUnit(1, 4);

  expect(par.readResult(1)).toBe('1 unit unconfirmed');
});

it.each([
  { crew: '4', counted: null, step: -1, expected: 3 },
  { crew: '4', counted: null, step: 1, expected: 1 },
  { crew: '4', counted: 4, step: 1, expected: 5 },
  { crew: '4', counted: 0, step: -1, expected: null },
  { crew: '', counted: null, step: -1, expected: null },
] as const)(
  'steps $counted of "$crew" by $step to $expected',
  ({ crew, counted, step, expected }) => {
    const par = createOpenRound(crew);
    par.countUnit(1, counted);

    expect(getCountAfterStep(getRound(par.values, 1).units[0], step)).toBe(expected);
  },
);
