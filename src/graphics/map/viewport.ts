import { normalizeLongitude } from '../../geo/bbox';
import {
  getKmPerDegree,
  projectLatitude,
  unprojectLatitude,
  unwrapLongitude,
} from '../../geo/mercator';
import type { BoundingBox, Coordinates, Position } from '../../geo/types';
import type { MapCamera, MapPadding, Point, Size } from './types';

/** A rectangle of the Web Mercator plane. Pan and zoom are a translation and a scale of it. */
export interface Viewport extends Size {
  centerLon: number;
  centerNorthing: number;
  pointsPerDegree: number;
}

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
export const WORLD_CAMERA: MapCamera = { center: { lat: 20, lon: 15 }, radiusKm: 18_800 };

/** About 0.1 m a point at the equator. */
const MAX_POINTS_PER_DEGREE = 1_000_000;
const MIN_CAMERA_RADIUS_KM = 0.025;
/** Applies when the cards leave almost none of the map uncovered, as with very large text. */
const MIN_FIT_DIAMETER = 120;

function getFitRadius(size: Size, padding: MapPadding): number {
  const uncoveredHeight = size.height - padding.top - padding.bottom;
  return Math.max(MIN_FIT_DIAMETER, Math.min(size.width, uncoveredHeight)) / 2;
}

/** Returns how far the middle of the uncovered area lies below the middle of the map. */
function getCenterOffset(padding: MapPadding): number {
  return (padding.top - padding.bottom) / 2;
}

function clampScale(pointsPerDegree: number, width: number): number {
  'worklet';
  return Math.min(MAX_POINTS_PER_DEGREE, Math.max(width / 360, pointsPerDegree));
}

export function createViewport(camera: MapCamera, size: Size, padding = NO_PADDING): Viewport {
  const radiusDegrees = camera.radiusKm / getKmPerDegree(camera.center.lat);
  const pointsPerDegree = clampScale(getFitRadius(size, padding) / radiusDegrees, size.width);
  return {
    width: size.width,
    height: size.height,
    centerLon: camera.center.lon,
    centerNorthing: projectLatitude(camera.center.lat) + getCenterOffset(padding) / pointsPerDegree,
    pointsPerDegree,
  };
}

/** Returns the camera that shows `center` at the scale of `viewport`. */
export function createCamera(
  center: Coordinates,
  viewport: Size & Pick<Viewport, 'pointsPerDegree'>,
  padding: MapPadding,
): MapCamera {
  const radiusDegrees = getFitRadius(viewport, padding) / viewport.pointsPerDegree;
  return { center, radiusKm: radiusDegrees * getKmPerDegree(center.lat) };
}

/** The inverse of `createViewport`. */
export function getCamera(viewport: Viewport, padding: MapPadding): MapCamera {
  const middle = { x: viewport.width / 2, y: viewport.height / 2 + getCenterOffset(padding) };
  return createCamera(unprojectPoint(viewport, middle), viewport, padding);
}

/** Magnifies by `factor`, between street scale and the whole world. */
export function zoomCamera({ center, radiusKm }: MapCamera, factor: number): MapCamera {
  const maxRadiusKm = 180 * getKmPerDegree(center.lat);
  const zoomedRadiusKm = Math.min(radiusKm, maxRadiusKm) / factor;
  return {
    center,
    radiusKm: Math.min(maxRadiusKm, Math.max(MIN_CAMERA_RADIUS_KM, zoomedRadiusKm)),
  };
}

/** Moves the content by `delta`. */
export function panViewport(viewport: Viewport, delta: Point): Viewport {
  'worklet';
  const centerNorthing = viewport.centerNorthing + delta.y / viewport.pointsPerDegree;
  return {
    ...viewport,
    centerLon: viewport.centerLon - delta.x / viewport.pointsPerDegree,
    centerNorthing: Math.min(180, Math.max(-180, centerNorthing)),
  };
}

/** Magnifies by `factor` and keeps the content under `focus` in position. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point): Viewport {
  'worklet';
  const pointsPerDegree = clampScale(viewport.pointsPerDegree * factor, viewport.width);
  const shift = 1 - pointsPerDegree / viewport.pointsPerDegree;
  return panViewport(
    { ...viewport, pointsPerDegree },
    { x: (focus.x - viewport.width / 2) * shift, y: (focus.y - viewport.height / 2) * shift },
  );
}

/** Adds `margin` on every side, at the same centre and scale. */
export function expandViewport(viewport: Viewport, margin: number): Viewport {
  return { ...viewport, width: viewport.width + 2 * margin, height: viewport.height + 2 * margin };
}

/** Takes the longitude as given, so that a line stays continuous past ±180°. */
export function projectPosition(viewport: Viewport, position: Position): Point {
  const { width, height, centerLon, centerNorthing, pointsPerDegree } = viewport;
  return {
    x: width / 2 + (position[0] - centerLon) * pointsPerDegree,
    y: height / 2 - (projectLatitude(position[1]) - centerNorthing) * pointsPerDegree,
  };
}

/** Projects onto the copy of the world that is nearest to the centre. */
export function projectCoordinates(viewport: Viewport, { lat, lon }: Coordinates): Point {
  return projectPosition(viewport, [unwrapLongitude(lon, viewport.centerLon), lat]);
}

function unprojectPosition(viewport: Viewport, { x, y }: Point): Position {
  const { width, height, centerLon, centerNorthing, pointsPerDegree } = viewport;
  return [
    centerLon + (x - width / 2) / pointsPerDegree,
    unprojectLatitude(centerNorthing - (y - height / 2) / pointsPerDegree),
  ];
}

export function unprojectPoint(viewport: Viewport, point: Point): Coordinates {
  const [lon, lat] = unprojectPosition(viewport, point);
  return { lat, lon: normalizeLongitude(lon) };
}

/** The longitudes extend past ±180° where the viewport does. */
export function getViewportBounds(viewport: Viewport): BoundingBox {
  return [
    ...unprojectPosition(viewport, { x: 0, y: viewport.height }),
    ...unprojectPosition(viewport, { x: viewport.width, y: 0 }),
  ];
}

export function getKmPerPoint(viewport: Viewport, lat: number): number {
  return getKmPerDegree(lat) / viewport.pointsPerDegree;
}

export function containsPoint(size: Size, { x, y }: Point): boolean {
  return x >= 0 && x <= size.width && y >= 0 && y <= size.height;
}

export function projectVisiblePoint(viewport: Viewport, coordinates: Coordinates): Point | null {
  const point = projectCoordinates(viewport, coordinates);
  return containsPoint(viewport, point) ? point : null;
}
