import { declareMayday, getOpenMaydays } from '../../src/domain/records/maydays';
import { getMissingUnits } from '../../src/domain/rollCall/missingMembers';
import { cancelRound } from '../../src/domain/rollCall/roundEdits';
import { getAssignments } from '../../src/domain/roster/assignments';
import { releaseUnit } from '../../src/domain/roster/moves';
import { removeUnit } from '../../src/domain/roster/unitEdits';
import { selectIncidentWithStatus } from '../../src/redux/incidents/selectors';
import { updateIncident } from '../../src/redux/incidents/thunks';
import { restoreDeletedItem } from '../../src/redux/recentlyDeleted/thunks';
import { loadIncidentData } from '../../src/redux/records/loadThunks';
import { setClock } from '../records/scene';
import { createDevices } from './support/devices';

const addEngine = scene => scene.addUnits({ E4: 4 });

function openRound(scene) {
  scene.addUnits({ E4: 4, L7: 3 });
  scene.startRound();
}

function addMayday(device) {
  device.saveEdit(edit => declareMayday(edit, 'fire', edit.now));
}

function getOpenDivisions({ data }) {
  return getAssignments(data).flatMap(({ isOpen, division }) => (isOpen ? division : []));
}

describe('a unit added on both sides', () => {
  async function createDuplicates(remoteUnits = { 'e-4': 4 }) {
    const [local, remote] = await createDevices();
    local.addUnits({ E4: 4 });
    // A later sequence makes the remote unit the duplicate.
    remote.addLogLine('On scene');
    remote.addUnits(remoteUnits);
    return [local, remote];
  }

  it('becomes one unit with the larger crew', async () => {
    const [local, remote] = await createDuplicates({ 'e-4': 5 });

    await local.mergeFrom(remote);

    expect(local.getUnitNames()).toEqual(['E4']);
    expect(local.getUnit('E4').crewCount).toBe(5);
  });

  it('stays two units by default when the names are only similar', async () => {
    const [local, remote] = await createDuplicates({ 'Engine 4': 4 });

    const { questions } = await local.mergeFrom(remote);

    expect(questions).toMatchObject([{ topic: 'sameUnit' }]);
    expect(local.getUnitNames()).toEqual(['E4', 'Engine 4']);
  });

  it('keeps the assignment and the shortfall of the duplicate', async () => {
    const [local, remote] = await createDuplicates();
    remote.moveUnit('E4', 'Roof');
    remote.callRound({ E4: 3 });

    await local.mergeFrom(remote);

    expect(local.getUnit('E4').division).toBe('Roof');
    expect(local.getMissingHeadline()).toBe('1 missing');
  });

  it("clears the duplicate's shortfall with a later full count", async () => {
    const [local, remote] = await createDuplicates();
    remote.callRound({ E4: 3 });
    await local.mergeFrom(remote);

    local.callRound({ E4: 4 });

    expect(local.getMissingHeadline()).toBe('');
  });

  it.each(['sameUnit', 'separateUnits'])(
    'applies the answer %s on the other device without a question',
    async answer => {
      const [local, remote] = await createDuplicates();
      await local.mergeFrom(remote, answer);

      const { questions } = await remote.mergeFrom(local);

      expect(questions).toEqual([]);
      expect(remote.getUnitNames()).toEqual(local.getUnitNames());
    },
  );

  it('receives what the other side later does to the duplicate', async () => {
    const [local, remote] = await createDuplicates();
    await local.mergeFrom(remote);
    remote.updateUnit('E4', { crewCount: 3 });
    remote.moveUnit('E4', 'Roof');

    const { questions } = await local.mergeFrom(remote);

    expect(questions).toEqual([]);
    expect(local.getUnitNames()).toEqual(['E4']);
    expect(local.getUnit('E4')).toMatchObject({ crewCount: 3, division: 'Roof' });
  });
});

describe('a unit changed on both sides', () => {
  it('keeps the chosen assignment open and ends the other', async () => {
    const [local, remote] = await createDevices(addEngine);
    local.moveUnit('E4', 'Division 2');
    remote.moveUnit('E4', 'Roof');

    const { questions } = await local.mergeFrom(remote, 'remote');

    expect(questions).toMatchObject([{ title: 'Where is E4 now?' }]);
    expect(getOpenDivisions(local)).toEqual(['Roof']);
    expect(getAssignments(local.data)).toHaveLength(2);
  });

  it('stays on scene by default when one side released it', async () => {
    const [local, remote] = await createDevices(addEngine);
    local.saveEdit((edit, periodId) => releaseUnit(edit, periodId, local.getUnit('E4').id));
    remote.moveUnit('E4', 'Roof');

    await local.mergeFrom(remote);

    expect(local.getUnit('E4')).toMatchObject({ isReleased: false, division: 'Roof' });
  });

  it('stays on the roster when one side removed it and the other assigned it', async () => {
    const [local, remote] = await createDevices(addEngine);
    local.saveEdit((edit, periodId) => removeUnit(edit, periodId, local.getUnit('E4').id));
    remote.moveUnit('E4', 'Roof');

    await local.mergeFrom(remote);

    expect(local.getUnit('E4')).toMatchObject({ crewCount: 4, division: 'Roof' });
  });

  it('asks once about a crew that the unit and its assignment both hold', async () => {
    const [local, remote] = await createDevices(scene =>
      scene.setValues('CW-F', { 'assignments.1.unit': 'E4', 'assignments.1.crewCount': '4' }),
    );
    local.updateUnit('E4', { crewCount: 3 });
    remote.updateUnit('E4', { crewCount: 5 });

    expect((await local.mergeFrom(remote)).questions).toHaveLength(1);
  });

  it.each([
    ['local', 'L7'],
    ['remote', 'R1'],
  ])('links a retyped assignment to the unit of the %s name', async (answer, name) => {
    const [local, remote] = await createDevices(scene => {
      scene.addUnits({ E4: 4, L7: 4, R1: 4 });
      scene.setValues('CW-F', { 'assignments.1.unit': 'E4' });
    });
    local.setValues('CW-F', { 'assignments.1.unit': 'L7' });
    remote.setValues('CW-F', { 'assignments.1.unit': 'R1' });

    await local.mergeFrom(remote, answer);

    expect(getAssignments(local.data)).toMatchObject([{ unitId: local.getUnit(name).id }]);
  });

  it('shows a change from a side that lacks the latest period', async () => {
    const [local, remote] = await createDevices(addEngine);
    await local.startNextPeriod();
    local.updateUnit('E4', { leader: 'Ruiz' });
    remote.updateUnit('E4', { crewCount: 5 });

    await local.mergeFrom(remote);

    expect(local.getUnit('E4')).toMatchObject({ leader: 'Ruiz', crewCount: 5 });
  });
});

describe('a missing member', () => {
  it('is not hidden by a concurrent full count', async () => {
    const [local, remote] = await createDevices(openRound);
    remote.saveAnswers({ E4: 3 });
    local.saveAnswers({ L7: 3, E4: 4 });

    await local.mergeFrom(remote);

    expect(local.getMissingHeadline()).toBe('1 missing');
    expect(local.getLatestRound().status).toBe('short');
  });

  it('is not withdrawn by a concurrent cancellation of the round', async () => {
    const [local, remote] = await createDevices(openRound);
    remote.saveAnswers({ E4: 3 });
    local.saveEdit(edit => cancelRound(edit, local.getLatestRound().id));

    await local.mergeFrom(remote);

    expect(local.getMissingHeadline()).toBe('1 missing');
  });

  it('arises from a crew that the other side raised during the round', async () => {
    const [local, remote] = await createDevices(openRound);
    local.saveAnswers({ E4: 4, L7: 3 });
    remote.updateUnit('E4', { crewCount: 5 });

    await local.mergeFrom(remote);

    expect(local.getMissingHeadline()).toBe('1 missing');
  });

  it('arises from a unit that joined the round on the other side', async () => {
    const [local, remote] = await createDevices(openRound);
    local.saveAnswers({ E4: 4, L7: 3 });
    remote.addUnits({ R1: 2 });

    await local.mergeFrom(remote);

    expect(local.getMissingHeadline()).toBe('1 unit not answered');
  });

  it('reopens an incident that the other side closed concurrently', async () => {
    const [local, remote] = await createDevices(addEngine);
    local.callRound({ E4: 3 });
    await remote.dispatch(updateIncident('fire', { closedAt: '2027-01-09T14:00:00.000-06:00' }));

    await local.mergeFrom(remote);

    expect(selectIncidentWithStatus(local.store.getState(), 'fire')).toMatchObject({
      closedAt: null,
      alerts: { missingUnits: [{ name: 'E4' }] },
    });
  });
});

it('keeps a Mayday open after a concurrent "Mayday cleared" in the All column', async () => {
  const [local, remote] = await createDevices();
  addMayday(local);
  setClock('14:30');
  remote.addLogLine('Member removed');
  remote.setValues('CW-F', { 'maydayOutcome.cleared': '1430' });

  await local.mergeFrom(remote);

  expect(getOpenMaydays(local.data)).toHaveLength(1);
});

it.each([
  ['PAR', 'units.3'],
  ['CW-F', 'assignments.1'],
])('names a unit that one side erased on %s and the other counted short', async (code, rowId) => {
  const [local, remote] = await createDevices(scene => {
    openRound(scene);
    scene.typeValues(code, { [`${rowId}.unit`]: 'E44', [`${rowId}.crewCount`]: '4' });
  });
  local.typeValues(code, { [`${rowId}.unit`]: '', [`${rowId}.crewCount`]: '' });
  remote.saveAnswers({ E44: 3 });

  await local.mergeFrom(remote);

  expect(getMissingUnits(local.data)).toMatchObject([{ name: 'E44', missingCount: 1 }]);
});

describe('a period that was deleted here', () => {
  async function createDeletion(editBeforeDeletion = _device => {}) {
    const [local, remote] = await createDevices(async scene => {
      addEngine(scene);
      await scene.startNextPeriod();
      scene.setValues('CW-F', { 'sizeUp.wind': 'NW' });
      addMayday(scene);
    });
    editBeforeDeletion(local);
    await local.deletePeriod();
    await local.restart();
    return [local, remote];
  }

  it('is asked about, and stays deleted by default', async () => {
    const [local, remote] = await createDeletion();

    const plan = await local.mergeFrom(remote);

    expect(plan).toMatchObject({ questions: [{ topic: 'deletedPeriod' }], changes: null });
  });

  it('is restored with its entries for the answer "restore"', async () => {
    const [local, remote] = await createDeletion();

    await local.mergeFrom(remote, 'restore');

    expect(local.getValues('CW-F')['sizeUp.wind']).toBe('NW');
  });

  it('counts a shortfall once when the deleted copy is restored too', async () => {
    const [local, remote] = await createDeletion();
    remote.callRound({ E4: 3 });
    await local.mergeFrom(remote, 'restore');

    await local.dispatch(restoreDeletedItem(remote.periodId));

    const { periods } = await local.dispatch(loadIncidentData('fire'));
    expect([periods.length, local.getMissingHeadline()]).toEqual([3, '1 missing']);
  });

  it('still imports a shortfall that the other side recorded in it', async () => {
    const [local, remote] = await createDeletion();
    remote.callRound({ E4: 3 });

    await local.mergeFrom(remote);

    expect(local.data.periods).toHaveLength(1);
    expect(local.getMissingHeadline()).toBe('1 missing');
  });

  it('does not reopen a Mayday that was cleared before the deletion', async () => {
    const clearMayday = device => device.setValues('CW-F', { 'mayday.1.cleared': '1400' });
    const [local, remote] = await createDeletion(clearMayday);

    await local.mergeFrom(remote);

    expect(getOpenMaydays(local.data)).toEqual([]);
  });

  it('leaves a later shortfall open when the other side deletes it too', async () => {
    const [local, remote] = await createDevices(async scene => {
      openRound(scene);
      await scene.startNextPeriod();
    });
    await local.deletePeriod(local.firstPeriodId);
    remote.saveAnswers({ E4: 3 });
    await remote.mergeFrom(local);

    await remote.deletePeriod(remote.firstPeriodId);

    expect(remote.getMissingHeadline()).toBe('1 missing');
  });

  it('is not deleted on the other side', async () => {
    const [local, remote] = await createDeletion();

    await remote.mergeFrom(local);

    expect(remote.getValues('CW-F')['sizeUp.wind']).toBe('NW');
  });
});
