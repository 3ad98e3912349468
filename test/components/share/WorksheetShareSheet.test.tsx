import { act, fireEvent, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { pressControl } from '../../support/renderApp';
import { openIncident, waitForSharedFile } from './shareFixture';

async function openShareSheet(address = '410 Dock Street') {
  const services = await openIncident({ 'CW-F': { 'sizeUp.address': address } });
  await pressControl(/, CW-F,/);
  await pressControl('Share');
  return services;
}

it('shares the completed worksheet as a PDF file', async () => {
  const services = await openShareSheet();

  await pressControl('Completed PDF');

  const { text, mimeType } = await waitForSharedFile(services);
  expect(mimeType).toBe('application/pdf');
  expect(text).toContain('410 Dock Street');
});

it('shares the blank worksheet without any entry', async () => {
  const services = await openShareSheet();

  await pressControl('Blank PDF');

  const { text } = await waitForSharedFile(services);
  expect(text).toContain('Fire/Structural');
  expect(text).not.toMatch(/Warehouse|Dock Street/);
});

it('exports once for a double tap', async () => {
  const services = await openShareSheet();
  const button = await screen.findByRole('button', { name: 'Completed PDF' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitForSharedFile(services);
  expect(services.files.writeCacheFile).toHaveBeenCalledTimes(1);
});

it('closes although shareFile never settles', async () => {
  const services = await openShareSheet();
  services.shareFile.mockReturnValue(new Promise(() => {}));

  await pressControl('Blank PDF');

  await waitForSharedFile(services);
  expect(screen.queryByText('Share worksheet')).toBeNull();
});

it.each([
  [
    'Could not create PDF — free up space and retry',
    ({ files }) => files.writeCacheFile.mockRejectedValue(new Error('ENOENT')),
  ],
  [
    'Could not build the PDF — your entries are safe, try again',
    ({ files }) => files.readAsset.mockRejectedValue(new Error('ENOENT')),
  ],
  [
    'Could not open the share sheet — try again',
    ({ shareFile }) => shareFile.mockRejectedValue(new Error('No activity')),
  ],
])('shows "%s" for its own failure', async (expectedMessage, injectFailure) => {
  injectFailure(await openShareSheet());

  await pressControl('Completed PDF');

  expect(await screen.findByText(expectedMessage)).toBeTruthy();
});

it('says once that the fonts lack a character', async () => {
  const showSpy = jest.spyOn(Toast, 'show');
  const services = await openShareSheet('火災 🔥');

  await pressControl('Completed PDF');
  await waitForSharedFile(services);
  await pressControl('Share');
  await pressControl('Completed PDF');
  await waitForSharedFile(services, 2);

  expect(showSpy.mock.calls.map(([toast]) => toast.text1)).toEqual([
    'Characters that the PDF fonts lack print as codes: 🔥 is [U+1F525]',
  ]);
});
