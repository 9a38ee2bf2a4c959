import type { FileService } from '../../src/services/types';

export interface FakeFiles extends FileService {
  /** File content by URI, for a test to inspect or damage. */
  contents: Map<string, Uint8Array>;
}

function toDirectoryUri(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}

/** A file system in memory. A directory exists while it holds a file. */
export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (!bytes) throw new Error(`ENOENT: no such file ${uri}`);
    return bytes;
  }

  function findDescendants(directoryUri: string): string[] {
    return [...contents.keys()].filter((uri) => uri.startsWith(toDirectoryUri(directoryUri)));
  }

  return {
    contents,
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    joinPath: (directoryUri, ...segments) =>
      toDirectoryUri(directoryUri) + encodeURI(segments.join('/')).replace(/\/+/g, '/'),
    exists: async (uri) => contents.has(uri),
    readBytes: async (uri) => readFile(uri).slice(),
    // The native modules keep a byte-order mark.
    readText: async (uri) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(readFile(uri)),
    async write(uri, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      contents.set(uri, new Uint8Array(bytes));
    },
    async move(sourceUri, destinationUri) {
      const bytes = readFile(sourceUri);
      contents.delete(sourceUri);
      contents.set(destinationUri, bytes);
    },
    async list(directoryUri) {
      const prefixLength = toDirectoryUri(directoryUri).length;
      const names = findDescendants(directoryUri).map((uri) =>
        decodeURI(uri.slice(prefixLength).replace(/\/.*/, '')),
      );
      return [...new Set(names)];
    },
    async remove(uri) {
      for (const fileUri of [uri, ...findDescendants(uri)]) contents.delete(fileUri);
    },
  };
}
