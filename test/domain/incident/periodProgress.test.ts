import { getPeriodProgress } from '../../../src/domain/incident/periods';

const range = { start: '2027-01-09T08:00:00.000-06:00', end: '2027-01-09T20:00:00.000-06:00' };

it('splits a period under way into elapsed and remaining time', () => {
  expect(getPeriodProgress(range, Date.parse('2027-01-09T14:32:40-06:00'))).toMatchObject({
    phase: 'underWay',
    elapsedText: '6 h 32 min elapsed',
    remainingText: '5 h 28 min left',
  });
});

it('counts down to an upcoming period', () => {
  expect(getPeriodProgress(range, Date.parse('2027-01-09T07:59:30-06:00'))).toMatchObject({
    phase: 'upcoming',
    fraction: 0,
    remainingText: 'Starts in 1 min',
  });
});

it('treats the end instant as ended', () => {
  expect(getPeriodProgress(range, Date.parse(range.end))).toMatchObject({
    phase: 'ended',
    fraction: 1,
  });
});

it('counts real time on the night that DST starts', () => {
  const dstRange = { start: '2027-03-13T20:00:00.000-06:00', end: '2027-03-14T08:00:00.000-05:00' };

  expect(getPeriodProgress(dstRange, Date.parse(dstRange.start)).remainingText).toBe('11 h left');
});
