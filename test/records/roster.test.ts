import { findField } from '../../src/domain/fields/templateFields';
import { getOpenMaydays } from '../../src/domain/records/maydays';
import { getWorksheetStatus } from '../../src/domain/records/worksheetView';
import { cancelRound } from '../../src/domain/rollCall/roundEdits';
import { getRounds } from '../../src/domain/rollCall/rounds';
import { getUnitSuggestions } from '../../src/domain/roster/suggestions';
import { areUnitNamesSimilar, getUnitKey } from '../../src/domain/text/names';
import { deletePeriod } from '../../src/redux/incidents/thunks';
import { restoreDeletedItem } from '../../src/redux/recentlyDeleted/thunks';
import { enterCurrentTime } from '../../src/screens/worksheet/editing/fieldThunks';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createScene, setClock } from './scene';

let scene;

beforeEach(async () => {
  scene = await createScene();
  scene.typeValues('CW-F', {
    'assignments.1.unit': 'E21',
    'assignments.1.crewCount': '4',
    'assignments.1.division': 'Division 2',
  });
});

describe('unit names', () => {
  it.each(['e-4', 'E 4', ' e4. '])('matches "%s" with E4', name => {
    expect(getUnitKey(name)).toBe(getUnitKey('E4'));
  });

  it('keeps a separator between digits', () => {
    expect(getUnitKey('Engine 1-1')).not.toBe(getUnitKey('Engine 11'));
  });

  it.each([
    ['Engine 4', true],
    ['Engine 41', false],
    ['Ladder 4', false],
  ])('finds "%s" similar to E4: %s', (name, expected) => {
    expect(areUnitNamesSimilar(name, 'E4')).toBe(expected);
  });
});

describe('an assignment row', () => {
  it('adds its unit to the roster', () => {
    expect(scene.getUnit('E21')).toMatchObject({ crewCount: 4, division: 'Division 2' });
  });

  it('does not start the PAR form', () => {
    expect(getWorksheetStatus(scene.data, scene.periodId, 'PAR').status).toBe('notStarted');
  });

  it('links a differently spelled name to the same unit', () => {
    scene.typeValues('CW-F', { 'assignments.2.unit': 'e-21' });

    expect(scene.getUnitNames()).toEqual(['E21']);
  });

  it('takes the crew of a known unit', () => {
    scene.typeValues('CW-F', { 'assignments.2.unit': 'E21' });

    expect(scene.getValues('CW-F')['assignments.2.crewCount']).toBe('4');
  });

  it('renames no unit that was called when its name is retyped', () => {
    scene.callRound({ E21: 4 });

    scene.typeValues('CW-F', { 'assignments.1.unit': 'E22' });

    expect(scene.getUnitNames()).toEqual(['E21', 'E22']);
  });

  it('removes the unit of a mistyped name when the name is corrected', () => {
    scene.typeValues('CW-F', { 'assignments.1.unit': 'E12' });

    expect(scene.getUnitNames()).toEqual(['E12']);
  });

  it('follows a location typed for its unit on the PAR form', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E21', 'units.1.assignment': 'Side C, Search' });

    expect(scene.getValues('CW-F')).toMatchObject({
      'assignments.1.division': 'Side C',
      'assignments.1.task': 'Search',
    });
  });
});

describe('a round', () => {
  it('calls a unit where it is now', () => {
    scene.callRound({ E21: 4 });

    scene.typeValues('CW-F', { 'assignments.1.division': 'Side C' });

    expect(scene.startRound().members).toMatchObject([{ division: 'Side C' }]);
  });

  it('keeps the name and location that it called, once finished', () => {
    scene.callRound({ E21: 4 });

    scene.typeValues('CW-F', { 'assignments.1.division': 'Side C' });
    scene.typeValues('PAR', { 'units.1.unit': 'Engine 21' });

    expect(scene.getLatestRound().members).toMatchObject([{ name: 'E21', division: 'Division 2' }]);
  });

  it('adds a unit that arrives while it is open', () => {
    scene.startRound();

    scene.typeValues('CW-F', { 'assignments.2.unit': 'L7', 'assignments.2.crewCount': '3' });

    expect(scene.getLatestRound().members[1]).toMatchObject({ name: 'L7', expectedCount: 3 });
  });

  it('does not add a unit that arrives after it finished', () => {
    scene.callRound({ E21: 4 });

    scene.addUnits({ L7: 3 });

    expect(scene.readBox('PAR', 'rounds.1.result').text).toBe('All accounted for');
  });

  it('starts with the whole roster when its column is typed in', () => {
    scene.typeValues('PAR', { 'rounds.1.trigger': 'Flashover' });

    expect(scene.getValues('PAR')).toMatchObject({
      'units.1.unit': 'E21',
      'rounds.1.units.1.expectedCount': '4',
      'rounds.1.result': '1 unit not answered',
    });
  });

  it('finishes when the next column is typed in', () => {
    scene.typeValues('PAR', { 'rounds.1.trigger': 'Flashover', 'rounds.2.trigger': 'Interval' });

    expect(getRounds(scene.data).map(round => round.isFinished)).toEqual([true, false]);
  });

  it('keeps a member whose Expected is erased', () => {
    scene.addUnits({ L7: 3 });
    scene.startRound();

    scene.typeValues('PAR', {
      'rounds.1.units.1.countedCount': '4',
      'rounds.1.units.2.expectedCount': '',
    });

    expect(scene.readBox('PAR', 'rounds.1.result').text).toBe('1 unit not answered');
  });

  it('leaves the PAR form not started when it is canceled', () => {
    const { id } = scene.startRound();

    scene.saveEdit(edit => cancelRound(edit, id));

    expect(scene.getValues('PAR')).toEqual({});
  });
});

describe('after Next OP', () => {
  beforeEach(async () => {
    scene.callRound({ E21: 4 });
    await scene.startNextPeriod();
  });

  it.each(['CW-F', 'PAR'])('%s is empty', templateCode => {
    expect(scene.getValues(templateCode)).toEqual({});
  });

  it('a round calls the units of the earlier period', () => {
    expect(scene.startRound().members).toMatchObject([{ name: 'E21', division: 'Division 2' }]);
  });

  it('changes to a unit leave the earlier PAR form as it was', () => {
    const expectedValues = scene.getValues('PAR', scene.firstPeriodId);

    scene.updateUnit('E21', { unit: 'Engine 21', crewCount: 3, leader: 'Lt. Marsh' });
    scene.typeValues('CW-F', {
      'assignments.1.unit': 'Engine 21',
      'assignments.1.division': 'Roof',
    });
    scene.updateUnit('Engine 21', { released: true });

    expect(scene.getValues('PAR', scene.firstPeriodId)).toEqual(expectedValues);
  });

  it('a known name typed on the PAR form lists that unit', () => {
    scene.typeValues('PAR', { 'units.1.unit': 'E21' });

    expect([scene.getUnitNames(), scene.getValues('PAR')['units.1.crewCount']]).toEqual([
      ['E21'],
      '4',
    ]);
  });

  it('deleting the earlier period keeps its unit where it is assigned', async () => {
    await scene.dispatch(deletePeriod(scene.firstPeriodId));

    expect(scene.getUnit('E21')).toMatchObject({ crewCount: 4, division: 'Division 2' });
  });

  it('deleting the period in which a unit was released keeps it released', async () => {
    scene.updateUnit('E21', { released: true });

    await scene.dispatch(deletePeriod(scene.periodId));

    expect(scene.getUnit('E21').isReleased).toBe(true);
  });
});

it('keeps a Mayday closed when the period that cleared all Maydays is deleted', async () => {
  scene.typeValues('CW-F', { 'mayday.1.received': '1350' });
  await scene.startNextPeriod();
  scene.typeValues('CW-F', { 'maydayOutcome.cleared': '1400' });

  await scene.dispatch(deletePeriod(scene.periodId));

  expect(getOpenMaydays(scene.data)).toEqual([]);
});

it('lists a unit on a restored PAR form if it joined that round meanwhile', async () => {
  await scene.startNextPeriod();
  const deletedPeriodId = scene.periodId;
  scene.startRound();
  await scene.dispatch(deletePeriod(deletedPeriodId));
  scene.periodId = scene.firstPeriodId;
  scene.addUnits({ L7: 3 });

  await scene.dispatch(restoreDeletedItem(deletedPeriodId));
  await scene.restart();

  expect(scene.getValues('PAR', deletedPeriodId)['units.2.unit']).toBe('L7');
});

it('suggests only the units of other tables that the roster lacks', () => {
  scene.typeValues('CW-F', { 'rescueCrews.1.unit': 'e 21', 'rescueCrews.2.unit': 'Rescue 1' });

  expect(getUnitSuggestions(scene.data, getWorksheetTemplate)).toMatchObject([
    { name: 'Rescue 1' },
  ]);
});

it('does not suggest a resource that CW-A has released', () => {
  scene.typeValues('CW-A', { 'resources.1.resource': 'Dozer', 'resources.1.released': '1330' });

  expect(getUnitSuggestions(scene.data, getWorksheetTemplate)).toEqual([]);
});

describe('Now on the In of a team that has come out', () => {
  beforeEach(() => {
    scene.typeValues('CW-L', {
      'teams.1.name': 'Contact 1',
      'teams.1.officers': '6',
      'teams.1.in': '0900',
      'teams.1.out': '0910',
    });
    setClock('14:20');
    const field = findField(getWorksheetTemplate('CW-L'), 'teams.1.in');
    scene.dispatch(enterCurrentTime(scene.periodId, 'CW-L', field));
  });

  it('counts the team as inside', () => {
    expect(scene.readBox('CW-L', 'teams.insideTotal').text).toBe('6');
  });

  it('keeps the first entry and adds a second', () => {
    const times = ['teams.1.in', 'teams.2.in'].map(fieldId => scene.readBox('CW-L', fieldId).text);

    expect(times).toEqual(['09:00', '14:20']);
  });
});
