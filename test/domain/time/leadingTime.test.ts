import { splitLeadingTime } from '../../../src/domain/time/typedTime';

const CONTEXT = {
  typedAt: '2027-01-09T09:30:00.000-06:00',
  period: { start: '2027-01-08T22:00:00.000-06:00', end: '2027-01-09T10:00:00.000-06:00' },
};

it.each([
  '0911 water',
  '911 water',
  ' 9:11 water',
  '09.11, water',
  '0911 - water',
  '9:11 AM water',
  '0911hrs: water',
])('splits "%s"', text => {
  expect(splitLeadingTime(text, CONTEXT)).toEqual({
    at: '2027-01-09T09:11:00.000-06:00',
    text: 'water',
  });
});

it('keeps a word that starts like "am"', () => {
  expect(splitLeadingTime('0911 ambulance here', CONTEXT).text).toBe('ambulance here');
});

it('dates a time before midnight to the previous day', () => {
  expect(splitLeadingTime('2355 water', CONTEXT).at).toBe('2027-01-08T23:55:00.000-06:00');
});

it.each(['0911', '2 victims', '2575 gallons', 'Water at 0911'])('returns null for "%s"', text => {
  expect(splitLeadingTime(text, CONTEXT)).toBeNull();
});
