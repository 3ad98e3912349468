import Share from 'react-native-share';
import type { SharedFile } from '../deviceServices';
import { resolveCachePath, toFileUri } from './paths';

export async function shareFile(file: SharedFile): Promise<boolean> {
  const { success } = await Share.open({
    // Android shares a bare path as text instead of attaching the file.
    url: toFileUri(resolveCachePath(file.cachePath)),
    type: file.mimeType,
    failOnCancel: false,
  });
  return success;
}
