import { getOpenMaydays, updateMayday } from '../../src/domain/records/maydays';
import { accountForUnit } from '../../src/domain/rollCall/roundEdits';
import { selectIncidentWithStatus } from '../../src/redux/incidents/selectors';
import { addMayday } from '../../src/redux/mayday/thunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { selectStatusItems } from '../../src/redux/status/alarms';
import { salvageDatabase } from '../../src/storage/salvage/salvageDatabase';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { createSqliteScene } from '../storage/support/damagedScene';

const FIRST_PERIOD_SQL = "period_id = 'fire-1'";

let scene, connection, damageRecords;

async function openDamaged(whereSql) {
  await damageRecords(whereSql);
  await scene.dispatch(openPeriod(scene.periodId));
}

/** Runs Recover, with the entries that could not be saved. */
async function recoverDatabase() {
  const changes = scene.dispatch((_dispatch, _getState, { writeQueue }) =>
    writeQueue.getPendingChanges(),
  );
  scene.repository = createMemoryRepository();
  const unsavedRecords = changes.flatMap(change => change.records);
  await salvageDatabase(connection, scene.repository, unsavedRecords);
  await scene.restart();
}

function findStatusItem(kind) {
  const items = selectStatusItems(scene.store.getState(), 'fire', Date.now());
  return items.find(item => item.kind === kind);
}

function accountForLadder() {
  scene.saveEdit((edit, periodId) => accountForUnit(edit, periodId, scene.getUnit('L7').id));
}

beforeEach(async () => {
  ({ scene, connection, damageRecords } = await createSqliteScene());
  scene.typeValues('CW-F', {
    'sizeUp.address': '400 Elm St',
    'assignments.1.unit': 'L7',
    'assignments.1.crewCount': '4',
    'assignments.1.division': 'Roof',
  });
  scene.callRound({ L7: 3 });
  scene.dispatch(addMayday('fire'));
  await scene.startNextPeriod();
});

it('shows a shortfall whose period has another unreadable row', async () => {
  await openDamaged("id = 'sizeUp.address'");

  expect(findStatusItem('missing')).toMatchObject({ title: '1 missing', detail: 'L7 · Roof' });
});

it('shows a shortfall before any record has been read', async () => {
  await damageRecords(FIRST_PERIOD_SQL);

  expect(findStatusItem('missing')).toMatchObject({ title: '1 missing', detail: 'L7 · Roof' });
});

it('shows a readable Mayday once', async () => {
  await openDamaged("id = 'sizeUp.address'");

  expect(getOpenMaydays(scene.data)).toHaveLength(1);
});

it('says that alerts may be missing when none is open', async () => {
  accountForLadder();

  await openDamaged(FIRST_PERIOD_SQL);

  expect(findStatusItem('damaged')).toMatchObject({
    tone: 'danger',
    title: 'OP 1 is damaged',
    detail: 'Alerts may be missing',
  });
});

it('raises no alert for a unit that was accounted for before the damage', async () => {
  accountForLadder();

  await openDamaged(FIRST_PERIOD_SQL);

  expect(findStatusItem('missing')).toBeUndefined();
});

it('reports no damage for an intact incident', () => {
  expect(findStatusItem('damaged')).toBeUndefined();
});

it('replaces an unreadable unit with the crew of its latest round', async () => {
  scene.updateUnit('L7', { crewCount: 5 });
  scene.callRound({ L7: 5 });
  await scene.startNextPeriod();

  await openDamaged("collection = 'PAR/units'");

  expect(scene.getUnit('L7').crewCount).toBe(5);
});

it('keeps the shortfall of an unreadable round open for the count of a reduced crew', async () => {
  scene.updateUnit('L7', { crewCount: 3 });
  await openDamaged("collection = 'PAR/rounds'");

  scene.callRound({ L7: 3 });

  expect(findStatusItem('missing')).toMatchObject({ title: '1 missing' });
});

describe.each([
  ['answer', "collection GLOB 'PAR/answers/*'"],
  ['unit', "collection = 'PAR/units'"],
  ['round', "collection = 'PAR/rounds'"],
  ['whole period', FIRST_PERIOD_SQL],
])('a shortfall whose %s is unreadable', (_description, whereSql) => {
  beforeEach(() => openDamaged(whereSql));

  it('names its unit and location in the status', () => {
    expect(findStatusItem('missing')).toMatchObject({ tone: 'danger', detail: 'L7 · Roof' });
  });

  it('stays on the incident list after an edit', () => {
    scene.setValues('CW-F', { 'sizeUp.wind': 'NW' });

    const { alerts } = selectIncidentWithStatus(scene.store.getState(), 'fire');
    expect(alerts.missingUnits).toMatchObject([{ name: 'L7' }]);
  });

  it('is called in the next round', () => {
    expect(scene.startRound().members).toMatchObject([{ name: 'L7', wasShort: true }]);
  });

  it('stays open after Recover', async () => {
    await recoverDatabase();

    expect(findStatusItem('missing')).toMatchObject({ detail: 'L7 · Roof' });
  });

  it('stays cleared after Recover once it was accounted for', async () => {
    accountForLadder();

    await recoverDatabase();

    expect(findStatusItem('missing')).toBeUndefined();
  });
});

describe('an open Mayday that is unreadable', () => {
  beforeEach(() => openDamaged("collection = 'CW-F/mayday'"));

  it('is in the status', () => {
    expect(findStatusItem('mayday')).toMatchObject({ tone: 'danger', title: 'Mayday 1' });
  });

  it('stays open after Recover', async () => {
    await recoverDatabase();

    expect(getOpenMaydays(scene.data)).toHaveLength(1);
  });

  it('stays cleared after Recover once it was cleared', async () => {
    const [{ id }] = getOpenMaydays(scene.data);
    scene.saveEdit(edit => updateMayday(edit, id, { cleared: edit.now }));

    await recoverDatabase();

    expect(getOpenMaydays(scene.data)).toEqual([]);
  });
});
