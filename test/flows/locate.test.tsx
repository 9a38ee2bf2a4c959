import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';

import {
  confirmLocation,
  enterCoordinates,
  longPressMap,
  openLocate,
  pressButton,
} from '../analysisSteps';
import { FakeTileMap, getTileMapProps } from '../fakes/FakeTileMap';
import { createFakeLocation, type FakeLocationState, GRANTED_PERMISSION } from '../fakes/location';
import { createFakeNetwork } from '../fakes/network';
import { advanceTime, renderApp, type RenderedApp } from '../renderApp';

jest.mock('expo-haptics');

const AVCILAR = { lat: 40.979, lon: 28.722 };
const IZMIR = { lat: 38.42, lon: 27.14 };

async function renderLocate(state: Partial<FakeLocationState> = {}): Promise<RenderedApp> {
  const location = createFakeLocation(state);
  const app = await renderApp({ services: { location, TileMap: FakeTileMap } });
  await openLocate(app);
  await advanceTime(100);
  return app;
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'Use this location' });
}

function emitFix({ services }: RenderedApp, accuracyM: number | null, point = AVCILAR): void {
  act(() => services.location.update({ fix: { ...point, accuracyM } }));
}

async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}

beforeEach(() => jest.clearAllMocks());

describe('the permission', () => {
  it('is explained while the system prompt is open', async () => {
    const location = createFakeLocation({ permission: { status: 'undetermined' } });
    const requestPermission = jest.spyOn(location, 'requestPermission');
    requestPermission.mockReturnValue(new Promise(() => {}));

    await openLocate(await renderApp({ services: { location } }));

    expect(await screen.findByText(/distance to the nearest mapped fault/)).toBeOnTheScreen();
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads to the fix when the user grants it', async () => {
    await renderLocate({ permission: { status: 'undetermined' } });

    expect(screen.getByText('Accurate to 18 m')).toBeOnTheScreen();
  });

  it('is not requested again when the dismissed prompt returns to the app', async () => {
    const undetermined = { status: 'undetermined' } as const;
    const { services } = await renderLocate({
      permission: undetermined,
      promptResult: undetermined,
    });
    const requestPermission = jest.spyOn(services.location, 'requestPermission');

    await returnToForeground();

    expect(requestPermission).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
  });

  it('can be granted after a first denial', async () => {
    const app = await renderLocate({ permission: { status: 'denied', canAskAgain: true } });

    await pressButton(app, 'Allow location');

    expect(await screen.findByText('Accurate to 18 m')).toBeOnTheScreen();
  });

  it('is read again on return from the system settings after a permanent denial', async () => {
    const app = await renderLocate({ permission: { status: 'denied', canAskAgain: false } });
    expect(screen.queryByRole('button', { name: 'Allow location' })).toBeNull();

    app.services.location.update({ permission: GRANTED_PERMISSION });
    await returnToForeground();

    expect(getConfirmButton()).toBeEnabled();
  });

  it('offers the settings at once when it is approximate', async () => {
    const app = await renderLocate({
      permission: { status: 'granted', isApproximate: true },
      fix: { ...AVCILAR, accuracyM: 2000 },
    });

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
    await pressButton(app, 'Open settings');
    expect(app.services.location.getOpenSettingsCount()).toBe(1);
  });
});

describe('the fix', () => {
  it('names the location switch, not the permission, when both read as off', async () => {
    await renderLocate({ isEnabled: false, permission: { status: 'denied', canAskAgain: false } });

    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
  });

  it('arrives after the user switches location on and retries', async () => {
    const app = await renderLocate({ isEnabled: false });

    app.services.location.update({ isEnabled: true });
    await pressButton(app, 'Retry');

    expect(await screen.findByText('Accurate to 18 m')).toBeOnTheScreen();
  });

  it('cannot be confirmed while searching', async () => {
    await renderLocate({ fix: null });

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('can be confirmed at 50 m but not at 51 m', async () => {
    const app = await renderLocate({ fix: { ...AVCILAR, accuracyM: 51 } });
    expect(getConfirmButton()).toBeDisabled();

    emitFix(app, 50);

    expect(getConfirmButton()).toBeEnabled();
  });

  it('is shown with its coordinates, its country and its accuracy circle', async () => {
    await renderLocate();

    expect(await screen.findByText('40.9790° N, 28.7220° E · Türkiye')).toBeOnTheScreen();
    expect(getTileMapProps().overlays.devicePosition).toEqual({ ...AVCILAR, accuracyM: 18 });
  });

  it.each([
    [120, 'Accurate to 120 m'],
    [null, 'Accuracy unknown'],
  ])('with accuracy %s is accepted with a warning after 20 s', async (accuracyM, title) => {
    const app = await renderLocate({ fix: null });
    await advanceTime(19_000);
    emitFix(app, accuracyM);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();

    await advanceTime(1000);

    expect(screen.getByText('Low accuracy')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeEnabled();
  });

  it('is still awaited when there is none after 20 s', async () => {
    const app = await renderLocate({ fix: null });

    await advanceTime(20_000);
    expect(screen.getByText('No signal yet')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();

    emitFix(app, 10);
    expect(getConfirmButton()).toBeEnabled();
  });

  it('is discarded on return to the foreground, where the user may be elsewhere', async () => {
    const app = await renderLocate();
    await advanceTime(20_000);

    app.services.location.update({ fix: null });
    await returnToForeground();

    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
    expect(app.services.location.getActiveWatchCount()).toBe(1);
  });

  it('can be retried after the watch fails', async () => {
    const app = await renderLocate();
    act(() => app.services.location.emitError(new Error('Provider unavailable')));
    expect(screen.getByText('Could not read your location')).toBeOnTheScreen();

    await pressButton(app, 'Retry');

    expect(await screen.findByText('Accurate to 18 m')).toBeOnTheScreen();
  });

  it('moves the map when it first becomes accurate, and not afterwards', async () => {
    const app = await renderLocate({ fix: { ...IZMIR, accuracyM: 900 } });

    emitFix(app, 20, AVCILAR);
    emitFix(app, 10, { lat: 40.9791, lon: 28.7221 });

    expect(getTileMapProps().camera.center).toEqual(AVCILAR);
  });

  it.each(['Back', 'Use this location'])('is no longer watched after "%s"', async (buttonName) => {
    const app = await renderLocate();
    expect(app.services.location.getActiveWatchCount()).toBe(1);

    await pressButton(app, buttonName);

    expect(app.services.location.getActiveWatchCount()).toBe(0);
  });

  it('can be confirmed in airplane mode', async () => {
    const app = await renderApp({ services: { network: createFakeNetwork(false) } });
    await openLocate(app);
    expect(screen.getByText(app.t('map.notice.offline'))).toBeOnTheScreen();

    await confirmLocation(app);

    expect(await screen.findByRole('button', { name: 'Country, Türkiye' })).toBeOnTheScreen();
  });
});

describe('a pin', () => {
  it('is dropped by a long press, with haptic feedback', async () => {
    await renderLocate({ fix: null });

    longPressMap(IZMIR);

    expect(getTileMapProps().overlays.droppedPin).toMatchObject(IZMIR);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(getConfirmButton()).toBeEnabled();
  });

  it('that is dropped on a wide view zooms the map in on it', async () => {
    await renderLocate({ fix: null });
    const initialRadiusKm = getTileMapProps().camera.radiusKm;

    longPressMap(IZMIR);

    expect(getTileMapProps().camera.center).toEqual(IZMIR);
    expect(getTileMapProps().camera.radiusKm).toBeLessThan(initialRadiusKm);
  });

  it('leaves the map in position when the user has zoomed to street level', async () => {
    await renderLocate({ fix: null });
    const camera = { center: { lat: 38.421, lon: 27.141 }, radiusKm: 0.5 };
    fireEvent(screen.getByTestId('tile-map'), 'cameraChange', camera);

    longPressMap(IZMIR);

    expect(getTileMapProps().camera).toEqual(camera);
  });

  it('outranks later fixes', async () => {
    const app = await renderLocate();

    longPressMap(IZMIR);
    emitFix(app, 5);
    await confirmLocation(app);

    expect(screen.getByRole('button', { name: /^Location, 38\.4200° N/ })).toBeOnTheScreen();
  });

  it('is removed when the user returns to GPS', async () => {
    const app = await renderLocate();
    await enterCoordinates(app, '38.42, 27.14');

    await pressButton(app, 'Go to my position');

    expect(await screen.findByText('Accurate to 18 m')).toBeOnTheScreen();
    expect(getTileMapProps().overlays.droppedPin).toBeUndefined();
    expect(getTileMapProps().camera.center).toEqual(AVCILAR);
  });

  it('is dropped at typed coordinates, where the map then centres', async () => {
    const app = await renderLocate({ fix: null });

    await enterCoordinates(app, '38,42 27,14');

    expect(screen.getByText('Pin dropped')).toBeOnTheScreen();
    expect(getTileMapProps().camera.center).toEqual(IZMIR);
  });

  it('is refused for ambiguous text, which stays in the field beside the cause', async () => {
    const app = await renderLocate();

    await enterCoordinates(app, '40,28,7');

    expect(screen.getByRole('alert')).toHaveTextContent(/can be read in two ways/);
    expect(screen.getByLabelText('Latitude and longitude')).toHaveDisplayValue('40,28,7');
  });
});
