import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeDatasets } from '../../src/datasets/datasets';
import { DATASET_NAMES } from '../../src/datasets/types';
import { type Manifest, readManifest, writeAssets } from './assetDirectory';
import { parseEarthquakes } from './parseEarthquakes';
import { parseFaults } from './parseFaults';
import { parseHazard } from './parseHazard';
import { parseDisputedAreas, readLand } from './parsePolygons';
import { PROJECT_DIRECTORY, RELEASE_ASSET_DIRECTORY } from './paths';
import { DEFAULT_SOURCE_DIRECTORIES, readSource, type SourceDirectories } from './readSource';
import { type Source, type SourceName, SOURCES } from './sources';

const VERSION_LENGTH = 12;

/** The code that shapes the assets. The lock file covers the libraries and the land outlines. */
const INPUT_DIRECTORIES = ['scripts/data', 'src/datasets', 'src/datasets/format', 'src/geo'];
const INPUT_FILES = ['src/risk/site.ts', 'package-lock.json'];

export interface BuildOptions extends SourceDirectories {
  sources: Record<SourceName, Source>;
  outputDirectory: string;
}

export const DEFAULT_BUILD_OPTIONS: BuildOptions = {
  ...DEFAULT_SOURCE_DIRECTORIES,
  sources: SOURCES,
  outputDirectory: RELEASE_ASSET_DIRECTORY,
};

function hashContents(contents: (Uint8Array | string)[]): string {
  const hash = createHash('sha256');
  for (const content of contents) hash.update(content);
  return hash.digest('hex');
}

function hashInputs({ sources }: BuildOptions): string {
  const modulePaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory))
      .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
      .map((fileName) => path.join(directory, fileName)),
  );
  return hashContents([
    ...Object.values(sources).map((source) => source.sha256),
    ...[...modulePaths.sort(), ...INPUT_FILES].map((filePath) =>
      readFileSync(path.join(PROJECT_DIRECTORY, filePath)),
    ),
  ]);
}

/** Every source is tried, so that an unavailable one cannot hide another's checksum mismatch. */
async function readSourceTexts(options: BuildOptions): Promise<Record<SourceName, string>> {
  const results = await Promise.allSettled(
    Object.entries(options.sources).map(async ([name, source]) => [
      name,
      (await readSource(source, options)).toString('utf8'),
    ]),
  );
  const errors = results.flatMap((result) =>
    result.status === 'rejected' ? [result.reason as Error] : [],
  );
  if (errors.length > 0) {
    throw new AggregateError(errors, errors.map((error) => error.message).join('\n'));
  }
  return Object.fromEntries(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  );
}

/** Verifies the sources and writes the assets, unless the output directory is already current. */
export async function buildData(options: BuildOptions = DEFAULT_BUILD_OPTIONS): Promise<Manifest> {
  const texts = await readSourceTexts(options);
  const inputHash = hashInputs(options);
  const existingManifest = readManifest(options.outputDirectory);
  if (existingManifest?.inputHash === inputHash) return existingManifest;

  const encoded = encodeDatasets({
    faults: parseFaults(texts.faults),
    hazard: parseHazard(texts.hazard),
    earthquakes: parseEarthquakes(texts.earthquakes),
    land: readLand(),
    disputed: parseDisputedAreas(texts.disputed),
  });
  const version = hashContents(DATASET_NAMES.map((name) => encoded[name])).slice(0, VERSION_LENGTH);
  const manifest = { version, inputHash };
  writeAssets(options.outputDirectory, encoded, manifest);
  return manifest;
}
