import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { fitText } from '../../../src/domain/text/fitText';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { FONT_METRICS } from '../../../src/templates/fontMetrics';
import { readText, stepCount } from '../formulas/readFormula';

describe('a time', () => {
  const toJanuary = dayAndTime => `2027-01-${dayAndTime.replace(' ', 'T')}:00.000-06:00`;

  it.each([
    ['in a night period', '09 20:00', '10 08:00', '10 01:30', '01:30'],
    ['just before the period', '09 08:00', '09 20:00', '09 07:52', '07:52'],
    ['on the day before the period', '09 08:00', '09 20:00', '08 23:30', 'Jan 8 23:30'],
    ['on the day after the period', '09 08:00', '09 20:00', '10 09:00', 'Jan 10 09:00'],
    ['in a period of 24 hours', '09 08:00', '10 08:00', '09 14:00', '14:00'],
    ['at a bound of a period of 24 hours', '09 08:00', '10 08:00', '10 08:00', 'Jan 10 08:00'],
    ['in a period of 48 hours', '09 08:00', '11 08:00', '10 14:00', 'Jan 10 14:00'],
  ])('%s (%s to %s) shows %s as "%s"', (_, start, end, time, expected) => {
    const period = { start: toJanuary(start), end: toJanuary(end) };

    expect(readText('CW-F', 'sizeUp.onScene', { 'sizeUp.onScene': toJanuary(time) }, period)).toBe(
      expected,
    );
  });

  it('shows its UTC offset when the worksheet holds several', () => {
    const period = { start: '2027-11-06T20:00:00.000-05:00', end: '2027-11-07T08:00:00.000-06:00' };
    const values = {
      'eventLog.1.time': '2027-11-07T01:50:00.000-05:00',
      'eventLog.2.time': '2027-11-07T01:10:00.000-06:00',
    };

    const texts = Object.keys(values).map(fieldId => readText('CW-F', fieldId, values, period));

    expect(texts).toEqual(['01:50 UTC-05:00', '01:10 UTC-06:00']);
  });

  it('shows text that does not parse as typed', () => {
    expect(readText('CW-F', 'sizeUp.onScene', { 'sizeUp.onScene': 'approx 2' })).toBe('approx 2');
  });

  it.each(WORKSHEET_CODES)('fits every time box of %s with its date and offset', code => {
    const text = 'May 28 23:58 UTC+10:00';
    const timeFields = getWorksheetTemplate(code).fields.filter(field => field.format === 'time');

    const undersizedFields = timeFields.filter(field => {
      const { lines } = fitText(text, field, FONT_METRICS);
      return lines.map(line => line.text).join(' ') !== text;
    });

    expect(undersizedFields.map(field => field.id)).toEqual([]);
  });
});

it.each([
  ['', 1, { 'closeout.displaced': '1' }],
  ['', -1, { 'closeout.displaced': '0' }],
  ['1,200', 1, { 'closeout.displaced': '1201' }],
  ['0', -1, null],
  ['~12', 1, null],
])('steps the count "%s" by %i to %j', (text, step, expected) => {
  const values = { 'closeout.displaced': text };

  expect(stepCount('CW-F', 'closeout.displaced', values, step)).toEqual(expected);
});
