import { fireEvent, screen } from '@testing-library/react-native';
import { getDefaultPeriodRange } from '../../../src/domain/incident/periods';
import { buildIncident } from '../../../src/domain/records/incidentHeader';
import { createFakeServices } from '../../support/fakeServices';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

async function requestDeletion() {
  const services = await renderApp((await createIncidentFixture()).services);
  fireEvent(screen.getByRole('button', { name: /Warehouse Fire/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  return services;
}

it('deletes an incident through the screen reader action', async () => {
  await requestDeletion();

  await pressControl('Delete');

  expect(screen.getByText('No incidents yet')).toBeOnTheScreen();
});

it('keeps the confirmation open when the delete fails', async () => {
  const { repository } = await requestDeletion();
  repository.failWrites();

  await pressControl('Delete');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete/);
});

it('mounts only the first rows of 1,000 incidents', async () => {
  const services = createFakeServices();
  const range = getDefaultPeriodRange(Date.now());
  for (let index = 0; index < 1000; index++) {
    const incident = { id: `incident-${index}`, name: `Drill ${index}`, number: null };
    const period = { ...range, id: `period-${index}`, incidentId: incident.id, completedBy: null };
    await services.repository.saveIncident(buildIncident(incident, period, range.start));
  }

  await renderApp(services);

  expect(screen.getAllByText(/^Drill/).length).toBeLessThan(50);
});

it('names an open Mayday, and the unit and location of a missing member', async () => {
  const { services } = await createIncidentFixture();
  const [incident] = await services.repository.listIncidents();
  const missingUnit = { unitId: 'l7', name: 'Ladder 7', location: 'Roof', missingCount: 1 };
  const alerts = { openMaydayCount: 1, missingUnits: [missingUnit] };
  await services.repository.saveIncident({ ...incident, alerts });

  await renderApp(services);

  expect(screen.getByRole('button', { name: /Warehouse Fire/ })).toHaveTextContent(
    /Mayday1 missingLadder 7 · Roof/,
  );
});
