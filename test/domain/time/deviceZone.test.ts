import fc from 'fast-check';
import { getDefaultPeriodRange } from '../../../src/domain/incident/periods';
import { getDeviceUtcOffset, parseDeviceTime } from '../../../src/domain/time/deviceZone';
import { formatRecentTime, getCurrentTimestamp } from '../../../src/domain/time/timestamp';
import { TEST_START_MS } from '../../support/clock';
import { setSystemTimeZone } from '../../support/timeZone';

describe('after the system zone changes while Date keeps the old one', () => {
  it.each([
    ['America/Denver', '2027-01-09T13:00:00.000-07:00'],
    ['Asia/Kathmandu', '2027-01-10T01:45:00.000+05:45'],
    ['Asia/Dubai', '2027-01-10T00:00:00.000+04:00'],
    ['Europe/London', '2027-01-09T20:00:00.000+00:00'],
  ])('stamps the time in %s', (timeZone, expectedTimestamp) => {
    getCurrentTimestamp();

    setSystemTimeZone(timeZone);

    expect(getCurrentTimestamp()).toBe(expectedTimestamp);
  });

  it('starts a period in the new zone', () => {
    setSystemTimeZone('America/Denver');

    expect(getDefaultPeriodRange(TEST_START_MS)).toEqual({
      start: '2027-01-09T13:00:00.000-07:00',
      end: '2027-01-10T01:00:00.000-07:00',
    });
  });

  it('formats a recent time in the new zone', () => {
    setSystemTimeZone('America/Denver');

    expect(formatRecentTime('2027-01-09T19:30:00.000Z', TEST_START_MS)).toBe('12:30');
  });
});

describe('in an unchanged zone', () => {
  it("returns Date's offset for every instant", () => {
    const dates = fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true });

    fc.assert(
      fc.property(dates, date => {
        expect(getDeviceUtcOffset(date.getTime())).toBe(-date.getTimezoneOffset());
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['before a transition', '2027-03-14T01:59'],
    ['that a transition skips', '2027-03-14T02:30'],
    ['after a transition', '2027-03-14T03:00'],
    ['that a transition repeats', '2027-11-07T01:30'],
    ['after the repeated hour', '2027-11-07T02:00'],
  ])('parses a time %s as Date does', (_description, wallClock) => {
    expect(parseDeviceTime(wallClock).valueOf()).toBe(Date.parse(wallClock));
  });
});
