import { findOpenRound } from '../../src/domain/rollCall/rounds';
import { moveUnit, releaseUnit } from '../../src/domain/roster/moves';
import { typeFieldText } from '../../src/redux/worksheets/thunks';
import { createScene } from './scene';

let scene, openRoundId;

/** One change of the input's text, which keeps the focus. */
function changeText(fieldId, text) {
  scene.dispatch(typeFieldText(scene.periodId, 'PAR', fieldId, text));
}

function getMemberNames() {
  return scene.getLatestRound().members.map(member => member.name);
}

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ E21: 4, L7: 3 });
  openRoundId = scene.startRound().id;
  scene.saveAnswers({ E21: 4 });
});

describe.each([
  'rounds.2.calledAt',
  'rounds.2.trigger',
  'rounds.2.completedAt',
  'rounds.2.units.2.expectedCount',
  'rounds.2.units.2.countedCount',
  'rounds.2.units.5.countedCount',
])('a keystroke in %s that is erased in the same focus', fieldId => {
  function typeAndErase() {
    changeText(fieldId, '3');
    scene.typeValues('PAR', { [fieldId]: '' });
  }

  it('leaves the earlier round open', () => {
    typeAndErase();

    expect(findOpenRound(scene.data)?.id).toBe(openRoundId);
  });

  it('raises no alert', () => {
    typeAndErase();

    expect(scene.getMissingHeadline()).toBe('');
  });

  it('clears no shortfall', () => {
    scene.saveAnswers({ L7: 2 });

    typeAndErase();

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });
});

it('leaves the round open after an erased keystroke although a short crew was reduced', () => {
  scene.saveAnswers({ E21: 3 });
  scene.updateUnit('E21', { crewCount: 3 });
  changeText('rounds.2.calledAt', '1');

  scene.typeValues('PAR', { 'rounds.2.calledAt': '' });

  expect(findOpenRound(scene.data)?.id).toBe(openRoundId);
});

describe("text that stays in the next round's column", () => {
  it('makes a shortfall of each unit that had not answered', () => {
    scene.typeValues('PAR', { 'rounds.2.calledAt': '1400' });

    expect(scene.getMissingHeadline()).toBe('1 unit not answered');
  });

  it('makes that shortfall after a kill during the focus', async () => {
    changeText('rounds.2.calledAt', '1400');
    await jest.advanceTimersByTimeAsync(500);

    await scene.restart();

    expect(scene.getMissingHeadline()).toBe('1 unit not answered');
  });

  it('leaves that shortfall open when it is erased in a later focus', () => {
    scene.typeValues('PAR', { 'rounds.2.calledAt': '1400' });

    scene.typeValues('PAR', { 'rounds.2.calledAt': '' });

    expect(scene.getMissingHeadline()).toBe('1 unit not answered');
  });

  it.each([
    ['3', ''],
    ['2', '1 missing'],
  ])('answers for that unit when it is its count of %s', (countText, expectedHeadline) => {
    scene.typeValues('PAR', { 'rounds.2.units.2.countedCount': countText });

    expect(scene.getMissingHeadline()).toBe(expectedHeadline);
  });

  it('calls a released unit that had not answered', () => {
    scene.updateUnit('L7', { released: true });

    scene.typeValues('PAR', { 'rounds.2.calledAt': '1400' });

    expect(getMemberNames()).toEqual(['E21', 'L7']);
  });

  it('calls a unit that had not answered as short, at the crew then expected', () => {
    scene.typeValues('PAR', { 'rounds.1.units.2.expectedCount': '5' });

    scene.typeValues('PAR', { 'rounds.2.calledAt': '1400' });

    expect(scene.getLatestRound().members[1]).toMatchObject({ wasShort: true, expectedCount: 5 });
  });

  it('keeps an Expected that was typed for that unit', () => {
    scene.typeValues('PAR', { 'rounds.2.units.2.expectedCount': '6' });

    expect(scene.getValues('PAR')['rounds.2.units.2.expectedCount']).toBe('6');
  });
});

describe('a unit that is mistyped on the PAR form', () => {
  const ERASED_ROW = { 'units.3.unit': '', 'units.3.crewCount': '' };

  beforeEach(() => scene.typeValues('PAR', { 'units.3.unit': 'E44', 'units.3.crewCount': '4' }));

  it.each([
    ['name', ERASED_ROW],
    ['crew', { 'units.3.crewCount': '', 'units.3.unit': '' }],
  ])('leaves the round when its row is erased, the %s first', (_description, values) => {
    scene.typeValues('PAR', values);

    expect(getMemberNames()).toEqual(['E21', 'L7']);
  });

  it.each([
    [3, '1 missing'],
    [null, '2 units not answered'],
  ])('keeps its shortfall for a count of %s when its row is erased', (count, expectedHeadline) => {
    scene.callRound({ L7: count, E44: count });
    scene.startRound();

    scene.typeValues('PAR', ERASED_ROW);

    expect(scene.getMissingHeadline()).toBe(expectedHeadline);
  });

  it('stays short in the round when its row is erased after its answer', () => {
    scene.saveAnswers({ E44: 3 });

    scene.typeValues('PAR', ERASED_ROW);

    expect(scene.getLatestRound().members[2]).toMatchObject({ name: 'E44', status: 'short' });
  });

  it('stays accounted for when its row is erased after a full count', () => {
    scene.saveAnswers({ E44: 4 });

    scene.typeValues('PAR', ERASED_ROW);

    expect(scene.getLatestRound().members[2]).toMatchObject({ name: 'E44', status: 'accounted' });
  });
});

it('keeps a unit of an earlier period in the round when its row is erased', async () => {
  scene.typeValues('PAR', { 'units.3.unit': 'E4', 'units.3.crewCount': '4' });
  scene.saveAnswers({ L7: 3, E4: 4 });
  await scene.startNextPeriod();
  scene.startRound();

  scene.typeValues('PAR', { 'units.3.crewCount': '', 'units.3.unit': '' });

  expect(getMemberNames()).toContain('E4');
});

it('keeps a unit that answered an earlier round in the round when its row is cleared', () => {
  scene.typeValues('PAR', { 'units.3.unit': 'E4', 'units.3.crewCount': '4' });
  scene.saveAnswers({ L7: 3, E4: 4 });
  scene.startRound();

  scene.setValues('PAR', { 'units.3.unit': '', 'units.3.crewCount': '' });

  expect(scene.getLatestRound().members[2]).toMatchObject({ name: 'E4', expectedCount: 4 });
});

it('keeps a unit that answered an earlier round when its crew and then its name are erased', () => {
  scene.typeValues('PAR', { 'units.3.unit': 'E4', 'units.3.crewCount': '4' });
  scene.saveAnswers({ L7: 3, E4: 4 });
  scene.startRound();

  scene.typeValues('PAR', { 'units.3.crewCount': '', 'units.3.unit': '' });

  expect(getMemberNames()).toContain('E4');
});

describe('a unit that is mistyped in an assignment', () => {
  beforeEach(() =>
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E44', 'assignments.1.crewCount': '4' }),
  );

  it.each([
    ['', ['E21', 'L7']],
    ['E4', ['E21', 'L7', 'E4']],
  ])('leaves the round when its name becomes "%s"', (name, expectedNames) => {
    scene.typeValues('CW-F', { 'assignments.1.unit': name });

    expect(getMemberNames()).toEqual(expectedNames);
  });

  it('leaves the roster when its name is erased', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(scene.getUnitNames()).toEqual(['E21', 'L7']);
  });

  it('leaves the PAR form of a round that is still open from the previous period', async () => {
    const expectedValues = scene.getValues('PAR');
    await scene.startNextPeriod();
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E55' });

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(scene.getValues('PAR', scene.firstPeriodId)).toEqual(expectedValues);
  });

  it('stays in the round once it has answered', () => {
    scene.saveAnswers({ E44: 3 });

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(getMemberNames()).toContain('E44');
  });

  it('stays in the round once its row of the PAR form was typed in', () => {
    scene.typeValues('PAR', { 'units.3.leader': 'Lt. Marsh' });

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(getMemberNames()).toContain('E44');
  });

  it('stays in the round once it was released', () => {
    scene.saveEdit((edit, periodId) => releaseUnit(edit, periodId, scene.getUnit('E44').id));

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(getMemberNames()).toContain('E44');
  });

  it('stays in the round once it has moved to Rehab after the assignment ended', () => {
    scene.typeValues('CW-F', { 'assignments.1.out': '1400' });
    const move = { unitId: scene.getUnit('E44').id, destination: 'Rehab' };
    scene.saveEdit((edit, periodId) => moveUnit(edit, { periodId, templateCode: 'CW-F' }, move));

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(getMemberNames()).toContain('E44');
  });

  it('stays in a round that started after it was typed', async () => {
    scene = await createScene();
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E44' });
    scene.startRound();

    scene.typeValues('CW-F', { 'assignments.1.unit': '' });

    expect(getMemberNames()).toEqual(['E44']);
  });
});
