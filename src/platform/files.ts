import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../services/types';

/** Paths.join leaves `[]^|` unescaped, and Android's java.net.URI throws on them. */
function joinPath(directoryUri: string, ...segments: string[]): string {
  return Paths.join(directoryUri, ...segments).replace(/[[\]^|]/g, encodeURIComponent);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function createFileService(): FileService {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    joinPath,
    exists: async (fileUri) => new File(fileUri).exists,
    readBytes: async (fileUri) => new File(fileUri).bytes(),
    readText: async (fileUri) => new File(fileUri).text(),
    async write(fileUri, content) {
      const file = new File(fileUri);
      createParentDirectory(file);
      file.write(content);
    },
    async move(sourceUri, destinationUri) {
      const destination = new File(destinationUri);
      createParentDirectory(destination);
      await new File(sourceUri).move(destination, { overwrite: true });
    },
    async list(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async remove(uri) {
      [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
    },
  };
}
