import { selectIncidentSummaries } from '../src/redux/incidents/selectors';
import { loadIncidents } from '../src/redux/incidents/thunks';
import { readPeriodContent } from '../src/redux/records/loadThunks';
import { createAppStore } from '../src/redux/store';
import { getOpenRepository } from './standIns/database';
import { files } from './standIns/files';

/** Reads every incident through a new store, so the result is what a restart would show. */
export async function readStoredIncidents(): Promise<unknown[]> {
  const { dispatch, getState } = createAppStore({ repository: getOpenRepository(), files });
  await dispatch(loadIncidents());
  return Promise.all(
    selectIncidentSummaries(getState()).map(async incident => {
      const contents = await Promise.all(
        incident.periods.map(({ id }) => dispatch(readPeriodContent(id))),
      );
      return { incident, contents };
    }),
  );
}
