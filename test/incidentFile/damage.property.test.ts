import fc from 'fast-check';
import { readIncidentFile } from '../../src/domain/incidentFile/readFile';
import { getIncidentAlerts } from '../../src/domain/records/incidentHeader';
import { createSqliteScene } from '../storage/support/damagedScene';
import { createDevices, exportText, importText } from './support/devices';
import { RANDOM_EDITS } from './support/randomEdits';

const step = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(RANDOM_EDITS)), fc.constant('answerRollCall')),
  number: fc.nat(9999),
});

const run = fc.record({
  steps: fc.array(step, { minLength: 50, maxLength: 50 }),
  damageInterval: fc.integer({ min: 1, max: 7 }),
});

/** Returns the alerts of a random incident, and those in its file once some rows are unreadable. */
async function exportDamagedIncident({ steps, damageInterval }) {
  const [device] = await createDevices(scene => scene.addUnits({ E4: 4, L7: 3 }), 1);
  for (const [index, { name, number }] of steps.entries()) {
    await RANDOM_EDITS[name](device, { number, token: `token${index}x`, tokens: new Set() });
  }
  const { scene, damageRecords } = await createSqliteScene();
  await importText(scene.store, await exportText(device.store));
  const expectedAlerts = getIncidentAlerts(scene.data);
  await damageRecords(`rowid % ${damageInterval} = 0`);
  const { snapshots } = await readIncidentFile(await exportText(scene.store));
  return { expectedAlerts, alerts: snapshots[0].incident.alerts };
}

function listAlerts({ missingUnits, openMaydayCount }) {
  const maydays = Array.from({ length: openMaydayCount }, (_, index) => `Mayday ${index + 1}`);
  return [...missingUnits.map(unit => unit.unitId), ...maydays];
}

it('exports every open alert whichever records are unreadable', () => {
  const property = fc.asyncProperty(fc.noBias(run), async values => {
    const { expectedAlerts, alerts } = await exportDamagedIncident(values);

    expect(listAlerts(alerts)).toEqual(expect.arrayContaining(listAlerts(expectedAlerts)));
  });
  const numRuns = Number(process.env.DAMAGE_RUN_COUNT ?? 30);
  return fc.assert(property, { seed: 1, numRuns, endOnFailure: true, includeErrorInReport: true });
});
