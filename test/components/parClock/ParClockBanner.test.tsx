import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import ParClockBanner from '../../../src/components/parClock/ParClockBanner';
import { loadPeriods } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { lightColors } from '../../../src/theme/colors';
import { launchStore } from '../../redux/support/storeFixture';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../support/renderApp';

const NOW = '2027-01-09T23:50:00.000-06:00';
const RUNNING_CLOCK = { 'setup.intervalMinutes': '20', 'rounds.1.calledAt': NOW };
const Stack = createNativeStackNavigator();

beforeEach(() => jest.setSystemTime(new Date(NOW)));

async function createClockFixture(values) {
  const fixture = await createIncidentFixture();
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'PAR', values));
  await fixture.store.dispatch(flushChanges());
  return fixture;
}

async function renderBanner(fixture, onRender = () => {}) {
  renderWithStore(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="IncidentDetail">
          {() => (
            <Profiler id="banner" onRender={onRender}>
              <ParClockBanner incidentId={fixture.incidentId} />
            </Profiler>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    fixture,
  );
  await act(async () => {});
}

it('shows nothing without an interval', async () => {
  await renderBanner(await createClockFixture({ 'rounds.1.calledAt': NOW }));

  expect(screen.queryByText(/PAR/)).toBeNull();
});

it('asks for a PAR when an interval has no time to count from', async () => {
  await renderBanner(await createClockFixture({ 'setup.intervalMinutes': '20' }));

  expect(screen.getByRole('button', { name: 'Call a PAR to start its clock' })).toBeOnTheScreen();
});

it('asks for a PAR when the device clock goes back past the latest round', async () => {
  await renderBanner(await createClockFixture(RUNNING_CLOCK));

  jest.setSystemTime(new Date('2027-01-09T22:50:00-06:00'));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Call a PAR to reset its clock')).toBeOnTheScreen();
});

it.each([
  { time: '00:09:30', name: 'PAR due in 1 min', colorName: 'warningTint' },
  { time: '00:13:00', name: 'PAR overdue by 3 min', colorName: 'dangerFill' },
])('shows "$name" on $colorName at $time', async ({ time, name, colorName }) => {
  await renderBanner(await createClockFixture(RUNNING_CLOCK));

  jest.setSystemTime(new Date(`2027-01-10T${time}-06:00`));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', { name })).toHaveStyle({
    backgroundColor: lightColors[colorName],
  });
});

describe.each([
  ['CW-F', 'sizeUp.address'],
  ['PAR', 'notes.text'],
] as const)('a keystroke on %s', (templateCode, fieldId) => {
  function typeText({ store, periodId }) {
    return act(async () =>
      store.dispatch(setFieldValues(periodId, templateCode, { [fieldId]: '4' })),
    );
  }

  it('does not render the banner', async () => {
    const fixture = await createClockFixture(RUNNING_CLOCK);
    const onRender = jest.fn();
    await renderBanner(fixture, onRender);
    onRender.mockClear();

    await typeText(fixture);

    expect(onRender).not.toHaveBeenCalled();
  });

  it('does not read the database', async () => {
    const fixture = await createClockFixture(RUNNING_CLOCK);
    await renderBanner(fixture);
    const readSpy = jest.spyOn(fixture.services.repository, 'listWorksheetText');

    await typeText(fixture);

    expect(readSpy).not.toHaveBeenCalled();
  });
});

it('shows the clock when a failed read is retried', async () => {
  const fixture = await createClockFixture(RUNNING_CLOCK);
  const store = await launchStore(fixture.services);
  await store.dispatch(loadPeriods(fixture.incidentId));
  fixture.services.repository.failReads();
  await renderBanner({ ...fixture, store });
  fixture.services.repository.stopFailing();

  await pressControl('Retry');

  expect(await screen.findByText('PAR due in 20 min')).toBeOnTheScreen();
});
