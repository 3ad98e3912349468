import { fireEvent, screen } from '@testing-library/react-native';
import { createIncidentFixture } from '../../support/incidentFixture';
import {
  pickValue,
  pressControl,
  pressSystemBack,
  renderApp,
  typeText,
} from '../../support/renderApp';

async function openEditor(name) {
  const services = await renderApp();
  await pressControl('New incident');
  fireEvent.changeText(screen.getByLabelText('Incident name'), name);
  return services;
}

it('closes an untouched form without a confirmation', async () => {
  await openEditor('');

  await pressControl('Close');

  expect(screen.queryByLabelText('Incident name', { includeHiddenElements: true })).toBeNull();
});

it('keeps typed text when the discard confirmation is declined', async () => {
  await openEditor('Elm St');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('Elm St');
});

it('returns to the list when the discard confirmation is accepted', async () => {
  await openEditor('Elm St');

  await pressControl('Close');
  await pressControl('Discard');

  expect(screen.getByText('No incidents yet')).toBeOnTheScreen();
});

it('closes the discard dialog and keeps the editor open on Android Back', async () => {
  const services = await openEditor('Elm St');
  await pressControl('Close');

  await pressSystemBack(services);

  expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('Elm St');
});

it('stays open with its values when the save fails', async () => {
  const { repository } = await openEditor('Elm St');
  repository.failWrites();

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('Elm St');
});

it.each([
  ['on an ordinary day', '2027-01-09T08:00-06:00'],
  ['out of the hour that DST skips', '2027-03-13T14:30-06:00'],
])('moves the default end with the start %s', async (_description, now) => {
  jest.setSystemTime(Date.parse(now));
  await openEditor('Elm St');

  await pickValue('Start time', '06:15');

  expect(screen.getByRole('button', { name: 'End time, 18:15' })).toBeOnTheScreen();
});

it('keeps a chosen length when the start moves', async () => {
  await openEditor('Elm St');
  await pressControl('4 h');

  await pickValue('Start time', '06:15');

  expect(screen.getByRole('button', { name: 'End time, 10:15' })).toBeOnTheScreen();
});

it('does not move an end that the user picked', async () => {
  await openEditor('Elm St');
  await pickValue('End time', '23:00');

  await pickValue('Start time', '06:15');

  expect(screen.getByRole('button', { name: 'End time, 23:00' })).toBeOnTheScreen();
});

it('shows an edited name on Incident Detail', async () => {
  await renderApp((await createIncidentFixture()).services);
  await pressControl(/Warehouse Fire/);
  await pressControl('More actions');
  await pressControl('Edit incident');

  fireEvent.changeText(screen.getByLabelText('Incident name'), ' Dock Street Fire ');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Dock Street Fire' })).toBeOnTheScreen();
});

describe('after a restart', () => {
  async function reopenEditor(services) {
    screen.unmount();
    await renderApp(services);
    await pressControl('New incident');
  }

  it('restores the typed name', async () => {
    const services = await openEditor('Elm St');

    await reopenEditor(services);

    expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('Elm St');
  });

  it('defaults an unchanged start to the current minute', async () => {
    const services = await openEditor('Elm St');
    await typeText('Completed by', 'Battalion 2');
    jest.setSystemTime(Date.parse('2027-01-09T17:45-06:00'));

    await reopenEditor(services);

    expect(screen.getByRole('button', { name: 'Start time, 17:45' })).toBeOnTheScreen();
  });

  it('clears the restored draft on "Start over"', async () => {
    await reopenEditor(await openEditor('Elm St'));

    await pressControl('Start over');

    expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('');
  });

  it.each([
    ['saved', ['Save']],
    ['discarded', ['Close', 'Discard']],
  ])('does not restore a draft that was %s', async (_outcome, buttonNames) => {
    const services = await openEditor('Elm St');
    for (const name of buttonNames) {
      await pressControl(name);
    }

    await reopenEditor(services);

    expect(screen.getByLabelText('Incident name')).toHaveDisplayValue('');
  });
});
