import type { Coordinates } from './types';

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const EQUATORIAL_RADIUS_KM = 6378.137;
export const MEAN_RADIUS_KM = 6371.0088;
export const ECCENTRICITY_SQUARED = 6.69437999014e-3;

/** Earth-centred, Earth-fixed coordinates in kilometres. */
export interface EcefPoint {
  x: number;
  y: number;
  z: number;
}

/** Returns the point of the WGS84 ellipsoid's surface at `lat` and `lon`, in degrees. */
export function toEcef(lat: number, lon: number): EcefPoint {
  const sinLat = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadiusKm =
    EQUATORIAL_RADIUS_KM / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);
  const axisDistanceKm = normalRadiusKm * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistanceKm * Math.cos(lon * RADIANS_PER_DEGREE),
    y: axisDistanceKm * Math.sin(lon * RADIANS_PER_DEGREE),
    z: normalRadiusKm * (1 - ECCENTRICITY_SQUARED) * sinLat,
  };
}

/** Exact on the surface; the latitude is off by 3 mm for each metre of height. */
export function fromEcef({ x, y, z }: EcefPoint): Coordinates {
  return {
    lat: Math.atan2(z, (1 - ECCENTRICITY_SQUARED) * Math.sqrt(x * x + y * y)) / RADIANS_PER_DEGREE,
    lon: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}
