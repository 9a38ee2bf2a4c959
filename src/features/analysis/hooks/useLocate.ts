import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Coordinates } from '../../../geo/types';
import type { MapCamera, MapOverlays } from '../../../graphics/map/types';
import type { BuildingLocation } from '../../../risk/building';
import { useDeviceLocation } from '../../../services/useDeviceLocation';
import type { RecoveryAction } from '../locatePresentation';
import { getGpsStatus, type LocateStatus } from '../locateStatus';
import { useFixTimeout } from './useFixTimeout';
import { useLocateCamera } from './useLocateCamera';

interface Locate {
  status: LocateStatus;
  camera: MapCamera;
  overlays: MapOverlays;
  dropPin: (coordinates: Coordinates) => void;
  /** Also moves the map, for a pin that may lie outside the view. */
  dropAndShowPin: (coordinates: Coordinates) => void;
  returnToGps: () => void;
  runRecoveryAction: (action: RecoveryAction) => void;
}

/** The location being chosen: the live fix, unless there is a pin, which also stops the watch. */
export function useLocate(initialLocation: BuildingLocation | undefined): Locate {
  const [pin, setPin] = useState(initialLocation ?? null);
  const isActive = useIsFocused() && pin === null;
  const deviceLocation = useDeviceLocation({ isActive, shouldRequestPermission: true });

  const watch = deviceLocation.state.status === 'watching' ? deviceLocation.state : null;
  const fix = watch?.fix ?? undefined;
  const hasTimedOut = useFixTimeout(isActive && watch ? watch.watchId : null);
  const { camera, centerOn, followFix } = useLocateCamera(initialLocation, pin ? undefined : fix);
  const overlays = useMemo(
    () => ({ devicePosition: fix, droppedPin: pin ?? undefined }),
    [fix, pin],
  );

  function dropPin({ lat, lon }: Coordinates): void {
    setPin({ lat, lon, accuracyM: null });
  }

  return {
    status: pin
      ? { kind: pin === initialLocation ? 'initial' : 'pin', location: pin }
      : getGpsStatus(deviceLocation.state, hasTimedOut),
    camera,
    overlays,
    dropPin,
    dropAndShowPin: (coordinates) => {
      dropPin(coordinates);
      centerOn({ ...coordinates, accuracyM: null });
    },
    returnToGps: () => {
      setPin(null);
      followFix();
    },
    runRecoveryAction: (action) => deviceLocation[action](),
  };
}
