import { fromByteArray, toByteArray } from 'base64-js';
import type { FileService, SharedFile } from '../../src/services/deviceServices';
import { readAssetBytes } from './assets';
import { throwIfFaultActive } from './faults';

/** Cache Storage stands in for the cache directory: it survives a reload and can be purged. */
function openCache(): Promise<Cache> {
  return caches.open('tailboard');
}

export async function listCachePaths(): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests.map(request => new URL(request.url).pathname.slice(1));
}

export const files: FileService = {
  async readAsset(assetPath) {
    return fromByteArray(await readAssetBytes(assetPath));
  },

  async readCacheFile(cachePath) {
    const response = await caches.match(`/${cachePath}`);
    return response ? fromByteArray(new Uint8Array(await response.arrayBuffer())) : null;
  },

  async writeCacheFile(cachePath, content, encoding) {
    throwIfFaultActive('fileWrite');
    const body = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
    await (await openCache()).put(`/${cachePath}`, new Response(body));
  },

  async deleteCachePath(cachePath) {
    const cache = await openCache();
    for (const storedPath of await listCachePaths()) {
      if (storedPath === cachePath || storedPath.startsWith(`${cachePath}/`)) {
        await cache.delete(`/${storedPath}`);
      }
    }
  },

  async listCacheDirectory(cachePath) {
    const entryNames = (await listCachePaths())
      .filter(storedPath => storedPath.startsWith(`${cachePath}/`))
      .map(storedPath => storedPath.slice(cachePath.length + 1).split('/')[0]!);
    return [...new Set(entryNames)];
  },
};

/** Stands in for the share sheet. */
export async function downloadFile({ cachePath, mimeType }: SharedFile): Promise<boolean> {
  throwIfFaultActive('share');
  const response = await caches.match(`/${cachePath}`);
  if (!response) {
    throw new Error(`No file at cachePath "${cachePath}"`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await response.blob()], { type: mimeType }));
  link.download = cachePath.slice(cachePath.lastIndexOf('/') + 1);
  link.click();
  return true;
}
