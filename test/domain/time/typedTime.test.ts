import { resolveTypedTime } from '../../../src/domain/time/typedTime';

/** Expands "01-09 14:00", or "11-07 01:10 -05" with its offset in hours. */
function toTimestamp(text) {
  const [date, time, offset = '-06'] = text.split(' ');
  return `2027-${date}T${time}:00.000${offset}:00`;
}

function resolveTime(
  text,
  { start = '01-09 08:00', end = '01-09 20:00', isPlanned = false, ...times },
) {
  return resolveTypedTime(text, {
    ...Object.fromEntries(Object.entries(times).map(([name, time]) => [name, toTimestamp(time)])),
    period: { start: toTimestamp(start), end: toTimestamp(end) },
    isPlanned,
  });
}

const NIGHT = { start: '01-09 20:00', end: '01-10 08:00' };
const SPRING = { start: '03-13 20:00', end: '03-14 08:00 -05' };
const AUTUMN = { start: '11-06 20:00 -05', end: '11-07 12:00' };

it.each([
  ['an event before midnight', '2350', { ...NIGHT, typedAt: '01-10 00:10' }, '01-09 23:50'],
  ['an event slightly ahead', '0010', { ...NIGHT, typedAt: '01-09 23:55' }, '01-10 00:10'],
  ['a planned time', '0600', { ...NIGHT, typedAt: '01-09 21:00', isPlanned: true }, '01-10 06:00'],
  [
    'a planned time just past',
    '2050',
    { ...NIGHT, typedAt: '01-09 21:00', isPlanned: true },
    '01-09 20:50',
  ],
  ['a replacement', '0005', { typedAt: '01-12 10:00', replacedTime: '01-09 23:55' }, '01-10 00:05'],
  [
    'the end of a span',
    '0020',
    { typedAt: '01-12 10:00', spanStart: '01-09 23:50' },
    '01-10 00:20',
  ],
  [
    'an end just before its start',
    '1429',
    { typedAt: '01-09 15:00', spanStart: '01-09 14:30' },
    '01-09 14:29',
  ],
  ['a time in a period that has ended', '1430', { typedAt: '01-12 10:00' }, '01-09 14:30'],
  ['the present in a period that has ended', '0950', { typedAt: '01-12 10:00' }, '01-12 09:50'],
  ['a time in an exercise days ahead', '0900', { typedAt: '01-05 15:00' }, '01-09 09:00'],
  ['a dispatch before the period', '0750', { typedAt: '01-09 08:10' }, '01-09 07:50'],
  [
    'a time before clocks go forward',
    '0150',
    { ...SPRING, typedAt: '03-14 03:10 -05' },
    '03-14 01:50',
  ],
  ['a time that clocks skip', '0230', { ...SPRING, typedAt: '03-14 04:00 -05' }, '03-14 02:30'],
  [
    'a time before clocks go back',
    '2330',
    { ...AUTUMN, typedAt: '11-07 08:00' },
    '11-06 23:30 -05',
  ],
  [
    'an end in the repeated hour',
    '0110',
    { ...AUTUMN, typedAt: '11-07 03:00', spanStart: '11-07 01:50 -05' },
    '11-07 01:10',
  ],
  [
    'a replacement from another zone',
    '1420',
    { typedAt: '01-12 10:00', replacedTime: '01-09 14:30 -08' },
    '01-09 14:20 -08',
  ],
  ['a time with its date', '2027-01-07 2:30 pm', { typedAt: '01-09 14:00' }, '01-07 14:30'],
])('dates %s', (_description, text, context, expected) => {
  expect(resolveTime(text, context)).toBe(toTimestamp(expected));
});

it.each(['unk', 'approx 14:35', '14', '2027-02-30 14:30'])('returns null for "%s"', text => {
  expect(resolveTime(text, { typedAt: '01-09 14:00' })).toBeNull();
});
