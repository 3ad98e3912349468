import { readIncidentFile } from '../../src/domain/incidentFile/readFile';
import { cancelRound } from '../../src/domain/rollCall/roundEdits';
import { exportBackup } from '../../src/redux/incidentFile/exportThunks';
import { createIncident } from '../../src/redux/incidents/thunks';
import { openPeriod, readPeriodContent } from '../../src/redux/records/loadThunks';
import { setStrokes, typeFieldText } from '../../src/redux/worksheets/thunks';
import { NIGHT_PERIOD } from '../redux/support/storeFixture';
import { STROKE } from '../storage/support/builders';
import { createSqliteScene } from '../storage/support/damagedScene';
import { createDevice, exportText, MONITOR, openText } from './support/devices';

const SKETCH_FIELD_ID = 'sketch.drawing';
const ADDRESS_SQL = "id = 'sizeUp.address'";

let scene, damageRecords;

async function restoreBackup() {
  return createDevice((await scene.dispatch(exportBackup(MONITOR))).text);
}

beforeEach(async () => {
  ({ scene, damageRecords } = await createSqliteScene());
  await scene.dispatch(createIncident('flood', { name: 'Flood', number: null }, NIGHT_PERIOD));
  scene.setValues('CW-F', { 'sizeUp.address': '400 Elm St', 'sizeUp.wind': 'NW' });
  const strokes = [STROKE, { ...STROKE, id: 'stroke-2' }];
  scene.dispatch(setStrokes(scene.periodId, 'CW-F', SKETCH_FIELD_ID, strokes));
  scene.addUnits({ L7: 4 });
  scene.callRound({ L7: 3 });
  await scene.startNextPeriod();
  scene.setValues('CW-F', { 'sizeUp.wind': 'Calm' });
});

describe('a backup with an unreadable period', () => {
  beforeEach(() => damageRecords("period_id = 'fire-1'"));

  it('holds every incident', async () => {
    const { text } = await scene.dispatch(exportBackup(MONITOR));

    const { snapshots } = await readIncidentFile(text);

    expect(snapshots.map(({ incident }) => incident.id).sort()).toEqual(['fire', 'flood']);
  });

  it('holds the other periods, with the entries that could not be saved', async () => {
    await scene.dispatch(openPeriod(scene.periodId));
    scene.setValues('CW-F', { 'sizeUp.address': '402 Elm St' });

    expect((await restoreBackup()).getValues('CW-F')).toEqual({
      'sizeUp.address': '402 Elm St',
      'sizeUp.wind': 'Calm',
    });
  });

  it("holds that period's missing unit", async () => {
    expect((await restoreBackup()).getMissingHeadline()).toBe('1 unit not answered');
  });

  it('is named as partial', async () => {
    const { cachePath } = await scene.dispatch(exportBackup(MONITOR));

    expect(cachePath).toMatch(/\/backup_2027-01-09_partial\.tailboard$/);
  });
});

it('holds the readable entries of a damaged period', async () => {
  await damageRecords(ADDRESS_SQL);
  const device = await restoreBackup();

  const { worksheets } = await device.dispatch(readPeriodContent(device.firstPeriodId));

  expect(worksheets['CW-F'].values).toEqual({ 'sizeUp.wind': 'NW' });
});

it('holds the readable strokes of a damaged sketch', async () => {
  await damageRecords("id = 'stroke-2'");
  const device = await restoreBackup();

  const { worksheets } = await device.dispatch(readPeriodContent(device.firstPeriodId));

  expect(worksheets['CW-F'].drawings[SKETCH_FIELD_ID].strokes).toEqual([STROKE]);
});

it.each([
  [ADDRESS_SQL, ['entries of OP 1 in Warehouse Fire']],
  ["id = 'stroke-2'", ['sketch strokes of OP 1 in Warehouse Fire']],
  ['FALSE', []],
])('names what it left out after damage where %s', async (whereSql, expectedParts) => {
  await damageRecords(whereSql);

  const { unreadableParts } = await scene.dispatch(exportBackup(MONITOR));

  expect(unreadableParts).toEqual(expectedParts);
});

it('opens although the units of a canceled round and of an erased count are unreadable', async () => {
  scene.addUnits({ E4: 3 });
  const { id } = scene.startRound();
  scene.dispatch(typeFieldText(scene.periodId, 'PAR', 'rounds.1.units.5.countedCount', '1'));
  scene.typeValues('PAR', { 'rounds.1.units.5.countedCount': '' });
  scene.saveEdit(edit => cancelRound(edit, id));
  await damageRecords("collection = 'PAR/units'");

  expect((await restoreBackup()).getUnitNames()).toEqual(['L7', 'E4']);
});

it('regains a lost entry from an earlier file', async () => {
  const earlierText = await exportText(scene.store);
  await damageRecords(ADDRESS_SQL);
  const device = await restoreBackup();

  await device.mergeText(earlierText);

  expect(await exportText(device.store)).toContain('400 Elm St');
});

it("keeps an intact device's crew and leader of a unit that the file replaces", async () => {
  scene.periodId = scene.firstPeriodId;
  scene.updateUnit('L7', { leader: 'Lt. Marsh' });
  const device = await createDevice(await exportText(scene.store));
  await damageRecords("period_id = 'fire-1'");

  await device.mergeFrom(scene);

  expect(device.getUnit('L7')).toMatchObject({ crewCount: 4, leader: 'Lt. Marsh' });
});

it('compares no file with a damaged incident', async () => {
  const earlierText = await exportText(scene.store);
  await damageRecords(ADDRESS_SQL);

  await expect(openText(scene.store, earlierText)).rejects.toThrow('corrupt');
});
