import { act, fireEvent, screen } from '@testing-library/react-native';
import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { NIGHT_PERIOD } from '../../redux/support/storeFixture';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp, typeText } from '../../support/renderApp';

/** The app loads only recently edited incidents at start-up. */
const UNLOADED_INCIDENT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

async function renderWithValues(values, ageMs = 0) {
  const { services, store, periodId } = await createIncidentFixture();
  store.dispatch(setFieldValues(periodId, 'CW-F', values));
  await store.dispatch(flushChanges());
  jest.setSystemTime(Date.now() + ageMs);
  return renderApp(services);
}

function renderWithAssignments(text, rowCount) {
  const entries = Array.from({ length: rowCount }, (_, index) => [
    `assignments.${index + 1}.task`,
    text,
  ]);
  return renderWithValues(Object.fromEntries(entries));
}

async function searchText(query) {
  await pressControl('Search');
  await act(async () => fireEvent.changeText(screen.getByPlaceholderText('Search'), query));
}

it('asks for 2 characters', async () => {
  await renderWithValues({ 'sizeUp.address': 'Dock Street' });

  await searchText('d');

  expect(screen.getByText('Type at least 2 characters')).toBeOnTheScreen();
});

it('says "No matches" when nothing matches', async () => {
  await renderWithValues({ 'sizeUp.address': 'Dock Street' });

  await searchText('zeppelin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('counts hundreds of results but renders only the first rows', async () => {
  await renderWithAssignments('Zeppelin hangar', 400);

  await searchText('zeppelin');

  expect(await screen.findByText('Your entries · 400')).toBeOnTheScreen();
  expect(screen.getAllByText('Zeppelin').length).toBeLessThan(40);
});

it('collapses a long group so that the next one is rendered', async () => {
  await renderWithAssignments('Basement', 400);

  await searchText('basement');

  expect(await screen.findByText('Show 392 more results')).toBeOnTheScreen();
  expect(screen.getByText('Worksheets · 1')).toBeOnTheScreen();
});

it('reports a failed read instead of "No matches"', async () => {
  const { repository } = await renderWithValues(
    { 'sizeUp.address': 'Zeppelin hangar' },
    UNLOADED_INCIDENT_AGE_MS,
  );
  repository.failReads();

  await searchText('zeppelin');

  expect(await screen.findByText('Could not search your entries')).toBeOnTheScreen();
  expect(screen.queryByText('No matches')).toBeNull();
});

it('finds the value when a failed read is retried', async () => {
  const { repository } = await renderWithValues(
    { 'sizeUp.address': 'Zeppelin hangar' },
    UNLOADED_INCIDENT_AGE_MS,
  );
  repository.failReads();
  await searchText('zeppelin');

  repository.stopFailing();
  await pressControl('Try again');

  expect(await screen.findByText('Your entries · 1')).toBeOnTheScreen();
});

describe('the "Completed by" of an earlier period', () => {
  const RESULT_NAME = /OP 1 · Completed by/;

  beforeEach(async () => {
    const { services, store, incidentId } = await createIncidentFixture();
    await store.dispatch(startNextPeriod(incidentId, 'period-2', NIGHT_PERIOD));
    await renderApp(services);
    await searchText('battalion 2');
  });

  it('opens Edit OP for that period', async () => {
    await pressControl(RESULT_NAME);

    expect(screen.getByText('Edit OP 1')).toBeOnTheScreen();
  });

  it('shows its new text after an edit', async () => {
    await pressControl(RESULT_NAME);

    await typeText('Completed by', 'Battalion 2, Chief Peña');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Chief Peña/ })).toBeOnTheScreen();
  });
});
