import { execFileSync } from 'node:child_process';

import { openAssets } from '../scripts/data/assetDirectory';
import { PROJECT_DIRECTORY, RELEASE_ASSET_DIRECTORY } from '../scripts/data/paths';
import { DEFAULT_SOURCE_DIRECTORIES, findLocalSource } from '../scripts/data/readSource';
import { SOURCES } from '../scripts/data/sources';
import type { Datasets } from '../src/datasets/types';

const hasSources = Object.values(SOURCES).every((source) =>
  findLocalSource(source, DEFAULT_SOURCE_DIRECTORIES),
);

let datasets: Datasets | undefined;

/** `describe`, or `describe.skip` where the source datasets are not on disk. */
export const describeWithRealData = hasSources ? describe : describe.skip;

/** Opens the release assets, building them first unless they are current. Call it inside a test. */
export function loadRealDatasets(): Datasets {
  if (!datasets) {
    // The build is several times slower inside Jest's sandbox than in a process of its own.
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/data/build.ts'], {
      cwd: PROJECT_DIRECTORY,
    });
    datasets = openAssets(RELEASE_ASSET_DIRECTORY);
  }
  return datasets;
}
