import { useCallback, useEffect, useReducer, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { BuildingLocation } from '../risk/building';
import { useServices } from './ServicesContext';
import type { Unsubscribe } from './types';

/** How long a screen waits for a good fix before it offers another way forward. */
export const FIX_TIMEOUT_MS = 20_000;

export type DeviceLocationState =
  /** The permission is being read, or the system's prompt is open. */
  | { status: 'checking' }
  | { status: 'undetermined' }
  | { status: 'denied'; canAskAgain: boolean }
  /** The device's location switch is off. */
  | { status: 'disabled' }
  | { status: 'failed' }
  | {
      status: 'watching';
      /** Changes on each restart. */
      watchId: number;
      isApproximate: boolean;
      /** Null from the start of each watch, so that an outdated position is never current. */
      fix: BuildingLocation | null;
    };

interface DeviceLocationOptions {
  /** While false, the hook calls no location API and keeps its last state. */
  isActive: boolean;
  /** Opens the system's prompt, once, if the permission is undetermined. */
  shouldRequestPermission: boolean;
}

export interface DeviceLocation {
  state: DeviceLocationState;
  requestPermission: () => void;
  openSettings: () => void;
  /** Reads the permission and the location switch again, and restarts the watch. */
  restart: () => void;
}

export function useDeviceLocation({
  isActive,
  shouldRequestPermission,
}: DeviceLocationOptions): DeviceLocation {
  const { location } = useServices();
  const [state, setState] = useState<DeviceLocationState>({ status: 'checking' });
  const [watchId, restart] = useReducer((id: number) => id + 1, 0);
  const hasRequestedPermission = useRef(false);
  const setFailed = useCallback(() => setState({ status: 'failed' }), []);

  // The permission and the switch change in the system's settings, with no event for the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') restart();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isActive) return;
    let isCancelled = false;
    let stopWatch: Unsubscribe | undefined;

    function updateState(nextState: DeviceLocationState): void {
      if (!isCancelled) setState(nextState);
    }

    async function startWatch(): Promise<void> {
      // iOS reports the permission as denied while the switch is off, so the switch is read first.
      if (!(await location.isEnabled())) return updateState({ status: 'disabled' });

      let permission = await location.getPermission();
      if (isCancelled) return;
      const isFirstRequest = shouldRequestPermission && !hasRequestedPermission.current;
      if (permission.status === 'undetermined' && isFirstRequest) {
        hasRequestedPermission.current = true;
        updateState({ status: 'checking' });
        permission = await location.requestPermission();
        if (isCancelled) return;
      }
      if (permission.status !== 'granted') return updateState(permission);

      const { isApproximate } = permission;
      updateState({ status: 'watching', watchId, isApproximate, fix: null });
      stopWatch = await location.watchPosition(
        (fix) => updateState({ status: 'watching', watchId, isApproximate, fix }),
        () => updateState({ status: 'failed' }),
      );
      if (isCancelled) stopWatch();
    }

    startWatch().catch(() => updateState({ status: 'failed' }));
    return () => {
      isCancelled = true;
      stopWatch?.();
    };
  }, [isActive, shouldRequestPermission, location, watchId]);

  const requestPermission = useCallback(() => {
    hasRequestedPermission.current = true;
    location.requestPermission().then(() => restart(), setFailed);
  }, [location, setFailed]);

  const openSettings = useCallback(() => {
    location.openSettings().catch(setFailed);
  }, [location, setFailed]);

  return { state, requestPermission, openSettings, restart };
}
