const MAX_RUN_LENGTH = 128;
const END_OF_DATA = 128;

/** Encodes for the PDF filter RunLengthDecode. Only runs of zeros are shortened. */
export function encodeRunLength(bytes: Uint8Array): Uint8Array {
  const output: number[] = [];
  let runStart = 0;

  while (runStart < bytes.length) {
    const runEnd = findRunEnd(bytes, runStart);
    const runLength = runEnd - runStart;
    if (bytes[runStart] === 0 && runLength > 1) {
      // The prefix 257 - n repeats the next byte n times.
      output.push(257 - runLength, 0);
    } else {
      // The prefix n - 1 copies the next n bytes.
      output.push(runLength - 1);
      for (let index = runStart; index < runEnd; index++) {
        output.push(bytes[index]!);
      }
    }
    runStart = runEnd;
  }

  output.push(END_OF_DATA);
  return new Uint8Array(output);
}

/** The bytes of a run are either all zero or all nonzero. */
function findRunEnd(bytes: Uint8Array, runStart: number): number {
  const isZeroRun = bytes[runStart] === 0;
  const limit = Math.min(runStart + MAX_RUN_LENGTH, bytes.length);
  let runEnd = runStart + 1;
  while (runEnd < limit && (bytes[runEnd] === 0) === isZeroRun) {
    runEnd++;
  }
  return runEnd;
}
