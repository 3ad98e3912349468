import type { FileService } from '../../../services/deviceServices';
import { decodeBase64, encodeBase64 } from '../base64';
import { decodePng } from './decodePng';
import { encodeImage, type EncodedImage } from './encodeImage';
import { deserializeImage, IMAGE_FILE_SUFFIX, serializeImage } from './imageFile';

/**
 * Resolves with the PNG at `pngPath` encoded for a PDF, or with null when the cache is missing or
 * damaged. The encoded form is stored beside the PNG, so it is reused and deleted with it.
 */
export async function loadSketchImage(
  files: FileService,
  pngPath: string,
): Promise<EncodedImage | null> {
  const encodedPath = pngPath + IMAGE_FILE_SUFFIX;
  try {
    const encodedFile = await files.readCacheFile(encodedPath);
    if (encodedFile !== null) {
      return deserializeImage(decodeBase64(encodedFile));
    }
    const png = await files.readCacheFile(pngPath);
    if (png === null) {
      return null;
    }
    const image = encodeImage(decodePng(decodeBase64(png)));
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
