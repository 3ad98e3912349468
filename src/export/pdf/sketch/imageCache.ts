import type { FileService } from '../../../services/deviceServices';
import { logError } from '../../../services/errorLog';
import { decodeBase64, encodeBase64 } from '../base64';
import { computeCrc32 } from './crc32';
import { decodePng } from './decodePng';
import { encodeImage, type EncodedImage } from './encodeImage';

/** Cached files outlive an app update, so a change to their content needs a new version here. */
export const IMAGE_FILE_SUFFIX = '.v1.encoded';

/** Byte offsets of the 32-bit header fields. The checksum covers everything after itself. */
const OFFSETS = { checksum: 0, width: 4, height: 8, colorLength: 12 };
const HEADER_LENGTH = 16;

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
    // After a failed write, the next export encodes the PNG again.
    await files
      .writeCacheFile(encodedPath, encodeBase64(serializeImage(image)), 'base64')
      .catch(error => logError('writeSketchImage', error));
    return image;
  } catch (error) {
    logError('loadSketchImage', error);
    return null;
  }
}

/** Returns the header, then the color stream, then the alpha stream. */
function serializeImage(image: EncodedImage): Uint8Array {
  const alphaStart = HEADER_LENGTH + image.colorStream.length;
  const file = new Uint8Array(alphaStart + image.alphaStream.length);
  file.set(image.colorStream, HEADER_LENGTH);
  file.set(image.alphaStream, alphaStart);

  const header = new DataView(file.buffer);
  header.setUint32(OFFSETS.width, image.width);
  header.setUint32(OFFSETS.height, image.height);
  header.setUint32(OFFSETS.colorLength, image.colorStream.length);
  header.setUint32(OFFSETS.checksum, computeCrc32(file.subarray(OFFSETS.width)));
  return file;
}

/** Throws when the file is truncated or damaged. */
function deserializeImage(file: Uint8Array): EncodedImage {
  const header = new DataView(file.buffer, file.byteOffset, HEADER_LENGTH);
  if (header.getUint32(OFFSETS.checksum) !== computeCrc32(file.subarray(OFFSETS.width))) {
    throw new Error(`Checksum mismatch in an encoded image of ${file.length} bytes`);
  }
  const alphaStart = HEADER_LENGTH + header.getUint32(OFFSETS.colorLength);
  return {
    width: header.getUint32(OFFSETS.width),
    height: header.getUint32(OFFSETS.height),
    colorStream: file.subarray(HEADER_LENGTH, alphaStart),
    alphaStream: file.subarray(alphaStart),
  };
}
