import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { openPeriod } from '../../../src/redux/periodContent/thunks';
import { loadParSummaries } from '../../../src/redux/rollCall/thunks';
import { launchStore, NIGHT_PERIOD } from '../support/storeFixture';

export async function openNextPeriod({ store, incidentId }, periodId = 'period-2') {
  await store.dispatch(startNextPeriod(incidentId, periodId, NIGHT_PERIOD));
  await store.dispatch(openPeriod(periodId));
  return periodId;
}

/** A new store on the same repository, in which only `periodId` has been opened. */
export async function relaunchInPeriod({ services, incidentId }, periodId) {
  const store = await launchStore(services);
  await store.dispatch(openPeriod(periodId));
  await store.dispatch(loadParSummaries(incidentId));
  return store;
}
