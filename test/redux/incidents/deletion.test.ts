import {
  getIncidentExportsDirectory,
  getPeriodSketchesDirectory,
} from '../../../src/domain/incident/cachePaths';
import { deleteIncident, deletePeriod, startNextPeriod } from '../../../src/redux/incidents/thunks';
import { selectFieldValues } from '../../../src/redux/worksheets/selectors';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readEntry } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { NIGHT_PERIOD } from '../support/storeFixture';

let services, store, incidentId, periodId, otherSketchPath;
const otherExportPath = `${getIncidentExportsDirectory('flood')}/package.pdf`;

beforeEach(async () => {
  ({ services, store, incidentId, periodId } = await createIncidentFixture());
  await store.dispatch(startNextPeriod(incidentId, 'op2', NIGHT_PERIOD));
  otherSketchPath = `${getPeriodSketchesDirectory(incidentId, 'op2')}/sketch.png`;
  [
    otherExportPath,
    otherSketchPath,
    `${getIncidentExportsDirectory(incidentId)}/package.pdf`,
    `${getPeriodSketchesDirectory(incidentId, periodId)}/sketch.png`,
  ].forEach(cachePath => services.files.cacheFiles.set(cachePath, Buffer.alloc(1)));
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '400 Elm St' }));
});

it("deletes an incident's cached exports and sketches", async () => {
  await store.dispatch(deleteIncident(incidentId));

  expect([...services.files.cacheFiles.keys()]).toEqual([otherExportPath]);
});

it("deletes a period's cached sketches and its incident's exports", async () => {
  await store.dispatch(deletePeriod(periodId));

  expect([...services.files.cacheFiles.keys()]).toEqual([otherExportPath, otherSketchPath]);
});

describe.each([
  ['deleteIncident', () => deleteIncident(incidentId)],
  ['deletePeriod', () => deletePeriod(periodId)],
])('%s', (_name, createThunk) => {
  it('removes the period and its content from the store', async () => {
    await store.dispatch(createThunk());

    expect(selectFieldValues(store.getState(), periodId, 'CW-F')).toEqual({});
  });

  it('resolves when it is dispatched twice', async () => {
    const results = await Promise.allSettled([createThunk(), createThunk()].map(store.dispatch));

    expect(results.map(result => result.status)).toEqual(['fulfilled', 'fulfilled']);
  });

  it('makes a later edit to the period a no-op', async () => {
    await store.dispatch(createThunk());

    store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': 'Late blur' }));

    expect(store.getSaveStatus()).toBe('saved');
  });

  it('keeps the unsaved changes when it fails', async () => {
    services.repository.failWrites();
    await expect(store.dispatch(createThunk())).rejects.toThrow('disk is full');

    services.repository.stopFailing();
    await store.dispatch(flushChanges());

    expect((await readEntry(services.repository, periodId)).values['sizeUp.address']).toBe(
      '400 Elm St',
    );
  });

  it('succeeds when a cached file cannot be deleted', async () => {
    services.files.deleteCachePath.mockRejectedValue(new Error('EACCES'));

    await store.dispatch(createThunk());

    expect(JSON.stringify(await services.repository.listIncidents())).not.toContain(periodId);
  });
});
