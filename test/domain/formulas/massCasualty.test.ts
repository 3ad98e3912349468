import { readText, readWarning } from './readFormula';

it.each([
  ['red', '10'],
  ['yellow', '20'],
  ['green', '30'],
  ['gray', '0'],
  ['total', '60'],
])('counts the %s patients of a 60-patient transport log', (total, expected) => {
  const categories = [
    ...Array(10).fill('red'),
    ...Array(20).fill('yellow'),
    ...Array(30).fill('green'),
  ];
  const values = Object.fromEntries(
    categories.map((category, index) => [`transportLog.${index + 1}.category.${category}`, true]),
  );

  expect(readText('CW-M', `transportLog.${total}Logged`, values)).toBe(expected);
});

describe('patients on scene', () => {
  const values = { 'patients.first.red': '5', 'patients.transported.red': '2' };

  it('uses the first count until a current count is entered', () => {
    expect(readText('CW-M', 'patients.onScene.red', values)).toBe('3');
  });

  it('replaces the first count with the current count', () => {
    const recounted = { ...values, 'patients.current.red': '8' };

    expect(readText('CW-M', 'patients.onScene.red', recounted)).toBe('6');
  });

  it('takes a current count of 0 as a count', () => {
    const recounted = { 'patients.first.red': '5', 'patients.current.red': '0' };

    expect(readText('CW-M', 'patients.onScene.red', recounted)).toBe('0');
  });

  it('is unknown when a deduction is not a number', () => {
    const estimated = { ...values, 'patients.released.red': 'a few' };

    expect(readText('CW-M', 'patients.onScene.red', estimated)).toBe('?');
  });

  it('has a partial total when one category is unknown', () => {
    const estimated = { ...values, 'patients.first.green': '~12' };

    expect(readText('CW-M', 'patients.onScene.total', estimated)).toBe('3 + ?');
  });

  it('is flagged when negative', () => {
    const negativeValues = { ...values, 'patients.released.red': '4' };

    expect(readWarning('CW-M', 'patients.onScene.red', negativeValues)).toBe(
      'More patients have left than were counted',
    );
  });
});

describe('hospital capacity', () => {
  const values = {
    'hospitals.1.redCapacity': '4',
    'hospitals.1.redSent': '1',
    'hospitals.9.redCapacity': '2',
    'hospitals.9.redSent': '3',
  };

  it('totals the open beds of printed and added rows', () => {
    expect(readText('CW-M', 'hospitals.total.redOpen', values)).toBe('2');
  });

  it('flags a hospital that was sent more than it can take', () => {
    expect(readWarning('CW-M', 'hospitals.9.redOpen', values)).toBe(
      'More sent than this hospital can take',
    );
  });

  it('does not flag a hospital with open beds', () => {
    expect(readWarning('CW-M', 'hospitals.1.redOpen', values)).toBeNull();
  });
});
