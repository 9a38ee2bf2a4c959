import type { BuildingLocation } from '../../risk/building';
import type { DeviceLocationState } from '../../services/useDeviceLocation';

export const REQUIRED_ACCURACY_M = 50;

export type LocateStatus =
  | { kind: 'checking' | 'undetermined' | 'disabled' | 'failed' }
  | { kind: 'denied'; canAskAgain: boolean }
  | { kind: 'searching' | 'noFix'; isApproximate: boolean }
  | {
      kind: 'improving' | 'lowAccuracy' | 'accurate';
      isApproximate: boolean;
      location: BuildingLocation;
    }
  /** `initial` is the location that the screen opened with, before the user has moved it. */
  | { kind: 'pin' | 'initial'; location: BuildingLocation };

export function isAccurate({ accuracyM }: BuildingLocation): boolean {
  return accuracyM !== null && accuracyM <= REQUIRED_ACCURACY_M;
}

export function getGpsStatus(state: DeviceLocationState, hasTimedOut: boolean): LocateStatus {
  if (state.status === 'denied') return { kind: 'denied', canAskAgain: state.canAskAgain };
  if (state.status !== 'watching') return { kind: state.status };

  const { fix, isApproximate } = state;
  if (!fix) return { kind: hasTimedOut ? 'noFix' : 'searching', isApproximate };
  if (isAccurate(fix)) return { kind: 'accurate', isApproximate, location: fix };
  return { kind: hasTimedOut ? 'lowAccuracy' : 'improving', isApproximate, location: fix };
}

/** Returns the location that the user may continue with; null while there is none. */
export function getUsableLocation(status: LocateStatus): BuildingLocation | null {
  return 'location' in status && status.kind !== 'improving' ? status.location : null;
}
