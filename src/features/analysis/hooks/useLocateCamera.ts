import { useState } from 'react';

import type { Coordinates } from '../../../geo/types';
import type { MapCamera } from '../../../graphics/map/types';
import { WORLD_CAMERA } from '../../../graphics/map/viewport';
import type { BuildingLocation } from '../../../risk/building';
import { isAccurate } from '../locateStatus';

const STREET_RADIUS_KM = 0.1;
/** The view's radius as a multiple of the accuracy radius. */
const ACCURACY_MARGIN = 2.5;
/** In a wider view a fingertip covers several streets, so a pressed pin needs a second press. */
const MAX_PIN_RADIUS_KM = 2;
const PIN_ZOOM_FACTOR = 8;

interface LocateCamera {
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
  centerOn: (location: BuildingLocation) => void;
  /** Zooms in one step on `center`, unless the view is already at street level. */
  zoomToward: (center: Coordinates) => void;
  /** Centres the map on the next fix, as if it were the first. */
  followFix: () => void;
}

function createCamera({ lat, lon, accuracyM }: BuildingLocation): MapCamera {
  const radiusKm = Math.max(STREET_RADIUS_KM, ((accuracyM ?? 0) / 1000) * ACCURACY_MARGIN);
  return { center: { lat, lon }, radiusKm };
}

/**
 * Centres the map on the first fix of each watch and on its first accurate one. Following every fix
 * would undo the panning of a user who is about to drop a pin.
 */
export function useLocateCamera(
  initialLocation: BuildingLocation | undefined,
  fix: BuildingLocation | undefined,
): LocateCamera {
  const [camera, setCamera] = useState(() =>
    initialLocation ? createCamera(initialLocation) : WORLD_CAMERA,
  );
  const [centeredFix, setCenteredFix] = useState<BuildingLocation | null>(null);

  if (!fix && centeredFix) setCenteredFix(null);
  if (fix && (!centeredFix || (isAccurate(fix) && !isAccurate(centeredFix)))) {
    setCenteredFix(fix);
    setCamera(createCamera(fix));
  }

  return {
    camera,
    setCamera,
    centerOn: (location) => setCamera(createCamera(location)),
    zoomToward: (center) => {
      if (camera.radiusKm <= MAX_PIN_RADIUS_KM) return;
      setCamera({ center, radiusKm: camera.radiusKm / PIN_ZOOM_FACTOR });
    },
    followFix: () => setCenteredFix(null),
  };
}
