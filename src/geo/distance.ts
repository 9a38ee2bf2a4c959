import { createTangentPlane } from './tangentPlane';
import { COMPASS_DIRECTIONS, type CompassDirection, type Coordinates } from './types';
import { MEAN_RADIUS_KM, RADIANS_PER_DEGREE, toEcef } from './wgs84';

/**
 * Returns the distance over the WGS84 ellipsoid, as the arc above the straight chord. It is within
 * 1 m of the geodesic up to 300 km and within 0.2% up to 10,000 km.
 */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const start = toEcef(from.lat, from.lon);
  const end = toEcef(to.lat, to.lon);
  const chordKm = Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z);
  return 2 * MEAN_RADIUS_KM * Math.asin(Math.min(1, chordKm / (2 * MEAN_RADIUS_KM)));
}

/** Valid for points less than 10,000 km apart. */
export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const { eastKm, northKm } = createTangentPlane(from).project(to.lat, to.lon);
  const sectorCount = COMPASS_DIRECTIONS.length;
  const sector = Math.round((Math.atan2(eastKm, northKm) / (2 * Math.PI)) * sectorCount);
  return COMPASS_DIRECTIONS[(sector + sectorCount) % sectorCount]!;
}

/** `bearingDegrees` is clockwise from north. Accurate to metres for `distanceKm` up to 300. */
export function getDestination(
  origin: Coordinates,
  bearingDegrees: number,
  distanceKm: number,
): Coordinates {
  const planeDistanceKm = MEAN_RADIUS_KM * Math.tan(distanceKm / MEAN_RADIUS_KM);
  return createTangentPlane(origin).unproject({
    eastKm: planeDistanceKm * Math.sin(bearingDegrees * RADIANS_PER_DEGREE),
    northKm: planeDistanceKm * Math.cos(bearingDegrees * RADIANS_PER_DEGREE),
  });
}
