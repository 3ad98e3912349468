/* eslint-disable no-bitwise -- CRC-32 is defined in terms of bit operations. */
const REVERSED_POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = remainder & 1 ? REVERSED_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** The checksum of a PNG chunk, as an unsigned 32-bit integer. */
export function computeCrc32(bytes: Uint8Array): number {
  // The length of a typed array is a getter, which is slow without a JIT.
  const byteCount = bytes.length;
  let crc = -1;
  for (let index = 0; index < byteCount; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]!) & 0xff]! ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
