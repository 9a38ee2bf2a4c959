import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createDatasetAssets } from './datasetAssets';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ bytes: async () => Uint8Array.of(31, 139) })),
}));

const datasetAssets = createDatasetAssets({
  version: 'v1',
  assetIds: { faults: 1, hazard: 2, earthquakes: 3, land: 4, disputed: 5 },
});

function mockLocalUri(localUri: string | null): void {
  (Asset.fromModule as jest.Mock).mockReturnValue({ downloadAsync: async () => ({ localUri }) });
}

test("reads the local copy of the dataset's asset", async () => {
  mockLocalUri('file:///cache/hazard.bin');

  expect(await datasetAssets.readCompressed('hazard')).toEqual(Uint8Array.of(31, 139));
  expect(Asset.fromModule).toHaveBeenLastCalledWith(2);
  expect(File).toHaveBeenLastCalledWith('file:///cache/hazard.bin');
});

test('names the dataset whose asset has no local copy', async () => {
  mockLocalUri(null);

  await expect(datasetAssets.readCompressed('land')).rejects.toThrow('dataset "land"');
});
