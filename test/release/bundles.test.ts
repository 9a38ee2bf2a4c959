import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, RELEASE_ASSET_DIRECTORY } from '../../scripts/data/paths';
import { DATASET_NAMES } from '../../src/datasets/types';
import { JOST_FAMILIES } from '../../src/theme/typography';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const PLATFORMS = ['android', 'ios'] as const;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'basalt-export-'));

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function hashFile(filePath: string): string {
  return createHash('sha256').update(readFileSync(filePath)).digest('hex');
}

// Requires the output of `npm run data:build`.
beforeAll(() => {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'],
      // React Native ships no Hermes compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
  const readMetadata = (): PlatformMetadata =>
    readOutputJson('metadata.json').fileMetadata[platform];
  const findAssetPaths = (extension: string): string[] =>
    readMetadata()
      .assets.filter(({ ext }) => ext === extension)
      .map((asset) => path.join(outputDirectory, asset.path));

  it('holds each real dataset, byte for byte', () => {
    const expectedPaths = DATASET_NAMES.map((name) =>
      path.join(RELEASE_ASSET_DIRECTORY, `${name}.bin`),
    );

    expect(findAssetPaths('bin').map(hashFile).sort()).toEqual(expectedPaths.map(hashFile).sort());
  });

  it('holds only the icon font and the Jost weights in use', () => {
    const assetsByHash = readOutputJson('assetmap.json');

    const fontNames = findAssetPaths('ttf').map(
      (fontPath) => assetsByHash[path.basename(fontPath)].name,
    );

    expect(fontNames.sort()).toEqual([...Object.values(JOST_FAMILIES), 'MaterialCommunityIcons']);
  });

  it('holds no project module from outside src/ but the entry point and the assets', () => {
    const sources: string[] = readOutputJson(`${readMetadata().bundle}.map`).sources;

    const projectSources = sources.filter((source) => /^\/(?!node_modules\/)/.test(source));

    expect(projectSources).toContain('/src/App.tsx');
    expect(projectSources.filter((source) => !/^\/(src|assets)\//.test(source))).toEqual([
      '/index.ts',
    ]);
  });
});
