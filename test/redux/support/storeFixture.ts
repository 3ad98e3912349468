import { loadIncidents } from '../../../src/redux/incidents/thunks';
import { loadDeletedItems } from '../../../src/redux/recentlyDeleted/thunks';
import { loadSettings } from '../../../src/redux/settings/thunks';
import { createAppStore } from '../../../src/redux/store';

export const NIGHT_PERIOD = {
  start: '2027-01-09T20:00:00.000-06:00',
  end: '2027-01-10T08:00:00.000-06:00',
  completedBy: null,
};

/** A new store in the state that follows a launch. */
export async function launchStore({ repository, files = { deleteCachePath: async () => {} } }) {
  const store = createAppStore({ repository, files });
  await store.dispatch(loadIncidents());
  await store.dispatch(loadDeletedItems());
  await store.dispatch(loadSettings());
  return store;
}
