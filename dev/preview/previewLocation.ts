import type { LocationPermission, LocationService } from '../../src/services/types';
import { createFakeLocation, type FakeLocationState } from '../../test/fakes/location';
import type { DeviceStore } from './deviceStore';
import type { DeviceState } from './previewState';

const PERMISSIONS: Record<DeviceState['permission'], LocationPermission> = {
  granted: { status: 'granted', isApproximate: false },
  approximate: { status: 'granted', isApproximate: true },
  undetermined: { status: 'undetermined' },
  denied: { status: 'denied', canAskAgain: true },
  blocked: { status: 'denied', canAskAgain: false },
};

function getLocationState(device: DeviceState): FakeLocationState {
  return {
    permission: PERMISSIONS[device.permission],
    promptResult: PERMISSIONS[device.promptResult],
    isEnabled: device.isLocationEnabled,
    fix: device.fix,
  };
}

export function createPreviewLocation(deviceStore: DeviceStore): LocationService {
  const fakeLocation = createFakeLocation(getLocationState(deviceStore.getState()));

  deviceStore.subscribe((changes) => {
    const { permission, promptResult, isEnabled, fix } = getLocationState(deviceStore.getState());
    fakeLocation.update({
      promptResult,
      isEnabled,
      ...('permission' in changes && { permission }),
      ...('fix' in changes && { fix }),
    });
    // A user changes these in the system settings and then returns; AppState reports this event.
    if ('permission' in changes || 'isLocationEnabled' in changes) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    ...fakeLocation,
    openSettings: async () =>
      alert('A phone opens its settings here. Change the permission in the preview controls.'),
  };
}
