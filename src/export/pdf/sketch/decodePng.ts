import { decodePDFRawStream, mergeIntoTypedArray, PDFContext } from 'pdf-lib';
import type { Size } from '../../../domain/geometry';
import { readPngChunks } from './pngChunks';

export const CHANNEL_COUNT = 4;

const RGBA_COLOR_TYPE = 6;
const FILTER_TYPES = { sub: 1, up: 2, average: 3, paeth: 4 };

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
    mergeIntoTypedArray(...chunks.filter(chunk => chunk.type === type).map(chunk => chunk.data));

  const header = parseHeader(joinChunks('IHDR'));
  const stream = PDFContext.create().stream(joinChunks('IDAT'), { Filter: 'FlateDecode' });
  const pixels = unfilterScanlines(decodePDFRawStream(stream).decode(), header);
  return { width: header.width, height: header.height, pixels };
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

/** PNG filters work on each byte separately, so the low byte of a 16-bit sample is never read. */
function unfilterScanlines(scanlines: Uint8Array, header: PngHeader): Uint8Array {
  const { width, height, bytesPerSample } = header;
  const rowLength = width * CHANNEL_COUNT;
  const pixels = new Uint8Array(rowLength * height);
  // Each row starts with one empty pixel, which is the left neighbor of its first real pixel.
  const paddedLength = CHANNEL_COUNT + rowLength;
  let previousRow = new Uint8Array(paddedLength);
  let offset = 0;

  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    const filterType = scanlines[offset++]!;
    const row = new Uint8Array(paddedLength);
    for (let index = CHANNEL_COUNT; index < paddedLength; index++) {
      const left = row[index - CHANNEL_COUNT]!;
      const up = previousRow[index]!;
      const upLeft = previousRow[index - CHANNEL_COUNT]!;
      // Most of a sketch is transparent, where every filter predicts zero.
      const prediction = left + up + upLeft === 0 ? 0 : predictByte(filterType, left, up, upLeft);
      row[index] = scanlines[offset]! + prediction;
      offset += bytesPerSample;
    }
    pixels.set(row.subarray(CHANNEL_COUNT), rowIndex * rowLength);
    previousRow = row;
  }
  return pixels;
}

function predictByte(filterType: number, left: number, up: number, upLeft: number): number {
  switch (filterType) {
    case FILTER_TYPES.sub:
      return left;
    case FILTER_TYPES.up:
      return up;
    case FILTER_TYPES.average:
      return Math.floor((left + up) / 2);
    case FILTER_TYPES.paeth:
      return predictPaeth(left, up, upLeft);
    default:
      return 0;
  }
}

function predictPaeth(left: number, up: number, upLeft: number): number {
  const leftDistance = Math.abs(up - upLeft);
  const upDistance = Math.abs(left - upLeft);
  const upLeftDistance = Math.abs(left + up - 2 * upLeft);
  if (leftDistance <= upDistance && leftDistance <= upLeftDistance) {
    return left;
  }
  return upDistance <= upLeftDistance ? up : upLeft;
}
