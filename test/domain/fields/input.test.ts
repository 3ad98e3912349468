import moment from 'moment';
import { getInputText, getNowValue, normalizeInput } from '../../../src/domain/fields/input';
import { formatDateTime } from '../../../src/domain/timestamp';

describe('a time', () => {
  const field = { format: 'time' };

  it.each([
    ['1430', '14:30'],
    ['930', '09:30'],
    ['14.30', '14:30'],
    ['14 30', '14:30'],
    [' 9:05 ', '09:05'],
    ['0005', '00:05'],
    ['2400', '00:00'],
    ['1430 hrs', '14:30'],
    ['2:30 pm', '14:30'],
    ['2:30\u202FPM', '14:30'],
    ['230p', '14:30'],
    ['2 p.m.', '14:00'],
    ['12:15 am', '00:15'],
    ['12:15 pm', '12:15'],
    ['１４：３０', '14:30'],
  ])('typed as "%s" becomes %s', (text, expected) => {
    expect(normalizeInput(field, text)).toBe(expected);
  });

  it.each(['', '14', '2401', '2560', '9:5', '14:30 am', 'about 1430', '14300'])(
    'typed as "%s" stays as typed',
    text => {
      expect(normalizeInput(field, text)).toBe(text);
    },
  );
});

describe('a count', () => {
  const field = { format: 'count' };

  it.each([
    ['0', '0'],
    [' 12 ', '12'],
    ['1,200', '1200'],
    ['1 200', '1200'],
  ])('typed as "%s" becomes %s', (text, expected) => {
    expect(normalizeInput(field, text)).toBe(expected);
  });

  it.each(['', 'unk', '~12', '2 3', '1,5', '1.5', '-2'])('typed as "%s" stays as typed', text => {
    expect(normalizeInput(field, text)).toBe(text);
  });
});

it('keeps the leading zeros of an identifier', () => {
  expect(normalizeInput({ type: 'text' }, '0930')).toBe('0930');
});

describe('a timestamp', () => {
  const field = { format: 'timestamp' };
  const storedValue = '2027-01-09T23:58:41.000-08:00';

  beforeEach(() => jest.setSystemTime(moment('2027-01-12 00:05').toDate()));

  it('shows the time in the offset that it was recorded in', () => {
    expect(getInputText(field, storedValue)).toBe('23:58');
  });

  it('takes the date with Now', () => {
    expect(formatDateTime(getNowValue(field))).toBe('2027-01-12 00:05');
  });

  it('is unchanged by a blur without an edit', () => {
    expect(normalizeInput(field, '23:58', storedValue)).toBe(storedValue);
  });

  it('keeps its date and offset when it is corrected days later', () => {
    expect(normalizeInput(field, '2350', storedValue)).toBe('2027-01-09T23:50:00.000-08:00');
  });

  it('moves to the next date when it is corrected past midnight', () => {
    expect(normalizeInput(field, '0002', storedValue)).toBe('2027-01-10T00:02:00.000-08:00');
  });

  it('reads 23:55, typed just after midnight, as yesterday', () => {
    expect(formatDateTime(normalizeInput(field, '2355'))).toBe('2027-01-11 23:55');
  });
});
