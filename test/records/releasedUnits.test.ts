import { getMissingUnits } from '../../src/domain/rollCall/missingMembers';
import { moveUnit, releaseUnit } from '../../src/domain/roster/moves';
import { createTime } from '../support/clock';
import { createScene, setClock } from './scene';

let scene;

function addReleasedUnit(name) {
  scene.addUnits({ [name]: 4 });
  scene.saveEdit((edit, periodId) => releaseUnit(edit, periodId, scene.getUnit(name).id));
}

function getMemberNames() {
  return scene.getLatestRound().members.map(member => member.name);
}

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ L7: 3 });
  addReleasedUnit('E4');
  setClock('15:00');
});

describe('a released unit that is typed in a blank row of the PAR form', () => {
  it('keeps its release and the time of it', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E4', 'units.1.leader': 'Lt. Marsh' });

    expect(scene.getUnit('E4').record.values).toMatchObject({
      released: true,
      releasedAt: createTime('14:00'),
    });
  });

  it('shows as released in a later period', async () => {
    await scene.startNextPeriod();

    scene.typeValues('PAR', { 'units.1.crewCount': '4', 'units.1.unit': 'e-4' });

    expect(scene.getValues('PAR')['units.1.released']).toBe(true);
  });

  it('does not show as released in a period before its arrival', async () => {
    await scene.startNextPeriod();
    addReleasedUnit('E9');
    scene.periodId = scene.firstPeriodId;

    scene.typeValues('PAR', { 'units.1.unit': 'E9' });

    expect(scene.getValues('PAR')).toEqual({ 'units.1.unit': 'E9', 'units.1.crewCount': '4' });
  });

  it('does not show as released in a period between its arrival and its release', async () => {
    await scene.startNextPeriod();
    const secondPeriodId = scene.periodId;
    await scene.startNextPeriod();
    scene.updateUnit('L7', { released: true });
    scene.periodId = secondPeriodId;

    scene.typeValues('PAR', { 'units.1.unit': 'L7' });

    expect(scene.getValues('PAR')).toEqual({ 'units.1.unit': 'L7', 'units.1.crewCount': '3' });
  });

  describe('after its counts', () => {
    beforeEach(() => {
      scene.callRound({ L7: 3 });
      scene.typeValues('PAR', {
        'rounds.1.units.2.countedCount': '3',
        'rounds.1.units.2.expectedCount': '4',
      });
    });

    it('is not added to the scene a second time', () => {
      scene.typeValues('PAR', { 'units.2.unit': 'E4' });

      expect(scene.getUnitNames()).toEqual(['L7', 'E4']);
    });

    it('has the shortfall of those counts', () => {
      const { id } = scene.getUnit('E4');

      scene.typeValues('PAR', { 'units.2.unit': 'E4' });

      expect(getMissingUnits(scene.data)).toMatchObject([
        { unitId: id, name: 'E4', missingCount: 1 },
      ]);
    });
  });

  it('is short when a count that was typed before its name is below its crew', () => {
    scene.startRound();

    scene.typeValues('PAR', { 'rounds.1.units.2.countedCount': '3', 'units.2.unit': 'E4' });

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });

  it('is called when its name is retyped in a later focus', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E4' });

    scene.typeValues('PAR', { 'units.1.unit': 'E41' });
    scene.startRound();

    expect(getMemberNames()).toEqual(['L7', 'E41']);
  });

  it('does not join the open round', () => {
    scene.startRound();

    scene.typeValues('PAR', { 'units.2.unit': 'E4' });

    expect(getMemberNames()).toEqual(['L7']);
  });

  it('joins the open round when Released is unchecked', () => {
    scene.startRound();
    scene.typeValues('PAR', { 'units.2.unit': 'E4' });

    scene.setValues('PAR', { 'units.2.released': false });

    expect(getMemberNames()).toEqual(['L7', 'E4']);
  });
});

it('keeps a renamed unit released when it was listed before its release', () => {
  scene.typeValues('PAR', { 'units.1.unit': 'L7' });
  scene.setValues('PAR', { 'units.1.released': true });

  scene.typeValues('PAR', { 'units.1.unit': 'Ladder 7' });

  expect(scene.getUnit('Ladder 7').isReleased).toBe(true);
});

it('keeps a called unit on scene when it is renamed to a released one', () => {
  scene.typeValues('PAR', { 'units.1.unit': 'E2' });
  scene.callRound({ E2: 4, L7: 3 });

  scene.typeValues('PAR', { 'units.1.unit': 'E4' });

  expect(scene.startRound().members).toHaveLength(2);
});

describe('a released unit that is typed in an assignment', () => {
  const EARLIER_ASSIGNMENT = {
    'assignments.1.unit': 'E4',
    'assignments.1.in': '1320',
    'assignments.1.out': '1350',
  };

  it('is on scene while the assignment has no Out', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E4', 'assignments.1.in': '1320' });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });

  it('keeps its release when the assignment ended before it', () => {
    scene.typeValues('CW-F', EARLIER_ASSIGNMENT);

    expect(scene.getUnit('E4').record.values).toMatchObject({
      released: true,
      releasedAt: createTime('14:00'),
    });
  });

  it('is not due in the open round when the assignment ended before its release', () => {
    scene.startRound();

    scene.typeValues('CW-F', EARLIER_ASSIGNMENT);

    expect(getMemberNames()).toEqual(['L7']);
  });

  it.each([
    ['Out', { 'assignments.1.out': '1450' }],
    ['In', { 'assignments.1.in': '1420' }],
  ])('is on scene when %s is after its release', (_label, times) => {
    scene.typeValues('CW-F', { ...EARLIER_ASSIGNMENT, ...times });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });

  it.each([
    ['erased', ''],
    ['corrected to a time after its release', '1450'],
  ])('is on scene again when Out is %s', (_description, text) => {
    scene.typeValues('CW-F', EARLIER_ASSIGNMENT);

    scene.typeValues('CW-F', { 'assignments.1.out': text });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });

  it('stays on scene for an earlier Out once it has given a count', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E4' });
    scene.callRound({ L7: 3, E4: 4 });

    scene.typeValues('CW-F', { 'assignments.1.out': '330' });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });

  it('stays on scene for an earlier Out once it has moved to Rehab', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E4', 'assignments.1.out': '1450' });
    const move = { unitId: scene.getUnit('E4').id, destination: 'Rehab' };
    scene.saveEdit((edit, periodId) => moveUnit(edit, { periodId, templateCode: 'CW-F' }, move));

    scene.typeValues('CW-F', { 'assignments.1.out': '1350' });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });

  it('keeps its release although it gave a count before that', () => {
    scene.callRound({ L7: 3 });
    scene.saveEdit((edit, periodId) => releaseUnit(edit, periodId, scene.getUnit('L7').id));

    scene.typeValues('CW-F', { ...EARLIER_ASSIGNMENT, 'assignments.1.unit': 'L7' });

    expect(scene.getUnit('L7').isReleased).toBe(true);
  });

  it('stays on scene while it has another assignment', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E4', 'assignments.2.unit': 'E4' });

    scene.typeValues('CW-F', { 'assignments.1.out': '1350' });

    expect(scene.getUnit('E4').isReleased).toBe(false);
  });
});
