import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDevices, exportText } from '../../incidentFile/support/devices';
import { SAMPLE_TEXT } from '../../incidentFile/support/sampleFile';
import { createFakeIncomingFile, createFakeServices } from '../../support/fakeServices';
import { renderApp } from '../../support/renderApp';

async function receiveFile(text, repository?) {
  const services = await renderApp(createFakeServices(repository));
  await act(async () => services.incomingFiles.emitReceivedFile(createFakeIncomingFile(text)));
  return services;
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

it('shows what a file holds, and its alerts, before anything is written', async () => {
  const { repository } = await receiveFile(SAMPLE_TEXT);

  expect(await screen.findByText('1 Mayday open, 1 missing')).toBeVisible();
  expect(screen.getByText('Safety Officer worksheet')).toBeVisible();
  expect(await repository.listIncidents()).toEqual([]);
});

it('stores and opens a new incident', async () => {
  const { repository } = await receiveFile(SAMPLE_TEXT);

  await pressText('Add incident');

  expect(await screen.findByText('Next OP')).toBeVisible();
  expect(await repository.listIncidents()).toHaveLength(1);
});

it('merges with the option that the user chose', async () => {
  const [local, remote] = await createDevices();
  local.typeValues('CW-F', { 'sizeUp.wind': 'North' });
  remote.typeValues('CW-F', { 'sizeUp.wind': 'South' });
  await receiveFile(await exportText(remote.store), local.repository);

  await pressText('South');
  await pressText('Merge');

  await screen.findByText('Next OP');
  await local.restart();
  expect(local.getValues('CW-F')).toEqual({ 'sizeUp.wind': 'South' });
});

it('writes nothing after Cancel', async () => {
  const { repository } = await receiveFile(SAMPLE_TEXT);

  fireEvent.press(await screen.findByText('Add incident'));
  fireEvent.press(screen.getByText('Cancel'));

  expect(await screen.findByText('Add incident')).toBeVisible();
  expect(await repository.listIncidents()).toEqual([]);
});

it('stays open and says so when the write fails', async () => {
  const { repository } = await receiveFile(SAMPLE_TEXT);
  repository.failWrites();

  await pressText('Add incident');

  expect(await screen.findByText('Could not save — nothing was changed')).toBeVisible();
});

it('names the cause of a refusal', async () => {
  await receiveFile(SAMPLE_TEXT.slice(0, 900));

  expect(await screen.findByText('The file is incomplete')).toBeVisible();
});

it.each([
  ['shared', true, /^Last backup 2027-01-09 14:0\d$/],
  ['canceled', false, 'No backup yet'],
])('shows the state of a backup that was %s', async (_outcome, isShared, expectedText) => {
  const [device] = await createDevices();
  const { shareFile } = await renderApp(createFakeServices(device.repository));
  shareFile.mockResolvedValue(isShared);
  fireEvent.press(screen.getByLabelText('More actions'));
  await pressText('Back up all incidents');

  await pressText('Save backup');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  fireEvent.press(await screen.findByLabelText('More actions'));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
