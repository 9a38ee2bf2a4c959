import type { BuildingLocation } from '../../src/risk/building';
import type { LocationPermission, LocationService } from '../../src/services/types';

export const GRANTED_PERMISSION: LocationPermission = { status: 'granted', isApproximate: false };

export interface FakeLocationState {
  permission: LocationPermission;
  /** What the user answers when the system asks for the permission. */
  promptResult: LocationPermission;
  isEnabled: boolean;
  /** Null while the receiver has no position. */
  fix: BuildingLocation | null;
}

export interface FakeLocation extends LocationService {
  /** Delivers a `fix` in `changes` to every active watch. */
  update(changes: Partial<FakeLocationState>): void;
  emitError(error: Error): void;
  getActiveWatchCount(): number;
  getOpenSettingsCount(): number;
}

interface Watch {
  onFix: (fix: BuildingLocation) => void;
  onError: (error: Error) => void;
}

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    permission: GRANTED_PERMISSION,
    promptResult: GRANTED_PERMISSION,
    isEnabled: true,
    fix: { lat: 40.979, lon: 28.722, accuracyM: 18 },
    ...initialState,
  };
  const watches = new Set<Watch>();
  let openSettingsCount = 0;

  return {
    getPermission: async () => state.permission,
    async requestPermission() {
      const { permission } = state;
      const canPrompt =
        permission.status === 'undetermined' ||
        (permission.status === 'denied' && permission.canAskAgain);
      if (canPrompt) state.permission = state.promptResult;
      return state.permission;
    },
    isEnabled: async () => state.isEnabled,
    async watchPosition(onFix, onError) {
      if (state.permission.status !== 'granted') {
        throw new Error(`watchPosition requires permission; status is ${state.permission.status}`);
      }
      const watch = { onFix, onError };
      watches.add(watch);
      if (state.fix && state.isEnabled) onFix(state.fix);
      return () => watches.delete(watch);
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    update(changes) {
      Object.assign(state, changes);
      const { fix } = changes;
      if (fix && state.isEnabled) watches.forEach((watch) => watch.onFix(fix));
    },
    emitError: (error) => watches.forEach((watch) => watch.onError(error)),
    getActiveWatchCount: () => watches.size,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
