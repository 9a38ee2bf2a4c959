import { useCallback, useMemo, useState } from 'react';

import type { FaultDataset } from '../../../datasets/types';
import type { Coordinates } from '../../../geo/types';
import { frameFault, frameRange, RING_RADII_KM } from '../../../graphics/map/overlays';
import type { MapCamera } from '../../../graphics/map/types';
import { WORLD_CAMERA } from '../../../graphics/map/viewport';
import { NEARBY_FAULT_RADIUS_KM, type NearbyFault } from '../../../risk/site';
import type { MapOrigin } from './useMapOrigin';
import { useStablePosition } from './useStablePosition';

/** The camera follows the device only beyond this, so that GPS drift does not undo a pan. */
const FOLLOW_TOLERANCE_KM = 10;

export interface FaultSelection {
  /** Nearest first; null without an origin or without the dataset. */
  nearbyFaults: NearbyFault[] | null;
  /** The fault that the user chose, else the nearest. */
  selectedFault: NearbyFault | undefined;
  camera: MapCamera;
  selectFault: (faultId: string) => void;
  /** Selects `fault` and moves the camera to it. */
  revealFault: (fault: NearbyFault) => void;
  resetCamera: () => void;
}

/** A change of any of these resets the camera and the selected fault. */
interface SelectionScope {
  center: Coordinates | null;
  rangeKm: number;
  request: MapOrigin['request'];
}

interface SelectionState extends SelectionScope {
  camera: MapCamera;
  faultId?: string;
}

function createState(scope: SelectionScope): SelectionState {
  const { center, rangeKm } = scope;
  return { ...scope, camera: center ? frameRange(center, rangeKm) : WORLD_CAMERA };
}

/** Frames the middle ring when it holds a fault, because the pin hides less at that scale. */
function getDefaultRangeKm(nearestFault: NearbyFault | undefined): number {
  const [, middleKm, outerKm] = RING_RADII_KM;
  return nearestFault && nearestFault.distanceKm < middleKm ? middleKm : outerKm;
}

/** Ids come from a search of the current dataset, never from a stored assessment. */
export function useFaultSelection(origin: MapOrigin, faults: FaultDataset | null): FaultSelection {
  const { coordinates, summary, request } = origin;
  const nearbyFaults = useMemo(
    () => (faults && coordinates ? faults.findWithin(coordinates, NEARBY_FAULT_RADIUS_KM) : null),
    [faults, coordinates],
  );

  const deviceCenter = useStablePosition(origin.device.position, FOLLOW_TOLERANCE_KM);
  const center = summary?.building ?? (coordinates && deviceCenter);
  const rangeKm = getDefaultRangeKm(nearbyFaults?.[0]);
  const [state, setState] = useState(() => createState({ center, rangeKm, request }));
  if (state.center !== center || state.rangeKm !== rangeKm || state.request !== request) {
    setState(createState({ center, rangeKm, request }));
  }

  const selectFault = useCallback(
    (faultId: string) => setState((previous) => ({ ...previous, faultId })),
    [],
  );

  return {
    nearbyFaults,
    selectedFault: nearbyFaults?.find(({ id }) => id === state.faultId) ?? nearbyFaults?.[0],
    camera: state.camera,
    selectFault,
    revealFault: (fault) => {
      if (coordinates)
        setState({ ...state, faultId: fault.id, camera: frameFault(coordinates, fault) });
    },
    resetCamera: () => {
      if (coordinates) setState({ ...state, camera: frameRange(coordinates, rangeKm) });
    },
  };
}
