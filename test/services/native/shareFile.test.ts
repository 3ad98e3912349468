import Share from 'react-native-share';
import { shareFile } from '../../../src/services/native/shareFile';

jest.mock('@dr.pogodin/react-native-fs', () => ({ CachesDirectoryPath: '/app/Caches' }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

it('attaches the cache file by URL and type, with cancellation allowed', async () => {
  await shareFile({ cachePath: 'exports/a/elm-st_214.txt', mimeType: 'text/plain' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///app/Caches/exports/a/elm-st_214.txt',
    type: 'text/plain',
    failOnCancel: false,
  });
});

it('escapes characters that would truncate the URL', async () => {
  await shareFile({ cachePath: 'I-95 #2?.pdf', mimeType: 'application/pdf' });

  expect(Share.open.mock.lastCall[0].url).toBe('file:///app/Caches/I-95%20%232%3F.pdf');
});

it('resolves with false when the user cancels', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await shareFile({ cachePath: 'package.pdf', mimeType: 'application/pdf' })).toBe(false);
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity found'));

  const sharing = shareFile({ cachePath: 'package.pdf', mimeType: 'application/pdf' });

  await expect(sharing).rejects.toThrow('No activity found');
});
