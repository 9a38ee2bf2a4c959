import { readFileSync } from 'node:fs';

import type { Feature, FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';

import type { PolygonRecord } from '../../src/datasets/format/polygonSet';
import type { PolygonLevels } from '../../src/datasets/polygons';
import { unwrapLongitudes } from '../../src/geo/polyline';
import type { Position } from '../../src/geo/types';

/** Natural Earth `BRK_A3` codes. The full layer also flags whole countries. */
const DISPUTED_AREA_CODES = new Set(
  (
    'B03 B05 B06 B07 B08 B09 B13 B16 B19 B20 B28 B29 B35 ' +
    'B36 B37 B43 B45 B49 B58 B89 B93 B94 B98 C02 C03'
  ).split(' '),
);
const POLE_EDGE_SEGMENT_COUNT = 36;

type Area = Polygon | MultiPolygon;

/** A ring around a pole ends 360° from its start once unwrapped; it is closed along the pole. */
function toPlanarRing(sphericalRing: Position[]): Position[] {
  const ring = unwrapLongitudes(sphericalRing);
  const [startLon, startLat] = ring[0]!;
  const [endLon] = ring[ring.length - 1]!;
  if (Math.abs(endLon - startLon) < 180) return ring;

  const poleEdge = Array.from({ length: POLE_EDGE_SEGMENT_COUNT + 1 }, (_, step): Position => [
    endLon + ((startLon - endLon) * step) / POLE_EDGE_SEGMENT_COUNT,
    90 * Math.sign(startLat),
  ]);
  return [...ring, ...poleEdge, [startLon, startLat]];
}

function getPolygons({ geometry }: Feature<Area>): PolygonRecord[] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return (polygons as PolygonRecord[]).map((rings) => rings.map(toPlanarRing));
}

function readLandPolygons(scale: '10m' | '50m' | '110m'): PolygonRecord[] {
  const topoJson = readFileSync(require.resolve(`world-atlas/land-${scale}.json`), 'utf8');
  const topology = JSON.parse(topoJson) as Parameters<typeof feature>[0];
  const land = feature(topology, topology.objects.land!) as FeatureCollection<Area>;
  return land.features.flatMap(getPolygons);
}

/** The coarser outlines keep a continent-wide or world-wide map to a few thousand vertices. */
export function readLand(): PolygonLevels {
  return [
    { minSpanDegrees: 0, polygons: readLandPolygons('10m') },
    { minSpanDegrees: 15, polygons: readLandPolygons('50m') },
    { minSpanDegrees: 75, polygons: readLandPolygons('110m') },
  ];
}

export function parseDisputedAreas(geoJson: string): PolygonLevels {
  const { features } = JSON.parse(geoJson) as FeatureCollection<Area, { BRK_A3: string }>;
  const areas = features.filter((area) => DISPUTED_AREA_CODES.has(area.properties.BRK_A3));
  return [{ minSpanDegrees: 0, polygons: areas.flatMap(getPolygons) }];
}
