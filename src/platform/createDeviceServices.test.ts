import { createDeviceServices } from './createDeviceServices';
import { houseAdSlot } from './houseAdSlot';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('./GoogleTileMap', () => ({ GoogleTileMap: () => null }));

const services = createDeviceServices({
  version: 'v1',
  assetIds: { faults: 1, hazard: 2, earthquakes: 3, land: 4, disputed: 5 },
});

test("reports the bundle's dataset version", () => {
  expect(services.datasetAssets.version).toBe('v1');
});

test('keeps values in AsyncStorage', async () => {
  await services.keyValueStorage.setItem('settings', '{}');

  expect(await services.keyValueStorage.multiGet(['settings'])).toEqual([['settings', '{}']]);
});

test('shows house banners, not an ad network', () => {
  expect(services.adSlot).toBe(houseAdSlot);
});

test('creates a different id on each call', () => {
  expect(services.createId()).not.toBe(services.createId());
});
