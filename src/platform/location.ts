import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { BuildingLocation } from '../risk/building';
import type { LocationPermission, LocationService } from '../services/types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default is 25 m or more, so a user who stands still would get no refined fix.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining Android's dialog for network location would reject the watch although GPS works.
  mayShowUserSettingsDialog: false,
};

function parsePermission(response: Location.LocationPermissionResponse): LocationPermission {
  switch (response.status) {
    case Location.PermissionStatus.GRANTED:
      return {
        status: 'granted',
        isApproximate:
          response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced',
      };
    case Location.PermissionStatus.DENIED:
      return { status: 'denied', canAskAgain: response.canAskAgain };
    case Location.PermissionStatus.UNDETERMINED:
      return { status: 'undetermined' };
  }
}

/** Returns null for a negative accuracy, with which iOS marks the coordinates as invalid. */
function parseFix({ coords }: Location.LocationObject): BuildingLocation | null {
  const { latitude, longitude, accuracy } = coords;
  if (accuracy !== null && accuracy < 0) return null;
  // Android reports 0 for a fix that has no accuracy.
  return { lat: latitude, lon: longitude, accuracyM: accuracy === 0 ? null : accuracy };
}

export const location: LocationService = {
  getPermission: async () => parsePermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    parsePermission(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async watchPosition(onFix, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => {
        const fix = parseFix(position);
        if (fix) onFix(fix);
      },
      (reason) => onError(new Error(reason)),
    );
    return () => subscription.remove();
  },
  async openSettings() {
    // Android keeps the device's location switch on a page that the app's settings do not link to.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
