import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { OverlayHost } from '../../../../src/components/ui';
import { openPeriod } from '../../../../src/redux/records/loadThunks';
import { setFieldValues } from '../../../../src/redux/worksheets/thunks';
import FoundMemberDialog from '../../../../src/screens/worksheet/rollCall/components/FoundMemberDialog';
import RollCall from '../../../../src/screens/worksheet/rollCall/RollCall';
import { launchStore } from '../../../redux/support/storeFixture';
import { createIncidentFixture } from '../../../support/incidentFixture';
import { pressControl, renderWithStore, typeText } from '../../../support/renderApp';

const UNITS = {
  'units.1.unit': 'Engine 4',
  'units.1.crewCount': '3',
  'units.1.assignment': 'Division 2, Attack',
  'units.2.unit': 'Ladder 7',
  'units.2.crewCount': '4',
  'units.2.assignment': 'Division 2, Search',
};

const SHORT_ROUND = {
  ...UNITS,
  'rounds.1.calledAt': '13:50',
  'rounds.1.units.1.countedCount': '3',
  'rounds.1.units.2.countedCount': '3',
  'rounds.1.completedAt': '13:52',
};

const Stack = createNativeStackNavigator();

function renderFixture(fixture) {
  renderWithStore(
    <OverlayHost>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Worksheet">
            {() => <RollCall periodId={fixture.periodId} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <FoundMemberDialog periodId={fixture.periodId} />
    </OverlayHost>,
    fixture,
  );
}

async function renderRollCall(values) {
  const fixture = await createIncidentFixture();
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'PAR', values));
  renderFixture(fixture);
  return fixture;
}

it('keeps the screen on', async () => {
  const { services } = await renderRollCall({});

  expect(services.isScreenKeptOn()).toBe(true);
});

it('shows where each unit of the roster is assigned', async () => {
  await renderRollCall(UNITS);

  expect(screen.getByText('Division 2, Attack')).toBeOnTheScreen();
});

async function startRound() {
  await pressControl('Start PAR');
  await pressControl('Interval');
}

function getMemberNames() {
  return screen
    .getAllByRole('button', { name: /, (Not answered|Accounted for|\d missing), / })
    .map(row => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

it('closes a round at its last confirmation', async () => {
  await renderRollCall(UNITS);
  await startRound();

  await pressControl(/^Engine 4, Not answered/);
  await pressControl(/^Ladder 7, Not answered/);

  expect(screen.getByRole('button', { name: 'All accounted for' })).toBeOnTheScreen();
});

it('confirms a division at once, except a unit of unknown crew', async () => {
  await renderRollCall({ ...UNITS, 'units.2.crewCount': '' });
  await startRound();

  await pressControl('Confirm all, Division 2');

  expect(getMemberNames()).toEqual([
    'Engine 4, Accounted for, 3 of 3, Attack',
    'Ladder 7, Not answered, crew of ?, Search',
  ]);
});

it('names the missing member before a round is canceled', async () => {
  await renderRollCall(UNITS);
  await startRound();
  await pressControl('Decrease Ladder 7');

  await pressControl('Cancel');

  expect(screen.getByText(/^It has 1 missing: Ladder 7 · Division 2, Search/)).toBeOnTheScreen();
});

it('gives the number of a canceled round to the next one', async () => {
  await renderRollCall(UNITS);
  await startRound();
  await pressControl('Cancel');
  await pressControl('Cancel PAR');

  await startRound();

  expect(screen.getByRole('heading', { name: 'Round 1 · Interval' })).toBeOnTheScreen();
});

describe('after a round with Ladder 7 short', () => {
  it('lists and marks that crew first in the next round', async () => {
    await renderRollCall(SHORT_ROUND);

    await startRound();

    expect(getMemberNames()[0]).toMatch(/^Ladder 7, .*short at an earlier PAR$/);
  });

  it('clears the alert with Accounted for', async () => {
    await renderRollCall(SHORT_ROUND);

    await pressControl('Accounted for, Ladder 7');
    await pressControl('Accounted for');

    expect(screen.getByText('Accounted for since this round')).toBeOnTheScreen();
  });

  it('changes the round only through Correct this round', async () => {
    await renderRollCall(SHORT_ROUND);
    await pressControl('1 missing');
    await pressControl('Correct this round');

    await pressControl('Increase Ladder 7');
    await pressControl('Done');

    expect(screen.getByRole('button', { name: /^All accounted for/ })).toBeOnTheScreen();
  });

  it('offers to account for the unit when Found is entered', async () => {
    const { store, periodId } = await renderRollCall({
      ...SHORT_ROUND,
      'unaccounted.1.unit': 'L7',
    });

    await act(async () =>
      store.dispatch(setFieldValues(periodId, 'PAR', { 'unaccounted.1.found': '1358' })),
    );

    expect(screen.getByRole('heading', { name: 'Mark Ladder 7 accounted for?' })).toBeOnTheScreen();
  });
});

it('says that a stopped clock restarts from now', async () => {
  await renderRollCall({
    ...SHORT_ROUND,
    'setup.intervalMinutes': '20',
    'setup.clockStoppedAt': '13:55',
  });

  await pressControl(/^Clock stopped/);

  expect(screen.getByText(/It counts from now/)).toBeOnTheScreen();
});

it.each([
  ['Same unit', '2 on scene · 9 personnel'],
  ['Another unit', '3 on scene · 12 personnel'],
])('adds E4 beside Engine 4 as "%s"', async (answer, expectedText) => {
  await renderRollCall(UNITS);
  await pressControl('Add unit');
  await typeText('Unit', 'E4');
  await typeText('Crew', '5');
  await pressControl('Save');

  await pressControl(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the text typed in Add unit through a restart', async () => {
  const fixture = await renderRollCall(UNITS);
  await pressControl('Add unit');
  await typeText('Unit', 'County 31');
  await act(async () => screen.unmount());

  const store = await launchStore(fixture.services);
  await store.dispatch(openPeriod(fixture.periodId));
  renderFixture({ ...fixture, store });
  await pressControl('Add unit');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('County 31');
});
