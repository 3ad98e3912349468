import {
  selectIncident,
  selectIncidentSummaries,
  selectLatestPeriod,
  selectPeriod,
} from '../../../src/redux/incidents/selectors';
import { createIncident, startNextPeriod, switchPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { launchStore, NIGHT_PERIOD } from '../support/storeFixture';

let services, store, incidentId, periodId;

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-01-09T14:00:00Z'));
  ({ services, store, incidentId, periodId } = await createIncidentFixture());
  await store.dispatch(startNextPeriod(incidentId, 'op2', NIGHT_PERIOD));
  jest.advanceTimersByTime(60_000);
  await store.dispatch(createIncident('flood', { name: 'Flood', number: null }, NIGHT_PERIOD));
  jest.advanceTimersByTime(60_000);
});

async function saveAddress() {
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': `${Date.now()} Elm St` }));
  await store.dispatch(flushChanges());
}

it('lists the last edited incident first', async () => {
  await saveAddress();

  const summaries = selectIncidentSummaries(store.getState());
  expect(summaries.map(summary => summary.id)).toEqual([incidentId, 'flood']);
});

it('keeps the identity of the list through further saves in the same minute', async () => {
  await saveAddress();
  const summaries = selectIncidentSummaries(store.getState());

  jest.advanceTimersByTime(59_000);
  await saveAddress();

  expect(selectIncidentSummaries(store.getState())).toBe(summaries);
});

it('shows the time of a save in the next minute', async () => {
  await saveAddress();

  jest.advanceTimersByTime(60_000);
  await saveAddress();

  expect(Date.parse(selectIncidentSummaries(store.getState())[0].updatedAt)).toBe(Date.now());
});

it('keeps the order after a restart', async () => {
  await saveAddress();

  const restartedStore = await launchStore(services);

  expect(selectIncidentSummaries(restartedStore.getState())[0].id).toBe(incidentId);
});

it('keeps the order when the period is switched', async () => {
  await store.dispatch(switchPeriod(periodId));

  expect(selectIncidentSummaries(store.getState())[0].id).toBe('flood');
});

it('selects the latest period while an earlier one is current', async () => {
  await store.dispatch(switchPeriod(periodId));

  expect(selectLatestPeriod(store.getState(), incidentId).id).toBe('op2');
});

it('keeps the identity of the incident and the period when a field is saved', async () => {
  const incident = selectIncident(store.getState(), incidentId);
  const period = selectPeriod(store.getState(), periodId);

  await saveAddress();

  expect(selectIncident(store.getState(), incidentId)).toBe(incident);
  expect(selectPeriod(store.getState(), periodId)).toBe(period);
});

it('takes the time of the last edit even when the clock was ahead before', async () => {
  const correctMs = Date.now();
  jest.setSystemTime(Date.parse('2028-01-09T14:00:00Z'));
  await saveAddress();
  jest.setSystemTime(correctMs);

  await saveAddress();

  expect(Date.parse(selectIncidentSummaries(store.getState())[0].updatedAt)).toBe(correctMs);
});
