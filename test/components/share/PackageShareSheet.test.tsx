import { act, fireEvent, screen } from '@testing-library/react-native';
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

it('says what the package holds', async () => {
  await openIncident(WORKSHEETS);

  await pressControl('Share package');

  expect(await screen.findByText('Cover, 2 worksheets')).toBeTruthy();
  expect(screen.getByText('warehouse-fire_27-000412_package.pdf')).toBeTruthy();
});

it('reminds the user of the sensitive forms in the package', async () => {
  await openIncident(WORKSHEETS);

  await pressControl('Share package');

  expect(await screen.findByText(/may include patient details \(CW-M\)\.$/)).toBeTruthy();
});

it('says that an empty incident gives a cover only', async () => {
  await openIncident();

  await pressControl('Share package');

  expect(await screen.findByText('Cover only')).toBeTruthy();
});

it('shows the step under way', async () => {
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
