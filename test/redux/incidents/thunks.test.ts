import {
  selectIncident,
  selectIncidentSummaries,
  selectPeriod,
  selectPeriods,
} from '../../../src/redux/incidents/selectors';
import {
  createIncident,
  startNextPeriod,
  switchPeriod,
  updateIncident,
  updatePeriod,
} from '../../../src/redux/incidents/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readEntry } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { NIGHT_PERIOD } from '../support/storeFixture';

const FLOOD = { name: 'River Flood', number: null };

it('creates one incident when createIncident is dispatched twice', async () => {
  const { store } = await createIncidentFixture();
  const thunk = createIncident('flood', FLOOD, NIGHT_PERIOD);

  await Promise.all([store.dispatch(thunk), store.dispatch(thunk)]);

  expect(selectIncidentSummaries(store.getState())).toHaveLength(2);
  expect(selectPeriods(store.getState(), 'flood')).toHaveLength(1);
});

it('creates one period when startNextPeriod is dispatched twice', async () => {
  const { store, incidentId } = await createIncidentFixture();
  const thunk = startNextPeriod(incidentId, 'op2', NIGHT_PERIOD);

  await Promise.all([store.dispatch(thunk), store.dispatch(thunk)]);

  expect(selectPeriods(store.getState(), incidentId).map(period => period.index)).toEqual([1, 2]);
});

it('stores text typed just before Next OP in the period where it was typed', async () => {
  const { services, store, incidentId, periodId } = await createIncidentFixture();
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '400 Elm St' }));

  await store.dispatch(startNextPeriod(incidentId, 'op2', NIGHT_PERIOD));

  expect((await readEntry(services.repository, periodId)).values['sizeUp.address']).toBe(
    '400 Elm St',
  );
  expect(await readEntry(services.repository, 'op2')).toBeUndefined();
});

it('shows an updated incident', async () => {
  const { store, incidentId } = await createIncidentFixture();

  await store.dispatch(updateIncident(incidentId, FLOOD));

  expect(selectIncident(store.getState(), incidentId)).toMatchObject(FLOOD);
});

it('shows an updated period on its own and in the incident list', async () => {
  const { store, periodId } = await createIncidentFixture();

  await store.dispatch(updatePeriod(periodId, NIGHT_PERIOD));

  expect(selectPeriod(store.getState(), periodId)).toMatchObject(NIGHT_PERIOD);
  expect(selectIncidentSummaries(store.getState())[0].currentPeriod).toMatchObject(NIGHT_PERIOD);
});

it.each([
  ['createIncident', () => createIncident('flood', FLOOD, NIGHT_PERIOD)],
  ['updateIncident', ({ incidentId }) => updateIncident(incidentId, FLOOD)],
  ['startNextPeriod', ({ incidentId }) => startNextPeriod(incidentId, 'op2', NIGHT_PERIOD)],
  ['updatePeriod', ({ periodId }) => updatePeriod(periodId, NIGHT_PERIOD)],
])('%s rejects and changes no state when its write fails', async (_name, createThunk) => {
  const { services, store, ...ids } = await createIncidentFixture();
  const expectedState = store.getState();
  services.repository.failWrites();

  await expect(store.dispatch(createThunk(ids))).rejects.toThrow('disk is full');

  expect(store.getState()).toBe(expectedState);
});

it('switches to another period while writes fail', async () => {
  const { services, store, incidentId, periodId } = await createIncidentFixture();
  await store.dispatch(startNextPeriod(incidentId, 'op2', NIGHT_PERIOD));
  services.repository.failWrites();

  await store.dispatch(switchPeriod(periodId));

  expect(selectIncident(store.getState(), incidentId).currentPeriodId).toBe(periodId);
});
