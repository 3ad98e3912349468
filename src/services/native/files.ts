import {
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  readFileAssets,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createId } from '../../domain/utils/id';
import type { FileEncoding, FileService } from '../deviceServices';
import { getParentDirectory, resolveBundlePath, resolveCachePath } from './paths';

/** `unlink` rejects for a missing path, and on Android no error code identifies that case. */
async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

function readAsset(assetPath: string): Promise<string> {
  return Platform.OS === 'android'
    ? readFileAssets(assetPath, 'base64')
    : readFile(resolveBundlePath(assetPath), 'base64');
}

async function readCacheFile(cachePath: string): Promise<string | null> {
  const path = resolveCachePath(cachePath);
  return (await exists(path)) ? readFile(path, 'base64') : null;
}

/** Writes through a temporary file, so that a full disk or a kill cannot truncate `cachePath`. */
async function writeCacheFile(
  cachePath: string,
  content: string,
  encoding: FileEncoding,
): Promise<void> {
  const path = resolveCachePath(cachePath);
  const directory = getParentDirectory(path);
  const temporaryPath = `${directory}/${createId()}.tmp`;

  await mkdir(directory);
  try {
    await writeFile(temporaryPath, content, encoding);
    // iOS does not move a file onto an existing one.
    await deletePath(path);
    await moveFile(temporaryPath, path);
  } catch (error) {
    await deletePath(temporaryPath);
    throw error;
  }
}

function deleteCachePath(cachePath: string): Promise<void> {
  return deletePath(resolveCachePath(cachePath));
}

async function listCacheDirectory(cachePath: string): Promise<string[]> {
  const path = resolveCachePath(cachePath);
  return (await exists(path)) ? readdir(path) : [];
}

export const files: FileService = {
  readAsset,
  readCacheFile,
  writeCacheFile,
  deleteCachePath,
  listCacheDirectory,
};
