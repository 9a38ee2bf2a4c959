import type { FileService } from '../services/types';

// A PDF is stored as pdf/<building ids>/<version>/<file name>. The share sheet shows the file
// name, so everything that identifies the entry is kept in the directories above it.
const CACHE_DIRECTORY_NAME = 'pdf';
/** expo-print's output stays here when the app is killed before the file is moved. */
const RENDERER_DIRECTORY_NAME = 'Print';
const ID_SEPARATOR = '_';

export interface PdfCacheKey {
  /** Every building that the PDF includes. */
  buildingIds: string[];
  /** Every value that the content depends on. A change in one replaces the cached file. */
  versionParts: string[];
  fileName: string;
}

function getDirectoryUri(files: FileService, ...segments: string[]): string {
  return `${files.joinPath(files.cacheDirectory, ...segments)}/`;
}

/** Returns the URI of the PDF for `key`, calling `renderPdf` only when it is not cached. */
export async function getOrCreatePdf(
  files: FileService,
  key: PdfCacheKey,
  renderPdf: () => Promise<string>,
): Promise<string> {
  const entryUri = getDirectoryUri(files, CACHE_DIRECTORY_NAME, key.buildingIds.join(ID_SEPARATOR));
  const fileUri = files.joinPath(entryUri, key.versionParts.join(ID_SEPARATOR), key.fileName);
  if (await files.exists(fileUri)) {
    return fileUri;
  }
  await files.remove(entryUri);
  const temporaryUri = await renderPdf();
  try {
    await files.move(temporaryUri, fileUri);
  } catch (error) {
    await Promise.all([files.remove(temporaryUri), files.remove(entryUri)]);
    throw error;
  }
  return fileUri;
}

/** Removes the building's own report and every comparison that includes it. */
export async function removeCachedPdfs(files: FileService, buildingId: string): Promise<void> {
  const entryNames = await files.list(getDirectoryUri(files, CACHE_DIRECTORY_NAME));
  await Promise.all(
    entryNames
      .filter((entryName) => entryName.split(ID_SEPARATOR).includes(buildingId))
      .map((entryName) => files.remove(getDirectoryUri(files, CACHE_DIRECTORY_NAME, entryName))),
  );
  await files.remove(getDirectoryUri(files, RENDERER_DIRECTORY_NAME));
}

export async function clearPdfCache(files: FileService): Promise<void> {
  await files.remove(getDirectoryUri(files, CACHE_DIRECTORY_NAME));
  await files.remove(getDirectoryUri(files, RENDERER_DIRECTORY_NAME));
}
