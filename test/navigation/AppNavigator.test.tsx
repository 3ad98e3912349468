import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createIncidentFixture } from '../support/incidentFixture';
import { pressControl, renderApp } from '../support/renderApp';

/** On a phone, every mount in one runtime gets the same repository. */
async function openIncidentDetail() {
  const { services } = await createIncidentFixture();
  services.database.openRepository.mockResolvedValue(services.repository);
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  return services;
}

function remountApp(services) {
  screen.unmount();
  render(<App services={services} />);
}

it('returns to the same screen when Android recreates the activity', async () => {
  const services = await openIncidentDetail();

  remountApp(services);

  expect(await screen.findByRole('tab', { name: /Worksheets/ })).toBeOnTheScreen();
});

it('starts at the incident list when the database was reopened', async () => {
  const services = await openIncidentDetail();
  services.database.openRepository.mockResolvedValue({ ...services.repository });

  remountApp(services);

  expect(await screen.findByRole('button', { name: 'New incident' })).toBeOnTheScreen();
});

it('does not return to a screen that threw while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await openIncidentDetail();
  services.DateTimePicker = () => {
    throw new Error('Simulated render error');
  };
  await pressControl('More actions');
  await pressControl('Edit OP');
  await pressControl(/^Start date/);

  await pressControl('Back to incidents');

  expect(await screen.findByRole('button', { name: 'New incident' })).toBeOnTheScreen();
});
