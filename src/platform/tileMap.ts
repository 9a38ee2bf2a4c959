import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '../services/types';
import { GoogleTileMap } from './GoogleTileMap';

/** Mounting the Google map without a key crashes on Android, and Expo Go lacks the app's key. */
export function getTileMap(): Services['TileMap'] {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return hasKey && !isRunningInExpoGo() ? GoogleTileMap : null;
}
