import { SAMPLE_RECORDS, SAMPLE_VERSION } from '../../dev/sampleData/sampleRecords';
import { encodeDatasets } from '../../src/datasets/datasets';
import { writeAssets } from './assetDirectory';
import { buildData, type BuildOptions, DEFAULT_BUILD_OPTIONS } from './buildData';
import { DEV_ASSET_DIRECTORY } from './paths';
import { SourceUnavailableError } from './readSource';

function isCausedByUnavailableSources(error: unknown): boolean {
  return (
    error instanceof AggregateError &&
    error.errors.every((cause) => cause instanceof SourceUnavailableError)
  );
}

/** Builds the dev entry's assets: the real data, or the sample when a source is unavailable. */
export async function buildDevData(
  options: BuildOptions = { ...DEFAULT_BUILD_OPTIONS, outputDirectory: DEV_ASSET_DIRECTORY },
): Promise<{ isSample: boolean }> {
  try {
    await buildData(options);
    return { isSample: false };
  } catch (error) {
    if (!isCausedByUnavailableSources(error)) throw error;
    const manifest = { version: SAMPLE_VERSION, inputHash: null };
    writeAssets(options.outputDirectory, encodeDatasets(SAMPLE_RECORDS), manifest);
    return { isSample: true };
  }
}
