import { selectPeriod, selectPeriods } from '../../../src/redux/incidents/selectors';
import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { selectFieldValue } from '../../../src/redux/worksheets/selectors';
import { selectIsPeriodLoaded } from '../../../src/redux/records/selectors';
import { flushChanges } from '../../../src/redux/records/editThunks';
import {
  openPeriod,
  readEnteredText,
  readPeriodContent,
} from '../../../src/redux/records/loadThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { launchStore, NIGHT_PERIOD } from '../support/storeFixture';

const values = { 'sizeUp.address': '400 Elm St' };
let services, store, incidentId, periodId;

beforeEach(async () => {
  ({ services, incidentId, periodId } = await createIncidentFixture());
  store = await launchStore(services);
});

function getAddress(appStore) {
  return selectFieldValue(appStore.getState(), periodId, 'CW-F', 'sizeUp.address');
}

it("opens an earlier period with its values and its incident's periods after a restart", async () => {
  await store.dispatch(openPeriod(periodId));
  store.dispatch(setFieldValues(periodId, 'CW-F', values));
  await store.dispatch(startNextPeriod(incidentId, 'op2', NIGHT_PERIOD));
  const restartedStore = await launchStore(services);

  await restartedStore.dispatch(openPeriod(periodId));

  expect(getAddress(restartedStore)).toBe('400 Elm St');
  expect(selectPeriods(restartedStore.getState(), incidentId)).toHaveLength(2);
});

it('loads nothing for a deleted period', async () => {
  await store.dispatch(openPeriod('deleted'));

  expect(selectPeriod(store.getState(), 'deleted')).toBeUndefined();
  expect(selectIsPeriodLoaded(store.getState(), 'deleted')).toBe(false);
});

it('leaves a period unloaded, not empty, when it cannot be read', async () => {
  services.repository.failReads();

  await expect(store.dispatch(openPeriod(periodId))).rejects.toThrow('I/O');

  expect(selectIsPeriodLoaded(store.getState(), periodId)).toBe(false);
});

it('flushes before a period is read for export', async () => {
  await store.dispatch(openPeriod(periodId));
  store.dispatch(setFieldValues(periodId, 'CW-F', values));

  await store.dispatch(readPeriodContent(periodId));

  expect(store.getSaveStatus()).toBe('saved');
});

it('does not mark a period as loaded when it is read for export', async () => {
  await store.dispatch(readPeriodContent(periodId));

  expect(selectIsPeriodLoaded(store.getState(), periodId)).toBe(false);
});

describe('a value that cannot be written', () => {
  beforeEach(async () => {
    services.repository.failWrites();
    await store.dispatch(openPeriod(periodId));
    store.dispatch(setFieldValues(periodId, 'CW-F', values));
    await store.dispatch(flushChanges());
  });

  it('is read for export', async () => {
    const content = await store.dispatch(readPeriodContent(periodId));

    expect(content.worksheets['CW-F'].values).toEqual(values);
  });

  it('is read for search', async () => {
    const [{ content }] = await store.dispatch(readEnteredText([incidentId]));

    expect(content.worksheets['CW-F'].values).toEqual(values);
  });
});

it('keeps an edit that is made while a second load of its period is under way', async () => {
  const openings = [store.dispatch(openPeriod(periodId)), store.dispatch(openPeriod(periodId))];
  await openings[0];

  store.dispatch(setFieldValues(periodId, 'CW-F', values));
  await openings[1];

  expect(getAddress(store)).toBe('400 Elm St');
});
