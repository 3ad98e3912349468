import { createRows, readText, readWarning, stepCount } from './readFormula';
import { createTime } from '../../support/clock';

function createCounts(row, counts) {
  return Object.fromEntries(
    Object.entries(counts).map(([category, count]) => [`patients.${row}.${category}`, `${count}`]),
  );
}

function createLog(counts) {
  const patients = Object.entries(counts).flatMap(([category, count]) =>
    Array(count).fill({ [`category.${category}`]: true, departed: createTime('09:00') }),
  );
  return createRows('transportLog', patients);
}

const FIRST_COUNTS = { red: 5, yellow: 12, green: 20, gray: 2 };
const firstRow = createCounts('first', FIRST_COUNTS);

describe('the current count', () => {
  it.each([
    [{}, '', '39'],
    [{ red: 5, yellow: 12, green: 20, black: 2 }, '39', '39'],
    [{ red: 8, yellow: 12, green: 25 }, '45', '45'],
    [{ red: 6 }, '6 + ?', '6 + ?'],
    [{ red: 0, yellow: 12, green: 20, gray: 0, black: 0 }, '32', '32'],
  ])('%j totals "%s" and leaves "%s" on scene', (counts, expectedTotal, expectedOnScene) => {
    const values = { ...firstRow, ...createCounts('current', counts) };

    expect(readText('CW-M', 'patients.current.total', values)).toBe(expectedTotal);
    expect(readText('CW-M', 'patients.onScene.total', values)).toBe(expectedOnScene);
  });

  it.each([
    [1, 6],
    [-1, 4],
  ])('starts from the whole first row for a step of %i on an empty row', (step, red) => {
    expect(stepCount('CW-M', 'patients.current.red', firstRow, step)).toEqual(
      createCounts('current', { ...FIRST_COUNTS, red }),
    );
  });

  it('starts from the first row for a step on a category that it lacks', () => {
    expect(stepCount('CW-M', 'patients.current.black', firstRow, 1)).toEqual(
      createCounts('current', { ...FIRST_COUNTS, black: 1 }),
    );
  });

  it('keeps a typed category when a step completes the row', () => {
    const values = { ...firstRow, 'patients.current.red': '9' };

    expect(stepCount('CW-M', 'patients.current.yellow', values, 1)).toEqual(
      createCounts('current', { yellow: 13, green: 20, gray: 2 }),
    );
  });

  it('steps a blank category of a complete recount from 0', () => {
    const values = { ...firstRow, ...createCounts('current', { red: 7, yellow: 12, green: 20 }) };

    expect(stepCount('CW-M', 'patients.current.gray', values, 1)).toEqual({
      'patients.current.gray': '1',
    });
  });
});

describe('transported', () => {
  const values = { ...firstRow, ...createLog({ red: 3, green: 1 }) };

  it('counts the departures of the log, added rows included', () => {
    const fullLog = { ...firstRow, ...createLog(FIRST_COUNTS) };

    expect(readText('CW-M', 'patients.transported.total', fullLog)).toBe('39');
    expect(readText('CW-M', 'patients.onScene.total', fullLog)).toBe('0');
  });

  it('leaves out a logged patient who has not departed', () => {
    const waiting = { ...values, 'transportLog.5.category.red': true };

    expect(readText('CW-M', 'patients.transported.red', waiting)).toBe('3');
  });

  it('prefers a typed number to the log', () => {
    const typed = { ...values, 'patients.transported.red': '4' };

    expect(readText('CW-M', 'patients.transported.red', typed)).toBe('4');
    expect(readText('CW-M', 'patients.onScene.red', typed)).toBe('1');
  });

  it.each([
    ['4', values, 'The transport log counts 3'],
    ['3', values, null],
    ['4', firstRow, null],
  ])('warns about a typed %s only if a log differs (case %#)', (text, otherValues, expected) => {
    const typed = { ...otherValues, 'patients.transported.red': text };

    expect(readWarning('CW-M', 'patients.transported.red', typed)).toBe(expected);
  });

  it('steps from the count of the log', () => {
    expect(stepCount('CW-M', 'patients.transported.red', values, 1)).toEqual({
      'patients.transported.red': '4',
    });
  });

  describe('with a departure that has no category', () => {
    const uncategorized = { ...values, 'transportLog.5.departed': createTime('09:05') };

    it('includes it in the totals', () => {
      expect(readText('CW-M', 'patients.transported.total', uncategorized)).toBe('5');
      expect(readText('CW-M', 'patients.onScene.total', uncategorized)).toBe('34');
    });

    it('warns on the transported total', () => {
      expect(readWarning('CW-M', 'patients.transported.total', uncategorized)).toBe(
        'Includes 1 patient logged with no category',
      );
    });

    it('counts it once when a typed number covers it', () => {
      const typed = { ...uncategorized, 'patients.transported.red': '4' };

      expect(readText('CW-M', 'patients.transported.total', typed)).toBe('5');
    });
  });
});

describe('on scene', () => {
  const values = { 'patients.first.red': '5', 'patients.transported.red': '2' };

  it('deducts the transported and the released', () => {
    const released = { ...values, 'patients.released.red': '1' };

    expect(readText('CW-M', 'patients.onScene.red', released)).toBe('2');
  });

  it('is blank for a category with no count and no departure', () => {
    const logged = { 'patients.first.red': '5', ...createLog({ red: 1 }) };

    expect(readText('CW-M', 'patients.onScene.gray', logged)).toBe('');
  });

  it('is unknown when a deduction is not a number', () => {
    const estimated = { ...values, 'patients.released.red': 'a few' };

    expect(readText('CW-M', 'patients.onScene.red', estimated)).toBe('?');
  });

  it('has a partial total when one category is unknown', () => {
    const estimated = { ...values, 'patients.first.green': '~12' };

    expect(readText('CW-M', 'patients.onScene.total', estimated)).toBe('3 + ?');
  });

  it('warns when negative', () => {
    const negativeValues = { ...values, 'patients.released.red': '4' };

    expect(readWarning('CW-M', 'patients.onScene.red', negativeValues)).toBe(
      'More patients have left than were counted',
    );
  });
});
