import { getRound } from '../../../src/domain/rollCall/rounds';
import {
  getAgeText,
  getRoundHeadline,
  getUnaccountedText,
} from '../../../src/domain/rollCall/roundText';
import { createParWorksheet } from './parWorksheet';

/** Every unit has a crew of 4. A count of null is a silent unit. */
function createRound(counts: (number | null)[]) {
  const par = createParWorksheet(...counts.map(() => '4'));
  par.startRound();
  counts.forEach((count, index) => par.countUnit(index + 1, count));
  return getRound(par.values, 1);
}

it.each([
  { counts: [4, 5], expected: 'All accounted for' },
  { counts: [4, null], expected: '1 not answered' },
  { counts: [3, 2, null], expected: '3 missing' },
  { counts: [3, 6], expected: '1 missing' },
  { counts: [], expected: 'No units called' },
])('gives the headline "$expected" for counts $counts', ({ counts, expected }) => {
  expect(getRoundHeadline(createRound(counts))).toBe(expected);
});

it('names short units before silent ones', () => {
  expect(getUnaccountedText(createRound([4, null, 3]))).toBe(
    'Engine 3: 1 missing\nEngine 2: not answered',
  );
});

it('counts the unaccounted units that it has no room to name', () => {
  expect(getUnaccountedText(createRound(Array(8).fill(null)))).toMatch(/\nand 4 more units$/);
});

it('measures the age of a round across midnight', () => {
  const round = getRound({ 'rounds.1.calledAt': '2027-01-09T23:50:00.000-06:00' }, 1);

  expect(getAgeText(round, Date.parse('2027-01-10T00:15:30-06:00'))).toBe('25 min ago');
});
