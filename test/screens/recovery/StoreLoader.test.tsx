import { act, render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { openStore } from '../../../src/screens/recovery/openStore';
import { DamagedDatabaseError, NewerDatabaseError } from '../../../src/storage/errors';
import { createFakeServices } from '../../support/fakeServices';
import { readStoredContent } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

const damageError = new DamagedDatabaseError('database disk image is malformed');

async function renderFailedLaunch(error) {
  const services = createFakeServices();
  services.database.openRepository.mockRejectedValueOnce(error);
  render(<App services={services} />);
  await screen.findByRole('heading');
  return services;
}

async function dismissLateDamage() {
  const { repository } = await renderApp((await createIncidentFixture()).services);
  act(() => repository.simulateDamage());
  await pressControl('Go back');
}

it('deletes old exports but no cached sketch at launch', async () => {
  const services = createFakeServices();
  await services.files.writeCacheFile('exports/incident-1/package.pdf', '', 'utf8');
  await services.files.writeCacheFile('sketches/incident-1/sketch.png', '', 'utf8');

  await renderApp(services);

  expect([...services.files.cacheFiles.keys()]).toEqual(['sketches/incident-1/sketch.png']);
});

it('keeps unsaved changes when the app is remounted in the same runtime', async () => {
  const { services, periodId } = await createIncidentFixture();
  services.database.openRepository.mockResolvedValue(services.repository);
  const store = await openStore(services);
  services.repository.failWrites();
  await store.dispatch(openPeriod(periodId));
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '410 Dock Street' }));
  await store.dispatch(flushChanges());
  services.repository.stopFailing();

  await renderApp(services);

  const content = await readStoredContent(services.repository, periodId);
  expect(content.worksheets['CW-F'].values).toEqual({ 'sizeUp.address': '410 Dock Street' });
});

it('opens the app on retry after a failed open', async () => {
  await renderFailedLaunch(new Error('unable to open database file'));

  await pressControl('Try again');

  expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
});

it('offers no action that could replace a newer database', async () => {
  await renderFailedLaunch(new NewerDatabaseError(2, 1));

  expect(screen.getByRole('heading')).toHaveTextContent('Update Tailboard');
  expect(screen.queryByRole('button')).toBeNull();
});

it('opens the app after archiving a damaged database', async () => {
  const { database } = await renderFailedLaunch(damageError);

  await pressControl('Recover incidents');

  expect(database.archiveDatabase).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
});

it('keeps incidents readable when damage is detected after launch', async () => {
  await dismissLateDamage();

  expect(screen.getByText('Warehouse Fire')).toBeOnTheScreen();
});

it('reopens the damage screen from its banner', async () => {
  await dismissLateDamage();

  await pressControl(/Saved records are damaged/);

  expect(screen.getByRole('button', { name: 'Recover incidents' })).toBeOnTheScreen();
});
