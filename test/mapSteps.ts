import { screen } from '@testing-library/react-native';

import type { BuildingInput } from '../src/risk/building';
import { createFakeDatasetAssets, type DatasetOverrides } from './fakes/datasetAssets';
import { FakeTileMap } from './fakes/FakeTileMap';
import { createFakeLocation, type FakeLocationState } from './fakes/location';
import { advanceTime, renderApp, type RenderedApp } from './renderApp';

/** Seen from the default fix: 11.1 km south, 44.4 km north, and 222 km south. */
export const FAULTS: DatasetOverrides['faults'] = [
  {
    name: 'South Fault',
    slipType: 'DEXTRAL',
    slipRateMmPerYear: 21,
    coords: [
      [28.7, 40.879],
      [28.75, 40.879],
    ],
  },
  {
    slipType: 'REVERSE',
    coords: [
      [28.7, 41.379],
      [28.75, 41.379],
    ],
  },
  {
    name: 'Distant Fault',
    slipType: 'NORMAL',
    coords: [
      [28.7, 38.979],
      [28.75, 38.979],
    ],
  },
];

interface MapOptions {
  buildings?: BuildingInput[];
  location?: Partial<FakeLocationState>;
  datasetAssets?: RenderedApp['services']['datasetAssets'];
  units?: 'KM' | 'MI';
}

export async function openTab({ user }: RenderedApp, name: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
  await advanceTime(1000);
}

export async function openMap({
  buildings,
  location,
  datasetAssets,
  units = 'KM',
}: MapOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    buildings,
    settings: { units },
    services: {
      TileMap: FakeTileMap,
      location: createFakeLocation(location),
      datasetAssets: datasetAssets ?? createFakeDatasetAssets({ faults: FAULTS }),
    },
  });
  await openTab(app, 'Map');
  return app;
}
