import { arrayAsString, decodePDFRawStream, mergeUint8Arrays, PDFContext } from 'pdf-lib';
import type { Size } from '../../../domain/formModel/geometry';
import { computeCrc32 } from './crc32';
import { CHANNEL_COUNT, unfilterRow } from './pngFilters';

const RGBA_COLOR_TYPE = 6;

const SIGNATURE_LENGTH = 8;

/** The length, the type and the checksum of a chunk take four bytes each. */
const FIELD_LENGTH = 4;

interface PngChunk {
  type: string;
  data: Uint8Array;
}

export interface RgbaImage extends Size {
  /** Eight bits per channel, row by row. */
  pixels: Uint8Array;
}

interface PngHeader extends Size {
  bytesPerSample: number;
}

/**
 * Decodes an 8-bit or 16-bit RGBA PNG, and throws on any other or a damaged one. pdf-lib's own
 * decoder is slower and never returns from a truncated file.
 */
export function decodePng(png: Uint8Array): RgbaImage {
  const chunks = readPngChunks(png);
  const joinChunks = (type: string): Uint8Array =>
    mergeUint8Arrays(chunks.filter(chunk => chunk.type === type).map(chunk => chunk.data));

  const header = parseHeader(joinChunks('IHDR'));
  const stream = PDFContext.create().stream(joinChunks('IDAT'), { Filter: 'FlateDecode' });
  const pixels = unfilterScanlines(decodePDFRawStream(stream).decode(), header);
  return { width: header.width, height: header.height, pixels };
}

/** Throws when the file ends before its IEND chunk or when a checksum does not match. */
function readPngChunks(png: Uint8Array): PngChunk[] {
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

function parseHeader(data: Uint8Array): PngHeader {
  const view = new DataView(data.buffer);
  const colorType = view.getUint8(9);
  const interlaceMethod = view.getUint8(12);
  if (colorType !== RGBA_COLOR_TYPE || interlaceMethod !== 0) {
    throw new Error(`Unsupported PNG: colorType ${colorType}, interlaceMethod ${interlaceMethod}`);
  }
  return {
    width: view.getUint32(0),
    height: view.getUint32(4),
    bytesPerSample: view.getUint8(8) / 8,
  };
}

/** Writes the pixels over the scanlines already read, which saves a copy of several megabytes. */
function unfilterScanlines(scanlines: Uint8Array, header: PngHeader): Uint8Array {
  const { width, height, bytesPerSample } = header;
  const rowLength = width * CHANNEL_COUNT;
  const scanlineLength = 1 + rowLength * bytesPerSample;
  const row = new Uint8Array(CHANNEL_COUNT + rowLength);
  const previousRow = new Uint8Array(row.length);

  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const start = rowIndex * scanlineLength;
    const filterType = scanlines[start]!;
    const samples = scanlines.subarray(start + 1, start + scanlineLength);
    row.set(bytesPerSample === 1 ? samples : getHighBytes(samples), CHANNEL_COUNT);
    unfilterRow(filterType, row, previousRow);
    scanlines.set(row.subarray(CHANNEL_COUNT), rowIndex * rowLength);
    previousRow.set(row);
  }
  return scanlines.subarray(0, rowLength * height);
}

/** PNG filters treat each byte separately, so the low bytes can be dropped before unfiltering. */
function getHighBytes(samples: Uint8Array): Uint8Array {
  const sampleCount = samples.length / 2;
  const highBytes = new Uint8Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    highBytes[index] = samples[2 * index]!;
  }
  return highBytes;
}
