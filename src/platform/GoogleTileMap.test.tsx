import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createAssessment } from '../../test/builders';
import { advanceTime } from '../../test/renderApp';
import { layoutMap, renderMapComponent } from '../../test/renderMapComponent';
import { buildBuildingPin } from '../graphics/map/overlays';
import type { MapOverlays, MapTrace } from '../graphics/map/types';
import type { TileMapProps } from '../services/types';
import { LIGHT_COLORS } from '../theme/colors';
import { DARK_TILE_STYLE } from '../theme/tileMapStyles';
import { GoogleTileMap } from './GoogleTileMap';

const mockNativeMethods = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

let mockIsFocused = true;

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockIsFocused,
}));

jest.mock('react-native-maps', () => {
  const { createElement, useId, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock = (testID: string) =>
    function MockComponent({ ref, ...props }: { ref?: unknown }) {
      useImperativeHandle(ref, () => mockNativeMethods);
      return createElement(View, { ...props, testID, instanceId: useId() });
    };
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: createMock('native-map'),
    Marker: createMock('marker'),
    Polyline: createMock('polyline'),
    Circle: createMock('circle'),
  };
});

/** 400 points span 400 / 256 of the 360° / 2⁸ that one tile covers at zoom 8. */
const CAMERA = { center: { lat: 0, lon: 179.9 }, radiusKm: 122.3 };
const GOOGLE_CAMERA = {
  center: { latitude: 0, longitude: 179.9 },
  zoom: expect.closeTo(8),
  heading: 0,
  pitch: 0,
};
const TRACE: MapTrace = {
  id: 'f7',
  coords: [
    [179.8, 1],
    [-179.8, 2],
  ],
  slipFamily: 'REVERSE',
  isHighlighted: false,
};
const PIN = buildBuildingPin(createAssessment({ input: { ...CAMERA.center, name: 'Home' } }));

function createMap(props: Partial<TileMapProps> = {}) {
  return (
    <GoogleTileMap
      isInteractive
      camera={CAMERA}
      overlays={{}}
      onTilesLoaded={() => {}}
      {...props}
    />
  );
}

function getNativeMap() {
  return screen.getByTestId('native-map');
}

async function renderReadyMap(props?: Partial<TileMapProps>, isDark = false): Promise<void> {
  await renderMapComponent(createMap(props), { isDark });
  await layoutMap('google-map');
  fireEvent(getNativeMap(), 'mapReady');
  jest.clearAllMocks();
}

async function endMovement(isGesture: boolean): Promise<void> {
  mockNativeMethods.getCamera.mockResolvedValue({
    center: { latitude: 0, longitude: -170 },
    zoom: 9,
  });
  fireEvent(getNativeMap(), 'regionChangeComplete', {}, { isGesture });
  await advanceTime(0);
}

it('opens the Google provider at the zoom that fits the radius', async () => {
  await renderReadyMap();

  expect(getNativeMap().props).toMatchObject({ provider: 'google', initialCamera: GOOGLE_CAMERA });
});

it('withholds the padding until the native map is ready', async () => {
  await renderMapComponent(createMap({ padding: { top: 100, bottom: 200 } }));
  await layoutMap('google-map');
  expect(getNativeMap().props.mapPadding).toBeUndefined();

  fireEvent(getNativeMap(), 'mapReady');

  expect(getNativeMap().props.mapPadding).toEqual({ top: 100, bottom: 200, left: 0, right: 0 });
});

it('reports loaded tiles on onMapLoaded, not on onMapReady', async () => {
  const onTilesLoaded = jest.fn();
  await renderMapComponent(createMap({ onTilesLoaded }));
  await layoutMap('google-map');

  fireEvent(getNativeMap(), 'mapReady');
  expect(onTilesLoaded).not.toHaveBeenCalled();

  fireEvent(getNativeMap(), 'mapLoaded');
  expect(onTilesLoaded).toHaveBeenCalledTimes(1);
});

it('animates to a new camera and leaves initialCamera unchanged', async () => {
  await renderReadyMap();

  screen.rerender(createMap({ camera: { ...CAMERA, radiusKm: CAMERA.radiusKm / 4 } }));

  expect(mockNativeMethods.animateCamera.mock.lastCall[0].zoom).toBeCloseTo(10);
  expect(getNativeMap().props.initialCamera).toEqual(GOOGLE_CAMERA);
});

it('reports the camera after a gesture, and stays in position when it is passed back', async () => {
  const onCameraChange = jest.fn();
  await renderReadyMap({ onCameraChange });

  await endMovement(true);
  const [camera] = onCameraChange.mock.lastCall;
  screen.rerender(createMap({ camera }));

  expect(camera).toEqual({ center: { lat: 0, lon: -170 }, radiusKm: expect.closeTo(61.15, 1) });
  expect(mockNativeMethods.animateCamera).not.toHaveBeenCalled();
});

it('does not report its own animation as a gesture', async () => {
  const onCameraChange = jest.fn();
  await renderReadyMap({ onCameraChange });

  await endMovement(false);

  expect(onCameraChange).not.toHaveBeenCalled();
});

it('reports the coordinates of a long press', async () => {
  const onLongPress = jest.fn();
  await renderReadyMap({ onLongPress });

  fireEvent(getNativeMap(), 'longPress', {
    nativeEvent: { coordinate: { latitude: 41, longitude: 29 } },
  });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 41, lon: 29 });
});

it('draws a trace as a tappable geodesic in the colour of its family', async () => {
  const onTracePress = jest.fn();
  await renderReadyMap({ overlays: { traces: [TRACE] }, onTracePress });

  fireEvent.press(screen.getByTestId('polyline'));

  expect(onTracePress).toHaveBeenCalledWith('f7');
  expect(screen.getByTestId('polyline').props).toMatchObject({
    tappable: true,
    geodesic: true,
    strokeColor: LIGHT_COLORS.faults.REVERSE,
    coordinates: [
      { latitude: 1, longitude: 179.8 },
      { latitude: 2, longitude: -179.8 },
    ],
  });
});

it('gives rings and the accuracy circle their radii in metres', async () => {
  const rings = [{ center: CAMERA.center, radiusKm: 60, label: '60 km' }];
  await renderReadyMap({
    overlays: { rings, devicePosition: { ...CAMERA.center, accuracyM: 18 } },
  });

  expect(screen.getAllByTestId('circle').map(({ props }) => props.radius)).toEqual([60_000, 18]);
});

it('mounts one untracked marker for 5,000 buildings at one address', async () => {
  const onBuildingPress = jest.fn();
  const buildingPins = Array.from({ length: 5000 }, (_, index) => ({ ...PIN, id: `b${index}` }));
  await renderReadyMap({ overlays: { buildingPins }, onBuildingPress });

  fireEvent.press(screen.getByLabelText(/^Home, .*4,999 more buildings here$/));

  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  expect(onBuildingPress).toHaveBeenCalledWith('b0');
});

it('follows the dark theme of the app', async () => {
  await renderReadyMap({}, true);

  expect(getNativeMap().props).toMatchObject({
    customMapStyle: DARK_TILE_STYLE,
    userInterfaceStyle: 'dark',
  });
});

it('disables gestures when it is not interactive', async () => {
  await renderReadyMap({ isInteractive: false });

  expect(getNativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

describe('native children', () => {
  const OTHER_TRACE = { ...TRACE, id: 'f8' };
  const OTHER_PIN = { ...PIN, id: 'other', coordinates: { lat: 0.5, lon: 179.2 } };
  const OVERLAYS: MapOverlays = {
    traces: [{ ...TRACE, isHighlighted: true }, OTHER_TRACE],
    connector: [CAMERA.center, { lat: 1, lon: 179.8 }],
    buildingPins: [PIN, OTHER_PIN],
  };

  /** In the order in which React Native mounts them. */
  function getChildIds(): string[] {
    return screen
      .getAllByTestId(/^(circle|polyline|marker)$/)
      .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0))
      .map(({ props }) => props.instanceId);
  }

  it.each<[string, MapOverlays]>([
    ['a new selection', { traces: [TRACE, { ...OTHER_TRACE, isHighlighted: true }] }],
    ['a new trace', { traces: [{ ...TRACE, id: 'f1' }, ...OVERLAYS.traces!] }],
    ['a new score', { buildingPins: [{ ...PIN, score: PIN.score + 1 }, OTHER_PIN] }],
    ['a new order of pins', { buildingPins: [OTHER_PIN, PIN] }],
    ['a first fix', { devicePosition: { ...CAMERA.center, accuracyM: 18 } }],
    ['a dropped pin', { droppedPin: CAMERA.center }],
  ])('are only appended, never inserted or moved, after %s', async (_change, changes) => {
    await renderReadyMap({ overlays: OVERLAYS });
    const previousIds = getChildIds();

    screen.rerender(createMap({ overlays: { ...OVERLAYS, ...changes } }));

    const ids = getChildIds();
    const keptIds = previousIds.filter((id) => ids.includes(id));
    expect(ids.slice(0, keptIds.length)).toEqual(keptIds);
  });

  it('stay mounted when another trace is selected', async () => {
    await renderReadyMap({ overlays: OVERLAYS });
    const previousIds = getChildIds();

    const traces = [TRACE, { ...OTHER_TRACE, isHighlighted: true }];
    screen.rerender(createMap({ overlays: { ...OVERLAYS, traces } }));

    expect(getChildIds()).toEqual(previousIds);
  });
});

it.each([
  ['android', true],
  ['ios', false],
] as const)('on %s, replaces the native map on refocus: %s', async (os, isReplaced) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await renderReadyMap();
  const previousId = getNativeMap().props.instanceId;

  for (const isFocused of [false, true]) {
    mockIsFocused = isFocused;
    screen.rerender(createMap());
  }
  platform.restore();

  expect(getNativeMap().props.instanceId !== previousId).toBe(isReplaced);
});
