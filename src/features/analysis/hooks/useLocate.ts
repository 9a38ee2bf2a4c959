import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Coordinates } from '../../../geo/types';
import type { MapCamera, MapOverlays } from '../../../graphics/map/types';
import type { BuildingLocation } from '../../../risk/building';
import { FIX_TIMEOUT_MS, useDeviceLocation } from '../../../services/useDeviceLocation';
import { useTimeout } from '../../../services/useTimeout';
import type { RecoveryAction } from '../locatePresentation';
import { getGpsStatus, type LocateStatus } from '../locateStatus';
import { useLocateCamera } from './useLocateCamera';

interface Locate {
  status: LocateStatus;
  camera: MapCamera;
  overlays: MapOverlays;
  setCamera: (camera: MapCamera) => void;
  dropPressedPin: (coordinates: Coordinates) => void;
  dropTypedPin: (coordinates: Coordinates) => void;
  returnToGps: () => void;
  runRecoveryAction: (action: RecoveryAction) => void;
}

function createPin({ lat, lon }: Coordinates): BuildingLocation {
  return { lat, lon, accuracyM: null };
}

/** The location being chosen: the live fix, unless there is a pin, which also stops the watch. */
export function useLocate(initialLocation: BuildingLocation | undefined): Locate {
  const [pin, setPin] = useState(initialLocation ?? null);
  const isActive = useIsFocused() && pin === null;
  const deviceLocation = useDeviceLocation({ isActive, shouldRequestPermission: true });

  const watch = deviceLocation.state.status === 'watching' ? deviceLocation.state : null;
  const fix = watch?.fix ?? undefined;
  const hasTimedOut = useTimeout(isActive && watch ? watch.watchId : null, FIX_TIMEOUT_MS);
  const { camera, setCamera, centerOn, zoomToward, followFix } = useLocateCamera(
    initialLocation,
    pin ? undefined : fix,
  );
  const overlays = useMemo(
    () => ({ devicePosition: fix, droppedPin: pin ?? undefined }),
    [fix, pin],
  );

  return {
    status: pin
      ? { kind: pin === initialLocation ? 'initial' : 'pin', location: pin }
      : getGpsStatus(deviceLocation.state, hasTimedOut),
    camera,
    overlays,
    setCamera,
    dropPressedPin: (coordinates) => {
      setPin(createPin(coordinates));
      zoomToward(coordinates);
    },
    dropTypedPin: (coordinates) => {
      setPin(createPin(coordinates));
      centerOn(createPin(coordinates));
    },
    returnToGps: () => {
      setPin(null);
      followFix();
    },
    runRecoveryAction: (action) => deviceLocation[action](),
  };
}
