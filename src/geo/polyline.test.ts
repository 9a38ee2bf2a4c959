import { measurePolyline, unwrapLongitudes } from './polyline';
import type { Position } from './types';

const EQUATOR_SEGMENT: Position[] = [
  [0, 0],
  [3, 0],
];

describe('measurePolyline', () => {
  it('measures to the interior of a segment', () => {
    const { distanceKm, closestPoint } = measurePolyline({ lat: 1, lon: 1 }, EQUATOR_SEGMENT);
    expect(distanceKm).toBeCloseTo(110.5744, 3);
    expect(closestPoint).toEqual({ lat: expect.closeTo(0, 4), lon: expect.closeTo(1, 4) });
  });

  it('measures to the end of a segment from beyond it', () => {
    expect(measurePolyline({ lat: 0, lon: 4 }, EQUATOR_SEGMENT).distanceKm).toBeCloseTo(111.32, 2);
  });

  it('gives zero on a segment of 334 km', () => {
    expect(measurePolyline({ lat: 0, lon: 0.7 }, EQUATOR_SEGMENT).distanceKm).toBeCloseTo(0, 5);
  });

  it('treats a segment of zero length as a point', () => {
    const vertex: Position = [0, 0];
    const { distanceKm } = measurePolyline({ lat: 1, lon: 0 }, [vertex, vertex]);
    expect(distanceKm).toBeCloseTo(110.5744, 3);
  });
});

describe('unwrapLongitudes', () => {
  it('continues a line past the antimeridian', () => {
    const vertices = [179, -179, -178].map((lon): Position => [lon, 0]);
    expect(unwrapLongitudes(vertices).map(([lon]) => lon)).toEqual([179, 181, 182]);
  });
});
