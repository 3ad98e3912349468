import { deleteIncident } from '../../../src/redux/incidents/thunks';
import { updateSettings } from '../../../src/redux/settings/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';

it('erases only the drafts of a deleted incident', async () => {
  const { services, store, incidentId } = await createIncidentFixture();
  const newIncident = { name: 'Elm St' };
  store.dispatch(
    updateSettings({ drafts: { newIncident, [`${incidentId}/addUnit`]: { name: 'Engine 4' } } }),
  );

  await store.dispatch(deleteIncident(incidentId));

  expect((await services.repository.getSettings()).drafts).toEqual({ newIncident });
});
