import type { BuildingLocation } from '../../../risk/building';
import {
  type DeviceLocation,
  FIX_TIMEOUT_MS,
  useDeviceLocation,
} from '../../../services/useDeviceLocation';
import { useTimeout } from '../../../services/useTimeout';
import { useStablePosition } from './useStablePosition';

/** Distances are shown to 0.1 km, so smaller movements need no new fault search. */
const POSITION_TOLERANCE_KM = 0.05;

export interface DeviceOrigin extends DeviceLocation {
  position: BuildingLocation | null;
  /** A fix may still arrive without the user's help. */
  isLocating: boolean;
  isApproximate: boolean;
}

/** The device's position, which the previous fix stands in for while a new watch starts. */
export function useDeviceOrigin(isActive: boolean): DeviceOrigin {
  const deviceLocation = useDeviceLocation({ isActive, shouldRequestPermission: false });
  const { state } = deviceLocation;
  const fix = state.status === 'watching' ? state.fix : null;
  const isWaiting = state.status === 'checking' || (state.status === 'watching' && fix === null);
  const hasTimedOut = useTimeout(isActive && isWaiting ? state : null, FIX_TIMEOUT_MS);
  const isLocating = isWaiting && !hasTimedOut;
  const lastPosition = useStablePosition(fix, POSITION_TOLERANCE_KM);
  return {
    ...deviceLocation,
    position: fix !== null || isLocating ? lastPosition : null,
    isLocating,
    isApproximate: state.status === 'watching' && state.isApproximate,
  };
}
