import type { FileService, PickedDocument } from '../src/services/types';

/** Writes `text` where the document picker leaves its copy, and returns the picker's result. */
export async function createPickedFile(files: FileService, text: string): Promise<PickedDocument> {
  const uri = files.joinPath(files.cacheDirectory, 'DocumentPicker', 'picked.json');
  await files.write(uri, text);
  return { uri, sizeBytes: new TextEncoder().encode(text).length };
}
