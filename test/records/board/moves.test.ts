import {
  getBoardSections,
  getDivisionChoices,
  getRosterSummary,
  getTaskChoices,
} from '../../../src/domain/board/boardSections';
import { getKindProfile } from '../../../src/domain/board/kinds';
import { getMemberGroups } from '../../../src/domain/rollCall/memberGroups';
import { addArrivals, mergeArrival } from '../../../src/domain/roster/arrivals';
import { writeDivision } from '../../../src/domain/roster/divisions';
import { releaseUnit } from '../../../src/domain/roster/moves';
import { parseNameList } from '../../../src/domain/text/names';
import { deletePeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { createScene } from '../scene';
import { getPlacementText, readRow, saveBoardEdit, sendUnit } from './boardScene';

let scene;

function readAssignment(rowNumber) {
  return readRow(scene, 'CW-F', `assignments.${rowNumber}`, [
    'unit',
    'crewCount',
    'division',
    'task',
    'in',
    'out',
  ]);
}

function saveRelease(time, unitName) {
  return saveBoardEdit(scene, time, edit =>
    releaseUnit(edit, scene.periodId, scene.getUnit(unitName).id),
  );
}

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ E4: 4, L7: 3 });
});

describe('a move', () => {
  it('to Rehab is the location at which a round calls the unit', () => {
    sendUnit(scene, '14:05', 'E4', 'Rehab');

    expect(scene.startRound().members).toMatchObject([{ division: 'Rehab' }, { division: '' }]);
  });

  it('to Rehab puts the unit after the divisions in the roll call', () => {
    scene.addUnits({ E9: 4, L2: 3 });
    ['E4', 'L7'].forEach(name => sendUnit(scene, '14:05', name, 'Rehab'));
    ['E9', 'L2'].forEach(name => sendUnit(scene, '14:05', name, 'Roof'));

    const round = scene.startRound();

    expect(getMemberGroups(scene.data, round).map(group => group.title)).toEqual(['Roof', 'Rehab']);
  });

  it('closes the previous row of CW-F and opens the next', () => {
    sendUnit(scene, '14:05', 'E4', 'Division 1, Fire attack');

    sendUnit(scene, '14:20', 'E4', 'Roof');

    expect([readAssignment(1), readAssignment(2)]).toEqual([
      ['E4', '4', 'Division 1', 'Fire attack', '14:05', '14:20'],
      ['E4', '4', 'Roof', '', '14:20', ''],
    ]);
  });

  it('to Rehab checks the Rehab box and adds no row', () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');

    sendUnit(scene, '14:20', 'E4', 'Rehab');

    expect(scene.getValues('CW-F')['assignments.1.rehab']).toBe(true);
    expect(readAssignment(2).join('')).toBe('');
  });

  it.each([
    [['Rehab'], 'Rehab 14:10'],
    [['Roof', 'Staging'], 'Staging 14:11'],
    [['Roof', 'Rehab'], 'Rehab 14:11'],
    [['Roof', 'Rehab', 'Staging'], 'Staging 14:12'],
    [['Rehab', 'Roof', 'Staging'], 'Staging 14:12'],
    [['Roof', 'Roof'], 'Roof 14:10'],
    [['Roof', 'Roof, Search'], 'Roof 14:11'],
    [['Rehab', 'Rehab'], 'Rehab 14:10'],
  ])('through %j ends at %s', (locations, expectedText) => {
    locations.forEach((location, index) => sendUnit(scene, `14:1${index}`, 'E4', location));

    expect(getPlacementText(scene, 'E4')).toBe(expectedText);
  });

  it('to Staging is unchanged when the earlier Out is corrected', () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    sendUnit(scene, '14:20', 'E4', 'Rehab');
    sendUnit(scene, '14:40', 'E4', 'Staging');

    scene.typeValues('CW-F', { 'assignments.1.out': '1418' });

    expect(getPlacementText(scene, 'E4')).toBe('Staging 14:40');
  });

  it('replaces a location that was typed on the unit', () => {
    scene.updateUnit('E4', { assignment: 'Roof' });

    sendUnit(scene, '14:20', 'E4', 'Staging');

    expect(getPlacementText(scene, 'E4')).toBe('Staging 14:20');
  });

  it('to Rehab leaves the unit out of Personnel inside', () => {
    sendUnit(scene, '14:05', 'E4', 'Hot zone', 'CW-L');
    sendUnit(scene, '14:06', 'L7', 'Hot zone', 'CW-L');

    sendUnit(scene, '14:20', 'E4', 'Rehab', 'CW-L');

    expect(scene.readBox('CW-L', 'teams.insideTotal').text).toBe('3');
  });

  it('between Staging and Rehab starts no worksheet', () => {
    sendUnit(scene, '14:20', 'E4', 'Rehab');

    expect([scene.getValues('CW-F'), scene.getValues('PAR')]).toEqual([{}, {}]);
  });

  it('survives a restart and Next OP', async () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    await scene.dispatch(flushChanges());

    await scene.restart();
    await scene.startNextPeriod();

    expect(getPlacementText(scene, 'E4')).toBe('Roof 14:05');
  });

  it('closes a row of an earlier period', async () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    await scene.startNextPeriod();

    sendUnit(scene, '20:10', 'E4', 'Side A');

    expect(scene.getValues('CW-F', scene.firstPeriodId)['assignments.1.out']).toContain('T20:10');
  });

  it.each([[['Rehab']], [['Roof', 'Rehab']]])(
    'through %j survives the deletion of its period',
    async locations => {
      await scene.startNextPeriod();
      locations.forEach(location => sendUnit(scene, '20:10', 'E4', location));

      await scene.dispatch(deletePeriod(scene.periodId));

      expect(getPlacementText(scene, 'E4')).toBe('Rehab 20:10');
    },
  );

  it('does not clear a missing member', () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    scene.callRound({ E4: 3, L7: 3 });

    sendUnit(scene, '14:20', 'E4', 'Rehab');
    saveRelease('14:30', 'E4');

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });
});

describe('Undo', () => {
  it('restores the assignment with its original time', () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    const valuesBefore = scene.getValues('CW-F');

    scene.dispatch(sendUnit(scene, '14:20', 'E4', 'Side A'));

    expect(scene.getValues('CW-F')).toEqual(valuesBefore);
    expect(getPlacementText(scene, 'E4')).toBe('Roof 14:05');
  });

  it('of a release in a later period keeps the name and crew', async () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    await scene.startNextPeriod();

    scene.dispatch(saveRelease('20:10', 'E4'));

    expect(scene.getUnit('E4')).toMatchObject({
      crewCount: 4,
      isReleased: false,
      division: 'Roof',
    });
  });

  it('keeps a value that was typed since', () => {
    sendUnit(scene, '14:05', 'E4', 'Roof');
    const undoMove = sendUnit(scene, '14:20', 'E4', 'Staging');
    scene.typeValues('CW-F', { 'assignments.1.task': 'Ventilation' });

    scene.dispatch(undoMove);

    expect(readAssignment(1)).toEqual(['E4', '4', 'Roof', 'Ventilation', '14:05', '']);
  });
});

describe('the Board', () => {
  it('shows a row that is typed on CW-F', () => {
    scene.typeValues('CW-F', {
      'assignments.1.unit': 'e-4',
      'assignments.1.division': 'Attic',
      'assignments.1.in': '1355',
    });

    expect(getPlacementText(scene, 'E4')).toBe('Attic 13:55');
  });

  it('orders divisions by number, then RIC, Staging, Rehab and Released', () => {
    scene.addUnits({ E1: 1, E2: 1, E3: 1, E5: 1 });

    saveRelease('14:05', 'E4');
    sendUnit(scene, '14:05', 'E1', 'Rehab');
    sendUnit(scene, '14:05', 'E2', 'RIC');
    sendUnit(scene, '14:05', 'E3', 'Division 10');
    sendUnit(scene, '14:05', 'E5', 'Division 2');

    expect(getBoardSections(scene.data).map(({ name }) => name)).toEqual([
      'Division 2',
      'Division 10',
      'RIC',
      'Staging',
      'Rehab',
      'Released',
    ]);
  });

  it('offers each used task without duplicates', () => {
    const profile = getKindProfile('fire');

    sendUnit(scene, '14:05', 'E4', 'Attic, Salvage');
    sendUnit(scene, '14:06', 'L7', 'Roof, search');

    expect(getTaskChoices(scene.data, profile)).toEqual([...profile.tasks, 'Salvage']);
  });

  it('offers each used destination without duplicates', () => {
    const profile = getKindProfile('fire');

    sendUnit(scene, '14:05', 'E4', 'Attic');
    sendUnit(scene, '14:06', 'L7', 'ROOF');

    expect(getDivisionChoices(scene.data, profile)).toEqual([...profile.divisions, 'Attic']);
  });

  it('does not total an unknown crew as 0', () => {
    scene.addUnits({ M3: null });

    expect(getRosterSummary(scene.data)).toBe('3 units · 7 + ? crew');
  });

  it('fills the open row when an unknown crew is set', () => {
    scene.addUnits({ M3: null });
    sendUnit(scene, '14:05', 'M3', 'Side A');

    scene.updateUnit('M3', { crewCount: 2 });

    expect(readAssignment(1)[1]).toBe('2');
  });

  it('leaves the supervisor of an earlier period on its worksheet', async () => {
    const saveSupervisor = supervisor =>
      saveBoardEdit(scene, '14:05', (edit, target) =>
        writeDivision(edit, target, { name: 'Roof', supervisor, channel: '' }),
      );
    saveSupervisor('Reyes');
    await scene.startNextPeriod();

    saveSupervisor('Novak');

    expect(scene.getValues('CW-F', scene.firstPeriodId)['divisions.1.supervisor']).toBe('Reyes');
    expect(scene.getValues('CW-F')['divisions.1.supervisor']).toBe('Novak');
  });
});

describe('adding units', () => {
  function saveArrivals(...names) {
    return scene.saveEdit((edit, periodId) =>
      addArrivals(
        edit,
        periodId,
        names.map(name => ({ name, crewCount: null })),
      ),
    );
  }

  it('parses a pasted list, and counts a repeated name once', () => {
    expect(parseNameList(' Engine  9,, e-1;E 1\r\nMedic 3\tEngine 1-1\nEngine 11,')).toEqual([
      'Engine 9',
      'e-1',
      'Medic 3',
      'Engine 1-1',
      'Engine 11',
    ]);
  });

  it('reports each name that resembles one on the roster as ambiguous', () => {
    const { ambiguousArrivals } = saveArrivals('Engine 4', 'M3', 'l-7', 'Medic 3');

    expect(ambiguousArrivals.map(({ name }) => name)).toEqual(['Engine 4', 'l-7', 'Medic 3']);
    expect(scene.getUnitNames()).toEqual(['E4', 'L7', 'M3']);
  });

  it('returns a released unit to Staging when it is the same unit', () => {
    saveRelease('14:30', 'E4');
    const [arrival] = saveArrivals('Engine 4').ambiguousArrivals;

    saveBoardEdit(scene, '15:10', (edit, target) => mergeArrival(edit, target, arrival));

    expect(getPlacementText(scene, 'E4')).toBe('Staging 15:10');
  });
});
