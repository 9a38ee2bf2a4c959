import fc from 'fast-check';

import {
  IRREGULARITIES,
  MAX_FLOORS,
  MIN_FLOORS,
  SOIL_CLASSES,
  STRUCTURE_TYPES,
} from '../risk/building';
import { LIGHT_ILLUSTRATION_COLORS as COLORS } from '../theme/illustrationColors';
import { type BuildingSubject, createBuildingDrawing } from './buildingDrawing';
import { createIrregularityDrawing } from './irregularityDrawing';
import type { Drawing } from './shapes';
import { createStructureDrawing } from './structureDrawing';

const SIZE = { width: 358, height: 180 };
const MAX_SHAPE_COUNT = 50;

function drawScene(overrides: Partial<BuildingSubject>): Drawing {
  const building = {
    floors: 5,
    structureType: 'RC_FRAME' as const,
    irregularities: [],
    ...overrides,
  };
  return createBuildingDrawing(building, 'scene', SIZE, COLORS);
}

function countDistinct(drawings: Drawing[]): number {
  return new Set(drawings.map(({ shapes }) => shapes.map(({ path }) => path).join())).size;
}

function hasHighlight({ shapes }: Drawing): boolean {
  return shapes.some(({ fill, stroke }) => [fill, stroke].includes(COLORS.highlight));
}

test('every building has a bounded number of shapes with finite coordinates', () => {
  const buildings = fc.record({
    floors: fc.integer({ min: MIN_FLOORS, max: MAX_FLOORS }),
    structureType: fc.constantFrom(...STRUCTURE_TYPES),
    irregularities: fc.subarray([...IRREGULARITIES]),
    soilClass: fc.constantFrom(...SOIL_CLASSES),
  });
  const variants = fc.constantFrom('scene' as const, 'thumbnail' as const);
  // A size is 0 until its container has been measured.
  const lengths = fc.integer({ min: 0, max: 700 });
  fc.assert(
    fc.property(buildings, variants, lengths, lengths, (building, variant, width, height) => {
      const { shapes } = createBuildingDrawing(building, variant, { width, height }, COLORS);
      expect(shapes.length).toBeLessThanOrEqual(MAX_SHAPE_COUNT);
      expect(shapes.map(({ path }) => path).join()).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('each floor count gives a different drawing', () => {
  const drawings = Array.from({ length: MAX_FLOORS }, (_, index) =>
    drawScene({ floors: index + 1 }),
  );
  expect(countDistinct(drawings)).toBe(MAX_FLOORS);
});

test('structure types differ in shape, not only in colour', () => {
  const scenes = STRUCTURE_TYPES.map((structureType) => drawScene({ structureType }));
  const options = STRUCTURE_TYPES.map((type) => createStructureDrawing(type, SIZE, COLORS));
  expect(countDistinct([...scenes, ...options])).toBe(2 * STRUCTURE_TYPES.length);
});

test('soil classes differ in texture, not only in colour', () => {
  expect(countDistinct(SOIL_CLASSES.map((soilClass) => drawScene({ soilClass })))).toBe(
    SOIL_CLASSES.length,
  );
});

test('a regular building has no highlight', () => {
  expect(hasHighlight(drawScene({}))).toBe(false);
});

test.each(IRREGULARITIES)(
  '%s is highlighted on a house, a tower and its form option',
  (irregularity) => {
    expect(hasHighlight(drawScene({ floors: MIN_FLOORS, irregularities: [irregularity] }))).toBe(
      true,
    );
    expect(hasHighlight(drawScene({ floors: MAX_FLOORS, irregularities: [irregularity] }))).toBe(
      true,
    );
    expect(hasHighlight(createIrregularityDrawing(irregularity, SIZE, COLORS))).toBe(true);
  },
);
