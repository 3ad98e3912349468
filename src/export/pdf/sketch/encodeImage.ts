import { PDFContext } from 'pdf-lib';
import type { Size } from '../../../domain/geometry';
import { CHANNEL_COUNT, type RgbaImage } from './decodePng';

/** The PDF filters that decode both streams of an EncodedImage, in order. */
export const IMAGE_FILTERS = ['FlateDecode', 'RunLengthDecode'];

const COLOR_CHANNEL_COUNT = 3;

/** A RunLengthDecode run holds at most 128 bytes. */
const MAX_RUN_PIXEL_COUNT = Math.floor(128 / COLOR_CHANNEL_COUNT);
const END_OF_DATA = 128;

/** An image as the two streams that a PDF stores. */
export interface EncodedImage extends Size {
  colorStream: Uint8Array;
  alphaStream: Uint8Array;
}

/**
 * Deflate is the slowest step of an export. Run-length encoding the empty pixels first leaves it
 * a small fraction of the bytes. Throws on an image with no visible pixel, which is a failed capture.
 */
export function encodeImage({ width, height, pixels }: RgbaImage): EncodedImage {
  const packedPixels = new Int32Array(pixels.buffer);
  const colorRuns: number[] = [];
  const alphaRuns: number[] = [];

  let hasVisiblePixel = false;
  let runStart = 0;
  while (runStart < packedPixels.length) {
    const runEnd = findRunEnd(packedPixels, runStart);
    const pixelCount = runEnd - runStart;
    if (packedPixels[runStart] === 0 && pixelCount > 1) {
      // The prefix 257 - n repeats the next byte n times.
      colorRuns.push(257 - pixelCount * COLOR_CHANNEL_COUNT, 0);
      alphaRuns.push(257 - pixelCount, 0);
    } else {
      // The prefix n - 1 copies the next n bytes.
      colorRuns.push(pixelCount * COLOR_CHANNEL_COUNT - 1);
      alphaRuns.push(pixelCount - 1);
      for (let pixelIndex = runStart; pixelIndex < runEnd; pixelIndex++) {
        const offset = pixelIndex * CHANNEL_COUNT;
        colorRuns.push(pixels[offset]!, pixels[offset + 1]!, pixels[offset + 2]!);
        const alpha = pixels[offset + 3]!;
        alphaRuns.push(alpha);
        hasVisiblePixel ||= alpha > 0;
      }
    }
    runStart = runEnd;
  }

  if (!hasVisiblePixel) {
    throw new Error(`The image of ${width}x${height} pixels is fully transparent`);
  }
  return {
    width,
    height,
    colorStream: deflateRuns(colorRuns),
    alphaStream: deflateRuns(alphaRuns),
  };
}

/** The pixels of a run are either all empty or all drawn. */
function findRunEnd(packedPixels: Int32Array, runStart: number): number {
  const isEmpty = packedPixels[runStart] === 0;
  const limit = Math.min(runStart + MAX_RUN_PIXEL_COUNT, packedPixels.length);
  let runEnd = runStart + 1;
  while (runEnd < limit && (packedPixels[runEnd] === 0) === isEmpty) {
    runEnd++;
  }
  return runEnd;
}

function deflateRuns(runs: number[]): Uint8Array {
  return PDFContext.create().flateStream(new Uint8Array(runs.concat(END_OF_DATA))).contents;
}
