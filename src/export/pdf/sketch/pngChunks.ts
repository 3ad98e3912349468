import { arrayAsString } from 'pdf-lib';
import { computeCrc32 } from './crc32';

const SIGNATURE_LENGTH = 8;

/** The length, the type and the checksum of a chunk take four bytes each. */
const FIELD_LENGTH = 4;

interface PngChunk {
  type: string;
  data: Uint8Array;
}

/** Throws when the file ends before its IEND chunk or when a checksum does not match. */
export function readPngChunks(png: Uint8Array): PngChunk[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: PngChunk[] = [];
  let chunkStart = SIGNATURE_LENGTH;

  while (chunks.at(-1)?.type !== 'IEND') {
    const typeStart = chunkStart + FIELD_LENGTH;
    const dataStart = typeStart + FIELD_LENGTH;
    const dataEnd = dataStart + view.getUint32(chunkStart);
    const type = arrayAsString(png.subarray(typeStart, dataStart));
    if (view.getUint32(dataEnd) !== computeCrc32(png.subarray(typeStart, dataEnd))) {
      throw new Error(`Checksum mismatch in PNG chunk "${type}" at offset ${chunkStart}`);
    }
    chunks.push({ type, data: png.slice(dataStart, dataEnd) });
    chunkStart = dataEnd + FIELD_LENGTH;
  }
  return chunks;
}
