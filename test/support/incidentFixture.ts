import { createIncident } from '../../src/redux/incidents/thunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { createAppStore } from '../../src/redux/store';
import { createFakeServices } from './fakeServices';

/** A store that holds "Warehouse Fire", with its OP 1 open. */
export async function createIncidentFixture(services = createFakeServices()) {
  const store = createAppStore({ repository: services.repository, files: services.files });
  const incident = await store.dispatch(
    createIncident(
      'incident-1',
      { name: 'Warehouse Fire', number: '27-000412' },
      {
        start: '2027-01-09T08:00:00.000-06:00',
        end: '2027-01-09T20:00:00.000-06:00',
        completedBy: 'Battalion 2',
      },
    ),
  );
  await store.dispatch(openPeriod(incident.currentPeriodId));
  return { services, store, incidentId: incident.id, periodId: incident.currentPeriodId };
}
