import { readdirSync, writeFileSync } from 'node:fs';
import { files } from '../../../src/services/native/files';
import { setPlatform } from './support/platform';
import {
  addBundledAsset,
  CachesDirectoryPath,
  clearFileSystem,
  unlink,
  writeFile,
} from './support/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/reactNativeFs'));

function toBase64(content) {
  return Buffer.from(content).toString('base64');
}

function failNextWritePartially() {
  writeFile.mockImplementationOnce(async filePath => {
    writeFileSync(filePath, 'partial');
    throw new Error('No space left on device');
  });
}

afterEach(clearFileSystem);

describe.each(['ios', 'android'])('files on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('reads a bundled asset as base64', async () => {
    const bytes = Buffer.from([0x25, 0x50, 0x00, 0xff]);
    addBundledAsset('forms/PAR.pdf', bytes);

    expect(await files.readAsset('forms/PAR.pdf')).toBe(toBase64(bytes));
  });

  it('writes base64 into a directory that does not exist yet', async () => {
    await files.writeCacheFile('exports/a/package.pdf', 'JVAA/w==', 'base64');

    expect(await files.readCacheFile('exports/a/package.pdf')).toBe('JVAA/w==');
  });

  it('writes text as UTF-8', async () => {
    await files.writeCacheFile('log.txt', 'Иванов', 'utf8');

    expect(await files.readCacheFile('log.txt')).toBe(toBase64('Иванов'));
  });

  it('replaces an existing file', async () => {
    await files.writeCacheFile('log.txt', 'first', 'utf8');

    await files.writeCacheFile('log.txt', 'second', 'utf8');

    expect(await files.readCacheFile('log.txt')).toBe(toBase64('second'));
  });

  it('leaves no partial file when a write fails', async () => {
    failNextWritePartially();

    await expect(files.writeCacheFile('log.txt', 'text', 'utf8')).rejects.toThrow('No space left');

    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  it('keeps the previous content when a write fails', async () => {
    await files.writeCacheFile('log.txt', 'first', 'utf8');
    failNextWritePartially();

    await expect(files.writeCacheFile('log.txt', 'second', 'utf8')).rejects.toThrow();

    expect(await files.readCacheFile('log.txt')).toBe(toBase64('first'));
  });

  it('reads a missing cache file as null', async () => {
    expect(await files.readCacheFile('sketches/missing.png')).toBeNull();
  });

  it('deletes a directory tree and keeps its sibling', async () => {
    await files.writeCacheFile('exports/a/log.txt', 'text', 'utf8');
    await files.writeCacheFile('exports/b/log.txt', 'text', 'utf8');

    await files.deleteCachePath('exports/a');

    expect(readdirSync(`${CachesDirectoryPath}/exports`)).toEqual(['b']);
  });

  it('lists the files and directories in a cache directory by name', async () => {
    await files.writeCacheFile('exports/a/log.txt', 'text', 'utf8');
    await files.writeCacheFile('exports/b.txt', 'text', 'utf8');

    expect(await files.listCacheDirectory('exports')).toEqual(['a', 'b.txt']);
  });

  it('lists a missing cache directory as empty', async () => {
    expect(await files.listCacheDirectory('exports')).toEqual([]);
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(files.deleteCachePath('exports')).resolves.toBeUndefined();
  });

  it('rejects when an existing path cannot be deleted', async () => {
    await files.writeCacheFile('log.txt', 'text', 'utf8');
    unlink.mockRejectedValueOnce(new Error('Permission denied'));

    await expect(files.deleteCachePath('log.txt')).rejects.toThrow('Permission denied');
  });
});
