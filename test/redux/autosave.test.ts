import { startAutosave } from '../../src/redux/autosave';
import { selectIsDatabaseDamaged } from '../../src/redux/database/selectors';
import { flushChanges } from '../../src/redux/records/editThunks';
import { setFieldValues } from '../../src/redux/worksheets/thunks';
import { readEntry } from '../storage/support/repositories';
import { createIncidentFixture } from '../support/incidentFixture';

let services, store, periodId, stopAutosave;

beforeEach(async () => {
  ({ services, store, periodId } = await createIncidentFixture());
  stopAutosave = startAutosave(store, services.systemEvents);
  await store.dispatch(flushChanges());
  store.dispatch(setFieldValues(periodId, 'CW-F', { address: '400 Elm St' }));
});

async function failPendingWrite() {
  services.repository.failNextWrite();
  await store.dispatch(flushChanges());
  expect(store.getSaveStatus()).toBe('notSaved');
}

it('writes pending text as soon as the app leaves the foreground', async () => {
  services.systemEvents.emitAppActivity(false);
  await Promise.resolve();

  const { values } = await readEntry(services.repository, periodId);
  expect(values).toEqual({ address: '400 Elm St' });
});

it('retries a failed write on return to the foreground', async () => {
  await failPendingWrite();

  services.systemEvents.emitAppActivity(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getSaveStatus()).toBe('saved');
});

it('retries a failed write with the next change', async () => {
  await failPendingWrite();

  store.dispatch(setFieldValues(periodId, 'CW-A', { isUnified: true }));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getSaveStatus()).toBe('saved');
});

it('retries every 5 seconds while writes fail', async () => {
  await failPendingWrite();
  services.repository.failWrites();
  const saveChanges = jest.spyOn(services.repository, 'saveChanges');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(saveChanges).toHaveBeenCalledTimes(3);
});

it('resumes retrying when it is started again', async () => {
  await failPendingWrite();
  stopAutosave();
  services.repository.failNextWrite();

  startAutosave(store, services.systemEvents);
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getSaveStatus()).toBe('saved');
});

it('leaves no timer running after a successful retry', async () => {
  await failPendingWrite();

  await jest.advanceTimersByTimeAsync(5000);

  expect(jest.getTimerCount()).toBe(0);
});

it('leaves no timer running after it is stopped', async () => {
  await failPendingWrite();

  stopAutosave();

  expect(jest.getTimerCount()).toBe(0);
});

it('reports damage that is found after launch', () => {
  services.repository.simulateDamage();

  expect(selectIsDatabaseDamaged(store.getState())).toBe(true);
});
