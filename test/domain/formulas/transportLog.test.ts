import { getOpenBeds } from '../../../src/domain/formulas/transportLog';
import { createRows, PERIOD, readText, readWarning } from './readFormula';
import { createTime } from '../../support/clock';

function createRedDepartures(destinations) {
  const departed = createTime('09:00');
  return createRows(
    'transportLog',
    destinations.map(destination => ({ 'category.red': true, destination, departed })),
  );
}

const hospitals = createRows('hospitals', [
  { name: 'St. Anne’s', redCapacity: '2' },
  { name: 'Lakeside', redCapacity: '4' },
]);

it.each([
  ['red', '10'],
  ['yellow', '20'],
  ['green', '30'],
  ['gray', '0'],
  ['total', '60'],
])('counts the %s patients of a 60-patient transport log', (total, expected) => {
  const values = createRows('transportLog', [
    ...Array(10).fill({ 'category.red': true }),
    ...Array(20).fill({ 'category.yellow': true }),
    ...Array(30).fill({ 'category.green': true }),
  ]);

  expect(readText('CW-M', `transportLog.${total}Logged`, values)).toBe(expected);
});

describe('a hospital’s Sent', () => {
  const values = { ...hospitals, ...createRedDepartures(["st anne's", 'ST ANNES ', 'Lakeside']) };

  it('counts its departures whatever their case and punctuation', () => {
    expect(readText('CW-M', 'hospitals.1.redSent', values)).toBe('2');
  });

  it('is derived in an added row', () => {
    const added = { 'hospitals.9.name': 'Valley', ...createRedDepartures(['Valley']) };

    expect(readText('CW-M', 'hospitals.9.redSent', added)).toBe('1');
  });

  it('is totaled once when the hospital is listed twice', () => {
    const repeated = { ...values, 'hospitals.3.name': 'Lakeside' };

    expect(readText('CW-M', 'hospitals.total.redSent', repeated)).toBe('3');
  });

  it('prefers a typed number to the log', () => {
    const typed = { ...values, 'hospitals.2.redSent': '3' };

    expect(readText('CW-M', 'hospitals.2.redOpen', typed)).toBe('1');
  });

  it('warns when a typed number differs from the log', () => {
    const typed = { ...values, 'hospitals.2.redSent': '3' };

    expect(readWarning('CW-M', 'hospitals.2.redSent', typed)).toBe('The transport log counts 1');
  });

  it('includes the departures of earlier periods', () => {
    const period = { ...PERIOD, earlierCasualtyValues: [createRedDepartures(['Lakeside'])] };

    expect(readText('CW-M', 'hospitals.2.redSent', values, period)).toBe('2');
  });

  it('continues from a number typed in an earlier period', () => {
    const earlierCasualtyValues = [{ ...hospitals, 'hospitals.2.redSent': '3' }];

    expect(
      readText('CW-M', 'hospitals.2.redSent', values, { ...PERIOD, earlierCasualtyValues }),
    ).toBe('4');
  });
});

describe('with one hospital over its capacity', () => {
  const values = { ...hospitals, 'hospitals.1.redSent': '5' };

  it.each([
    ['redCapacity', '6'],
    ['redSent', '5'],
    ['redOpen', '4'],
  ])('All hospitals has a %s of %s', (columnId, expected) => {
    expect(readText('CW-M', `hospitals.total.${columnId}`, values)).toBe(expected);
  });

  it('warns about that hospital only', () => {
    expect([1, 2].map(row => readWarning('CW-M', `hospitals.${row}.redOpen`, values))).toEqual([
      'More sent than this hospital can take',
      null,
    ]);
  });

  it('getOpenBeds gives it 0 beds', () => {
    expect(getOpenBeds(values, PERIOD, 'red')).toEqual([
      { name: 'St. Anne’s', openCount: 0 },
      { name: 'Lakeside', openCount: 4 },
    ]);
  });
});

describe('getOpenBeds', () => {
  it('lists a destination that has no hospital row, with unknown beds', () => {
    expect(getOpenBeds(createRedDepartures(['Valley', 'valley']), PERIOD, 'red')).toEqual([
      { name: 'Valley', openCount: null },
    ]);
  });

  it('continues from the hospitals and departures of earlier periods', () => {
    const earlierCasualtyValues = [{ ...hospitals, ...createRedDepartures(['Lakeside']) }];

    const beds = getOpenBeds(
      createRedDepartures(['Lakeside']),
      { ...PERIOD, earlierCasualtyValues },
      'red',
    );

    expect(beds).toContainEqual({ name: 'Lakeside', openCount: 2 });
  });
});
