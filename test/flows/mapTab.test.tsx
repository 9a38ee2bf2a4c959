import { screen } from '@testing-library/react-native';

import { pressButton } from '../analysisSteps';
import { createFakeDatasetAssets, type DatasetOverrides } from '../fakes/datasetAssets';
import { getTileMapProps } from '../fakes/FakeTileMap';
import { FAULTS, openMap } from '../mapSteps';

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
