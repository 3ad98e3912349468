import { readText } from './readFormula';

it.each([
  ['23:50', '20', '00:10'],
  ['930', '45', '10:15'],
  ['23:50', '', ''],
  ['23:50', '~20', '?'],
])('on air at "%s" with "%s" allowed minutes turns back at "%s"', (onAir, minutes, expected) => {
  const values = { 'entryLog.1.onAir': onAir, 'entryLog.1.allowedMinutes': minutes };

  expect(readText('CW-H', 'entryLog.1.turnBack', values)).toBe(expected);
});

it('counts minutes on air across midnight', () => {
  const values = { 'entryLog.12.onAir': '23:50', 'entryLog.12.offAir': '00:15' };

  expect(readText('CW-H', 'entryLog.12.minutesOnAir', values)).toBe('25');
});

describe('the next PAR', () => {
  const clock = {
    'setup.clockStartedAt': '2027-01-09T23:30:00.000-06:00',
    'setup.intervalMinutes': '20',
  };

  it('is due one interval after the clock started', () => {
    expect(readText('PAR', 'setup.nextDue', clock)).toBe('23:50');
  });

  it('is due one interval after the latest round', () => {
    const values = { ...clock, 'rounds.6.calledAt': '2027-01-10T00:05:00.000-06:00' };

    expect(readText('PAR', 'setup.nextDue', values)).toBe('00:25');
  });

  it('is blank once the clock is stopped', () => {
    const values = { ...clock, 'setup.clockStoppedAt': '2027-01-09T23:40:00.000-06:00' };

    expect(readText('PAR', 'setup.nextDue', values)).toBe('');
  });
});
