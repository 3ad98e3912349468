import { typedArrayFor } from 'pdf-lib';

// Hermes implements both natively, but React Native's type definitions omit them.
declare function atob(base64: string): string;
declare function btoa(binary: string): string;

/** Within every engine's argument limit, and a multiple of 3, so only the last chunk is padded. */
const CHUNK_LENGTH = 3 * 2048;

export function decodeBase64(base64: string): Uint8Array {
  return typedArrayFor(atob(base64));
}

/** pdf-lib's encoder appends single characters, which uses many times the file size in memory. */
export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(btoa(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return chunks.join('');
}
