import { createHash } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAssetPath, openAssets, readManifest } from './assetDirectory';
import { buildData, type BuildOptions } from './buildData';
import { buildDevData } from './buildDevData';
import type { SourceName } from './sources';

// The real outlines take seconds to encode, and the real-data tests cover them.
jest.mock('./parsePolygons', () => ({
  ...jest.requireActual('./parsePolygons'),
  readLand: () => [{ minSpanDegrees: 0, polygons: [] }],
}));

const SOURCE_TEXTS: Record<SourceName, string> = {
  faults:
    '{"features":[{"properties":{"name":"A fault"},"geometry":{"coordinates":[[0,0],[1,0]]}}]}',
  hazard: 'LON,LAT,PGA-DD2,Ss-DD2\n30,40,0.4,1',
  earthquakes: 'time,latitude,longitude,mag,type\n1999-08-17,0,0,7,earthquake',
  disputed: '{"features":[]}',
};

let servedTexts: Record<string, string>;
let requestedNames: string[];
let directory: string;
let options: BuildOptions;

const server = createServer((request, response) => {
  const name = request.url!.slice(1);
  requestedNames.push(name);
  response.writeHead(name in servedTexts ? 200 : 404, { connection: 'close' });
  response.end(servedTexts[name]);
});

function pinSources(texts: Record<SourceName, string>): BuildOptions['sources'] {
  const { port } = server.address() as AddressInfo;
  const entries = Object.entries(texts).map(([name, text]) => [
    name,
    {
      fileName: name,
      url: `http://127.0.0.1:${port}/${name}`,
      sha256: createHash('sha256').update(text).digest('hex'),
    },
  ]);
  return Object.fromEntries(entries);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  servedTexts = { ...SOURCE_TEXTS };
  requestedNames = [];
  directory = fs.mkdtempSync(path.join(tmpdir(), 'basalt-data-'));
  options = {
    sources: pinSources(SOURCE_TEXTS),
    sourceDirectory: directory,
    cacheDirectory: path.join(directory, 'cache'),
    outputDirectory: path.join(directory, 'assets'),
  };
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

describe('buildData', () => {
  it('builds assets from the downloaded sources', async () => {
    await buildData(options);
    expect(openAssets(options.outputDirectory).faults.getTrace('f0')?.name).toBe('A fault');
  });

  it('downloads each source once', async () => {
    await buildData(options);
    await buildData(options);
    expect(requestedNames.sort()).toEqual(Object.keys(SOURCE_TEXTS).sort());
  });

  it('does not download a file that is in the source directory', async () => {
    fs.writeFileSync(path.join(directory, 'faults'), SOURCE_TEXTS.faults);
    await buildData(options);
    expect(requestedNames).not.toContain('faults');
  });

  it('refuses a corrupt download and does not cache it', async () => {
    servedTexts.faults = SOURCE_TEXTS.faults.slice(0, -1);
    await expect(buildData(options)).rejects.toThrow(/Checksum mismatch for http:.*\/faults/);

    servedTexts.faults = SOURCE_TEXTS.faults;
    await expect(buildData(options)).resolves.toHaveProperty('version');
  });

  it('refuses a corrupt file in the source directory', async () => {
    fs.writeFileSync(path.join(directory, 'hazard'), 'edited');
    await expect(buildData(options)).rejects.toThrow(`Checksum mismatch for ${directory}`);
  });

  it('names a missing file and writes no asset', async () => {
    delete servedTexts.hazard;
    await expect(buildData(options)).rejects.toThrow(/^hazard is not in .*HTTP status 404$/);
    expect(fs.existsSync(options.outputDirectory)).toBe(false);
  });

  it('leaves current assets untouched', async () => {
    await buildData(options);
    const assetPath = getAssetPath(options.outputDirectory, 'faults');
    fs.utimesSync(assetPath, 0, 0);
    await buildData(options);
    expect(fs.statSync(assetPath).mtimeMs).toBe(0);
  });

  it('rebuilds a deleted asset to the same bytes and version', async () => {
    const manifest = await buildData(options);
    const assetPath = getAssetPath(options.outputDirectory, 'faults');
    const expectedBytes = fs.readFileSync(assetPath);
    fs.rmSync(assetPath);

    expect(await buildData(options)).toEqual(manifest);
    expect(fs.readFileSync(assetPath)).toEqual(expectedBytes);
  });

  it('changes the version when a source changes', async () => {
    const { version } = await buildData(options);
    const changedTexts = { ...SOURCE_TEXTS, hazard: SOURCE_TEXTS.hazard.replace('0.4', '0.5') };
    servedTexts = changedTexts;
    const manifest = await buildData({ ...options, sources: pinSources(changedTexts) });
    expect(manifest.version).not.toBe(version);
  });
});

describe('buildDevData', () => {
  it('builds the sample when a source is missing', async () => {
    delete servedTexts.faults;
    expect(await buildDevData(options)).toEqual({ isSample: true });
    expect(openAssets(options.outputDirectory).version).toBe('sample');
  });

  it('replaces the sample once the sources are available', async () => {
    servedTexts = {};
    await buildDevData(options);
    servedTexts = SOURCE_TEXTS;
    expect(await buildDevData(options)).toEqual({ isSample: false });
    expect(readManifest(options.outputDirectory)?.version).toMatch(/^[0-9a-f]{12}$/);
  });

  it('fails on a checksum mismatch even when another source is missing', async () => {
    delete servedTexts.faults;
    servedTexts.disputed = 'edited';
    await expect(buildDevData(options)).rejects.toThrow('Checksum mismatch');
  });
});
