import { encodePolygonSet, openPolygonSet, type PolygonRecord } from './format/polygonSet';
import { createSectionReader, packSections } from './format/sections';
import type { PolygonDataset } from './types';

interface PolygonLevel {
  /** The level draws a bbox whose longer side is at least this long. */
  minSpanDegrees: number;
  polygons: PolygonRecord[];
}

/** Levels of detail, finest first. The first has a `minSpanDegrees` of 0. */
export type PolygonLevels = [PolygonLevel, ...PolygonLevel[]];

export function encodePolygons(levels: PolygonLevels): Uint8Array {
  return packSections([
    Float64Array.from(levels, (level) => level.minSpanDegrees),
    ...levels.flatMap((level) => encodePolygonSet(level.polygons)),
  ]);
}

export function openPolygons(bytes: Uint8Array): PolygonDataset {
  const readSection = createSectionReader(bytes);
  const levels = Array.from(readSection(Float64Array), (minSpanDegrees) => ({
    minSpanDegrees,
    polygons: openPolygonSet(readSection),
  }));

  return {
    isNear: levels[0]!.polygons.isNear,
    getRings(bbox) {
      const spanDegrees = Math.max(bbox[2] - bbox[0], bbox[3] - bbox[1]);
      const level = levels.filter(({ minSpanDegrees }) => minSpanDegrees <= spanDegrees).pop();
      return level?.polygons.getRings(bbox) ?? [];
    },
  };
}
