import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { getTileMapProps } from '../fakes/FakeTileMap';
import type { FakeLocationState } from '../fakes/location';
import { openMap, openTab } from '../mapSteps';
import { advanceTime, type RenderedApp } from '../renderApp';

const HOME = createBuildingInput({ name: 'Home' });
const COTTAGE = createBuildingInput({ name: 'Cottage', lat: 39.1, warningSigns: ['TILT'] });
const DENIED: Partial<FakeLocationState> = { permission: { status: 'denied', canAskAgain: true } };

async function chooseOrigin(app: RenderedApp, name: string | RegExp): Promise<void> {
  await app.user.press(screen.getByHintText('Choose a place'));
  await app.user.press(await screen.findByRole('radio', { name }));
  await advanceTime(0);
}

function expectOrigin(name: string): void {
  expect(within(screen.getByHintText('Choose a place')).getByText(name)).toBeOnTheScreen();
}

describe('buildings', () => {
  it('measures from the building chosen in the picker and stops the location watch', async () => {
    const app = await openMap({ buildings: [HOME, COTTAGE] });

    await chooseOrigin(app, /^Cottage,/);

    expect(await screen.findByText('Distant Fault')).toBeOnTheScreen();
    expect(screen.getByText('13.4 km')).toBeOnTheScreen();
    expect(app.services.location.getActiveWatchCount()).toBe(0);
  });

  it('finds a building by name among many', async () => {
    const buildings = Array.from({ length: 8 }, (_, index) => ({ ...HOME, name: `Flat ${index}` }));
    const { user } = await openMap({ buildings: [{ ...HOME, name: 'Avcılar' }, ...buildings] });

    await user.press(screen.getByHintText('Choose a place'));
    await user.paste(await screen.findByLabelText('Search buildings'), 'avcilar');

    expect(screen.getByRole('radio', { name: /^Avcılar,/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^Flat/ })).toBeNull();
  });

  it('names the referral on a pin, which opens the report', async () => {
    const app = await openMap({ buildings: [COTTAGE] });

    await pressButton(app, /^Cottage, Risk score \d+ out of 100: \w+, Engineer needed now$/);

    expect(await screen.findByRole('button', { name: 'Open the fault map' })).toBeOnTheScreen();
  });

  it('opens on the building of a mini map, whatever the picker held', async () => {
    const app = await openMap({ buildings: [HOME, COTTAGE] });
    await chooseOrigin(app, /^Home,/);

    await pressButton(app, /^Cottage, Risk score/);
    await pressButton(app, 'Open the fault map');

    expectOrigin('Cottage');
  });

  it('returns to the current location when the selected building is deleted', async () => {
    const app = await openMap({ buildings: [COTTAGE] });
    await chooseOrigin(app, /^Cottage,/);

    await pressButton(app, /^Cottage, Risk score/);
    await pressButton(app, 'Delete');
    await pressButton(app, 'Delete');
    await openTab(app, 'Map');

    expectOrigin('Current location');
    expect(getTileMapProps().overlays.buildingPins).toEqual([]);
  });

  it('shows the newest building when the location is not allowed', async () => {
    await openMap({ buildings: [HOME, COTTAGE], location: DENIED });

    expectOrigin('Cottage');
  });
});

describe('location', () => {
  it('asks for the permission only when the user allows it', async () => {
    const app = await openMap({ location: { permission: { status: 'undetermined' } } });
    expect(screen.getByText('See the faults near you')).toBeOnTheScreen();

    await pressButton(app, 'Allow location');

    expect(await screen.findByText('South Fault')).toBeOnTheScreen();
  });

  it('offers a new analysis without a permission or a building', async () => {
    const app = await openMap({ location: DENIED });

    await pressButton(app, 'New analysis');

    expect(
      await screen.findByRole('button', { name: app.t('locate.coordinates.title') }),
    ).toBeOnTheScreen();
  });

  it('opens the system settings when the permission cannot be requested again', async () => {
    const app = await openMap({
      location: { permission: { status: 'denied', canAskAgain: false } },
    });

    await pressButton(app, 'Open settings');

    expect(app.services.location.getOpenSettingsCount()).toBe(1);
  });

  it('explains the permission when the user picks the current location without it', async () => {
    const app = await openMap({ buildings: [HOME], location: DENIED });

    await chooseOrigin(app, 'Current location');

    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a building' })).toBeOnTheScreen();
  });

  it('says when the location switch is off', async () => {
    await openMap({ location: { isEnabled: false } });

    expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
  });

  it('stops waiting for a fix after 20 s, and waits again on Retry', async () => {
    const app = await openMap({ location: { fix: null } });
    expect(screen.getByText('Finding your location')).toBeOnTheScreen();

    await advanceTime(20_000);
    expect(screen.getByText('Could not find your location')).toBeOnTheScreen();

    await pressButton(app, 'Retry');
    expect(await screen.findByText('Finding your location')).toBeOnTheScreen();
  });

  it('labels an approximate position', async () => {
    await openMap({ location: { permission: { status: 'granted', isApproximate: true } } });

    expectOrigin('Approximate location');
  });

  it('updates the distance as the device moves, and keeps the view that the user chose', async () => {
    const { services } = await openMap();
    await screen.findByText('11.1 km');
    const pannedCamera = { center: { lat: 41.2, lon: 29 }, radiusKm: 10 };
    fireEvent(screen.getByTestId('tile-map'), 'cameraChange', pannedCamera);

    act(() => services.location.update({ fix: { lat: 40.989, lon: 28.722, accuracyM: 18 } }));

    expect(screen.getByText('12.2 km')).toBeOnTheScreen();
    expect(getTileMapProps().camera).toBe(pannedCamera);
  });

  it('stops the watch when another tab opens', async () => {
    const app = await openMap();
    expect(app.services.location.getActiveWatchCount()).toBe(1);

    await openTab(app, 'Settings');

    expect(app.services.location.getActiveWatchCount()).toBe(0);
  });
});
