import { DEFAULT_DEPARTMENT } from '../../src/domain/settings/department';
import { exportDepartment } from '../../src/redux/incidentFile/exportThunks';
import { importFile, planSeparateCopy } from '../../src/redux/incidentFile/importThunks';
import { selectIncident, selectIncidentSummaries } from '../../src/redux/incidents/selectors';
import { deleteIncident } from '../../src/redux/incidents/thunks';
import { selectDeletedItems } from '../../src/redux/recentlyDeleted/slice';
import { selectDepartment } from '../../src/redux/settings/slice';
import { changeDepartment } from '../../src/redux/settings/thunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { launchStore } from '../redux/support/storeFixture';
import {
  createDevice,
  createDevices,
  exportText,
  importText,
  MONITOR,
  openText,
} from './support/devices';
import { editSample, SAMPLE_TEXT } from './support/sampleFile';

it('rolls back when it is canceled after records were written', async () => {
  const repository = await openSqliteRepository(openLibsqlConnection());
  const store = await launchStore({ repository });
  const { plans } = await openText(store, SAMPLE_TEXT);
  const cancelImport = () => Promise.reject(new Error('Canceled'));

  const result = repository.importIncidents([plans[0].changes], {}, cancelImport);

  await expect(result).rejects.toThrow('Canceled');
  expect(await repository.listIncidents()).toEqual([]);
});

it('shows nothing of a file whose write failed', async () => {
  const [local, remote] = await createDevices();
  remote.setValues('CW-F', { 'sizeUp.wind': 'NW' });
  local.repository.failWrites();

  await expect(local.mergeFrom(remote)).rejects.toThrow('disk is full');

  expect(local.getValues('CW-F')).toEqual({});
});

it('exports a value that could not be saved', async () => {
  const [sender] = await createDevices();
  sender.repository.failWrites();

  sender.setValues('CW-F', { 'sizeUp.wind': 'Gusting' });

  expect(await exportText(sender.store)).toContain('Gusting');
});

it('keeps a separate copy under its own name, and the original as it was', async () => {
  const [local, remote] = await createDevices();
  remote.setValues('CW-F', { 'sizeUp.wind': 'Gusting' });
  const file = await openText(local.store, await exportText(remote.store));

  await local.dispatch(importFile({ ...file, plans: file.plans.map(planSeparateCopy) }, MONITOR));

  await local.restart();
  const copy = selectIncidentSummaries(local.store.getState()).find(({ id }) => id !== 'fire');
  expect(copy.name).toBe('Warehouse Fire (copy)');
  expect(await exportText(local.store, copy.id)).toContain('Gusting');
  expect(local.getValues('CW-F')).toEqual({});
});

it('assigns new ids to periods whose ids another incident uses', async () => {
  const { store, firstPeriodId } = await createDevice(SAMPLE_TEXT);

  await importText(
    store,
    editSample(({ incident }) => (incident.id = 'other')),
  );

  expect(selectIncident(store.getState(), 'other').periods[0].id).not.toBe(firstPeriodId);
});

describe('an incident in Recently deleted', () => {
  async function importOverDeletion() {
    const [local, remote] = await createDevices();
    local.setValues('CW-F', { 'sizeUp.wind': 'NW' });
    await local.dispatch(deleteIncident('fire'));
    await local.mergeFrom(remote);
    return local;
  }

  it('is restored with the local values that the file lacks', async () => {
    expect((await importOverDeletion()).getValues('CW-F')).toEqual({ 'sizeUp.wind': 'NW' });
  });

  it('is removed from the deleted items', async () => {
    const { store, repository } = await importOverDeletion();

    expect(selectDeletedItems(store.getState())).toEqual([]);
    expect(await repository.listDeletedItems()).toEqual([]);
  });
});

describe('My department', () => {
  it('is restored from a backup', async () => {
    const device = await createDevice(SAMPLE_TEXT);

    await device.restart();

    const department = selectDepartment(device.store.getState());
    expect(department).toMatchObject({
      userName: 'Capt. Peña',
      groups: [{ name: 'First alarm', unitIds: [department.units[0].id] }],
    });
  });

  it("merges into another user's department without setting userName", async () => {
    const { text } = (await createDevice(SAMPLE_TEXT)).dispatch(exportDepartment());
    const store = await launchStore({ repository: createMemoryRepository() });
    const units = [{ id: 'own', name: 'engine-4', crewCount: 3 }];
    await store.dispatch(changeDepartment(() => ({ ...DEFAULT_DEPARTMENT, units })));

    await importText(store, text);

    expect(selectDepartment(store.getState())).toMatchObject({
      userName: '',
      units,
      groups: [{ name: 'First alarm', unitIds: ['own'] }],
      hospitals: ['Mercy General'],
    });
  });
});
