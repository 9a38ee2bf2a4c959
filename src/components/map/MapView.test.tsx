import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
// Jest maps the package to its source, and the built jest-utils would read another registry.
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import { FakeTileMap, getTileMapProps, StalledTileMap } from '../../../test/fakes/FakeTileMap';
import { createFakeNetwork } from '../../../test/fakes/network';
import { advanceTime } from '../../../test/renderApp';
import { layoutMap, renderMapComponent } from '../../../test/renderMapComponent';
import type { MapOverlays } from '../../graphics/map/types';
import { MapView } from './MapView';
import { TILE_TIMEOUT_MS } from './useTileMapStatus';

/** On the 400 by 800 map one degree is 200 points, and the centre is at (200, 400). */
const CAMERA = { center: { lat: 0, lon: 0 }, radiusKm: 111.3195 };
const OVERLAYS: MapOverlays = {
  traces: [
    {
      id: 'f0',
      coords: [
        [0.5, -0.5],
        [0.5, 0.5],
      ],
      slipFamily: 'NORMAL',
      isHighlighted: false,
    },
  ],
};

function createMap(props: Partial<ComponentProps<typeof MapView>> = {}) {
  return (
    <MapView
      isInteractive
      camera={CAMERA}
      overlays={OVERLAYS}
      accessibilityLabel="Map"
      {...props}
    />
  );
}

/** Fires a gesture that activates with the `start` payload and ends with the `end` payload. */
async function fireGesture(testId: string, start: object, end = start): Promise<void> {
  const updates = start === end ? [] : [start, end];
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      ...updates,
      { ...end, state: State.END },
    ]),
  );
  await advanceTime(20);
}

describe('choice of map', () => {
  it('keeps the tile map, without a notice, once its tiles load', async () => {
    await renderMapComponent(createMap(), { services: { TileMap: FakeTileMap } });

    await advanceTime(2 * TILE_TIMEOUT_MS);

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
    expect(screen.queryByTestId('vector-map')).toBeNull();
  });

  it('draws the traces itself when there is no tile map', async () => {
    await renderMapComponent(createMap());
    await layoutMap('vector-map');

    expect(screen.getByText('Street map unavailable')).toBeOnTheScreen();
    expect(
      screen.getByTestId('map-traces-NORMAL', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('falls back while offline and returns with the network', async () => {
    const network = createFakeNetwork(false);
    await renderMapComponent(createMap(), { services: { TileMap: FakeTileMap, network } });
    expect(screen.getByText('Offline: simplified map')).toBeOnTheScreen();
    expect(screen.queryByTestId('tile-map')).toBeNull();

    act(() => network.setOnline(true));

    expect(screen.getByTestId('tile-map')).toBeOnTheScreen();
    expect(screen.queryByText('Offline: simplified map')).toBeNull();
  });

  it('falls back on a tile timeout and returns when the tiles arrive', async () => {
    await renderMapComponent(createMap(), { services: { TileMap: StalledTileMap } });
    await advanceTime(TILE_TIMEOUT_MS);
    expect(screen.getByText('Street map did not load')).toBeOnTheScreen();
    expect(screen.getByTestId('vector-map')).toBeOnTheScreen();

    act(() => getTileMapProps().onTilesLoaded());

    expect(screen.queryByTestId('vector-map')).toBeNull();
  });

  it('times the tiles again after the network returns', async () => {
    const { network } = await renderMapComponent(createMap(), {
      services: { TileMap: StalledTileMap },
    });
    act(() => getTileMapProps().onTilesLoaded());

    act(() => network.setOnline(false));
    act(() => network.setOnline(true));
    await advanceTime(TILE_TIMEOUT_MS);

    expect(screen.getByText('Street map did not load')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('hands the view that the user chose from the vector map to the tile map', async () => {
    const network = createFakeNetwork(false);
    await renderMapComponent(createMap(), { services: { TileMap: FakeTileMap, network } });
    await layoutMap('vector-map');

    await fireGesture('map-pan', { translationX: 0 }, { translationX: -100 });
    act(() => network.setOnline(true));

    expect(getTileMapProps().camera.center.lon).toBeCloseTo(0.5);
  });

  it('reports the camera after a pinch', async () => {
    const onCameraChange = jest.fn();
    await renderMapComponent(createMap({ onCameraChange }));
    await layoutMap('vector-map');

    const focus = { focalX: 200, focalY: 400 };
    await fireGesture('map-pinch', { ...focus, scale: 1 }, { ...focus, scale: 4 });

    expect(onCameraChange.mock.lastCall[0].radiusKm).toBeCloseTo(CAMERA.radiusKm / 4);
  });

  it('zooms with its buttons until a new camera is requested', async () => {
    await renderMapComponent(createMap(), { services: { TileMap: FakeTileMap } });

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    screen.rerender(createMap());
    expect(getTileMapProps().camera.radiusKm).toBeLessThan(CAMERA.radiusKm / 2);

    screen.rerender(createMap({ camera: { ...CAMERA } }));
    expect(getTileMapProps().camera).toEqual(CAMERA);
  });

  it('has no zoom buttons when it is not interactive', async () => {
    await renderMapComponent(createMap({ isInteractive: false }));

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('events of the vector map', () => {
  it('reports a tap on a trace and ignores a tap elsewhere', async () => {
    const onTracePress = jest.fn();
    await renderMapComponent(createMap({ onTracePress }));
    await layoutMap('vector-map');

    await fireGesture('map-tap', { x: 100, y: 400 });
    await fireGesture('map-tap', { x: 310, y: 400 });

    expect(onTracePress.mock.calls).toEqual([['f0']]);
  });

  it('reports the coordinates of a long press', async () => {
    const onLongPress = jest.fn();
    await renderMapComponent(createMap({ onLongPress, padding: { top: 0, bottom: 200 } }));
    await layoutMap('vector-map');

    await fireGesture('map-long-press', { x: 100, y: 200 });

    expect(onLongPress).toHaveBeenCalledWith({
      lat: expect.closeTo(0.5),
      lon: expect.closeTo(-0.5),
    });
  });
});
