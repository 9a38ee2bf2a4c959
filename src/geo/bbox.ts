import type { BoundingBox, Coordinates, Position } from './types';
import { ECCENTRICITY_SQUARED, EQUATORIAL_RADIUS_KM, RADIANS_PER_DEGREE } from './wgs84';

// Both are the smallest values on the ellipsoid, so that a box never falls short of its radius.
const KM_PER_EQUATOR_DEGREE = EQUATORIAL_RADIUS_KM * RADIANS_PER_DEGREE;
const KM_PER_LATITUDE_DEGREE = KM_PER_EQUATOR_DEGREE * (1 - ECCENTRICITY_SQUARED);

/** Returns the equivalent longitude from -180 up to, but excluding, 180. */
export function normalizeLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Returns lower bounds of a degree's length that hold everywhere within `radiusKm` of `center`. */
export function getMinDegreeLengths(
  center: Coordinates,
  radiusKm: number,
): { lonKm: number; latKm: number } {
  const maxAbsoluteLat = Math.min(90, Math.abs(center.lat) + radiusKm / KM_PER_LATITUDE_DEGREE);
  return {
    lonKm: KM_PER_EQUATOR_DEGREE * Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE),
    latKm: KM_PER_LATITUDE_DEGREE,
  };
}

/** Contains every point within `radiusKm` of `center`. Its longitudes may extend past ±180°. */
export function getBoundingBox(center: Coordinates, radiusKm: number): BoundingBox {
  const { lonKm, latKm } = getMinDegreeLengths(center, radiusKm);
  const lonRadius = Math.min(180, radiusKm / lonKm);
  const latRadius = radiusKm / latKm;
  return [
    center.lon - lonRadius,
    Math.max(-90, center.lat - latRadius),
    center.lon + lonRadius,
    Math.min(90, center.lat + latRadius),
  ];
}

export function getVertexBounds(vertices: Position[]): BoundingBox {
  const bbox: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const vertex of vertices) {
    if (vertex[0] < bbox[0]) bbox[0] = vertex[0];
    if (vertex[1] < bbox[1]) bbox[1] = vertex[1];
    if (vertex[0] > bbox[2]) bbox[2] = vertex[0];
    if (vertex[1] > bbox[3]) bbox[3] = vertex[1];
  }
  return bbox;
}

/** Bounds `vertices` and the geodesics between them, which bulge towards the nearer pole. */
export function getPolylineBounds(vertices: Position[]): BoundingBox {
  const [minLon, minLat, maxLon, maxLat] = getVertexBounds(vertices);
  let maxLonSpan = 0;
  for (let index = 1; index < vertices.length; index++) {
    maxLonSpan = Math.max(maxLonSpan, Math.abs(vertices[index]![0] - vertices[index - 1]![0]));
  }
  // In radians, the bulge is at most span² / 16, at latitude 45°; 15 covers higher-order terms.
  const bulge = (maxLonSpan * maxLonSpan * RADIANS_PER_DEGREE) / 15;
  return [minLon, Math.max(-90, minLat - bulge), maxLon, Math.min(90, maxLat + bulge)];
}
