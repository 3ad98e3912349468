import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { openIncident, waitForSharedFile } from './shareFixture';

const WORKSHEETS = {
  'CW-F': { 'sizeUp.address': '410 Dock Street' },
  'CW-M': { 'transportLog.1.tagNumber': 'T-1' },
};

/** Holds the next export at its first asset read, until the returned function is called. */
function pauseNextExport({ files }) {
  const readAsset = files.readAsset.getMockImplementation();
  let resumeExport;
  const resumeEvent = new Promise(resolve => (resumeExport = resolve));
  files.readAsset.mockImplementationOnce(path => resumeEvent.then(() => readAsset(path)));
  return resumeExport;
}

function togglePeriod(name) {
  fireEvent.press(within(screen.getByLabelText('Periods')).getByRole('checkbox', { name }));
}

it('says what the package holds', async () => {
  await openIncident(WORKSHEETS);

  await pressControl('Share package');

  expect(await screen.findByText('Cover, 2 worksheets')).toBeTruthy();
});

it('marks a form that holds patient details', async () => {
  await openIncident(WORKSHEETS);

  await pressControl('Share package');

  expect(
    await screen.findByRole('checkbox', { name: /^Mass Casualty.*holds patient details/ }),
  ).toBeTruthy();
});

it('shares no value of a form that was unchecked', async () => {
  const services = await openIncident(WORKSHEETS);
  await pressControl('Share package');

  await pressControl(/^Mass Casualty/, 'checkbox');
  await pressControl('Share PDF');

  const { text } = await waitForSharedFile(services);
  expect(text).toContain('410 Dock Street');
  expect(text).not.toContain('T-1');
});

it('counts the forms that remain selected', async () => {
  await openIncident(WORKSHEETS);
  await pressControl('Share package');

  await pressControl(/^Mass Casualty/, 'checkbox');

  expect(screen.getByText('Cover, 1 of 2 forms')).toBeTruthy();
});

it('restores every period and form with Select all', async () => {
  await openIncident(WORKSHEETS, { hasSecondPeriod: true });
  await pressControl('Share package');
  await pressControl(/^Mass Casualty/, 'checkbox');
  togglePeriod('OP 1');

  await pressControl('Select all');

  expect(screen.getByText('Cover, 2 worksheets')).toBeTruthy();
});

it('disables sharing while no period is selected', async () => {
  await openIncident(WORKSHEETS, { hasSecondPeriod: true });
  await pressControl('Share package');

  togglePeriod('OP 1');
  togglePeriod('OP 2');

  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('says that an empty incident gives a cover only', async () => {
  await openIncident();

  await pressControl('Share package');

  expect(await screen.findByText('Cover only')).toBeTruthy();
});

it('shows the current step', async () => {
  pauseNextExport(await openIncident(WORKSHEETS));
  await pressControl('Share package');

  await pressControl('Share PDF');

  expect(await screen.findByText('1 of 3')).toBeTruthy();
});

it('writes and shares nothing for a canceled export', async () => {
  const services = await openIncident(WORKSHEETS);
  const resumeExport = pauseNextExport(services);
  await pressControl('Share package');
  await pressControl('Share PDF');
  await screen.findByText('1 of 3');

  fireEvent.press(await screen.findByRole('button', { name: 'Cancel', disabled: false }));
  await act(async () => resumeExport());

  // A second export outlasts the canceled one.
  await pressControl('Share PDF');
  await waitForSharedFile(services);
  expect(services.files.writeCacheFile).toHaveBeenCalledTimes(1);
});

it('reads the incident again after a failed read', async () => {
  const { repository } = await openIncident(WORKSHEETS, { hasSecondPeriod: true });
  repository.failReads();
  await pressControl('Share package');
  await screen.findByText('Could not read the saved entries');

  repository.stopFailing();
  await pressControl('Try again');

  expect(await screen.findByText('Cover, 2 worksheets')).toBeTruthy();
});
