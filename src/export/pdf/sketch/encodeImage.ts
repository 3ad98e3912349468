import { PDFContext } from 'pdf-lib';
import type { Size } from '../../../domain/formModel/geometry';
import { PEN_COLORS } from '../../../domain/sketch/stroke';
import { memoize } from '../../../domain/utils/memoize';
import { parseColor } from '../writer/operators';
import type { RgbaImage } from './decodePng';
import { CHANNEL_COUNT } from './pngFilters';

/** The PDF filters that decode both streams of an EncodedImage, in order. */
export const IMAGE_FILTERS = ['FlateDecode', 'RunLengthDecode'];

/** Both are defined by RunLengthDecode. */
const MAX_RUN_LENGTH = 128;
const END_OF_DATA = 128;

/** Cached images hold indexes into this list, so a new pen color belongs at its end. */
export const PALETTE = Object.values(PEN_COLORS);

const PALETTE_COLORS = PALETTE.map(parseColor);

/** An image as the two streams that a PDF stores, each with one byte per pixel. */
export interface EncodedImage extends Size {
  colorStream: Uint8Array;
  alphaStream: Uint8Array;
}

/**
 * Stores each pixel as a pen color and its opacity. The colors of a capture vary at the edges of a
 * stroke only by rounding, which would double the size. Throws if every pixel is transparent.
 */
export function encodeImage({ width, height, pixels }: RgbaImage): EncodedImage {
  const pixelCount = width * height;
  const packedPixels = new Int32Array(pixels.buffer, pixels.byteOffset, pixelCount);
  const getPaletteIndex = memoize(findNearestPaletteIndex);
  const colorBytes: number[] = [];
  const alphaBytes: number[] = [];
  let hasVisiblePixel = false;

  // Deflate is slow without a JIT. Run-length encoding first leaves it a fraction of the bytes.
  let runStart = 0;
  while (runStart < pixelCount) {
    const runEnd = findRunEnd(packedPixels, runStart);
    const runLength = runEnd - runStart;
    if (packedPixels[runStart] === 0) {
      colorBytes.push(getRepeatPrefix(runLength), 0);
      alphaBytes.push(getRepeatPrefix(runLength), 0);
    } else {
      // The prefix n - 1 copies the next n bytes.
      alphaBytes.push(runLength - 1);
      let colorStart = runStart;
      let paletteIndex = getPaletteIndex(packedPixels[runStart]!);
      for (let pixelIndex = runStart; pixelIndex < runEnd; pixelIndex++) {
        const alpha = pixels[pixelIndex * CHANNEL_COUNT + 3]!;
        alphaBytes.push(alpha);
        hasVisiblePixel ||= alpha > 0;

        const nextPaletteIndex = getPaletteIndex(packedPixels[pixelIndex]!);
        if (nextPaletteIndex !== paletteIndex) {
          colorBytes.push(getRepeatPrefix(pixelIndex - colorStart), paletteIndex);
          colorStart = pixelIndex;
          paletteIndex = nextPaletteIndex;
        }
      }
      colorBytes.push(getRepeatPrefix(runEnd - colorStart), paletteIndex);
    }
    runStart = runEnd;
  }
  if (!hasVisiblePixel) {
    throw new Error(`The image of ${width}x${height} pixels is fully transparent`);
  }
  return {
    width,
    height,
    colorStream: deflateRuns(colorBytes),
    alphaStream: deflateRuns(alphaBytes),
  };
}

/** Returns the RunLengthDecode prefix that yields the next byte `count` times. */
function getRepeatPrefix(count: number): number {
  return count > 1 ? 257 - count : 0;
}

/** The pixels of a run are either all zero or all nonzero. */
function findRunEnd(packedPixels: Int32Array, runStart: number): number {
  const limit = Math.min(runStart + MAX_RUN_LENGTH, packedPixels.length);
  let runEnd = runStart;
  if (packedPixels[runStart] === 0) {
    while (runEnd < limit && packedPixels[runEnd] === 0) {
      runEnd++;
    }
  } else {
    while (runEnd < limit && packedPixels[runEnd] !== 0) {
      runEnd++;
    }
  }
  return runEnd;
}

function findNearestPaletteIndex(packedPixel: number): number {
  const [red = 0, green = 0, blue = 0] = new Uint8Array(Int32Array.of(packedPixel).buffer);
  const distances = PALETTE_COLORS.map(color =>
    Math.hypot(color.red - red / 255, color.green - green / 255, color.blue - blue / 255),
  );
  return distances.indexOf(Math.min(...distances));
}

function deflateRuns(runBytes: number[]): Uint8Array {
  return PDFContext.create().flateStream(new Uint8Array(runBytes.concat(END_OF_DATA))).contents;
}
