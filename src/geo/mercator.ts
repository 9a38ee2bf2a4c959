import { EQUATORIAL_RADIUS_KM, RADIANS_PER_DEGREE } from './wgs84';

/** The latitude at which the Web Mercator world is as high as it is wide. */
const MAX_LATITUDE = 85.0511;

function clampLatitude(lat: number): number {
  return Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
}

/** Returns the Web Mercator northing of `lat` in degrees of longitude, from -180 to 180. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function unprojectLatitude(northing: number): number {
  return clampLatitude(Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE);
}

/** Returns the ground length of one projected degree at `lat`, which is the same on both axes. */
export function getKmPerDegree(lat: number): number {
  return (
    EQUATORIAL_RADIUS_KM * RADIANS_PER_DEGREE * Math.cos(clampLatitude(lat) * RADIANS_PER_DEGREE)
  );
}

/** Shifts `lon` by whole turns to within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
