import { startAutosave } from '../../src/redux/autosave';
import { selectIsDatabaseDamaged } from '../../src/redux/database/slice';
import { selectFieldValue } from '../../src/redux/worksheets/selectors';
import { getErrorLines } from '../../src/services/errorLog';
import { flushChanges } from '../../src/redux/records/editThunks';
import { setFieldValues, typeFieldText } from '../../src/redux/worksheets/thunks';
import { readEntry } from '../storage/support/repositories';
import { createIncidentFixture } from '../support/incidentFixture';

let services, store, periodId, stopAutosave;

beforeEach(async () => {
  ({ services, store, periodId } = await createIncidentFixture());
  stopAutosave = startAutosave(store, services.systemEvents);
  await store.dispatch(flushChanges());
  store.dispatch(typeFieldText(periodId, 'CW-F', 'sizeUp.address', '400 Elm St'));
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
  expect(values).toEqual({ 'sizeUp.address': '400 Elm St' });
});

it('retries a failed write on return to the foreground', async () => {
  await failPendingWrite();

  services.systemEvents.emitAppActivity(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getSaveStatus()).toBe('saved');
});

it('retries a failed write with the next change', async () => {
  await failPendingWrite();

  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.hazards.truss': true }));
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getSaveStatus()).toBe('saved');
});

it('retries every 5 seconds while writes fail', async () => {
  await failPendingWrite();
  services.repository.failWrites();
  const saveRecords = jest.spyOn(services.repository, 'saveRecords');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(saveRecords).toHaveBeenCalledTimes(3);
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

it('resolves a typed time when the app leaves the foreground', async () => {
  store.dispatch(typeFieldText(periodId, 'CW-F', 'benchmarks.gasOff', '1330'));

  services.systemEvents.emitAppActivity(false);
  await Promise.resolve();

  const { values } = await readEntry(services.repository, periodId);
  expect(values['benchmarks.gasOff']).toBe('2027-01-09T13:30:00.000-06:00');
});

it('leaves a half-typed time as it is when it retries', async () => {
  await failPendingWrite();
  services.repository.failWrites();
  store.dispatch(typeFieldText(periodId, 'CW-F', 'benchmarks.gasOff', '133'));

  await jest.advanceTimersByTimeAsync(5000);

  expect(selectFieldValue(store.getState(), periodId, 'CW-F', 'benchmarks.gasOff')).toBe('133');
});

it('logs the cause of a failed write', async () => {
  await failPendingWrite();

  expect(getErrorLines().at(-1)).toContain('saveChanges | Error | database or disk is full');
});
