import { getDestination } from '../../geo/distance';
import type { Coordinates } from '../../geo/types';
import type { BuildingPin, MapRing, Point } from './types';
import { getKmPerPoint, projectVisiblePoint, type Viewport } from './viewport';

export interface PinMarker {
  pin: BuildingPin;
  /** The position of the pin's tip. */
  point: Point;
  /** The number of other buildings that this pin covers. */
  coveredCount: number;
}

export interface RingLabel {
  text: string;
  coordinates: Coordinates;
  point: Point;
}

const MIN_PIN_SPACING = 64;
/** A label on a smaller ring would lie under the pin at the ring's centre. */
const MIN_LABELLED_RING_RADIUS = 72;

/**
 * Returns the visible pins, none overlapping another, so their number is bounded by the viewport's
 * area. An earlier member of `pins` covers a later one.
 */
export function layoutPins(viewport: Viewport, pins: BuildingPin[]): PinMarker[] {
  const markers: PinMarker[] = [];
  for (const pin of pins) {
    const point = projectVisiblePoint(viewport, pin.coordinates);
    if (!point) continue;
    const coveringMarker = markers.find(
      (marker) =>
        Math.abs(marker.point.x - point.x) < MIN_PIN_SPACING &&
        Math.abs(marker.point.y - point.y) < MIN_PIN_SPACING,
    );
    if (coveringMarker) coveringMarker.coveredCount += 1;
    else markers.push({ pin, point, coveredCount: 0 });
  }
  return markers;
}

/** Returns a label at the north of each ring, or at the south where the pin would cover it. */
export function layoutRingLabels(viewport: Viewport, rings: MapRing[]): RingLabel[] {
  return rings.flatMap(({ center, radiusKm, label }) => {
    const radius = radiusKm / getKmPerPoint(viewport, center.lat);
    if (radius < MIN_LABELLED_RING_RADIUS / 2) return [];
    const bearingDegrees = radius < MIN_LABELLED_RING_RADIUS ? 180 : 0;
    const coordinates = getDestination(center, bearingDegrees, radiusKm);
    const point = projectVisiblePoint(viewport, coordinates);
    return point ? [{ text: label, coordinates, point }] : [];
  });
}
