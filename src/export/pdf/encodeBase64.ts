/** Hermes provides `btoa`, which React Native's type definitions omit. */
declare function btoa(binary: string): string;

/** Each byte of a chunk is one function argument, and engines limit the argument count. */
const CHUNK_LENGTH = 8192;

/** pdf-lib's encoder appends one character at a time, which takes many times the file's size. */
export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk));
  }
  return btoa(chunks.join(''));
}
