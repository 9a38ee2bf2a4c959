import type { Datasets, FaultDataset } from '../../datasets/types';
import { normalizeLongitude } from '../../geo/bbox';
import { getMidpoint } from '../../geo/greatCircle';
import type { Coordinates } from '../../geo/types';
import type { Translator } from '../../i18n/translator';
import type { Assessment } from '../../risk/assessment';
import { NEARBY_FAULT_RADIUS_KM, type NearbyFault, SLIP_FAMILY_BY_TYPE } from '../../risk/site';
import type { BuildingPin, MapCamera, MapOverlays, MapRing, MapTrace } from './types';

/** `nearestFault` frames the building with that fault; `region` frames the distance rings. */
type MapFraming = 'nearestFault' | 'region';

interface AssessmentMap {
  camera: MapCamera;
  overlays: MapOverlays;
}

/** The last two steps of the fault sub-score, then the range of the nearby faults. */
export const RING_RADII_KM = [30, 60, NEARBY_FAULT_RADIUS_KM] as const;
const MIN_FRAME_RADIUS_KM = 4;
/** Leaves room for the pin above the building and for a label on the outer ring. */
const FRAME_MARGIN_RATIO = 1.12;
/** Reaches the corners of a map up to 2.8 times as wide as it is high. */
const CORNER_DISTANCE_RATIO = 3;

export function buildTraces(faults: FaultDataset, nearbyFaults: NearbyFault[]): MapTrace[] {
  return nearbyFaults.flatMap(({ id, slipType }) => {
    const trace = faults.getTrace(id);
    const slipFamily = SLIP_FAMILY_BY_TYPE[slipType];
    return trace ? [{ id, coords: trace.coords, slipFamily, isHighlighted: false }] : [];
  });
}

export function highlightTrace(traces: MapTrace[], traceId: string | undefined): MapTrace[] {
  return traces.map((trace) => (trace.id === traceId ? { ...trace, isHighlighted: true } : trace));
}

export function buildRings(center: Coordinates, translator: Translator): MapRing[] {
  return RING_RADII_KM.map((radiusKm) => ({
    center,
    radiusKm,
    label: translator.formatRadius(radiusKm),
  }));
}

export function buildBuildingPin(assessment: Assessment): BuildingPin {
  const { name, lat, lon } = assessment.input;
  return {
    id: assessment.buildingId,
    name,
    coordinates: { lat, lon },
    score: assessment.score,
    band: assessment.band,
    referralLevel: assessment.referral?.level ?? null,
  };
}

export function frameRange(center: Coordinates, rangeKm: number): MapCamera {
  return { center, radiusKm: rangeKm * FRAME_MARGIN_RATIO };
}

/** Frames `origin` together with the point of `fault` that is closest to it. */
export function frameFault(origin: Coordinates, fault: NearbyFault): MapCamera {
  const { closestPoint, distanceKm } = fault;
  const [lon, lat] = getMidpoint([origin.lon, origin.lat], [closestPoint.lon, closestPoint.lat]);
  return {
    center: { lat, lon: normalizeLongitude(lon) },
    radiusKm: Math.max(MIN_FRAME_RADIUS_KM, distanceKm * FRAME_MARGIN_RATIO),
  };
}

/** Without `datasets` the map has no traces, and still shows what the assessment recorded. */
export function buildAssessmentMap(
  assessment: Assessment,
  datasets: Datasets | null,
  framing: MapFraming,
  translator: Translator,
): AssessmentMap {
  const { nearestFault } = assessment;
  const pin = buildBuildingPin(assessment);
  const isFaultFramed = framing === 'nearestFault' && nearestFault !== null;
  const camera = isFaultFramed
    ? frameFault(pin.coordinates, nearestFault)
    : frameRange(pin.coordinates, Math.max(NEARBY_FAULT_RADIUS_KM, nearestFault?.distanceKm ?? 0));
  const searchRadiusKm = camera.radiusKm * CORNER_DISTANCE_RATIO;
  const traces = datasets
    ? buildTraces(datasets.faults, datasets.faults.findWithin(camera.center, searchRadiusKm))
    : [];
  // In another dataset version the same id can denote a different trace.
  const isSameDataset = datasets?.version === assessment.datasetVersion;
  return {
    camera,
    overlays: {
      traces: highlightTrace(traces, isSameDataset ? nearestFault?.id : undefined),
      buildingPins: [pin],
      rings: isFaultFramed ? [] : buildRings(pin.coordinates, translator),
      connector: nearestFault ? [pin.coordinates, nearestFault.closestPoint] : undefined,
    },
  };
}
