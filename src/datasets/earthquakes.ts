import { getBoundingBox, normalizeLongitude } from '../geo/bbox';
import { getDistanceKm } from '../geo/distance';
import type { Coordinates } from '../geo/types';
import { EARTHQUAKE_RADIUS_KM, type NearbyEarthquake } from '../risk/site';
import { createSectionReader, packSections } from './format/sections';
import type { EarthquakeDataset } from './types';

const UNITS_PER_DEGREE = 10_000;
const UNITS_PER_MAGNITUDE = 100;
const LARGEST_COUNT = 3;

export interface EarthquakeRecord extends Coordinates {
  year: number;
  magnitude: number;
}

/** `records` is not empty: the catalogue's dates derive from it. */
export function encodeEarthquakes(records: EarthquakeRecord[]): Uint8Array {
  const sorted = [...records].sort((a, b) => a.lat - b.lat);
  const years = sorted.map((record) => record.year);
  return packSections([
    Uint16Array.of(Math.min(...years), Math.max(...years)),
    Int32Array.from(sorted, (record) => Math.round(record.lat * UNITS_PER_DEGREE)),
    Int32Array.from(sorted, (record) => Math.round(record.lon * UNITS_PER_DEGREE)),
    Uint16Array.from(years),
    Uint16Array.from(sorted, (record) => Math.round(record.magnitude * UNITS_PER_MAGNITUDE)),
  ]);
}

/** Returns the index of the first of the ascending `values` that is at least `minValue`. */
function findLowerBound(values: Int32Array, minValue: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! < minValue) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function openEarthquakes(bytes: Uint8Array): EarthquakeDataset {
  const readSection = createSectionReader(bytes);
  const catalogYears = readSection(Uint16Array);
  const lats = readSection(Int32Array);
  const lons = readSection(Int32Array);
  const years = readSection(Uint16Array);
  const magnitudes = readSection(Uint16Array);

  function findNearbyEarthquakes(location: Coordinates): NearbyEarthquake[] {
    const [, minLat, maxLon, maxLat] = getBoundingBox(location, EARTHQUAKE_RADIUS_KM);
    const endIndex = findLowerBound(lats, maxLat * UNITS_PER_DEGREE + 1);
    const nearby: NearbyEarthquake[] = [];
    for (let index = findLowerBound(lats, minLat * UNITS_PER_DEGREE); index < endIndex; index++) {
      const lon = lons[index]! / UNITS_PER_DEGREE;
      if (Math.abs(normalizeLongitude(lon - location.lon)) > maxLon - location.lon) continue;
      const distanceKm = getDistanceKm(location, { lat: lats[index]! / UNITS_PER_DEGREE, lon });
      if (distanceKm > EARTHQUAKE_RADIUS_KM) continue;
      const magnitude = magnitudes[index]! / UNITS_PER_MAGNITUDE;
      nearby.push({ year: years[index]!, magnitude, distanceKm });
    }
    return nearby;
  }

  return {
    getHistory(location) {
      const nearby = findNearbyEarthquakes(location).sort(
        (a, b) => b.magnitude - a.magnitude || a.distanceKm - b.distanceKm,
      );
      return {
        count: nearby.length,
        largest: nearby.slice(0, LARGEST_COUNT),
        catalogStartYear: catalogYears[0]!,
        catalogEndYear: catalogYears[1]!,
      };
    },
  };
}
