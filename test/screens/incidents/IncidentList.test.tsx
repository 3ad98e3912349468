import { screen } from '@testing-library/react-native';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

it('shows the latest period after an earlier one was opened', async () => {
  await renderApp((await createIncidentFixture()).services);
  for (const name of [/Warehouse Fire/, 'Next OP', 'Start OP 2', /switch period/, /^OP 1/]) {
    await pressControl(name);
  }

  await pressControl('Back');

  expect(screen.getByText('OP 2 upcoming')).toBeOnTheScreen();
});

it('lists a new incident above one made while the clock was a year ahead', async () => {
  const nowMs = Date.now();
  jest.setSystemTime(Date.parse('2028-01-09T14:00-06:00'));
  const { services } = await createIncidentFixture();
  jest.setSystemTime(nowMs);
  await renderApp(services);

  await pressControl('New incident');
  await typeText('Incident name', 'Brush Fire');
  await pressControl('Save');
  await pressControl('Back');

  expect(screen.getAllByText(/^(Brush|Warehouse) Fire$/)[0]).toHaveTextContent('Brush Fire');
});
