export const CHANNEL_COUNT = 4;

const FILTER_TYPES = { sub: 1, up: 2, average: 3, paeth: 4 };

type BytePredictor = (left: number, up: number, upLeft: number) => number;

/**
 * Reverses a PNG filter in place. Both rows are 8-bit RGBA and start with one empty pixel, which is
 * the left neighbor of the first real one. Most of a sketch is empty, and beside empty pixels every
 * filter predicts zero, so those are skipped.
 */
export function unfilterRow(filterType: number, row: Uint8Array, previousRow: Uint8Array): void {
  switch (filterType) {
    case FILTER_TYPES.sub:
      addNeighbors(row.subarray(CHANNEL_COUNT), row);
      break;
    case FILTER_TYPES.up:
      addNeighbors(row, previousRow);
      break;
    case FILTER_TYPES.average:
      addPredictions(row, previousRow, predictAverage);
      break;
    case FILTER_TYPES.paeth:
      addPredictions(row, previousRow, predictPaeth);
      break;
  }
}

/** Adds each byte of `neighbors` to the byte of `bytes` at the same index, from left to right. */
function addNeighbors(bytes: Uint8Array, neighbors: Uint8Array): void {
  const neighborPixels = new Int32Array(neighbors.buffer);
  const pixelCount = bytes.length / CHANNEL_COUNT;

  for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
    if (neighborPixels[pixelIndex]) {
      const start = pixelIndex * CHANNEL_COUNT;
      for (let index = start; index < start + CHANNEL_COUNT; index++) {
        bytes[index]! += neighbors[index]!;
      }
    }
  }
}

function addPredictions(
  row: Uint8Array,
  previousRow: Uint8Array,
  predictByte: BytePredictor,
): void {
  const pixels = new Int32Array(row.buffer);
  const previousPixels = new Int32Array(previousRow.buffer);
  const pixelCount = pixels.length;

  for (let pixelIndex = 1; pixelIndex < pixelCount; pixelIndex++) {
    if (pixels[pixelIndex - 1] || previousPixels[pixelIndex] || previousPixels[pixelIndex - 1]) {
      const start = pixelIndex * CHANNEL_COUNT;
      for (let index = start; index < start + CHANNEL_COUNT; index++) {
        const left = row[index - CHANNEL_COUNT]!;
        const upLeft = previousRow[index - CHANNEL_COUNT]!;
        row[index]! += predictByte(left, previousRow[index]!, upLeft);
      }
    }
  }
}

function predictAverage(left: number, up: number): number {
  return Math.floor((left + up) / 2);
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
