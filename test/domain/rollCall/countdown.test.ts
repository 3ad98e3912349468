import { getCountdown } from '../../../src/domain/rollCall/parClock';

const DUE_AT_MS = Date.parse('2027-01-10T00:10:00-06:00');

it.each([
  ['2027-01-09T23:58:00-06:00', 'running', 'PAR due in 12 min'],
  ['2027-01-10T00:08:59-06:00', 'running', 'PAR due in 2 min'],
  ['2027-01-10T00:09:00-06:00', 'lastMinute', 'PAR due in 1 min'],
  ['2027-01-10T00:09:59-06:00', 'lastMinute', 'PAR due in 1 min'],
  ['2027-01-10T00:10:00-06:00', 'overdue', 'PAR overdue'],
  ['2027-01-10T00:13:59-06:00', 'overdue', 'PAR overdue by 3 min'],
  ['2027-01-10T23:58:00-06:00', 'overdue', 'PAR overdue by 23 h 48 min'],
])('at %s is in phase %s and reads "%s"', (now, phase, text) => {
  expect(getCountdown(DUE_AT_MS, Date.parse(now))).toEqual({ phase, text });
});
