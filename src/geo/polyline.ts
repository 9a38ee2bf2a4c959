import { getDistanceKm } from './distance';
import { unwrapLongitude } from './mercator';
import { createTangentPlane, type PlanePoint } from './tangentPlane';
import type { Coordinates, Position } from './types';

export interface PolylineDistance {
  distanceKm: number;
  closestPoint: Coordinates;
}

/** Measures from `location` to the geodesic segments between `vertices`, which is not empty. */
export function measurePolyline(location: Coordinates, vertices: Position[]): PolylineDistance {
  const plane = createTangentPlane(location);
  let start = plane.project(vertices[0]![1], vertices[0]![0]);
  let closest = start;
  let minSquaredKm = Infinity;

  for (let index = 1; index < vertices.length; index++) {
    const vertex = vertices[index]!;
    const end = plane.project(vertex[1], vertex[0]);
    const point = findClosestToOrigin(start, end);
    const squaredKm = point.eastKm * point.eastKm + point.northKm * point.northKm;
    if (squaredKm < minSquaredKm) {
      minSquaredKm = squaredKm;
      closest = point;
    }
    start = end;
  }

  const closestPoint = plane.unproject(closest);
  return { distanceKm: getDistanceKm(location, closestPoint), closestPoint };
}

function findClosestToOrigin(start: PlanePoint, end: PlanePoint): PlanePoint {
  const deltaEastKm = end.eastKm - start.eastKm;
  const deltaNorthKm = end.northKm - start.northKm;
  const dotProduct = -(start.eastKm * deltaEastKm + start.northKm * deltaNorthKm);
  if (dotProduct <= 0) return start;
  const fraction = dotProduct / (deltaEastKm * deltaEastKm + deltaNorthKm * deltaNorthKm);
  if (fraction >= 1) return end;
  return {
    eastKm: start.eastKm + fraction * deltaEastKm,
    northKm: start.northKm + fraction * deltaNorthKm,
  };
}

/** Whether the closed `ring`, with straight edges in longitude and latitude, encloses `location`. */
export function isInsideRing({ lat, lon }: Coordinates, ring: Position[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const start = ring[index - 1]!;
    const end = ring[index]!;
    if (start[1] > lat === end[1] > lat) continue;
    const crossingLon = start[0] + ((end[0] - start[0]) * (lat - start[1])) / (end[1] - start[1]);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}

/** Shifts longitudes by multiples of 360° so that no segment jumps at the antimeridian. */
export function unwrapLongitudes(vertices: Position[]): Position[] {
  let previousLon = vertices[0]?.[0] ?? 0;
  return vertices.map(([lon, lat]) => {
    previousLon = unwrapLongitude(lon, previousLon);
    return [previousLon, lat];
  });
}
