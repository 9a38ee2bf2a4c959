/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset through `require`. */
import type { DatasetBundle } from './datasetAssets';

// `npm run data:build` writes these files. Without them, bundling a release fails.
export const RELEASE_DATASETS: DatasetBundle = {
  version: require('../../assets/data/manifest.json').version,
  assetIds: {
    faults: require('../../assets/data/faults.bin'),
    hazard: require('../../assets/data/hazard.bin'),
    earthquakes: require('../../assets/data/earthquakes.bin'),
    land: require('../../assets/data/land.bin'),
    disputed: require('../../assets/data/disputed.bin'),
  },
};
