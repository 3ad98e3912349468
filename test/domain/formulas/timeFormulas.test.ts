import { getTurnBackTime } from '../../../src/domain/formulas/timeFormulas';
import { createRows, PERIOD, readText, readWarning } from './readFormula';
import { createTime } from '../../support/clock';

const SPRING_NIGHT = {
  start: '2027-03-13T20:00:00.000-06:00',
  end: '2027-03-14T08:00:00.000-05:00',
};

describe('turn back', () => {
  it.each([
    [createTime('09:30'), '45', '10:15'],
    [createTime('09:30'), '', ''],
    [createTime('09:30'), '~20', '?'],
    ['approx 09:30', '20', '?'],
  ])('for on air "%s" and "%s" allowed minutes reads "%s"', (onAir, allowedMinutes, expected) => {
    const values = createRows('entryLog', [{ onAir, allowedMinutes }]);

    expect(readText('CW-H', 'entryLog.1.turnBack', values)).toBe(expected);
  });

  it('skips the hour that the spring DST transition removes', () => {
    const onAir = '2027-03-14T01:50:00.000-06:00';
    const values = createRows('entryLog', [{ onAir, allowedMinutes: '20' }]);

    expect(readText('CW-H', 'entryLog.1.turnBack', values, SPRING_NIGHT)).toBe('03:10 UTC-05:00');
    expect(readText('CW-H', 'entryLog.1.onAir', values, SPRING_NIGHT)).toBe('01:50 UTC-06:00');
  });

  it.each([
    ['passes midnight', '2027-01-09T23:50:00.000-06:00', '2027-01-10T00:10:00.000-06:00'],
    ['drops the seconds', '2027-01-09T14:10:45.000-06:00', '2027-01-09T14:30:00.000-06:00'],
    ['enters the repeated hour', '2027-11-07T01:50:00.000-05:00', '2027-11-07T01:10:00.000-06:00'],
    ['keeps another zone', '2027-01-09T14:10:00.000-08:00', '2027-01-09T14:30:00.000-08:00'],
  ])('is an instant that %s', (_, onAir, expected) => {
    const values = createRows('entryLog', [{ onAir, allowedMinutes: '20' }]);

    expect(getTurnBackTime(values, 1)).toBe(expected);
  });

  it('has no instant without allowed minutes', () => {
    expect(getTurnBackTime({ 'entryLog.1.onAir': createTime('09:30') }, 1)).toBeNull();
  });
});

describe('minutes on air', () => {
  it.each([
    ['across midnight', '2027-01-09T23:50:00.000-06:00', '2027-01-10T00:15:00.000-06:00', '25'],
    ['as clocks go back', '2027-11-07T01:50:00.000-05:00', '2027-11-07T01:10:00.000-06:00', '20'],
    ['within one minute', '2027-01-09T14:30:50.000-06:00', createTime('14:30'), '0'],
    ['for an end before the start', createTime('14:30'), createTime('14:29'), '?'],
    ['for text that is not a time', createTime('14:30'), 'about 3', '?'],
  ])('%s', (_, onAir, offAir, expected) => {
    const values = { 'entryLog.12.onAir': onAir, 'entryLog.12.offAir': offAir };

    expect(readText('CW-H', 'entryLog.12.minutesOnAir', values)).toBe(expected);
  });

  it.each(['minutesOnAir', 'offAir'])('warns on %s when the end is before the start', columnId => {
    const values = createRows('entryLog', [
      { onAir: createTime('14:30'), offAir: createTime('14:29') },
    ]);

    expect(readWarning('CW-H', `entryLog.1.${columnId}`, values)).toBe(
      'The end time is before the start time',
    );
  });
});

describe('the PAR times of the incident clock', () => {
  function readMarks(calledTimes, values = { 'sizeUp.onScene': createTime('09:00') }) {
    const period = { ...PERIOD, roundTimes: calledTimes.map(createTime) };
    return [10, 20, 30, 40].map(mark => readText('CW-F', `clock.par.after${mark}`, values, period));
  }

  it('put each round under the mark nearest to its minutes since On scene', () => {
    expect(readMarks(['09:21', '09:38'])).toEqual(['', '09:21', '', '09:38']);
  });

  it('show the nearest of several rounds at one mark', () => {
    expect(readMarks(['09:02', '09:11', '09:14'])).toEqual(['09:11', '', '', '']);
  });

  it('count from the start of the period while Size-up has no time', () => {
    expect(readMarks(['08:30'], {})).toEqual(['', '', '08:30', '']);
  });

  it('are overridden by a typed time', () => {
    const values = { 'clock.par.after10': createTime('08:12') };

    expect(readMarks(['08:10'], values)).toEqual(['08:12', '', '', '']);
  });
});
