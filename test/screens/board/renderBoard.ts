import { screen } from '@testing-library/react-native';
import { DEFAULT_DEPARTMENT } from '../../../src/domain/settings/department';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

export async function createServices(departmentPatch = {}) {
  const services = createFakeServices();
  await services.repository.saveSettings({
    department: { ...DEFAULT_DEPARTMENT, ...departmentPatch },
  });
  return services;
}

/** Starts the app and a fire, which opens its Board at 14:00. */
export async function renderBoard(departmentPatch = {}) {
  const services = await renderApp(await createServices(departmentPatch));
  await pressControl('Fire');
  await screen.findByRole('tab', { name: 'Units' });
  return services;
}

export async function addTypedUnits(text) {
  await pressControl('Add units');
  await typeText(/separated by commas/, text);
  await pressControl(/^Add \d+ units?$/);
}
