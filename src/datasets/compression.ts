import { Gunzip, gzipSync } from 'fflate';

/** Sized so that Hermes inflates one chunk in about one frame. */
const CHUNK_BYTES = 32 * 1024;

/** The timestamp is fixed so that equal input gives equal output. */
export function compressDataset(bytes: Uint8Array): Uint8Array {
  return gzipSync(bytes, { level: 9, mtime: 0 });
}

/** Yields to the event loop between chunks; fflate's own asynchronous API needs Workers. */
export async function decompressDataset(compressed: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const stream = new Gunzip((part) => parts.push(part));
  for (let start = 0; start < compressed.length; start += CHUNK_BYTES) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const end = start + CHUNK_BYTES;
    stream.push(compressed.subarray(start, end), end >= compressed.length);
  }

  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
