import { getDestination } from '../../geo/distance';
import type { Coordinates } from '../../geo/types';
import type { BuildingPin, MapOverlays, Point } from './types';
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
/** The height of a pin with its badges, plus half a label. */
const PIN_CLEARANCE = 72;
const LABEL_CLEARANCE = 36;

function isWithinDistance(first: Point, second: Point, distance: number): boolean {
  return Math.abs(first.x - second.x) < distance && Math.abs(first.y - second.y) < distance;
}

/**
 * Returns the visible pins, none overlapping another, so their number is bounded by the viewport's
 * area. An earlier member of `pins` covers a later one.
 */
export function layoutPins(viewport: Viewport, pins: BuildingPin[]): PinMarker[] {
  const markers: PinMarker[] = [];
  for (const pin of pins) {
    const point = projectVisiblePoint(viewport, pin.coordinates);
    if (!point) continue;
    const coveringMarker = markers.find((marker) =>
      isWithinDistance(marker.point, point, MIN_PIN_SPACING),
    );
    if (coveringMarker) coveringMarker.coveredCount += 1;
    else markers.push({ pin, point, coveredCount: 0 });
  }
  return markers;
}

/** Labels each ring at its north or south, whichever hides neither the pin nor the connector's end. */
export function layoutRingLabels(
  viewport: Viewport,
  { rings = [], connector }: MapOverlays,
): RingLabel[] {
  const faultPoint = connector && projectVisiblePoint(viewport, connector[1]);
  return rings.flatMap(({ center, radiusKm, label }) => {
    const radius = radiusKm / getKmPerPoint(viewport, center.lat);
    if (radius < LABEL_CLEARANCE) return [];
    for (const bearingDegrees of radius < PIN_CLEARANCE ? [180] : [0, 180]) {
      const coordinates = getDestination(center, bearingDegrees, radiusKm);
      const point = projectVisiblePoint(viewport, coordinates);
      if (point && !(faultPoint && isWithinDistance(point, faultPoint, LABEL_CLEARANCE))) {
        return [{ text: label, coordinates, point }];
      }
    }
    return [];
  });
}
