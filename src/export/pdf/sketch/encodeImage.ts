import { PDFContext } from 'pdf-lib';
import type { Size } from '../../../domain/geometry';
import { memoize } from '../../../domain/memoize';
import { PEN_COLORS } from '../../../domain/sketch/stroke';
import { parseColor } from '../writer/parseColor';
import type { RgbaImage } from './decodePng';
import { CHANNEL_COUNT } from './pngFilters';
import { encodeRunLength } from './runLength';

/** The PDF filters that decode both streams of an EncodedImage, in order. */
export const IMAGE_FILTERS = ['FlateDecode', 'RunLengthDecode'];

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
 * stroke only by rounding, which would double the size. Throws on a capture that came out blank.
 */
export function encodeImage({ width, height, pixels }: RgbaImage): EncodedImage {
  const pixelCount = width * height;
  const packedPixels = new Int32Array(pixels.buffer, pixels.byteOffset, pixelCount);
  const paletteIndexes = new Uint8Array(pixelCount);
  const alphas = new Uint8Array(pixelCount);
  const getPaletteIndex = memoize(findNearestPaletteIndex);

  let hasVisiblePixel = false;
  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    const alpha = pixels[pixelIndex * CHANNEL_COUNT + 3]!;
    if (alpha > 0) {
      paletteIndexes[pixelIndex] = getPaletteIndex(packedPixels[pixelIndex]!);
      alphas[pixelIndex] = alpha;
      hasVisiblePixel = true;
    }
  }
  if (!hasVisiblePixel) {
    throw new Error(`The image of ${width}x${height} pixels is fully transparent`);
  }
  return {
    width,
    height,
    colorStream: compressSamples(paletteIndexes),
    alphaStream: compressSamples(alphas),
  };
}

function findNearestPaletteIndex(packedPixel: number): number {
  const [red = 0, green = 0, blue = 0] = new Uint8Array(Int32Array.of(packedPixel).buffer);
  const distances = PALETTE_COLORS.map(color =>
    Math.hypot(color.red - red / 255, color.green - green / 255, color.blue - blue / 255),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Deflate is slow without a JIT. Run-length encoding first leaves it a fraction of the bytes. */
function compressSamples(samples: Uint8Array): Uint8Array {
  return PDFContext.create().flateStream(encodeRunLength(samples)).contents;
}
