/** Invented stand-ins for the source datasets. No value here describes the real world. */

import type { DatasetRecords } from '../../src/datasets/datasets';
import type { FaultRecord } from '../../src/datasets/faults';
import type { HazardGrid } from '../../src/datasets/hazard';
import type { PolygonRecord } from '../../src/datasets/format/polygonSet';
import type { BoundingBox, Coordinates, Position } from '../../src/geo/types';

export const SAMPLE_VERSION = 'sample';

const HAZARD_ORIGIN: Coordinates = { lat: 35.5, lon: 25.5 };
const HAZARD_CELL_SIZE_DEGREES = 0.5;
const HAZARD_ROW_COUNT = 15;
const HAZARD_COLUMN_COUNT = 40;
const SS_PER_PGA = 2.5;
const VERTICES_PER_SIDE = 12;

const LAND_BOXES: BoundingBox[] = [
  [-10, 40.95, 60, 71],
  [-10, 5, 60, 40.65],
  [60, -10, 150, 71],
  [10, -35, 50, 5],
  [112, -47, 179, -11],
  [-165, 14, -60, 70],
  [-82, -55, -35, 13],
];

/** Returns a zigzag trace of five vertices from `start` to `end`. */
function createTrace([startLon, startLat]: Position, [endLon, endLat]: Position): Position[] {
  return [0, 1, 2, 3, 4].map((step) => [
    startLon + ((endLon - startLon) * step) / 4,
    startLat + ((endLat - startLat) * step) / 4 + (step % 2) * 0.01,
  ]);
}

function createFault(
  name: string | null,
  slipType: FaultRecord['slipType'],
  slipRateMmPerYear: number | null,
  start: Position,
  end: Position,
): FaultRecord {
  return { name, slipType, slipRateMmPerYear, coords: createTrace(start, end) };
}

/** Sides are subdivided because distances treat each segment as a geodesic. */
export function createRectangle([west, south, east, north]: BoundingBox): PolygonRecord {
  const corners: Position[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const ring = corners.flatMap(([lon, lat], cornerIndex) => {
    const [nextLon, nextLat] = corners[(cornerIndex + 1) % corners.length]!;
    return Array.from({ length: VERTICES_PER_SIDE }, (_, step): Position => [
      lon + ((nextLon - lon) * step) / VERTICES_PER_SIDE,
      lat + ((nextLat - lat) * step) / VERTICES_PER_SIDE,
    ]);
  });
  return [[...ring, [west, south]]];
}

/** Returns a coarse grid over Türkiye whose PGA, in g, depends only on the latitude. */
export function createSampleHazard(getPga475: (lat: number) => number): HazardGrid {
  return {
    origin: HAZARD_ORIGIN,
    cellSizeDegrees: HAZARD_CELL_SIZE_DEGREES,
    rows: Array.from({ length: HAZARD_ROW_COUNT }, (_, rowIndex) => {
      const pga475 = getPga475(HAZARD_ORIGIN.lat + rowIndex * HAZARD_CELL_SIZE_DEGREES);
      return Array.from({ length: HAZARD_COLUMN_COUNT }, () => ({
        pga475,
        ss475: pga475 * SS_PER_PGA,
      }));
    }),
  };
}

export const SAMPLE_RECORDS: DatasetRecords = {
  faults: [
    createFault('Sample Strait fault', 'DEXTRAL', 20, [28, 40.86], [29.6, 40.86]),
    createFault(null, 'NORMAL', null, [28.6, 40.55], [29.3, 40.6]),
    createFault('Sample Hills thrust', 'REVERSE', 1.5, [28.2, 41.3], [28.6, 41.5]),
    createFault('Sample Gulf fault', 'NORMAL', 2, [26.8, 38.35], [27.5, 38.45]),
    createFault('Sample Plain fault', 'SINISTRAL', 8, [36.2, 36.3], [37.4, 37.8]),
    createFault('Sample Coast trench', 'SUBDUCTION_THRUST', 60, [-79.6, -11], [-78, -13.6]),
    createFault('Sample Bay trench', 'SUBDUCTION_THRUST', 30, [139.3, 35], [141.2, 34.5]),
    createFault('Sample Ridge fault', 'DEXTRAL', 15, [-122.8, 38], [-122.2, 37.3]),
  ],
  hazard: createSampleHazard((lat) => 0.5 - 0.05 * Math.abs(lat - 41)),
  earthquakes: [
    { lat: 40.7, lon: 29.8, year: 1990, magnitude: 7.4 },
    { lat: 40.8, lon: 27.6, year: 1910, magnitude: 7.1 },
    { lat: 40.6, lon: 29, year: 1960, magnitude: 6.3 },
    { lat: 38.2, lon: 26.8, year: 2020, magnitude: 6.8 },
    { lat: -12.4, lon: -77.8, year: 1950, magnitude: 8 },
    { lat: 35.2, lon: 139.5, year: 1900, magnitude: 7.8 },
  ],
  land: [{ minSpanDegrees: 0, polygons: LAND_BOXES.map(createRectangle) }],
  disputed: [{ minSpanDegrees: 0, polygons: [createRectangle([33, 35.2, 34.5, 35.7])] }],
};
