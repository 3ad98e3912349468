import { setParInterval, stopParClock } from '../../src/domain/rollCall/parClock';
import { getCountFieldId } from '../../src/domain/rollCall/parFields';
import { cancelRound } from '../../src/domain/rollCall/roundEdits';
import { typeFieldText } from '../../src/redux/worksheets/thunks';
import { createScene } from './scene';

let scene;

beforeEach(async () => {
  scene = await createScene();
  scene.typeValues('CW-F', {
    'assignments.1.unit': 'E21',
    'assignments.1.crewCount': '4',
    'assignments.1.division': 'Division 2',
  });
});

/** One change of the input's text, which keeps the focus. */
function changeText(fieldId, text) {
  scene.dispatch(typeFieldText(scene.periodId, 'PAR', fieldId, text));
}

function typeAndErase(fieldId) {
  changeText(fieldId, '1');
  scene.typeValues('PAR', { [fieldId]: '' });
}

function getCalledCrews() {
  return scene.startRound().members.map(({ name, expectedCount }) => [name, expectedCount]);
}

describe('the crew that a round expects', () => {
  it('follows a crew typed before the name of a known unit', () => {
    scene.typeValues('CW-F', { 'assignments.2.crewCount': '5', 'assignments.2.unit': 'E21' });

    expect(getCalledCrews()).toEqual([['E21', 5]]);
  });

  it('follows the row of a unit whose location was typed on the PAR form', () => {
    scene.typeValues('PAR', {
      'units.1.unit': 'L7',
      'units.1.assignment': 'Roof',
      'units.1.crewCount': '3',
    });

    scene.typeValues('CW-F', { 'assignments.2.unit': 'L7', 'assignments.2.crewCount': '4' });

    expect(getCalledCrews()).toContainEqual(['L7', 4]);
  });

  it('is not lowered by the crew that another unit left in the row', () => {
    scene.addUnits({ L7: 5 });
    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    scene.typeValues('CW-F', { 'assignments.1.unit': 'L7' });

    expect(getCalledCrews()).toEqual([['L7', 5]]);
  });
});

describe('an assignment row', () => {
  it('takes the crew of the unit that it is relinked to', () => {
    scene.addUnits({ L7: 3 });
    scene.typeValues('CW-F', { 'assignments.2.unit': 'E21' });

    scene.typeValues('CW-F', { 'assignments.2.unit': 'L7' });

    expect(scene.getValues('CW-F')['assignments.2.crewCount']).toBe('3');
  });

  it('takes a crew corrected in its own period, not that of a later one', async () => {
    scene.callRound({ E21: 4 });
    await scene.startNextPeriod();
    scene.updateUnit('E21', { crewCount: 2 });
    scene.periodId = scene.firstPeriodId;

    scene.typeValues('PAR', { 'units.1.crewCount': '5' });

    expect(scene.getValues('CW-F')['assignments.1.crewCount']).toBe('5');
  });

  it('leaves no copy of an erased leader in any record', () => {
    scene.typeValues('CW-L', { 'teams.1.name': 'Contact 1', 'teams.1.leader': 'Sgt. Okafor' });

    scene.typeValues('CW-L', { 'teams.1.leader': '' });

    expect(JSON.stringify(scene.data)).not.toContain('Okafor');
  });
});

describe('a unit row', () => {
  const ERASED_ROW = { 'units.1.unit': '', 'units.1.crewCount': '' };

  it('leaves its assigned unit on the roster when it is erased', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E21' });

    scene.typeValues('PAR', ERASED_ROW);

    expect(getCalledCrews()).toEqual([['E21', 4]]);
  });

  it('leaves its assigned unit on the roster when it is erased after a round', () => {
    scene.callRound({ E21: 4 });

    scene.typeValues('PAR', ERASED_ROW);

    expect(getCalledCrews()).toEqual([['E21', null]]);
  });

  it('leaves the unit of an earlier period on the roster when it is erased', async () => {
    scene.typeValues('PAR', { 'units.1.unit': 'L7', 'units.1.crewCount': '3' });
    await scene.startNextPeriod();
    scene.typeValues('PAR', { 'units.1.unit': 'L7' });

    scene.typeValues('PAR', ERASED_ROW);

    expect(getCalledCrews()).toContainEqual(['L7', 3]);
  });

  it('drops no crew when it is retyped to the name of another unit', () => {
    scene.addUnits({ E2: 3 });
    scene.typeValues('PAR', { 'units.1.unit': 'E2' });

    scene.typeValues('PAR', { 'units.1.unit': 'E21' });

    expect(scene.startRound().expected.amount).toBe(7);
  });

  it('takes its unit out of the open round when it is erased', () => {
    scene.startRound();
    scene.typeValues('PAR', { 'units.2.unit': 'L7' });

    scene.typeValues('PAR', { 'units.2.unit': '' });

    expect(scene.getLatestRound().members).toMatchObject([{ name: 'E21' }]);
  });

  it('keeps a typed leader on the form when the round that listed it is canceled', () => {
    const { id } = scene.startRound();
    scene.typeValues('PAR', { 'units.1.leader': 'Lt. Marsh' });

    scene.saveEdit(edit => cancelRound(edit, id));

    expect(scene.getValues('PAR')['units.1.leader']).toBe('Lt. Marsh');
  });

  it('has an empty Assignment after one keystroke deletes all of it', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E21' });

    changeText('units.1.assignment', '');

    expect(scene.getValues('PAR')['units.1.assignment']).toBeUndefined();
  });
});

it('lets one keystroke empty the Assignment of a unit that is out', () => {
  scene.typeValues('CW-F', { 'assignments.1.out': '1400' });
  scene.typeValues('PAR', { 'units.1.unit': 'E21' });

  changeText('units.1.assignment', '');

  expect(scene.getValues('PAR')['units.1.assignment']).toBeUndefined();
});

it('keeps a count in the blank unit row in which it was typed', () => {
  scene.typeValues('PAR', { 'rounds.1.units.5.countedCount': '12' });

  expect(scene.getValues('PAR')['rounds.1.units.5.countedCount']).toBe('12');
});

describe('a digit that is typed and erased', () => {
  it.each(['rounds.1.calledAt', 'rounds.1.units.1.countedCount', 'rounds.1.units.1.expectedCount'])(
    'leaves no round behind in %s',
    fieldId => {
      typeAndErase(fieldId);

      expect(scene.getValues('PAR')).toEqual({});
    },
  );

  it.each([
    ['a later unit', 'rounds.1.units.2.countedCount'],
    ['a later unit', 'rounds.1.units.2.expectedCount'],
    ['a blank row', 'rounds.1.units.3.countedCount'],
  ])('does not add %s to a finished round in %s', (_description, fieldId) => {
    scene.callRound({ E21: 4 });
    scene.typeValues('PAR', { 'units.2.unit': 'L7', 'units.2.crewCount': '3' });
    const expectedValues = scene.getValues('PAR');

    typeAndErase(fieldId);

    expect([scene.getMissingHeadline(), scene.getValues('PAR')]).toEqual(['', expectedValues]);
  });
});

it('keeps the result of a typed round without a completion time in the next period', async () => {
  scene.typeValues('PAR', { 'rounds.1.units.1.countedCount': '4' });
  const expectedValues = scene.getValues('PAR');
  await scene.startNextPeriod();

  scene.addUnits({ L7: 3 });

  expect(scene.getValues('PAR', scene.firstPeriodId)).toEqual(expectedValues);
});

it('shows no earlier start of the clock while the latest is being erased', () => {
  scene.saveEdit((edit, periodId) => setParInterval(edit, periodId, 20));
  scene.saveEdit(stopParClock);
  scene.saveEdit((edit, periodId) => setParInterval(edit, periodId, 20));

  changeText('setup.clockStartedAt', '');

  expect(scene.getValues('PAR')['setup.clockStartedAt']).toBeUndefined();
});

describe('lowering Expected after a shortfall', () => {
  it('leaves a short unit unconfirmed', () => {
    scene.callRound({ E21: 3 });

    scene.typeValues('PAR', { [getCountFieldId(1, 1, 'expectedCount')]: '3' });

    expect(scene.readBox('PAR', 'rounds.1.result').text).toBe('1 unit unconfirmed');
  });

  it('does not excuse a unit that had not answered when the round finished', () => {
    scene.addUnits({ L7: 3 });
    scene.callRound({ L7: 3 });

    scene.typeValues('PAR', { [getCountFieldId(1, 1, 'expectedCount')]: '0' });

    expect(scene.readBox('PAR', 'rounds.1.result').text).toBe('1 unit unconfirmed');
  });
});
