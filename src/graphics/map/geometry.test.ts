import { createAssessment } from '../../../test/builders';
import type { PolygonDataset } from '../../datasets/types';
import type { Position } from '../../geo/types';
import { createTranslator } from '../../i18n/translator';
import { LIGHT_COLORS } from '../../theme/colors';
import { buildMapGeometry, type MapGeometry } from './geometry';
import { findTraceAt } from './hitTest';
import { buildBuildingPin, buildRings } from './overlays';
import type { BuildingPin, MapCamera, MapOverlays, MapTrace } from './types';
import { createViewport } from './viewport';

const translator = createTranslator('en', 'KM');
/** One degree is 200 points, and the centre is at (200, 200). */
const CAMERA = { center: { lat: 0, lon: 0 }, radiusKm: 111.3195 };
const PIN = buildBuildingPin(createAssessment());

const LAND_EVERYWHERE: PolygonDataset = {
  isNear: () => true,
  getRings: ([west, south, east, north]) => [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
};

function buildGeometry(overlays: MapOverlays, camera: MapCamera = CAMERA): MapGeometry {
  const viewport = createViewport(camera, { width: 400, height: 400 });
  return buildMapGeometry({
    viewport,
    overlays,
    land: LAND_EVERYWHERE,
    colors: LIGHT_COLORS,
    translator,
  });
}

function createTrace(id: string, coords: Position[], overrides?: Partial<MapTrace>): MapTrace {
  return { id, coords, slipFamily: 'NORMAL', isHighlighted: false, ...overrides };
}

function createPin(id: string, lat: number, lon: number): BuildingPin {
  return { ...PIN, id, coordinates: { lat, lon } };
}

function getShapeIds({ shapes }: MapGeometry): string[] {
  return shapes.map(({ id }) => id);
}

function getPath({ shapes }: MapGeometry, shapeId: string): string | undefined {
  return shapes.find(({ id }) => id === shapeId)?.d;
}

describe('traces', () => {
  it('draws hundreds of traces as one path a slip family', () => {
    const traces = Array.from({ length: 667 }, (_, index) =>
      createTrace(
        `f${index}`,
        [
          [index / 1000, 0],
          [index / 1000, 0.1],
        ],
        { slipFamily: index % 2 ? 'NORMAL' : 'REVERSE' },
      ),
    );

    expect(getShapeIds(buildGeometry({ traces }))).toEqual([
      'land',
      'traces-NORMAL',
      'traces-REVERSE',
    ]);
  });

  it('draws a halo around the highlighted trace', () => {
    const traces = [
      createTrace(
        'f0',
        [
          [0, 0],
          [0.1, 0],
        ],
        { isHighlighted: true },
      ),
    ];

    expect(getPath(buildGeometry({ traces }), 'halo-f0')).toBe('M200 200L220 200');
  });

  it.each([180, -180])('draws a trace across ±180° as one short line from longitude %d', (lon) => {
    const traces = [
      createTrace('f0', [
        [179.95, 0],
        [-179.95, 0],
      ]),
    ];

    const geometry = buildGeometry({ traces }, { ...CAMERA, center: { lat: 0, lon } });

    expect(getPath(geometry, 'traces-NORMAL')).toBe('M190 200L210 200');
  });

  it('clips a long trace to the viewport at street scale', () => {
    const traces = [
      createTrace('f0', [
        [-0.09, 0],
        [0.09, 0],
      ]),
    ];

    const geometry = buildGeometry({ traces }, { ...CAMERA, radiusKm: 0.05 });

    expect(getPath(geometry, 'traces-NORMAL')).toBe('M0 200L400 200');
  });

  it('splits a trace that leaves the viewport and returns', () => {
    const traces = [
      createTrace('f0', [
        [0.95, 0],
        [1.1, 0],
        [1.1, 0.1],
        [0.95, 0.1],
      ]),
    ];

    expect(getPath(buildGeometry({ traces }), 'traces-NORMAL')).toBe(
      'M390 200L400 200M400 180L390 180',
    );
  });

  it('bends a long segment along its great circle at high latitude', () => {
    const traces = [
      createTrace('f0', [
        [-5, 70],
        [5, 70],
      ]),
    ];
    // atan(tan 70° / cos 5°)
    const camera = { center: { lat: 70.07, lon: 0 }, radiusKm: 2 };

    expect(findTraceAt(buildGeometry({ traces }, camera).traces, { x: 200, y: 200 })).toBe('f0');
  });
});

describe('findTraceAt', () => {
  const { traces } = buildGeometry({
    traces: [
      createTrace('west', [
        [0, -0.5],
        [0, 0.5],
      ]),
      createTrace('east', [
        [0.1, -0.5],
        [0.1, 0.5],
      ]),
    ],
  });

  it('returns the nearer of two traces within touch range', () => {
    expect(findTraceAt(traces, { x: 208, y: 170 })).toBe('west');
    expect(findTraceAt(traces, { x: 212, y: 170 })).toBe('east');
  });

  it('returns null beyond touch range, also past the end of a trace', () => {
    expect(findTraceAt(traces, { x: 170, y: 200 })).toBeNull();
    expect(findTraceAt(traces, { x: 200, y: 70 })).toBeNull();
  });
});

describe('pins', () => {
  it('lets the first of two overlapping pins cover the second', () => {
    const { pins } = buildGeometry({
      buildingPins: [createPin('a', 0, 0), createPin('b', 0, 0.01)],
    });

    expect(pins).toMatchObject([{ pin: { id: 'a' }, coveredCount: 1 }]);
  });

  it('omits a pin outside the viewport', () => {
    expect(buildGeometry({ buildingPins: [createPin('a', 5, 5)] }).pins).toEqual([]);
  });

  it('draws 5,000 buildings with a few dozen pins and counts them all', () => {
    const buildingPins = Array.from({ length: 5000 }, (_, index) =>
      createPin(`b${index}`, (index % 71) / 40 - 0.9, Math.floor(index / 71) / 40 - 0.9),
    );

    const { pins } = buildGeometry({ buildingPins });

    expect(pins.length).toBeLessThan(50);
    expect(pins.reduce((total, { coveredCount }) => total + coveredCount + 1, 0)).toBe(5000);
  });
});

it('draws rings without a jump across ±180°', () => {
  const center = { lat: -17, lon: 179.9 };

  const geometry = buildGeometry(
    { rings: buildRings(center, translator) },
    { center, radiusKm: 112 },
  );

  expect(getPath(geometry, 'rings')?.match(/M/g)).toHaveLength(3);
  expect(geometry.ringLabels.map(({ text }) => text)).toEqual(['30 km', '60 km', '100 km']);
});

it('draws the accuracy circle to scale', () => {
  const devicePosition = { lat: 0, lon: 0, accuracyM: 25 };

  const geometry = buildGeometry({ devicePosition }, { ...CAMERA, radiusKm: 0.1 });

  expect(getPath(geometry, 'accuracy')).toMatch(/^M150 200A50 50/);
});

it('replaces the coastline with a grid at street scale', () => {
  const geometry = buildGeometry({}, { ...CAMERA, radiusKm: 0.1 });

  expect(getShapeIds(geometry)).toEqual(['grid']);
  expect(geometry.backgroundColor).toBe(LIGHT_COLORS.map.land);
});
