import { act, fireEvent, screen } from '@testing-library/react-native';
import { createIncident } from '../../../src/redux/incidents/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

const FLOOD_PERIOD = {
  start: '2027-02-14T08:00:00.000-06:00',
  end: '2027-02-14T20:00:00.000-06:00',
  completedBy: null,
};

async function searchText(query) {
  await pressControl('Search');
  await act(async () => fireEvent.changeText(screen.getByPlaceholderText('Search'), query));
}

// "River Flood" is edited after "Warehouse Fire", which "Battalion 2" completed.
beforeEach(async () => {
  const { services, store } = await createIncidentFixture();
  jest.setSystemTime(Date.parse(FLOOD_PERIOD.start));
  await store.dispatch(
    createIncident('flood', { name: 'River Flood', number: null }, FLOOD_PERIOD),
  );
  await renderApp(services);
});

it.each(['warehouse', '27-000412', '2027-01-09', '1/9/27', '01/09/2027', 'Jan 9'])(
  'finds one incident by %j',
  async query => {
    await searchText(query);

    expect(screen.getByText('Incidents · 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Warehouse Fire/ })).toBeOnTheScreen();
  },
);

it('opens Incident Detail from an incident result', async () => {
  await searchText('warehouse');

  await pressControl(/^Warehouse Fire/);

  expect(screen.getByRole('heading', { name: 'Warehouse Fire' })).toBeOnTheScreen();
});

it('searches the entries of all incidents from the list', async () => {
  await searchText('battalion 2');

  expect(await screen.findByText('Your entries · 1')).toBeOnTheScreen();
});

it('narrows the scope to the incident on the chip', async () => {
  await searchText('battalion 2');

  await pressControl('River Flood');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('names the incident and period in which a field label opens', async () => {
  await searchText('basement');

  expect(screen.getByText('Opens in OP 1 of River Flood')).toBeOnTheScreen();
});
