import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getAssetUri } from '../../../src/services/native/assetUri';
import { setPlatform } from './support/platform';
import {
  addBundledAsset,
  clearFileSystem,
  copyFileAssets,
  DocumentDirectoryPath,
  MainBundlePath,
} from './support/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/reactNativeFs'));

function readUri(uri) {
  return readFileSync(fileURLToPath(uri), 'utf8');
}

afterEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
});

it('points into the app bundle on iOS', async () => {
  setPlatform('ios');

  const uri = await getAssetUri('forms/PAR-1.pdf');

  expect(fileURLToPath(uri)).toBe(`${MainBundlePath}/forms/PAR-1.pdf`);
});

// Extractions last as long as the module, so each test uses a different asset.
describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('points to a copy of the asset', async () => {
    addBundledAsset('forms/CW-A-1.pdf', 'page');

    expect(readUri(await getAssetUri('forms/CW-A-1.pdf'))).toBe('page');
  });

  it('copies an asset once for concurrent requests', async () => {
    addBundledAsset('forms/CW-F-1.pdf', 'page');

    await Promise.all([getAssetUri('forms/CW-F-1.pdf'), getAssetUri('forms/CW-F-1.pdf')]);

    expect(copyFileAssets).toHaveBeenCalledTimes(1);
  });

  it('replaces the copy of an earlier app version', async () => {
    addBundledAsset('forms/CW-H-1.pdf', 'new page');
    mkdirSync(`${DocumentDirectoryPath}/assets/forms`, { recursive: true });
    writeFileSync(`${DocumentDirectoryPath}/assets/forms/CW-H-1.pdf`, 'old page');

    expect(readUri(await getAssetUri('forms/CW-H-1.pdf'))).toBe('new page');
  });

  it('copies again after a failure', async () => {
    addBundledAsset('forms/CW-L-1.pdf', 'page');
    copyFileAssets.mockRejectedValueOnce(new Error('No space left on device'));
    await expect(getAssetUri('forms/CW-L-1.pdf')).rejects.toThrow('No space left');

    expect(readUri(await getAssetUri('forms/CW-L-1.pdf'))).toBe('page');
  });
});
