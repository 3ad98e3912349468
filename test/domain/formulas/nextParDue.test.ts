import { readText } from './readFormula';

describe('the next PAR', () => {
  const clock = {
    'setup.clockStartedAt': '2027-01-09T09:30:00.000-06:00',
    'setup.intervalMinutes': '20',
  };

  it('is due one interval after the clock started', () => {
    expect(readText('PAR', 'setup.nextDue', clock)).toBe('09:50');
  });

  it('is due one interval after the latest round', () => {
    const values = { ...clock, 'rounds.6.calledAt': '2027-01-09T10:05:00.000-06:00' };

    expect(readText('PAR', 'setup.nextDue', values)).toBe('10:25');
  });

  it('is blank once the clock is stopped', () => {
    const values = { ...clock, 'setup.clockStoppedAt': '2027-01-09T09:40:00.000-06:00' };

    expect(readText('PAR', 'setup.nextDue', values)).toBe('');
  });
});
