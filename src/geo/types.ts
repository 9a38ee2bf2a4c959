/** A WGS84 point in degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** A WGS84 vertex in degrees, in GeoJSON order. */
export type Position = [lon: number, lat: number];

export type BoundingBox = [minLon: number, minLat: number, maxLon: number, maxLat: number];

export const COMPASS_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];
