import { formatRecentTime } from '../../../src/domain/time/timestamp';
import { formatDateTimeRelativeTo } from '../../../src/domain/time/timeText';

const timestamp = '2027-01-09T23:56:00.000-06:00';

it('formats an edit of today as its time', () => {
  expect(formatRecentTime(timestamp, Date.parse('2027-01-09T23:59:00-06:00'))).toBe('23:56');
});

it('formats an edit of an earlier day as its date', () => {
  expect(formatRecentTime(timestamp, Date.parse('2027-01-10T00:05:00-06:00'))).toBe('2027-01-09');
});

it('names the offset of a time that was recorded in another zone than its reference', () => {
  const text = formatDateTimeRelativeTo(
    '2027-01-09T00:55:00.000-08:00',
    '2027-01-09T02:00:00.000-06:00',
  );

  expect(text).toBe('2027-01-09 00:55 UTC-08:00');
});

it('formats an edit that was stored in UTC in the time zone of the device', () => {
  const nowMs = Date.parse('2027-01-09T23:59:00-06:00');

  expect(formatRecentTime('2027-01-10T05:56:00.000Z', nowMs)).toBe('23:56');
});
