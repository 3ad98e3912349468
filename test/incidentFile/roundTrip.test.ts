import { storeSampleIncidents } from '../../dev/samples/storeSampleIncidents';
import { readIncidentFile } from '../../src/domain/incidentFile/readFile';
import { hasValues } from '../../src/domain/records/record';
import { getParClock } from '../../src/domain/rollCall/parClock';
import { exportBackup } from '../../src/redux/incidentFile/exportThunks';
import { selectIncident, selectIncidentSummaries } from '../../src/redux/incidents/selectors';
import { deletePeriod } from '../../src/redux/incidents/thunks';
import { readIncidentPackage } from '../../src/redux/share/thunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { buildPackageBytes } from '../export/support/buildSamplePdf';
import { readPdfText } from '../export/support/readPdf';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createScene } from '../records/scene';
import { launchStore } from '../redux/support/storeFixture';
import { copyFixture } from '../storage/migrations/version1Support';
import { createDevice, exportText, importText, MONITOR } from './support/devices';
import { SAMPLE_TEXT } from './support/sampleFile';

async function launchDevice({ databasePath = ':memory:', hasSamples = false } = {}) {
  const repository = await openSqliteRepository(openLibsqlConnection(databasePath));
  await (hasSamples && storeSampleIncidents(repository));
  return launchStore({ repository });
}

async function readBackupText(store) {
  return (await store.dispatch(exportBackup(MONITOR))).text;
}

async function readPackageText(store, incidentId) {
  const incidentPackage = await store.dispatch(readIncidentPackage(incidentId));
  return readPdfText(await buildPackageBytes(incidentPackage));
}

it.each([
  ['the sample incidents', () => ({ hasSamples: true })],
  ['a migrated database', () => ({ databasePath: copyFixture('version1Full.db') })],
])('exports %s the same after a restore on an empty device', async (_name, getOptions) => {
  const text = await readBackupText(await launchDevice(getOptions()));
  const receiver = await launchDevice();

  await importText(receiver, text);

  expect(JSON.parse(await readBackupText(receiver)).incidents).toEqual(JSON.parse(text).incidents);
});

it('prints the same package on the receiving device', async () => {
  const [sender, receiver] = [await launchDevice({ hasSamples: true }), await launchDevice()];
  const { id } = selectIncidentSummaries(sender.getState())[0];

  await importText(receiver, await exportText(sender, id));

  const packageText = await readPackageText(receiver, id);
  expect(packageText).toContain('Dock Street');
  expect(packageText).toBe(await readPackageText(sender, id));
});

describe('an erased count of a blank row, in a round that Delete OP moved', () => {
  let text;

  beforeEach(async () => {
    const scene = await createScene();
    scene.addUnits({ E4: 4 });
    await scene.startNextPeriod();
    scene.callRound({ E4: 3 });
    scene.startRound();
    scene.typeValues('PAR', { 'rounds.2.units.2.countedCount': '4' });
    scene.typeValues('PAR', { 'rounds.2.units.2.countedCount': '' });
    await scene.dispatch(deletePeriod(scene.periodId));
    text = await exportText(scene.store);
  });

  it('is exported with the record of its unit, which version 2.0.0 requires', async () => {
    const [{ records }] = (await readIncidentFile(text)).snapshots;

    const { unitId } = records.find(({ values }) => values.countedCount === 4).values;

    expect(records.map(record => record.id)).toContain(unitId);
  });

  it('opens without the record of its unit, which version 2.0.0 omits', async () => {
    const root = JSON.parse(text);
    const [period] = root.incidents[0].periods;
    period.records = period.records.filter(hasValues);

    const device = await createDevice(JSON.stringify(root));

    expect(device.getMissingHeadline()).toBe('1 missing');
  });
});

describe('the sample file of version 1', () => {
  it('yields its worksheet values', async () => {
    const device = await createDevice(SAMPLE_TEXT);

    expect(device.getValues('CW-F', device.firstPeriodId)).toMatchObject({
      'sizeUp.address': '1200 Dock Street',
      'sizeUp.stories': '2',
      'sizeUp.basement.yes': true,
      'benchmarks.gasOff': '2027-01-09T14:04:00.000-06:00',
      'strategy.initial.offensive': true,
      'assignments.1.unit': 'Ladder 7',
    });
  });

  it('yields its roster', async () => {
    const device = await createDevice(SAMPLE_TEXT);

    expect(device.getUnitNames()).toEqual(['Engine 4', 'Ladder 7', 'Squad 5']);
  });

  it('yields its PAR clock', async () => {
    const device = await createDevice(SAMPLE_TEXT);

    expect(getParClock(device.data)).toMatchObject({
      intervalMinutes: 20,
      startedAt: expect.stringContaining('T14:20'),
    });
  });

  it('yields its open alerts', async () => {
    const device = await createDevice(SAMPLE_TEXT);

    expect(selectIncident(device.store.getState(), 'fire').alerts).toMatchObject({
      openMaydayCount: 1,
      missingUnits: [{ name: 'Ladder 7', location: 'Division 2', missingCount: 1 }],
    });
  });
});
