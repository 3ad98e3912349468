import { computeCrc32 } from './crc32';
import type { EncodedImage } from './encodeImage';

/** Cached files outlive an app update, so a change to their content needs a new version here. */
export const IMAGE_FILE_SUFFIX = '.v1.encoded';

/** Byte offsets of the 32-bit header fields. The checksum covers everything after itself. */
const OFFSETS = { checksum: 0, width: 4, height: 8, colorLength: 12 };
const HEADER_LENGTH = 16;

/** Returns the header, then the color stream, then the alpha stream. */
export function serializeImage(image: EncodedImage): Uint8Array {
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
export function deserializeImage(file: Uint8Array): EncodedImage {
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
