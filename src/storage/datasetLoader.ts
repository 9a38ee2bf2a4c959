import { decompressDataset } from '../datasets/compression';
import { type EncodedDatasets, openDatasets } from '../datasets/datasets';
import { isContainerComplete } from '../datasets/format/sections';
import { DATASET_NAMES, type DatasetName, type Datasets } from '../datasets/types';
import type { Services } from '../services/types';

const DIRECTORY_NAME = 'datasets';

export interface DatasetLoader {
  /** Callers share one load. Its result is kept; after a failure the next call tries again. */
  load(): Promise<Datasets>;
}

export function createDatasetLoader({
  files,
  datasetAssets,
}: Pick<Services, 'files' | 'datasetAssets'>): DatasetLoader {
  let pendingLoad: Promise<Datasets> | null = null;

  function getUri(...segments: string[]): string {
    return files.joinPath(files.documentDirectory, DIRECTORY_NAME, ...segments);
  }

  async function removeOldVersions(): Promise<void> {
    const versions = await files.list(getUri());
    const oldVersions = versions.filter((version) => version !== datasetAssets.version);
    // An old version only occupies space, and the next launch tries again.
    await Promise.allSettled(oldVersions.map((version) => files.remove(getUri(version))));
  }

  async function readOrUnpackDataset(name: DatasetName): Promise<Uint8Array> {
    const fileUri = getUri(datasetAssets.version, `${name}.bin`);
    // The file is a copy of the asset, so a missing or unreadable one is simply replaced.
    const storedBytes = await files.readBytes(fileUri).catch(() => null);
    if (storedBytes && isContainerComplete(storedBytes)) return storedBytes;

    const bytes = await decompressDataset(await datasetAssets.readCompressed(name));
    const temporaryUri = getUri(datasetAssets.version, `${name}.tmp`);
    await files.write(temporaryUri, bytes);
    await files.move(temporaryUri, fileUri);
    return bytes;
  }

  async function loadDatasets(): Promise<Datasets> {
    // Removal comes first because the new version may need the space.
    await removeOldVersions();
    const encoded: Partial<EncodedDatasets> = {};
    for (const name of DATASET_NAMES) encoded[name] = await readOrUnpackDataset(name);
    return openDatasets(datasetAssets.version, encoded as EncodedDatasets);
  }

  return {
    load() {
      pendingLoad ??= loadDatasets().catch((error: unknown) => {
        pendingLoad = null;
        throw error;
      });
      return pendingLoad;
    },
  };
}
