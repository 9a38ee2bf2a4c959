import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { BuildingInput } from '../../src/risk/building';
import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { createFakeDatasetAssets, type DatasetOverrides } from '../fakes/datasetAssets';
import { FakeTileMap, getTileMapProps } from '../fakes/FakeTileMap';
import { createFakeLocation, type FakeLocationState } from '../fakes/location';
import { advanceTime, renderApp, type RenderedApp } from '../renderApp';

/** Seen from the default fix: 11.1 km south, 44.4 km north, and 222 km south. */
const FAULTS: DatasetOverrides['faults'] = [
  {
    name: 'South Fault',
    slipType: 'DEXTRAL',
    slipRateMmPerYear: 21,
    coords: [
      [28.7, 40.879],
      [28.75, 40.879],
    ],
  },
  {
    slipType: 'REVERSE',
    coords: [
      [28.7, 41.379],
      [28.75, 41.379],
    ],
  },
  {
    name: 'Distant Fault',
    slipType: 'NORMAL',
    coords: [
      [28.7, 38.979],
      [28.75, 38.979],
    ],
  },
];
const HOME = createBuildingInput({ name: 'Home' });
const COTTAGE = createBuildingInput({ name: 'Cottage', lat: 39.1, warningSigns: ['TILT'] });
const DENIED: Partial<FakeLocationState> = { permission: { status: 'denied', canAskAgain: true } };

interface MapOptions {
  buildings?: BuildingInput[];
  location?: Partial<FakeLocationState>;
  datasetAssets?: RenderedApp['services']['datasetAssets'];
  units?: 'KM' | 'MI';
}

async function openTab({ user }: RenderedApp, name: string): Promise<void> {
  await user.press(await screen.findByRole('tab', { name }));
  await advanceTime(1000);
}

async function openMap({ buildings, location, datasetAssets, units = 'KM' }: MapOptions = {}) {
  const app = await renderApp({
    buildings,
    settings: { units },
    services: {
      TileMap: FakeTileMap,
      location: createFakeLocation(location),
      datasetAssets: datasetAssets ?? createFakeDatasetAssets({ faults: FAULTS }),
    },
  });
  await openTab(app, 'Map');
  return app;
}

async function chooseOrigin(app: RenderedApp, name: string | RegExp): Promise<void> {
  await app.user.press(screen.getByHintText('Choose a place'));
  await app.user.press(await screen.findByRole('radio', { name }));
  await advanceTime(0);
}

function expectOrigin(name: string): void {
  expect(within(screen.getByHintText('Choose a place')).getByText(name)).toBeOnTheScreen();
}

describe('faults', () => {
  it('draws the traces within 100 km of the current location and selects the nearest', async () => {
    await openMap();

    expect(await screen.findByText('2 mapped faults within 100 km')).toBeOnTheScreen();
    expect(screen.getByTestId('trace-f0')).toBeSelected();
    expect(screen.getByTestId('trace-f1')).not.toBeSelected();
    expect(screen.queryByTestId('trace-f2')).toBeNull();
    for (const text of ['South Fault', 'Nearest', '11.1 km', 'to the south', '21 mm a year']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('describes a tapped trace without moving the camera', async () => {
    const { user } = await openMap();
    const { camera } = getTileMapProps();

    await user.press(await screen.findByTestId('trace-f1'));

    for (const text of [
      'Unnamed fault',
      'One side is pushed up over the other.',
      '44.4 km',
      'to the north',
      'Not recorded',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('Nearest')).toBeNull();
    expect(getTileMapProps().camera).toBe(camera);
  });

  it('selects and frames a fault chosen in the list', async () => {
    const app = await openMap();

    await pressButton(app, 'Nearby faults');
    await pressButton(app, 'Unnamed fault, 44.4 km, to the north, Reverse fault');

    expect(screen.getByTestId('trace-f1')).toBeSelected();
    expect(getTileMapProps().camera.center.lat).toBeCloseTo(41.179);
  });

  it('renders only the first rows of a list of 667 faults', async () => {
    const faults = Array.from({ length: 667 }, (_, index) => ({
      coords: [
        [28.7, 41 + index / 2000],
        [28.75, 41 + index / 2000],
      ] as [number, number][],
    }));
    const app = await openMap({ datasetAssets: createFakeDatasetAssets({ faults }) });
    await screen.findByText('667 mapped faults within 100 km');

    await pressButton(app, 'Nearby faults');

    expect((await screen.findAllByLabelText(/^Unnamed fault,/)).length).toBeLessThan(50);
  });

  it('gives every distance in miles when the user chose them', async () => {
    await openMap({ units: 'MI' });

    expect(await screen.findByText('2 mapped faults within 62 mi')).toBeOnTheScreen();
    expect(screen.getByText('6.9 mi')).toBeOnTheScreen();
    expect(getTileMapProps().overlays.rings?.map(({ label }) => label)).toEqual([
      '19 mi',
      '37 mi',
      '62 mi',
    ]);
  });

  it('says that no mapped fault does not mean no earthquakes', async () => {
    await openMap({ location: { fix: { lat: 52.52, lon: 13.4, accuracyM: 18 } } });

    expect(await screen.findByText('No mapped fault within 100 km')).toBeOnTheScreen();
    expect(screen.getByText(/does not mean no earthquakes/)).toBeOnTheScreen();
  });

  it('names a subduction zone that lies beyond the range of the map', async () => {
    const faults: DatasetOverrides['faults'] = [
      {
        slipType: 'SUBDUCTION_THRUST',
        coords: [
          [28.7, 39.479],
          [28.75, 39.479],
        ],
      },
    ];
    await openMap({ datasetAssets: createFakeDatasetAssets({ faults }) });

    expect(await screen.findByText(/^A subduction zone is 166.5 km away/)).toBeOnTheScreen();
  });

  it('explains the colours in the legend', async () => {
    const app = await openMap();

    await pressButton(app, 'Map key');

    expect(await screen.findByText('The ground pulls apart and one side drops.')).toBeOnTheScreen();
  });
});

describe('datasets', () => {
  it('shows progress while they load', async () => {
    await openMap({
      datasetAssets: { version: 'test', readCompressed: () => new Promise(() => {}) },
    });

    expect(screen.getByRole('progressbar', { name: 'Loading fault data' })).toBeOnTheScreen();
  });

  it('recovers from a failure with Retry', async () => {
    const datasetAssets = createFakeDatasetAssets({ faults: FAULTS });
    const read = jest.spyOn(datasetAssets, 'readCompressed').mockRejectedValue(new Error('EIO'));
    const app = await openMap({ datasetAssets });
    expect(await screen.findByText('Could not load the fault data')).toBeOnTheScreen();

    read.mockRestore();
    await pressButton(app, 'Retry');

    expect(await screen.findByText('South Fault')).toBeOnTheScreen();
  });
});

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
