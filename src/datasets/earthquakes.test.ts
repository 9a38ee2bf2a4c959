import fc from 'fast-check';

import {
  coordinatesArbitrary,
  createDecimalArbitrary,
  offsetArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/geoArbitraries';
import { getDestination, getDistanceKm } from '../geo/distance';
import { EARTHQUAKE_RADIUS_KM } from '../risk/site';
import { encodeEarthquakes, openEarthquakes } from './earthquakes';

const eventsArbitrary = fc.array(
  fc.record({
    offset: offsetArbitrary,
    year: fc.integer({ min: 1900, max: 2030 }),
    magnitude: createDecimalArbitrary(6, 9.5, 100),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 10_000) / 10_000;
}

describe('earthquake dataset', () => {
  it('gives the same history as an exhaustive scan of its records', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, eventsArbitrary, (location, events) => {
        const records = events.map(({ offset, year, magnitude }) => {
          const { lat, lon } = getDestination(location, ...offset);
          return { lat: roundDegrees(lat), lon: roundDegrees(lon), year, magnitude };
        });
        const expectedMagnitudes = records
          .filter((record) => getDistanceKm(location, record) <= EARTHQUAKE_RADIUS_KM)
          .map((record) => record.magnitude)
          .sort((a, b) => b - a);

        expect(openEarthquakes(encodeEarthquakes(records)).getHistory(location)).toMatchObject({
          count: expectedMagnitudes.length,
          largest: expectedMagnitudes.slice(0, 3).map((magnitude) => ({ magnitude })),
          catalogStartYear: Math.min(...records.map((record) => record.year)),
          catalogEndYear: Math.max(...records.map((record) => record.year)),
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reports the year and distance of an earthquake across the antimeridian', () => {
    const bytes = encodeEarthquakes([{ lat: 0, lon: -179.5, year: 1960, magnitude: 7.25 }]);
    expect(openEarthquakes(bytes).getHistory({ lat: 0, lon: 179.5 }).largest).toEqual([
      { year: 1960, magnitude: 7.25, distanceKm: expect.closeTo(111.32, 2) },
    ]);
  });
});
