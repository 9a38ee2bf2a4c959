import fc from 'fast-check';

import { createFakeDatasets } from '../../test/fakes/datasetAssets';
import distanceCases from '../../test/fixtures/fault-distance-cases.json';
import {
  coordinatesArbitrary,
  createDecimalArbitrary,
  offsetArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/geoArbitraries';
import { describeWithRealData, loadRealDatasets } from '../../test/realData';
import { getDestination } from '../geo/distance';
import { measurePolyline } from '../geo/polyline';
import type { Position } from '../geo/types';
import { FAULT_SEARCH_RADIUS_KM, NEARBY_FAULT_RADIUS_KM, SLIP_TYPES } from '../risk/site';
import { encodeFaults, openFaults } from './faults';

const ORIGIN = { lat: 0, lon: 0 };

function createMeridianTrace(lon: number): Position[] {
  return [
    [lon, -0.1],
    [lon, 0.1],
  ];
}

describe('fault dataset', () => {
  it('round-trips every field of its records', () => {
    const vertexArbitrary = fc.tuple(
      createDecimalArbitrary(-85, 85, 100_000),
      createDecimalArbitrary(-90, 90, 100_000),
    );
    const recordArbitrary = fc.record({
      name: fc.option(fc.string({ unit: 'grapheme', minLength: 1 })),
      slipType: fc.constantFrom(...SLIP_TYPES),
      slipRateMmPerYear: fc.option(createDecimalArbitrary(0.001, 300, 1000)),
      coords: fc.array(vertexArbitrary, { minLength: 2 }),
    });
    fc.assert(
      fc.property(fc.array(recordArbitrary), (records) => {
        const faults = openFaults(encodeFaults(records));
        expect(faults.traceCount).toBe(records.length);
        expect(records.map((_, index) => faults.getTrace(`f${index}`))).toMatchObject(records);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('finds the same traces as an exhaustive scan', () => {
    const tracesArbitrary = fc.array(fc.array(offsetArbitrary, { minLength: 2, maxLength: 3 }), {
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(coordinatesArbitrary, tracesArbitrary, (location, traces) => {
        const { faults } = createFakeDatasets({
          faults: traces.map((offsets) => ({
            coords: offsets
              .map((offset) => getDestination(location, ...offset))
              .map(({ lat, lon }): Position => [lon, lat]),
          })),
        });
        const expectedDistancesKm = traces
          .map((_, index) => measurePolyline(location, faults.getTrace(`f${index}`)!.coords))
          .map(({ distanceKm }) => distanceKm)
          .filter((distanceKm) => distanceKm <= 150)
          .sort((a, b) => a - b)
          .map((distanceKm) => expect.closeTo(distanceKm, 4));

        const foundDistancesKm = faults.findWithin(location, 150).map((fault) => fault.distanceKm);
        expect(foundDistancesKm).toEqual(expectedDistancesKm);
        expect(faults.findNearest(location, 150)?.distanceKm).toEqual(expectedDistancesKm[0]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a tie to the lower index', () => {
    const { faults } = createFakeDatasets({
      faults: [0.5, 0.2, -0.2].map((lon) => ({ coords: createMeridianTrace(lon) })),
    });
    expect(faults.findNearest(ORIGIN, 100)?.id).toBe('f1');
  });

  it('skips nearer traces of another slip type', () => {
    const { faults } = createFakeDatasets({
      faults: [
        { coords: createMeridianTrace(0.1), slipType: 'NORMAL' },
        { coords: createMeridianTrace(2), slipType: 'SUBDUCTION_THRUST' },
      ],
    });
    expect(faults.findNearest(ORIGIN, 300, 'SUBDUCTION_THRUST')?.id).toBe('f1');
  });

  it.each(['f1', 'f', 'f-1', 'f00', 'x0', ''])('has no trace with the id "%s"', (id) => {
    const { faults } = createFakeDatasets({ faults: [{ coords: createMeridianTrace(0) }] });
    expect(faults.getTrace(id)).toBeNull();
  });
});

describeWithRealData('real faults', () => {
  it('holds 13,696 traces', () => {
    expect(loadRealDatasets().faults.traceCount).toBe(13_696);
  });

  it('holds no name with a control character, underscore, model tag or stray space', () => {
    const { faults } = loadRealDatasets();
    const names = Array.from(
      { length: faults.traceCount },
      (_, index) => faults.getTrace(`f${index}`)?.name ?? '',
    );
    expect(names.filter((name) => /\p{Cc}|_|CFM|alt ?\d|^ | $| {2}/u.test(name))).toEqual([]);
  });

  it.each(distanceCases)('matches the geodesic reference at $name', (reference) => {
    const { faults } = loadRealDatasets();
    const nearest = faults.findNearest(reference, FAULT_SEARCH_RADIUS_KM);
    const { distanceKm, secondNearestDistanceKm } = reference;

    expect(faults.findWithin(reference, NEARBY_FAULT_RADIUS_KM)).toHaveLength(
      reference.traceCountWithin100Km,
    );
    if (distanceKm === null) {
      expect(nearest).toBeNull();
      return;
    }
    const toleranceKm = distanceKm <= 100 ? 0.01 : 0.05;
    expect(Math.abs(nearest!.distanceKm - distanceKm)).toBeLessThanOrEqual(toleranceKm);
    const isTie = (secondNearestDistanceKm ?? Infinity) - distanceKm <= 0.01;
    if (!isTie) expect(nearest!.id).toBe(reference.faultId);
  });
});
