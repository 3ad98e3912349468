export const CHANNEL_COUNT = 4;

const FILTER_TYPES = { sub: 1, up: 2, average: 3, paeth: 4 };

/**
 * Reverses a PNG filter in place. Both rows are 8-bit RGBA and start with one empty pixel, which is
 * the left neighbor of the first real one.
 */
export function unfilterRow(filterType: number, row: Uint8Array, previousRow: Uint8Array): void {
  const pixels = new Int32Array(row.buffer);
  const previousPixels = new Int32Array(previousRow.buffer);
  const pixelCount = pixels.length;

  for (let pixelIndex = 1; pixelIndex < pixelCount; pixelIndex++) {
    // Most of a sketch is empty, and beside empty pixels every filter predicts zero.
    if (pixels[pixelIndex - 1] || previousPixels[pixelIndex] || previousPixels[pixelIndex - 1]) {
      const start = pixelIndex * CHANNEL_COUNT;
      for (let index = start; index < start + CHANNEL_COUNT; index++) {
        const left = row[index - CHANNEL_COUNT]!;
        const upLeft = previousRow[index - CHANNEL_COUNT]!;
        row[index]! += predictByte(filterType, left, previousRow[index]!, upLeft);
      }
    }
  }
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
