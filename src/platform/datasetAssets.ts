import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { DatasetName } from '../datasets/types';
import type { DatasetAssets } from '../services/types';

/** The output of a data build, as Metro bundles it. */
export interface DatasetBundle {
  version: string;
  assetIds: Record<DatasetName, number>;
}

export function createDatasetAssets({ version, assetIds }: DatasetBundle): DatasetAssets {
  return {
    version,
    async readCompressed(name) {
      // In a release build this copies the asset out of the app package, with no network request.
      const { localUri } = await Asset.fromModule(assetIds[name]).downloadAsync();
      if (!localUri) throw new Error(`The asset of dataset "${name}" has no local URI`);
      return new File(localUri).bytes();
    },
  };
}
