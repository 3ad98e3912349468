import {
  formatPeriodRange,
  getDefaultPeriodRange,
  getNextPeriodRange,
  getOverlapWarning,
  setRangeBound,
  setRangeDuration,
} from '../../../src/domain/incident/periods';
import { formatDuration } from '../../../src/domain/time/duration';

// Jest runs in America/Chicago, where DST lasts from 2027-03-14 to 2027-11-07.

/** Each bound is written as "2027-01-09 08:00 -06:00". */
function createRange(startText, endText) {
  const [start, end] = [startText, endText].map(text => {
    const [date, time, offset] = text.split(' ');
    return `${date}T${time}:00.000${offset}`;
  });
  return { start, end };
}

const dayRange = createRange('2027-01-09 08:00 -06:00', '2027-01-09 20:00 -06:00');
const nightRange = createRange('2027-01-09 20:00 -06:00', '2027-01-10 08:00 -06:00');
const pacificRange = createRange('2027-01-09 08:00 -08:00', '2027-01-09 20:00 -08:00');

describe('getDefaultPeriodRange', () => {
  it('starts at the current minute and lasts 12 hours', () => {
    expect(getDefaultPeriodRange(Date.parse('2027-01-09T08:00:47.250-06:00'))).toEqual(dayRange);
  });
});

describe('getNextPeriodRange', () => {
  it('starts at the previous end with the same duration', () => {
    expect(getNextPeriodRange(dayRange)).toEqual(nightRange);
  });

  it('ends at 08:00 on the night that DST starts', () => {
    const range = createRange('2027-03-13 08:00 -06:00', '2027-03-13 20:00 -06:00');

    expect(getNextPeriodRange(range).end).toBe('2027-03-14T08:00:00.000-05:00');
  });

  it('ends at 08:00 on the night that DST ends', () => {
    const range = createRange('2027-11-06 08:00 -05:00', '2027-11-06 20:00 -05:00');

    expect(getNextPeriodRange(range).end).toBe('2027-11-07T08:00:00.000-06:00');
  });

  it('lasts 12 hours after an 11-hour DST night', () => {
    const range = createRange('2027-03-13 20:00 -06:00', '2027-03-14 08:00 -05:00');

    expect(getNextPeriodRange(range).end).toBe('2027-03-14T20:00:00.000-05:00');
  });

  it('keeps the offset of a period recorded in another time zone', () => {
    expect(getNextPeriodRange(pacificRange).end).toBe('2027-01-10T08:00:00.000-08:00');
  });
});

describe('setRangeBound', () => {
  it('applies the device offset in force on the picked date', () => {
    const range = setRangeBound(dayRange, 'end', '2027-03-15 20:00');

    expect(range.end).toBe('2027-03-15T20:00:00.000-05:00');
  });

  it('moves a time that DST skips forward by an hour', () => {
    const range = setRangeBound(dayRange, 'end', '2027-03-14 02:30');

    expect(range.end).toBe('2027-03-14T03:30:00.000-05:00');
  });

  it('changes only the picked bound of a period recorded in another time zone', () => {
    const range = setRangeBound(pacificRange, 'start', '2027-01-09 07:30');

    expect(range).toEqual(createRange('2027-01-09 07:30 -08:00', '2027-01-09 20:00 -08:00'));
  });
});

describe('setRangeDuration', () => {
  it('measures from the start in the offset of the scene', () => {
    expect(setRangeDuration(pacificRange, 240).end).toBe('2027-01-09T12:00:00.000-08:00');
  });
});

describe('getOverlapWarning', () => {
  const periods = [
    { ...dayRange, index: 1 },
    { ...nightRange, index: 2 },
  ];

  it('accepts a period that starts when the previous one ends', () => {
    expect(getOverlapWarning(nightRange, 2, periods)).toBeUndefined();
  });

  it('names an overlapped earlier period', () => {
    const range = createRange('2027-01-09 19:00 -06:00', '2027-01-10 08:00 -06:00');

    expect(getOverlapWarning(range, 2, periods)).toBe('Overlaps OP 1 (2027-01-09 08:00 – 20:00)');
  });

  it('compares instants when the offsets differ', () => {
    expect(getOverlapWarning(pacificRange, 1, periods)).toMatch(/^Overlaps OP 2/);
  });

  it('warns of a period that lies wholly before an earlier index', () => {
    const range = createRange('2027-01-08 08:00 -06:00', '2027-01-08 20:00 -06:00');

    expect(getOverlapWarning(range, 3, periods)).toMatch(/^Out of order with OP 1/);
  });
});

describe('formatPeriodRange', () => {
  it('prints both dates for a period that crosses midnight', () => {
    expect(formatPeriodRange(nightRange)).toBe('2027-01-09 20:00 – 2027-01-10 08:00');
  });

  it('prints the stored wall clock, not that of the device', () => {
    expect(formatPeriodRange(pacificRange)).toBe('2027-01-09 08:00 – 20:00');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [60, '1 h'],
    [392, '6 h 32 min'],
    [2880, '48 h'],
    [6000, '4 days'],
  ])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });
});
