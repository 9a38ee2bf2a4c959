import { getVertexBounds } from '../geo/bbox';
import { unwrapLongitudes } from '../geo/polyline';
import { type NearbyFault, SLIP_TYPES } from '../risk/site';
import { encodePolylineSet, openPolylineSet, type PolylineMatch } from './format/polylineSet';
import { createSectionReader, packSections } from './format/sections';
import { encodeStringTable, openStringTable } from './format/stringTable';
import type { FaultDataset, FaultTrace } from './types';

/** About 1 m. */
const UNITS_PER_DEGREE = 100_000;
const MICROMETRES_PER_MM = 1000;
const TRACE_ID_PATTERN = /^f(0|[1-9]\d*)$/;

/** A trace's id is `f` plus its index in the encoded list. */
export type FaultRecord = Omit<FaultTrace, 'id' | 'bbox'>;

export function encodeFaults(records: FaultRecord[]): Uint8Array {
  return packSections([
    ...encodePolylineSet(
      records.map((record) => unwrapLongitudes(record.coords)),
      UNITS_PER_DEGREE,
    ),
    ...encodeStringTable(records.map((record) => record.name ?? '')),
    Uint8Array.from(records, (record) => SLIP_TYPES.indexOf(record.slipType)),
    Uint32Array.from(records, (record) =>
      Math.round((record.slipRateMmPerYear ?? 0) * MICROMETRES_PER_MM),
    ),
  ]);
}

export function openFaults(bytes: Uint8Array): FaultDataset {
  const readSection = createSectionReader(bytes);
  const polylines = openPolylineSet(readSection);
  const getName = openStringTable(readSection);
  const slipTypes = readSection(Uint8Array);
  const slipRates = readSection(Uint32Array);

  function getAttributes(index: number): Omit<FaultTrace, 'coords' | 'bbox'> {
    return {
      id: `f${index}`,
      name: getName(index) || null,
      slipType: SLIP_TYPES[slipTypes[index]!]!,
      slipRateMmPerYear: slipRates[index]! / MICROMETRES_PER_MM || null,
    };
  }

  function toNearbyFault({ index, distanceKm, closestPoint }: PolylineMatch): NearbyFault {
    return { ...getAttributes(index), distanceKm, closestPoint };
  }

  return {
    traceCount: polylines.count,

    findNearest(location, radiusKm, slipType) {
      const filter = slipType && ((index: number) => SLIP_TYPES[slipTypes[index]!] === slipType);
      const match = polylines.findNearest(location, radiusKm, filter);
      return match && toNearbyFault(match);
    },

    findWithin: (location, radiusKm) => polylines.findWithin(location, radiusKm).map(toNearbyFault),

    getTrace(id) {
      const index = Number(id.slice(1));
      if (!TRACE_ID_PATTERN.test(id) || index >= polylines.count) return null;
      const coords = polylines.getVertices(index);
      return { ...getAttributes(index), coords, bbox: getVertexBounds(coords) };
    },
  };
}
