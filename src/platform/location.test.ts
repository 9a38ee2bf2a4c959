import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;

async function startWatch() {
  const [onFix, onError, remove] = [jest.fn(), jest.fn(), jest.fn()];
  library.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatch = await location.watchPosition(onFix, onError);
  const [options, emitPosition, emitError] = library.watchPositionAsync.mock.lastCall;
  const emitFix = (accuracy: number | null) =>
    emitPosition({ coords: { latitude: 40.979, longitude: 28.722, accuracy } });
  return { onFix, onError, remove, stopWatch, options, emitFix, emitError };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('permission', () => {
  test.each([
    [{ status: 'undetermined', canAskAgain: true }, { status: 'undetermined' }],
    [
      { status: 'denied', canAskAgain: true },
      { status: 'denied', canAskAgain: true },
    ],
    [
      { status: 'denied', canAskAgain: false },
      { status: 'denied', canAskAgain: false },
    ],
    [
      { status: 'granted', android: { accuracy: 'fine' } },
      { status: 'granted', isApproximate: false },
    ],
    [
      { status: 'granted', android: { accuracy: 'coarse' } },
      { status: 'granted', isApproximate: true },
    ],
    [
      { status: 'granted', ios: { accuracy: 'full' } },
      { status: 'granted', isApproximate: false },
    ],
    [
      { status: 'granted', ios: { accuracy: 'reduced' } },
      { status: 'granted', isApproximate: true },
    ],
  ])('reads %j as %j', async (response, expected) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getPermission()).toEqual(expected);
  });

  test('returns the answer to the foreground prompt', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: false,
    });

    expect(await location.requestPermission()).toEqual({ status: 'denied', canAskAgain: false });
  });
});

test('reports that location services are off', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.isEnabled()).toBe(false);
});

describe('watchPosition', () => {
  test('asks for precise updates while the user stands still, with no system dialog', async () => {
    const { options } = await startWatch();

    expect(options).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test.each([
    [18.5, 18.5],
    [null, null],
    [0, null],
  ])('delivers accuracy %p as %p', async (accuracy, accuracyM) => {
    const { onFix, emitFix } = await startWatch();

    emitFix(accuracy);

    expect(onFix).toHaveBeenCalledWith({ lat: 40.979, lon: 28.722, accuracyM });
  });

  test('drops a fix that iOS marks as invalid', async () => {
    const { onFix, emitFix } = await startWatch();

    emitFix(-1);

    expect(onFix).not.toHaveBeenCalled();
  });

  test('delivers the reason for a failure as an Error', async () => {
    const { onError, emitError } = await startWatch();

    emitError('Location unavailable');

    expect(onError).toHaveBeenCalledWith(new Error('Location unavailable'));
  });

  test('removes the subscription when stopped', async () => {
    const { remove, stopWatch } = await startWatch();

    stopWatch();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('openSettings', () => {
  test("opens Android's location page when services are off", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    await location.openSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  test.each([
    ['android', true],
    ['ios', false],
  ] as const)("opens the app's settings on %s with services enabled: %p", async (os, isEnabled) => {
    jest.replaceProperty(Platform, 'OS', os);
    library.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

    await location.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
