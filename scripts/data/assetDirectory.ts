import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { gunzipSync } from 'fflate';

import { compressDataset } from '../../src/datasets/compression';
import { type EncodedDatasets, openDatasets } from '../../src/datasets/datasets';
import { DATASET_NAMES, type DatasetName, type Datasets } from '../../src/datasets/types';
import { writeFileAtomically } from './writeFileAtomically';

const MANIFEST_FILE_NAME = 'manifest.json';

export interface Manifest {
  version: string;
  /** Identifies the sources and the code that produced the assets; null for sample data. */
  inputHash: string | null;
}

export function getAssetPath(directory: string, name: DatasetName): string {
  return path.join(directory, `${name}.bin`);
}

/** Returns null unless `directory` holds the manifest and every asset. */
export function readManifest(directory: string): Manifest | null {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const filePaths = [manifestPath, ...DATASET_NAMES.map((name) => getAssetPath(directory, name))];
  if (!filePaths.every((filePath) => existsSync(filePath))) return null;
  return JSON.parse(readFileSync(manifestPath, 'utf8')) as Manifest;
}

/** The manifest is absent during the write, so an interrupted build is never read as current. */
export function writeAssets(directory: string, encoded: EncodedDatasets, manifest: Manifest): void {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  const assets = DATASET_NAMES.map((name) => ({ name, bytes: compressDataset(encoded[name]) }));
  rmSync(manifestPath, { force: true });
  for (const { name, bytes } of assets) writeFileAtomically(getAssetPath(directory, name), bytes);
  writeFileAtomically(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
}

function readAssets(directory: string): EncodedDatasets {
  const entries = DATASET_NAMES.map((name) => [
    name,
    gunzipSync(readFileSync(getAssetPath(directory, name))),
  ]);
  return Object.fromEntries(entries) as EncodedDatasets;
}

export function openAssets(directory: string): Datasets {
  const manifest = readManifest(directory);
  if (!manifest) throw new Error(`No datasets in ${directory}; run "npm run data:build"`);
  return openDatasets(manifest.version, readAssets(directory));
}
