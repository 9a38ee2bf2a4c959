import fc from 'fast-check';

import type { Coordinates } from '../src/geo/types';

/** A fixed seed makes a failure repeat on every machine. */
export const PROPERTY_OPTIONS = { seed: 1999, numRuns: 100 };

/** Returns multiples of 1 / `unitsPerOne` from `min` to `max`. */
export function createDecimalArbitrary(
  min: number,
  max: number,
  unitsPerOne: number,
): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.round(min * unitsPerOne), max: Math.round(max * unitsPerOne) })
    .map((units) => units / unitsPerOne);
}

/** Favours the ends of both ranges, and so the antimeridian and high latitudes. */
export const coordinatesArbitrary: fc.Arbitrary<Coordinates> = fc.record({
  lat: createDecimalArbitrary(-85, 85, 10_000),
  lon: createDecimalArbitrary(-180, 180, 10_000),
});

/** The arguments of `getDestination` after its origin. */
export const offsetArbitrary = fc.tuple(
  createDecimalArbitrary(0, 360, 10),
  createDecimalArbitrary(0, 300, 1000),
);
