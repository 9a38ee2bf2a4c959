import fc from 'fast-check';

import { createRectangle } from '../../dev/sampleData/sampleRecords';
import { createDecimalArbitrary, PROPERTY_OPTIONS } from '../../test/geoArbitraries';
import { describeWithRealData, loadRealDatasets } from '../../test/realData';
import { getVertexBounds } from '../geo/bbox';
import { isInsideRing } from '../geo/polyline';
import type { BoundingBox, Position } from '../geo/types';
import type { PolygonRecord } from './format/polygonSet';
import { encodePolygons, openPolygons } from './polygons';
import type { PolygonDataset } from './types';

function createDataset(...polygons: PolygonRecord[]): PolygonDataset {
  return openPolygons(encodePolygons([{ minSpanDegrees: 0, polygons }]));
}

/** Star-shaped rings around (0, 0), most of them several chunks long. */
const ringArbitrary = fc
  .array(createDecimalArbitrary(1, 3, 10), { minLength: 8, maxLength: 600, size: 'max' })
  .map((radii) =>
    radii.map((radius, index): Position => {
      const angle = (2 * Math.PI * index) / radii.length;
      // Adding 0 turns -0 into 0.
      const quantize = (value: number): number => Math.round(radius * value * 1000) / 1000 + 0;
      return [quantize(Math.cos(angle)), quantize(Math.sin(angle))];
    }),
  )
  .map((vertices) => [...vertices, vertices[0]!]);

describe('polygon dataset', () => {
  it('round-trips a ring that lies inside the bbox', () => {
    fc.assert(
      fc.property(ringArbitrary, (ring) => {
        const rings = createDataset([ring]).getRings([-4, -4, 4, 4]);
        expect(rings).toEqual([[...ring.slice(1), ring[1]]]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fills the same points of a small bbox as the whole ring does', () => {
    // The offset keeps the point off the edges, whose vertices are multiples of 0.001.
    const valueArbitrary = createDecimalArbitrary(-3, 3, 100).map((value) => value + Math.PI / 1e4);
    fc.assert(
      fc.property(ringArbitrary, valueArbitrary, valueArbitrary, (ring, lat, lon) => {
        const rings = createDataset([ring]).getRings([lon - 0.2, lat - 0.1, lon + 0.1, lat + 0.2]);
        expect(rings.some((clipped) => isInsideRing({ lat, lon }, clipped))).toBe(
          isInsideRing({ lat, lon }, ring),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('continues longitudes past the antimeridian', () => {
    const rings = createDataset(createRectangle([-179, 0, -177, 1])).getRings([178, -1, 182, 2]);
    expect(rings.map(getVertexBounds)).toEqual([[181, 0, 182, 1]]);
  });

  it('draws a wide bbox from the coarser level', () => {
    const dataset = openPolygons(
      encodePolygons([
        { minSpanDegrees: 0, polygons: [createRectangle([0, 0, 1, 1])] },
        { minSpanDegrees: 10, polygons: [createRectangle([0, 0, 2, 2])] },
      ]),
    );
    expect(dataset.getRings([-4, -4, 4, 4]).map(getVertexBounds)).toEqual([[0, 0, 1, 1]]);
    expect(dataset.getRings([-6, -4, 6, 4]).map(getVertexBounds)).toEqual([[0, 0, 2, 2]]);
  });

  it.each([
    ['inside', { lat: 0.5, lon: 0.5 }, true],
    ['9 km outside', { lat: -0.08, lon: 2 }, true],
    ['11 km outside', { lat: -0.1, lon: 2 }, false],
    ['in the middle of a hole', { lat: 2, lon: 2 }, false],
  ])('tests a point %s against a margin of 10 km', (_, location, isNear) => {
    const dataset = createDataset([
      ...createRectangle([0, 0, 4, 4]),
      ...createRectangle([1, 1, 3, 3]),
    ]);
    expect(dataset.isNear(location, 10)).toBe(isNear);
  });

  it('counts the overlap of two polygons as inside', () => {
    const dataset = createDataset(createRectangle([0, 0, 3, 3]), createRectangle([1, 1, 4, 4]));
    expect(dataset.isNear({ lat: 2, lon: 2 }, 1)).toBe(true);
  });
});

describeWithRealData('real land outlines', () => {
  it.each([
    { name: 'central Asia', lat: 48, lon: 80, isLand: true },
    { name: 'Chukotka east of the antimeridian', lat: 67, lon: -177, isLand: true },
    { name: 'Antarctica', lat: -85, lon: 40, isLand: true },
    { name: 'the Norwegian Sea', lat: 67, lon: 0, isLand: false },
    { name: 'the Caspian Sea', lat: 42, lon: 50.5, isLand: false },
  ])('tell land from sea in $name', ({ isLand, ...location }) => {
    expect(loadRealDatasets().land.isNear(location, 10)).toBe(isLand);
  });

  it('draw the whole world with under 10,000 vertices', () => {
    const world: BoundingBox = [-180, -85, 180, 85];
    const vertexCount = loadRealDatasets().land.getRings(world).flat().length;
    expect(vertexCount).toBeGreaterThan(1000);
    expect(vertexCount).toBeLessThan(10_000);
  });
});
