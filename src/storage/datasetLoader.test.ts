import { createFakeDatasetAssets } from '../../test/fakes/datasetAssets';
import { createFakeFiles } from '../../test/fakes/files';
import { DATASET_NAMES } from '../datasets/types';
import { createDatasetLoader } from './datasetLoader';

const VERSION_URI = 'file:///documents/datasets/v1/';
const FAULTS_URI = `${VERSION_URI}faults.bin`;
const UNPACKED_URIS = DATASET_NAMES.map((name) => `${VERSION_URI}${name}.bin`);

/** Each call of `loadAfterLaunch` uses a new loader over the same files, as a new launch does. */
function createDevice() {
  const files = createFakeFiles();
  const datasetAssets = createFakeDatasetAssets({ version: 'v1' });
  const readCompressed = jest.spyOn(datasetAssets, 'readCompressed');
  const createLoader = () => createDatasetLoader({ files, datasetAssets });
  return { files, readCompressed, createLoader, loadAfterLaunch: () => createLoader().load() };
}

describe('createDatasetLoader', () => {
  it('reads nothing before the first load', () => {
    const { createLoader, readCompressed } = createDevice();
    createLoader();
    expect(readCompressed).not.toHaveBeenCalled();
  });

  it('unpacks every asset under its version', async () => {
    const { files, loadAfterLaunch } = createDevice();
    const datasets = await loadAfterLaunch();
    expect(datasets.version).toBe('v1');
    expect([...files.contents.keys()]).toEqual(UNPACKED_URIS);
  });

  it('shares one load between callers and keeps its result', async () => {
    const { createLoader, readCompressed } = createDevice();
    const loader = createLoader();
    const [first, second] = await Promise.all([loader.load(), loader.load()]);
    expect(second).toBe(first);
    expect(await loader.load()).toBe(first);
    expect(readCompressed).toHaveBeenCalledTimes(DATASET_NAMES.length);
  });

  it('opens the unpacked files on a later launch', async () => {
    const { loadAfterLaunch, readCompressed } = createDevice();
    const { faults } = await loadAfterLaunch();
    readCompressed.mockClear();
    expect((await loadAfterLaunch()).faults.getTrace('f0')).toEqual(faults.getTrace('f0'));
    expect(readCompressed).not.toHaveBeenCalled();
  });

  it.each([
    ['missing', () => undefined],
    ['empty', () => new Uint8Array()],
    ['truncated', (bytes: Uint8Array) => bytes.slice(0, -1)],
    ['zero-filled', (bytes: Uint8Array) => new Uint8Array(bytes.length)],
  ])('unpacks again only the file that is %s', async (_, corruptBytes) => {
    const { files, loadAfterLaunch, readCompressed } = createDevice();
    await loadAfterLaunch();
    const expectedBytes = files.contents.get(FAULTS_URI)!;
    const corruptedBytes = corruptBytes(expectedBytes);
    if (corruptedBytes) files.contents.set(FAULTS_URI, corruptedBytes);
    else files.contents.delete(FAULTS_URI);
    readCompressed.mockClear();

    await loadAfterLaunch();

    expect(readCompressed.mock.calls).toEqual([['faults']]);
    expect(files.contents.get(FAULTS_URI)).toEqual(expectedBytes);
  });

  it('removes old versions and no other document', async () => {
    const { files, loadAfterLaunch } = createDevice();
    await files.write('file:///documents/datasets/v0/faults.bin', 'old');
    await files.write('file:///documents/notes.txt', 'unrelated');
    await loadAfterLaunch();
    expect([...files.contents.keys()]).toEqual(['file:///documents/notes.txt', ...UNPACKED_URIS]);
  });

  it('loads although an old version cannot be removed', async () => {
    const { files, loadAfterLaunch } = createDevice();
    await files.write('file:///documents/datasets/v0/faults.bin', 'old');
    jest.spyOn(files, 'remove').mockRejectedValue(new Error('EBUSY'));
    await expect(loadAfterLaunch()).resolves.toMatchObject({ version: 'v1' });
  });

  it('leaves no partial file under the final name when the disk fills up', async () => {
    const { files, loadAfterLaunch } = createDevice();
    jest.spyOn(files, 'write').mockImplementationOnce(async (uri, content) => {
      files.contents.set(uri, (content as Uint8Array).slice(0, 10));
      throw new Error('ENOSPC');
    });
    await expect(loadAfterLaunch()).rejects.toThrow('ENOSPC');
    expect(files.contents.has(FAULTS_URI)).toBe(false);
  });

  it.each(['list', 'write', 'move'] as const)(
    'rejects with the original error of a failed %s, and recovers on the next call',
    async (operation) => {
      const { files, createLoader } = createDevice();
      const error = new Error('ENOSPC: no space left on device');
      jest.spyOn(files, operation).mockRejectedValueOnce(error);
      const loader = createLoader();

      await expect(loader.load()).rejects.toBe(error);
      await loader.load();

      expect([...files.contents.keys()]).toEqual(UNPACKED_URIS);
    },
  );
});
