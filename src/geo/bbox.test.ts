import fc from 'fast-check';

import { coordinatesArbitrary, offsetArbitrary, PROPERTY_OPTIONS } from '../../test/geoArbitraries';
import { getBoundingBox, getPolylineBounds, normalizeLongitude } from './bbox';
import { getDestination } from './distance';
import { measurePolyline } from './polyline';
import type { Position } from './types';

describe('normalizeLongitude', () => {
  it.each([
    [28.722, 28.722],
    [180, -180],
    [181, -179],
    [-190, 170],
    [725, 5],
  ])('maps %d to %d', (lon, expectedLon) => {
    expect(normalizeLongitude(lon)).toBe(expectedLon);
  });
});

describe('getBoundingBox', () => {
  it('contains every point at the radius', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, offsetArbitrary, (center, [bearing, distanceKm]) => {
        const { lat, lon } = getDestination(center, bearing, distanceKm);
        const [, minLat, maxLon, maxLat] = getBoundingBox(center, distanceKm + 0.005);
        expect(lat).toBeGreaterThanOrEqual(minLat);
        expect(lat).toBeLessThanOrEqual(maxLat);
        expect(Math.abs(normalizeLongitude(lon - center.lon))).toBeLessThan(maxLon - center.lon);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('spans every longitude when it reaches a pole', () => {
    expect(getBoundingBox({ lat: 89.5, lon: 10 }, 100)).toEqual([
      -170,
      expect.any(Number),
      190,
      90,
    ]);
  });
});

describe('getPolylineBounds', () => {
  it('contains the poleward bulge of a long segment', () => {
    const segment: Position[] = [
      [0, 45],
      [5, 45],
    ];
    const apex = measurePolyline({ lat: 45, lon: 2.5 }, segment).closestPoint;
    expect(apex.lat).toBeGreaterThan(45.02);
    expect(getPolylineBounds(segment)[3]).toBeGreaterThan(apex.lat);
  });
});
