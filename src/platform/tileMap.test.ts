import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { GoogleTileMap } from './GoogleTileMap';
import { getTileMap } from './tileMap';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('./GoogleTileMap', () => ({ GoogleTileMap: () => null }));

function configureBuild(os: 'android' | 'ios', extra: object | undefined, isExpoGo = false): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
  Object.assign(Constants, { expoConfig: { extra } });
}

const ANDROID_KEY_ONLY = { hasGoogleMapsKey: { android: true, ios: false } };

test("returns the Google map when the build has the platform's key", () => {
  configureBuild('android', ANDROID_KEY_ONLY);

  expect(getTileMap()).toBe(GoogleTileMap);
});

test('returns null when only the other platform has a key', () => {
  configureBuild('ios', ANDROID_KEY_ONLY);

  expect(getTileMap()).toBeNull();
});

test('returns null when the configuration mentions no key', () => {
  configureBuild('android', undefined);

  expect(getTileMap()).toBeNull();
});

test('returns null in Expo Go', () => {
  configureBuild('android', ANDROID_KEY_ONLY, true);

  expect(getTileMap()).toBeNull();
});
