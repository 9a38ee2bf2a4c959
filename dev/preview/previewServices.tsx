import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

import type { DatasetName } from '../../src/datasets/types';
import type { Services } from '../../src/services/types';
import { createFakeFiles } from '../../test/fakes/files';
import { createFakeNetwork } from '../../test/fakes/network';
import { DEV_DATASETS } from '../devDatasets';
import {
  createBrowserDocumentPicker,
  createBrowserPdfRenderer,
  createBrowserSharing,
} from './browserDocuments';
import type { DeviceStore } from './deviceStore';
import { layoutDirection } from './layoutDirection';
import { createPreviewAdSlot } from './previewAdSlot';
import { createPreviewLocation } from './previewLocation';
import { PreviewTileMap } from './PreviewTileMap';

async function fetchDataset(name: DatasetName): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(DEV_DATASETS.assetIds[name]).uri);
  if (!response.ok) throw new Error(`Dataset "${name}" returned HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function ignoreTilesLoaded(): void {}

function createTileMap(deviceStore: DeviceStore): Services['TileMap'] {
  if (deviceStore.getState().tileMap === 'off') return null;

  return function TileMap(props) {
    const { tileMap } = useSyncExternalStore(deviceStore.subscribe, deviceStore.getState);
    // The Google map has no error event: when tiles fail, it only never reports that they loaded.
    const onTilesLoaded = tileMap === 'failing' ? ignoreTilesLoaded : props.onTilesLoaded;
    return <PreviewTileMap {...props} onTilesLoaded={onTilesLoaded} />;
  };
}

function getSimulatedDate(isoDate: string | null): Date {
  const currentDate = new Date();
  // The time of day keeps advancing, so that successive records keep their order.
  return isoDate
    ? new Date(isoDate + currentDate.toISOString().slice(isoDate.length))
    : currentDate;
}

export function createPreviewServices(deviceStore: DeviceStore): Services {
  const files = createFakeFiles();
  const network = createFakeNetwork(deviceStore.getState().isOnline);
  deviceStore.subscribe(() => network.setOnline(deviceStore.getState().isOnline));

  return {
    location: createPreviewLocation(deviceStore),
    TileMap: createTileMap(deviceStore),
    adSlot: createPreviewAdSlot(deviceStore),
    network,
    keyValueStorage: AsyncStorage,
    files,
    datasetAssets: { version: DEV_DATASETS.version, readCompressed: fetchDataset },
    pdfRenderer: createBrowserPdfRenderer(files, randomUUID),
    sharing: createBrowserSharing(files),
    documentPicker: createBrowserDocumentPicker(files),
    layoutDirection,
    getCurrentDate: () => getSimulatedDate(deviceStore.getState().date),
    createId: randomUUID,
  };
}
