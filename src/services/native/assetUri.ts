import { copyFileAssets, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { getParentDirectory, resolveBundlePath, toFileUri } from './paths';

/** Outside the cache directory, which Android may purge while the app runs. */
const EXTRACTED_ASSETS_DIRECTORY = `${DocumentDirectoryPath}/assets`;

const extractionsByAssetPath = new Map<string, Promise<string>>();

async function extractAsset(assetPath: string): Promise<string> {
  const path = `${EXTRACTED_ASSETS_DIRECTORY}/${assetPath}`;
  await mkdir(getParentDirectory(path));
  await copyFileAssets(assetPath, path);
  return path;
}

/**
 * Extracts once per launch, which replaces the copy of an earlier app version and never rewrites
 * a file that another view has open.
 */
function extractAssetOnce(assetPath: string): Promise<string> {
  let extraction = extractionsByAssetPath.get(assetPath);
  if (!extraction) {
    extraction = extractAsset(assetPath);
    extractionsByAssetPath.set(assetPath, extraction);
    extraction.catch(() => extractionsByAssetPath.delete(assetPath));
  }
  return extraction;
}

/** Resolves with a `file://` URI. react-native-pdf's `bundle-assets://` races its own delete. */
export async function getAssetUri(assetPath: string): Promise<string> {
  return toFileUri(
    Platform.OS === 'android' ? await extractAssetOnce(assetPath) : resolveBundlePath(assetPath),
  );
}
