import { parse } from 'csv-parse/sync';

import type { EarthquakeRecord } from '../../src/datasets/earthquakes';

type CatalogRow = Record<'time' | 'latitude' | 'longitude' | 'mag' | 'type', string>;

/** Parses a USGS ComCat export, which also lists explosions and eruptions. */
export function parseEarthquakes(csv: string): EarthquakeRecord[] {
  return parse<CatalogRow>(csv, { columns: true, bom: true })
    .filter((row) => row.type === 'earthquake')
    .map((row) => ({
      lat: Number(row.latitude),
      lon: Number(row.longitude),
      year: new Date(row.time).getUTCFullYear(),
      magnitude: Number(row.mag),
    }));
}
