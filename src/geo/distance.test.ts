import fc from 'fast-check';

import { coordinatesArbitrary, offsetArbitrary, PROPERTY_OPTIONS } from '../../test/geoArbitraries';
import { getCompassDirection, getDestination, getDistanceKm } from './distance';
import { COMPASS_DIRECTIONS } from './types';

describe('getDistanceKm', () => {
  it.each([
    ['longitude on the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 1 }, 111.3195],
    ['latitude at the equator', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 110.5744],
    ['latitude at the pole', { lat: 89, lon: 0 }, { lat: 90, lon: 0 }, 111.6939],
    ['longitude across ±180°', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.3195],
  ])('gives the WGS84 length of one degree of %s', (_, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 3);
  });

  it('is within 0.2% over a quarter of a meridian', () => {
    const distanceKm = getDistanceKm({ lat: 0, lon: 0 }, { lat: 90, lon: 0 });
    expect(Math.abs(distanceKm / 10_001.966 - 1)).toBeLessThan(0.002);
  });

  it('stays finite between antipodes', () => {
    expect(getDistanceKm({ lat: 0, lon: 0 }, { lat: 0, lon: 180 })).toBeCloseTo(20_015, 0);
  });
});

describe('getDestination', () => {
  it('lands within 5 m of the requested distance', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, offsetArbitrary, (origin, [bearing, distanceKm]) => {
        const destination = getDestination(origin, bearing, distanceKm);
        expect(getDistanceKm(origin, destination)).toBeCloseTo(distanceKm, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getCompassDirection', () => {
  it.each(COMPASS_DIRECTIONS.map((direction, index) => [index * 45 - 20, direction] as const))(
    'names a bearing of %d° as %s beside the antimeridian',
    (bearing, direction) => {
      const origin = { lat: 60, lon: 179.9 };
      expect(getCompassDirection(origin, getDestination(origin, bearing, 50))).toBe(direction);
    },
  );
});
