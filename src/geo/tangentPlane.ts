import type { Coordinates } from './types';
import { fromEcef, MEAN_RADIUS_KM, RADIANS_PER_DEGREE, toEcef } from './wgs84';

export interface PlanePoint {
  eastKm: number;
  northKm: number;
}

/**
 * A gnomonic projection of the ellipsoid. Geodesics project to straight lines and directions from
 * the origin are true. Valid within the origin's hemisphere, and accurate to metres within 300 km.
 */
export interface TangentPlane {
  project(lat: number, lon: number): PlanePoint;
  unproject(point: PlanePoint): Coordinates;
}

export function createTangentPlane(origin: Coordinates): TangentPlane {
  const sinLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLon = Math.sin(origin.lon * RADIANS_PER_DEGREE);
  const cosLon = Math.cos(origin.lon * RADIANS_PER_DEGREE);
  const { x: originX, y: originY, z: originZ } = toEcef(origin.lat, origin.lon);

  return {
    project(lat, lon) {
      const { x, y, z } = toEcef(lat, lon);
      const outwardKm = cosLon * (x - originX) + sinLon * (y - originY);
      const upKm = cosLat * outwardKm + sinLat * (z - originZ);
      const scale = MEAN_RADIUS_KM / (MEAN_RADIUS_KM + upKm);
      return {
        eastKm: scale * (cosLon * (y - originY) - sinLon * (x - originX)),
        northKm: scale * (cosLat * (z - originZ) - sinLat * outwardKm),
      };
    },

    unproject({ eastKm, northKm }) {
      const scale = MEAN_RADIUS_KM / Math.hypot(MEAN_RADIUS_KM, eastKm, northKm);
      const upKm = (scale - 1) * MEAN_RADIUS_KM;
      const outwardKm = cosLat * upKm - sinLat * scale * northKm;
      return fromEcef({
        x: originX + cosLon * outwardKm - sinLon * scale * eastKm,
        y: originY + sinLon * outwardKm + cosLon * scale * eastKm,
        z: originZ + sinLat * upKm + cosLat * scale * northKm,
      });
    },
  };
}
