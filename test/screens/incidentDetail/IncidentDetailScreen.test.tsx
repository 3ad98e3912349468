import { fireEvent, screen } from '@testing-library/react-native';
import { checkTask } from '../../../src/redux/checklists/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { getChecklistTemplate, getWorksheetTemplate } from '../../../src/templates/catalog';
import { createIncidentFixture } from '../../support/incidentFixture';
import {
  getButton,
  pickValue,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../../support/renderApp';

/** OP 1 has one CW-F value and one checked IC task. */
async function openIncidentDetail() {
  const { services, store, periodId } = await createIncidentFixture();
  const field = getWorksheetTemplate('CW-F').fields.find(({ type }) => type === 'text');
  store.dispatch(setFieldValues(periodId, 'CW-F', { [field.id]: '410 Dock Street' }));
  store.dispatch(checkTask({ periodId, role: 'IC' }, getChecklistTemplate('IC').tasks[0].id));
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/Warehouse Fire/);
  return services;
}

async function startNextPeriod() {
  await pressControl('Next OP');
  await pressControl(/^Start OP/);
}

async function openEarlierPeriod() {
  await openIncidentDetail();
  await startNextPeriod();
  await pressControl(/switch period/);
  await pressControl(/^OP 1/);
}

it('counts checked tasks on the Checklists tab', async () => {
  await openIncidentDetail();

  await pressControl('Checklists', 'tab');

  expect(getButton(/^Incident Commander, 1\/\d+ done/)).toBeOnTheScreen();
});

it('labels a filled worksheet of an earlier period "Has entries"', async () => {
  await openEarlierPeriod();

  expect(getButton(/CW-F, Has entries/)).toBeOnTheScreen();
});

it('returns to the latest period from the earlier-period banner', async () => {
  await openEarlierPeriod();

  await pressControl('Go to OP 2');

  expect(getButton(/^OP 2.*switch period/)).toBeOnTheScreen();
});

it('bases Next OP on the latest period while an earlier one is open', async () => {
  await openEarlierPeriod();

  await startNextPeriod();

  expect(getButton(/^OP 3, 2027-01-10 08:00 – 20:00/)).toBeOnTheScreen();
});

it('starts Next OP with an empty "Completed by"', async () => {
  await openIncidentDetail();

  await pressControl('Next OP');

  expect(screen.getByLabelText('Completed by')).toHaveDisplayValue('');
});

it('keeps the Next OP sheet and its values when the save fails', async () => {
  const { repository } = await openIncidentDetail();
  await pressControl('Next OP');
  fireEvent.changeText(screen.getByLabelText('Completed by'), 'Battalion 4');
  repository.failWrites();

  await pressControl('Start OP 2');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  expect(screen.getByLabelText('Completed by')).toHaveDisplayValue('Battalion 4');
});

it('asks before closing a period sheet that has typed text', async () => {
  await openIncidentDetail();
  await pressControl('Next OP');
  fireEvent.changeText(screen.getByLabelText('Completed by'), 'Battalion 4');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it.each(['Edit OP', 'Edit incident'])('keeps updatedAt when %s saves no change', async action => {
  const { repository } = await openIncidentDetail();
  const expectedIncidents = await repository.listIncidents();
  jest.setSystemTime(Date.now() + 60_000);
  await pressControl('More actions');
  await pressControl(action);

  await pressControl('Save');

  expect(await repository.listIncidents()).toEqual(expectedIncidents);
});

it('disables Delete OP for the only period', async () => {
  await openIncidentDetail();

  await pressControl('More actions');

  expect(getButton(/^Delete OP/)).toBeDisabled();
});

it('names the filled forms before deleting a period', async () => {
  await openEarlierPeriod();

  await pressControl('More actions');
  await pressControl('Delete OP');

  expect(
    screen.getByText(/1 worksheet \(Fire\/Structural\) and 1 checklist \(Incident Commander\)/),
  ).toBeOnTheScreen();
});

it('loads the period on retry after a failed read', async () => {
  const { repository } = await renderApp((await createIncidentFixture()).services);
  repository.failReads();
  await pressControl(/Warehouse Fire/);
  repository.stopFailing();

  await pressControl('Try again');

  expect(getButton(/CW-F, Not started/)).toBeOnTheScreen();
});

async function chooseAction(label) {
  await pressControl('More actions');
  await pressControl(label);
}

it('moves the end of Next OP with its start', async () => {
  await openIncidentDetail();
  await pressControl('Next OP');

  await pickValue('Start time', '21:30');

  expect(getButton('End time, 09:30')).toBeOnTheScreen();
});

describe('Edit OP with a changed start', () => {
  let services;

  beforeEach(async () => {
    services = await openIncidentDetail();
    await chooseAction('Edit OP');
    await pickValue('Start time', '07:30');
  });

  it('asks before Android Back discards it', async () => {
    await pressSystemBack(services);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restores it after a restart', async () => {
    screen.unmount();
    await renderApp(services);
    await pressControl(/Warehouse Fire/);

    await chooseAction('Edit OP');

    expect(getButton('Start time, 07:30')).toBeOnTheScreen();
  });

  it('shows the stored start after a discard', async () => {
    await pressControl('Close');
    await pressControl('Discard');

    await chooseAction('Edit OP');

    expect(getButton('Start time, 08:00')).toBeOnTheScreen();
  });
});

describe('Edit incident, opened from OP 2', () => {
  beforeEach(async () => {
    await openIncidentDetail();
    await startNextPeriod();
    await chooseAction('Edit incident');
  });

  it('names that period', () => {
    expect(screen.getByRole('heading', { name: 'Operational period 2' })).toBeOnTheScreen();
  });

  it('changes only that period', async () => {
    await typeText('Completed by', 'Battalion 4');
    await pressControl('Save');

    await pressControl(/switch period/);
    expect(getButton(/^OP 2 · Battalion 4/)).toBeOnTheScreen();
    expect(getButton(/^OP 1 · Battalion 2/)).toBeOnTheScreen();
  });
});

it('names a checklist that holds only an officer before deleting its period', async () => {
  await openIncidentDetail();
  await startNextPeriod();
  await pressControl('Checklists', 'tab');
  await pressControl(/^Safety Officer/);
  await pressControl('Log', 'tab');
  await pressControl(/^Name and home agency/);
  await typeText('Name', 'M. Peña');
  await pressControl('Done');
  await pressControl('Back');

  await chooseAction('Delete OP');

  expect(screen.getByText(/1 checklist \(Safety Officer\)/)).toBeOnTheScreen();
});
