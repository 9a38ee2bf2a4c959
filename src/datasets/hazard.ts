import type { Coordinates } from '../geo/types';
import type { GroundMotion } from '../risk/site';
import { encodePairSequences, openPairSequences, type Pair } from './format/pairSequences';
import { createSectionReader, packSections } from './format/sections';
import type { HazardDataset } from './types';

const UNITS_PER_G = 1000;
const NO_CELL: Pair = [-1 / UNITS_PER_G, -1 / UNITS_PER_G];

export interface HazardGrid {
  /** The centre of the south-western cell. */
  origin: Coordinates;
  cellSizeDegrees: number;
  /** From south to north, each from west to east; null where the map has no value. */
  rows: (GroundMotion | null)[][];
}

export function encodeHazard({ origin, cellSizeDegrees, rows }: HazardGrid): Uint8Array {
  const sequences = rows.map((row) =>
    row.map((cell): Pair => (cell ? [cell.pga475, cell.ss475] : NO_CELL)),
  );
  return packSections([
    Float64Array.of(origin.lat, origin.lon, cellSizeDegrees),
    ...encodePairSequences(sequences, UNITS_PER_G),
  ]);
}

export function openHazard(bytes: Uint8Array): HazardDataset {
  const readSection = createSectionReader(bytes);
  const header = readSection(Float64Array);
  const origin = { lat: header[0]!, lon: header[1]! };
  const cellSizeDegrees = header[2]!;
  const rows = openPairSequences(readSection);

  return {
    getGroundMotion({ lat, lon }) {
      const rowIndex = Math.round((lat - origin.lat) / cellSizeDegrees);
      const columnIndex = Math.round((lon - origin.lon) / cellSizeDegrees);
      if (rowIndex < 0 || rowIndex >= rows.count) return null;
      const cell = rows.get(rowIndex, columnIndex + 1)[columnIndex];
      return cell && cell[0] >= 0 ? { pga475: cell[0], ss475: cell[1] } : null;
    },
  };
}
