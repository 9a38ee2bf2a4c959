import type { Camera, LatLng } from 'react-native-maps';

import type { Coordinates } from '../geo/types';
import type { MapCamera, MapPadding, Size } from '../graphics/map/types';
import { createCamera, createViewport } from '../graphics/map/viewport';

/** At zoom 0 Google draws the world 256 points wide. */
const POINTS_PER_DEGREE_AT_ZOOM_0 = 256 / 360;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

/** A centre and a zoom, unlike a region, stay valid across ±180°. */
export function convertToGoogleCamera(camera: MapCamera, size: Size, padding: MapPadding): Camera {
  const { pointsPerDegree } = createViewport(camera, size, padding);
  return {
    center: convertToLatLng(camera.center),
    zoom: Math.log2(pointsPerDegree / POINTS_PER_DEGREE_AT_ZOOM_0),
    heading: 0,
    pitch: 0,
  };
}

export function convertFromGoogleCamera(
  { center, zoom = 0 }: Camera,
  size: Size,
  padding: MapPadding,
): MapCamera {
  const pointsPerDegree = POINTS_PER_DEGREE_AT_ZOOM_0 * 2 ** zoom;
  return createCamera(convertFromLatLng(center), { ...size, pointsPerDegree }, padding);
}
