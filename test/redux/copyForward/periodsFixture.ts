import { loadIncidents, startNextPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { createAppStore } from '../../../src/redux/store';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { NIGHT_PERIOD } from '../support/storeFixture';

/** Creates one period for each element of `periodValues`, with those values in worksheet `code`. */
export async function createPeriodsFixture(code, periodValues) {
  const fixture = await createIncidentFixture();
  const { store, incidentId } = fixture;
  const periodIds = periodValues.map((_, index) =>
    index === 0 ? fixture.periodId : `period-${index + 1}`,
  );
  for (const [index, periodId] of periodIds.entries()) {
    if (index > 0) {
      await store.dispatch(startNextPeriod(incidentId, periodId, NIGHT_PERIOD));
      await store.dispatch(openPeriod(periodId));
    }
    store.dispatch(setFieldValues(periodId, code, periodValues[index]));
  }
  return { ...fixture, latestPeriodId: periodIds.at(-1) };
}

/** Returns the fixture with a new store, which has opened only the latest period. */
export async function restartApp(fixture) {
  await fixture.store.dispatch(flushChanges());
  const store = createAppStore(fixture.services);
  await store.dispatch(loadIncidents());
  await store.dispatch(openPeriod(fixture.latestPeriodId));
  return { ...fixture, store };
}
