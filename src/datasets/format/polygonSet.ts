/**
 * Each ring is stored as consecutive chunks that share their end vertices. A query decodes only
 * the chunks that reach its bbox, so its cost does not depend on the size of a continent.
 */

import lineclip from 'lineclip';

import { getVertexBounds } from '../../geo/bbox';
import { isInsideRing } from '../../geo/polyline';
import type { BoundingBox, Coordinates, Position } from '../../geo/types';
import type { PolygonDataset } from '../types';
import { encodeBoxIndex, openBoxIndex } from './boxIndex';
import { encodePolylineSet, openPolylineSet } from './polylineSet';
import type { SectionReader } from './sections';

/** About 100 m, which is finer than the 1:10,000,000 sources. */
const UNITS_PER_DEGREE = 1000;
const SEGMENTS_PER_CHUNK = 128;

/** Closed rings with unwrapped longitudes: the outline, then the holes. */
export type PolygonRecord = Position[][];

function splitIntoChunks(ring: Position[]): Position[][] {
  const chunks: Position[][] = [];
  for (let start = 0; start < ring.length - 1; start += SEGMENTS_PER_CHUNK) {
    chunks.push(ring.slice(start, start + SEGMENTS_PER_CHUNK + 1));
  }
  return chunks;
}

export function encodePolygonSet(polygons: PolygonRecord[]): ArrayBufferView[] {
  const rings = polygons.flat();
  const chunks: Position[][] = [];
  const chunkOffsets = [0];
  for (const ring of rings) {
    chunks.push(...splitIntoChunks(ring));
    chunkOffsets.push(chunks.length);
  }
  return [
    ...encodePolylineSet(chunks, UNITS_PER_DEGREE),
    encodeBoxIndex(rings.map(getVertexBounds)),
    Uint32Array.from(chunkOffsets),
    Uint32Array.from(polygons.flatMap((polygon, index) => polygon.map(() => index))),
  ];
}

export function openPolygonSet(readSection: SectionReader): PolygonDataset {
  const chunks = openPolylineSet(readSection);
  const searchRings = openBoxIndex(readSection);
  const chunkOffsets = readSection(Uint32Array);
  const polygonIndexes = readSection(Uint32Array);

  /**
   * Returns closed rings that are exact inside `bbox`. A chunk outside it is reduced to its chord,
   * which lies in the chunk's own box and therefore changes nothing inside.
   */
  function decodeRings(bbox: BoundingBox): { polygonIndex: number; ring: Position[] }[] {
    const exactChunks = new Set(chunks.searchBoxes(bbox).map((match) => match.index));
    return searchRings(bbox).map(({ index, lonShift }) => {
      const ring: Position[] = [];
      for (let chunk = chunkOffsets[index]!; chunk < chunkOffsets[index + 1]!; chunk++) {
        if (exactChunks.has(chunk)) ring.push(...chunks.getVertices(chunk).slice(0, -1));
        else ring.push(chunks.getVertices(chunk, 1)[0]!);
      }
      if (lonShift !== 0) for (const vertex of ring) vertex[0] += lonShift;
      ring.push(ring[0]!);
      return { polygonIndex: polygonIndexes[index]!, ring };
    });
  }

  /** Crossings are counted by polygon, because two overlapping polygons would cancel out. */
  function isInside(location: Coordinates): boolean {
    const { lat, lon } = location;
    const enclosingPolygons = new Set<number>();
    for (const { polygonIndex, ring } of decodeRings([lon, lat, lon, lat])) {
      if (!isInsideRing(location, ring)) continue;
      if (enclosingPolygons.has(polygonIndex)) enclosingPolygons.delete(polygonIndex);
      else enclosingPolygons.add(polygonIndex);
    }
    return enclosingPolygons.size > 0;
  }

  return {
    isNear: (location, radiusKm) =>
      isInside(location) || chunks.findNearest(location, radiusKm) !== null,

    getRings: (bbox) =>
      decodeRings(bbox)
        .map(({ ring }) => lineclip.polygon(ring.slice(1), bbox))
        .filter((ring) => ring.length >= 3)
        .map((ring) => [...ring, ring[0]!]),
  };
}
