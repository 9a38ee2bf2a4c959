import { createAssessment, createNearbyFault } from '../../../test/builders';
import { createFakeDatasets } from '../../../test/fakes/datasetAssets';
import { createTranslator } from '../../i18n/translator';
import { buildAssessmentMap } from './overlays';
import { createViewport, projectVisiblePoint } from './viewport';

const translator = createTranslator('en', 'KM');
const assessment = createAssessment({ site: { datasetVersion: 'v1' } });

function createDatasets(version: string) {
  return createFakeDatasets({
    version,
    faults: [
      {
        coords: [
          [28.5, 40.799],
          [29, 40.799],
        ],
      },
    ],
  });
}

it('highlights the nearest trace and connects the building to it', () => {
  const { overlays } = buildAssessmentMap(
    assessment,
    createDatasets('v1'),
    'nearestFault',
    translator,
  );

  expect(overlays.traces).toMatchObject([{ id: 'f0', isHighlighted: true }]);
  expect(overlays.connector).toEqual([
    { lat: 40.979, lon: 28.722 },
    assessment.nearestFault?.closestPoint,
  ]);
});

it('highlights no trace of another dataset version', () => {
  const { overlays } = buildAssessmentMap(
    assessment,
    createDatasets('v2'),
    'nearestFault',
    translator,
  );

  expect(overlays.traces).toMatchObject([{ id: 'f0', isHighlighted: false }]);
});

it('shows the pin and the connector without datasets', () => {
  const { overlays } = buildAssessmentMap(assessment, null, 'nearestFault', translator);

  expect(overlays).toMatchObject({ traces: [], buildingPins: [{ score: assessment.score }] });
  expect(overlays.connector).toHaveLength(2);
});

it('frames the rings when no fault is in range', () => {
  const remoteAssessment = createAssessment({ site: { nearestFault: null } });

  const { camera, overlays } = buildAssessmentMap(
    remoteAssessment,
    null,
    'nearestFault',
    translator,
  );

  expect(camera.radiusKm).toBeGreaterThan(100);
  expect(overlays.rings).toHaveLength(3);
  expect(overlays.connector).toBeUndefined();
});

it.each(['nearestFault', 'region'] as const)(
  'frames a building and a distant fault across ±180° with the %s framing',
  (framing) => {
    const building = { lat: -17, lon: 179.5 };
    const closestPoint = { lat: -17, lon: -178.7 };
    const fijiAssessment = createAssessment({
      input: building,
      site: { nearestFault: createNearbyFault({ closestPoint, distanceKm: 191.6 }) },
    });

    const { camera } = buildAssessmentMap(fijiAssessment, null, framing, translator);

    const viewport = createViewport(camera, { width: 200, height: 200 });
    expect(projectVisiblePoint(viewport, building)).not.toBeNull();
    expect(projectVisiblePoint(viewport, closestPoint)).not.toBeNull();
  },
);
