import { act, screen } from '@testing-library/react-native';
import { MS_PER_MINUTE } from '../../../src/domain/time/duration';
import { createIncidentFixture } from '../../support/incidentFixture';
import {
  getButton,
  getHostElements,
  pressControl,
  pressControls,
  renderApp,
  typeText,
} from '../../support/renderApp';
import { setSystemTimeZone } from '../../support/timeZone';
import { addTypedUnits, createServices, renderBoard } from './renderBoard';

async function advanceMinutes({ systemEvents }, minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MS_PER_MINUTE);
  await act(async () => systemEvents.emitAppActivity(true));
}

describe('Start now', () => {
  it('opens the Board above Incident Detail of an incident named for its kind and time', async () => {
    await renderBoard();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Fire 14:00' })).toBeOnTheScreen();
    expect(getButton('Next OP')).toBeOnTheScreen();
  });

  it('starts the PAR clock at the usual interval', async () => {
    await renderBoard({ parIntervalMinutes: 15 });

    expect(getButton(/^Elapsed/)).toHaveTextContent(/PAR due in15 min/);
  });

  it('reports a failed write', async () => {
    const { repository } = await renderApp();
    repository.failWrites();

    await pressControl('Fire');

    expect(screen.getByText(/^Could not start the incident/)).toBeOnTheScreen();
  });

  it('renames the incident when its kind changes', async () => {
    await renderBoard();
    await pressControl('Benchmarks', 'tab');

    await pressControls('Change kind of incident', 'Hazmat');

    expect(screen.getByText('Hazmat 14:00')).toBeOnTheScreen();
    expect(getButton('Product identified')).toBeOnTheScreen();
  });
});

describe('an incident made with New incident', () => {
  beforeEach(async () => {
    const { services } = await createIncidentFixture(
      await createServices({ parIntervalMinutes: 15 }),
    );
    await renderApp(services);
    await pressControl(/^Warehouse Fire/);
  });

  it('has an empty PAR despite a usual interval', async () => {
    expect(await screen.findByRole('button', { name: /PAR, Not started/ })).toBeOnTheScreen();
  });

  it('starts the PAR clock once its kind is chosen on the Board', async () => {
    await pressControls(/^Board,/, 'Police');

    expect(getButton(/^Elapsed/)).toHaveTextContent(/PAR due in15 min/);
  });
});

describe('units', () => {
  it('are offered at the next incident with the crew that was set', async () => {
    await renderBoard();
    await addTypedUnits('County 31');
    await pressControls(/^County 31/, 'Crew of 2', 'Crew of 3', 'Roof', 'Back', 'Back');

    await pressControls('Hazmat', 'Add units', 'County 31', 'Add 1 unit');

    expect(getButton(/^County 31/)).toHaveTextContent(/^County 313Arrived/);
  });

  it.each([
    ['Same unit', '1 available'],
    ['Another unit', '2 available'],
  ])('with similar names count after "%s" as %s', async (answer, expectedText) => {
    await renderBoard();
    await addTypedUnits('E4, Engine 4');

    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('go to a typed destination with a typed task', async () => {
    await renderBoard();
    await addTypedUnits('E4');

    await pressControls(/^E4/, 'Other… task');
    await typeText('Task', ' Salvage ');
    await pressControls('Use task', 'Other… destination');
    await typeText('Destination', 'Attic');
    await pressControl('Send');

    expect(getButton(/^Attic/)).toBeOnTheScreen();
    expect(getButton(/^E4/)).toHaveTextContent(/Salvage/);
  });

  it('return to Staging on Undo', async () => {
    await renderBoard();
    await addTypedUnits('E4');

    await pressControls(/^E4/, 'Roof', 'Undo');

    expect(screen.getByText('1 available')).toBeOnTheScreen();
  });

  it('hide the previous Undo when their sheet opens', async () => {
    await renderBoard();
    await addTypedUnits('E4');

    await pressControl(/^E4/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('are collapsed once released', async () => {
    await renderBoard();
    await addTypedUnits('E4');

    await pressControls(/^E4/, 'Release');

    expect(screen.queryByRole('button', { name: /^E4/ })).toBeNull();
    expect(getButton(/Show 1 unit/)).toBeOnTheScreen();
  });
});

describe('timers', () => {
  let services;

  beforeEach(async () => {
    services = await renderBoard({ workPeriodMinutes: 20 });
    await addTypedUnits('E4, L7');
    await pressControls(/^E4/, 'Search', 'Roof');
  });

  it.each([
    [19, 0],
    [20, 1],
  ])(
    'after %i minutes mark %i units as past the work period',
    async (minuteCount, expectedCount) => {
      await advanceMinutes(services, minuteCount);

      expect(screen.queryAllByLabelText('past its work period')).toHaveLength(expectedCount);
    },
  );

  it('are right after a restart in another time zone', async () => {
    screen.unmount();
    setSystemTimeZone('America/Denver');
    jest.setSystemTime(Date.now() + 7 * MS_PER_MINUTE);

    await renderApp(services);
    await pressControls(/^Fire 14:00/, /^Board,/);

    expect(getButton(/^E4/)).toHaveTextContent(/Search7 min/);
    expect(getButton(/^Elapsed/)).toHaveTextContent(/^Elapsed7 min/);
  });

  it('re-render no other text on a tick', async () => {
    const oldProps = new Set(getHostElements().map(element => element.props));

    await advanceMinutes(services, 1);

    const rerenderedTexts = screen.getAllByText(/./).filter(({ props }) => !oldProps.has(props));
    expect(rerenderedTexts.map(({ props }) => props.children)).toEqual(['1 min', '1 min', '1 min']);
  });
});

describe('benchmarks', () => {
  it('open their time on a second tap', async () => {
    await renderBoard();
    await pressControl('Benchmarks', 'tab');

    await pressControls('Gas off', 'Gas off, 14:00');

    expect(screen.getByRole('heading', { name: 'Correct the time' })).toBeOnTheScreen();
  });

  it.each([[['Strategy', 'Defensive']], [['Building evacuation ordered']]])(
    'offer a PAR after %j',
    async names => {
      await renderBoard();
      await pressControl('Benchmarks', 'tab');

      await pressControls(...names);

      expect(screen.getByRole('heading', { name: 'Call a PAR?' })).toBeOnTheScreen();
    },
  );
});

it('keeps the screen on only while the Board is in view', async () => {
  const services = await renderBoard();
  const wasKeptOn = services.isScreenKeptOn();

  await pressControl('Back');

  expect([wasKeptOn, services.isScreenKeptOn()]).toEqual([true, false]);
});

it('opens from a search result that no box of the worksheet shows', async () => {
  await renderApp();
  await pressControl('Hazmat');
  await addTypedUnits('County 31');
  await pressControls(/^County 31/, 'Decon', 'Back', 'Search');
  await typeText('Search', 'county 31');

  await pressControl(/Board · Assignment 1/);

  expect(await screen.findByRole('button', { name: /^Decon/ })).toBeOnTheScreen();
});
