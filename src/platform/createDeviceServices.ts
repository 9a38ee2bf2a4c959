import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services/types';
import { createDatasetAssets, type DatasetBundle } from './datasetAssets';
import { documentPicker } from './documentPicker';
import { createFileService } from './files';
import { houseAdSlot } from './houseAdSlot';
import { layoutDirection } from './layoutDirection';
import { location } from './location';
import { createNetworkService } from './network';
import { pdfRenderer } from './pdfRenderer';
import { sharing } from './sharing';
import { getTileMap } from './tileMap';

export function createDeviceServices(datasets: DatasetBundle): Services {
  return {
    location,
    TileMap: getTileMap(),
    adSlot: houseAdSlot,
    network: createNetworkService(),
    keyValueStorage: AsyncStorage,
    files: createFileService(),
    datasetAssets: createDatasetAssets(datasets),
    pdfRenderer,
    sharing,
    documentPicker,
    layoutDirection,
    getCurrentDate: () => new Date(),
    createId: randomUUID,
  };
}
