import { deleteIncident } from '../../../src/redux/incidents/thunks';
import { selectSettings } from '../../../src/redux/settings/slice';
import { updateSettings } from '../../../src/redux/settings/thunks';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { createIncidentFixture } from '../../support/incidentFixture';
import { launchStore } from '../support/storeFixture';

it('opens worksheets in Form mode at first', async () => {
  const store = await launchStore({ repository: createMemoryRepository() });

  expect(selectSettings(store.getState()).worksheetMode).toBe('form');
});

it('restores the last worksheet mode after a restart', async () => {
  const repository = createMemoryRepository();
  const store = await launchStore({ repository });
  store.dispatch(updateSettings({ worksheetMode: 'fieldList' }));

  const restartedStore = await launchStore({ repository });

  expect(selectSettings(restartedStore.getState()).worksheetMode).toBe('fieldList');
});

it('applies a setting that cannot be written', async () => {
  const repository = createMemoryRepository();
  const store = await launchStore({ repository });
  repository.failWrites();

  store.dispatch(updateSettings({ worksheetMode: 'fieldList' }));

  expect(await repository.getSettings()).toEqual({});
  expect(selectSettings(store.getState()).worksheetMode).toBe('fieldList');
});

it('erases only the drafts of a deleted incident', async () => {
  const { services, store, incidentId } = await createIncidentFixture();
  const newIncident = { name: 'Elm St' };
  store.dispatch(
    updateSettings({ drafts: { newIncident, [`${incidentId}/addUnit`]: { name: 'Engine 4' } } }),
  );

  await store.dispatch(deleteIncident(incidentId));

  expect((await services.repository.getSettings()).drafts).toEqual({ newIncident });
});
