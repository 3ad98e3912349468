import { CachesDirectoryPath, MainBundlePath } from '@dr.pogodin/react-native-fs';

export function resolveCachePath(cachePath: string): string {
  return `${CachesDirectoryPath}/${cachePath}`;
}

/** iOS only. Android assets are entries of the APK and have no file path. */
export function resolveBundlePath(assetPath: string): string {
  return `${MainBundlePath}/${assetPath}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}
