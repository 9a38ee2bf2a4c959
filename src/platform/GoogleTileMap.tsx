import { useIsFocused } from '@react-navigation/native';
import { Fragment, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { type Details, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useLayoutSize } from '../components/useLayoutSize';
import type { MapCamera, Size } from '../graphics/map/types';
import { createViewport, expandViewport, NO_PADDING } from '../graphics/map/viewport';
import type { TileMapProps } from '../services/types';
import { DARK_TILE_STYLE, LIGHT_TILE_STYLE } from '../theme/tileMapStyles';
import { useAppTheme } from '../theme/useColors';
import { convertFromGoogleCamera, convertFromLatLng, convertToGoogleCamera } from './googleCamera';
import { GoogleMarkers } from './GoogleMarkers';
import { getShapesKey, GoogleShapes } from './GoogleShapes';

const CAMERA_ANIMATION_MS = 300;
/** Pins this far outside the view are mounted too, so that a pan reveals them. */
const MARKER_OVERSCAN = 140;

/** Returns how many times the screen has regained the focus. */
function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, count: 0 });
  if (state.isFocused !== isFocused) {
    setState({ isFocused, count: isFocused ? state.count + 1 : state.count });
  }
  return state.count;
}

export function GoogleTileMap(props: TileMapProps): ReactElement {
  const [size, onLayout] = useLayoutSize();
  const refocusCount = useRefocusCount();
  // Android detaches the map of a covered screen, and react-native-maps 1.27 then restores the
  // children that it had before, such as the pin of a building that has since been deleted.
  const mapKey = Platform.OS === 'android' ? refocusCount : 0;
  return (
    <View testID="google-map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {size && <MeasuredGoogleMap key={mapKey} {...props} size={size} />}
    </View>
  );
}

function MeasuredGoogleMap({
  camera,
  overlays,
  size,
  padding = NO_PADDING,
  isInteractive,
  onCameraChange,
  onLongPress,
  onTracePress,
  onBuildingPress,
  onTilesLoaded,
}: TileMapProps & { size: Size }): ReactElement {
  const { dark: isDark } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);
  // iOS moves the map whenever `initialCamera` changes.
  const [initialCamera] = useState(() => convertToGoogleCamera(camera, size, padding));
  const markerViewport = useMemo(
    () => expandViewport(createViewport(camera, size, padding), MARKER_OVERSCAN),
    [camera, size, padding],
  );

  useEffect(() => {
    if (!isReady || camera === reportedCameraRef.current) return;
    const googleCamera = convertToGoogleCamera(camera, size, padding);
    if (isMotionReduced || !isInteractive) mapRef.current?.setCamera(googleCamera);
    else mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, camera, size, padding, isMotionReduced, isInteractive]);

  function reportCamera(_region: Region, { isGesture }: Details): void {
    if (!isGesture) return;
    mapRef.current?.getCamera().then(
      (googleCamera) => {
        reportedCameraRef.current = convertFromGoogleCamera(googleCamera, size, padding);
        onCameraChange?.(reportedCameraRef.current);
      },
      // The call rejects when the native view is already gone, and then no view is left to keep.
      () => {},
    );
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      // Android dereferences a null map when the padding changes before the map is ready.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={isDark ? DARK_TILE_STYLE : LIGHT_TILE_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={reportCamera}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
    >
      {/* On Android, react-native-maps 1.27 overwrites its record of the child at an insertion's
          index, and that child stays drawn for good. The keys turn each insertion into an append. */}
      <Fragment key={getShapesKey(overlays)}>
        <GoogleShapes overlays={overlays} onTracePress={onTracePress} />
        <GoogleMarkers
          overlays={overlays}
          viewport={markerViewport}
          onBuildingPress={onBuildingPress}
        />
      </Fragment>
    </NativeMapView>
  );
}
