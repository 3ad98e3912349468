import { decodeFromBase64 } from 'pdf-lib';
import type { FileService } from '../../../services/deviceServices';
import { encodeBase64 } from '../encodeBase64';
import { decodePng } from './decodePng';
import { encodeImage, type EncodedImage } from './encodeImage';
import { deserializeImage, serializeImage } from './imageFile';

/**
 * Resolves with the PNG at `pngPath` encoded for a PDF, or with null when the cache is missing or
 * damaged. The encoded form is stored beside the PNG, so it is reused and deleted with it.
 */
export async function loadSketchImage(
  files: FileService,
  pngPath: string,
): Promise<EncodedImage | null> {
  const encodedPath = `${pngPath}.encoded`;
  try {
    const encodedFile = await files.readCacheFile(encodedPath);
    if (encodedFile !== null) {
      return deserializeImage(decodeFromBase64(encodedFile));
    }
    const png = await files.readCacheFile(pngPath);
    if (png === null) {
      return null;
    }
    const image = encodeImage(decodePng(decodeFromBase64(png)));
    await files
      .writeCacheFile(encodedPath, encodeBase64(serializeImage(image)), 'base64')
      .catch(() => {
        // The next export encodes the PNG again.
      });
    return image;
  } catch {
    return null;
  }
}
